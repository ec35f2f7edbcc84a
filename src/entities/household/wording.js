/** What a household is to its unit, such as "Former tenant". */
export const placeWords = (f, { role, state }) => f.t(`units.households.place.${role}.${state}`);

export const nameOf = (f, household) => f.text(household.name) || placeWords(f, household);

export function daysWords(f, { firstDay, lastDay }) {
  if (firstDay && lastDay)
    return f.t('common.range', { from: f.day(firstDay), to: f.day(lastDay) });
  if (firstDay) return f.t('units.households.from', { day: f.day(firstDay) });
  return lastDay && f.t('units.households.until', { day: f.day(lastDay) });
}
