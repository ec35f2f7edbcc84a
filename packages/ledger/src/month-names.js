// From the Unicode CLDR: ar, ar-SY, ar-MA and ar-DZ.
const NAMES = {
  standard: 'يناير،فبراير،مارس،أبريل،مايو،يونيو،يوليو،أغسطس،سبتمبر،أكتوبر،نوفمبر،ديسمبر',
  levantine:
    'كانون الثاني،شباط،آذار،نيسان،أيار،حزيران،تموز،آب،أيلول،تشرين الأول،تشرين الثاني،كانون الأول',
  moroccan: 'يناير،فبراير،مارس،أبريل،ماي،يونيو،يوليوز،غشت،شتنبر،أكتوبر،نونبر،دجنبر',
  algerian: 'جانفي،فيفري،مارس،أفريل،ماي،جوان،جويلية،أوت،سبتمبر،أكتوبر،نوفمبر،ديسمبر',
};

const USED_IN = { levantine: 'IQ JO LB PS SY', moroccan: 'EH MA', algerian: 'DZ TN' };

export const MONTH_NAME_SETS = Object.keys(NAMES);

/** The set that a building has chosen, or else its country's. */
export const monthNameSetOf = ({ monthNames, country }) =>
  NAMES[monthNames]
    ? monthNames
    : (MONTH_NAME_SETS.find((set) => USED_IN[set]?.split(' ').includes(country)) ?? 'standard');

export const arabicMonthsOf = (building) => NAMES[monthNameSetOf(building)].split('،');
