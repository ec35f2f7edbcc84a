// An Arabic noun has four forms after a number: singular, dual, plural (3 to 10) and accusative (11 to 99).
function noun(english, arabic) {
  const [one, two = `${one}ان`, few = `${one}ات`, many = `${one}ًا`] = arabic;
  const [single, plural = `${single}s`] = [english].flat();
  return { en: { one: single, other: plural }, ar: { one, two, few, many, feminine: false } };
}

const masculine = (english, one, few) => noun(english, [one, undefined, few]);

function feminine(english, one) {
  const stem = one.slice(0, -1);
  const { en, ar } = noun(english, [one, `${stem}تان`, `${stem}ات`, one]);
  return { en, ar: { ...ar, feminine: true } };
}

/** The noun with its country's adjective, which agrees with each form. `bare` is without it. */
function national({ en, ar }, english, arabic) {
  const [one, two, many] = ar.feminine ? ['ة', 'تان', 'ة'] : ['', 'ان', 'ًا'];
  return {
    en: { one: `${english} ${en.one}`, other: `${english} ${en.other}` },
    ar: {
      one: `${ar.one} ${arabic}${one}`,
      two: `${ar.two} ${arabic}${two}`,
      few: `${ar.few} ${arabic}ة`,
      many: `${ar.many} ${arabic}${many}`,
      feminine: ar.feminine,
      bare: ar,
    },
  };
}

const POUND = masculine('pound', 'جنيه');
const LIRA = feminine('pound', 'ليرة');
const RIYAL = masculine('riyal', 'ريال');
const RIAL = masculine('rial', 'ريال');
const DINAR = masculine('dinar', 'دينار', 'دنانير');
const DIRHAM = masculine('dirham', 'درهم', 'دراهم');
const FRANC = masculine('franc', 'فرنك');
const PIASTRE = masculine('piastre', 'قرش', 'قروش');
const FILS = masculine(['fils', 'fils'], 'فلس', 'فلوس');
const CENT = masculine('cent', 'سنت');
const CENTIME = masculine('centime', 'سنتيم');
// A fifth of an ouguiya, although ISO 4217 counts in hundredths.
const KHOUMS = { ...masculine(['khoums', 'khoums'], 'خُمس', 'أخماس'), worth: 20 };

/** By currency: the noun of its whole unit, and that of its fraction. */
export const CURRENCY_NOUNS = {
  AED: [national(DIRHAM, 'UAE', 'إماراتي'), FILS],
  BHD: [national(DINAR, 'Bahraini', 'بحريني'), FILS],
  DJF: [national(FRANC, 'Djiboutian', 'جيبوتي')],
  DZD: [national(DINAR, 'Algerian', 'جزائري'), CENTIME],
  EGP: [national(POUND, 'Egyptian', 'مصري'), PIASTRE],
  EUR: [noun('euro', ['يورو', 'اثنان يورو', 'يورو', 'يورو']), CENT],
  ILS: [masculine('shekel', 'شيكل', 'شواكل'), feminine(['agora', 'agorot'], 'أغورة')],
  IQD: [national(DINAR, 'Iraqi', 'عراقي'), FILS],
  JOD: [national(DINAR, 'Jordanian', 'أردني'), FILS],
  KMF: [national(FRANC, 'Comorian', 'قمري')],
  KWD: [national(DINAR, 'Kuwaiti', 'كويتي'), FILS],
  LBP: [national(LIRA, 'Lebanese', 'لبناني'), PIASTRE],
  LYD: [national(DINAR, 'Libyan', 'ليبي'), DIRHAM],
  MAD: [national(DIRHAM, 'Moroccan', 'مغربي'), CENTIME],
  MRU: [national(feminine('ouguiya', 'أوقية'), 'Mauritanian', 'موريتاني'), KHOUMS],
  OMR: [national(RIAL, 'Omani', 'عماني'), feminine(['baisa', 'baisa'], 'بيسة')],
  QAR: [national(RIYAL, 'Qatari', 'قطري'), DIRHAM],
  SAR: [national(RIYAL, 'Saudi', 'سعودي'), feminine('halala', 'هللة')],
  SDG: [national(POUND, 'Sudanese', 'سوداني'), PIASTRE],
  SOS: [national(masculine('shilling', 'شلن'), 'Somali', 'صومالي'), CENT],
  SYP: [national(LIRA, 'Syrian', 'سوري'), PIASTRE],
  TND: [national(DINAR, 'Tunisian', 'تونسي'), masculine('millime', 'مليم')],
  USD: [national(masculine('dollar', 'دولار'), 'US', 'أمريكي'), CENT],
  YER: [national(RIAL, 'Yemeni', 'يمني'), FILS],
};
