import { foldText } from '../search.js';

const ARTICLE = /^(و?ال|لل|بال)(?=..)/;

/** A text's words and numbers, in folded spelling and without the Arabic article. */
export const wordsOf = (text) =>
  (
    foldText(text.replace(/([a-z])([A-Z])/g, '$1 $2')).match(/[mم]2(?!\d)|\p{L}+|\d+|#/gu) ?? []
  ).map((word) => word.replace(ARTICLE, ''));

/** Gives a test of whether some words hold one of these. */
export function anyOf(known) {
  const set = new Set(wordsOf(known));
  return (words) => words.some((word) => set.has(word));
}

/** Gives a test of whether a whole cell is one of these phrases, however it is spaced. */
export function oneOf(phrases) {
  const squeezed = (text) => foldText(text).replace(/[\s.!]|\ufe0f/g, '');
  const set = new Set(phrases.split(',').map(squeezed));
  return (cell) => set.has(squeezed(cell));
}

export const namesUnit = anyOf(
  `unit units flat flats apartment apartments apt label door shop villa office appartement
   appartements appart appt app lot lots logement porte magasin وحدة وحدات شقة شقق محل فيلا مكتب`,
);
export const namesFloor = anyOf('floor level storey étage niveau rdc rez دور طابق أرضي');
export const namesBlock = anyOf(
  `block building bldg tower entrance wing bloc bâtiment bât immeuble imm escalier entrée
   بلوك عمارة مبنى بناية برج مدخل جناح`,
);
export const namesTotal = anyOf(
  'total totals totaux subtotal sum somme cumul إجمالي إجماليات مجموع مجاميع جملة توتال',
);

export const isMost = (items, test) => items.filter(test).length * 2 > items.length;

export function commonest(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1])[0]?.[0];
}
