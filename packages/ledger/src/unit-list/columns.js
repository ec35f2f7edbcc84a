import { foldText } from '../search.js';

export const UNIT_COLUMNS = [
  'label',
  'ownerName',
  'areaM2',
  'shares',
  'phone',
  'debt',
  'credit',
  'balance',
];

const HEADER_WITHIN = 20;

// Words are in folded spelling. The first match wins, so «رقم هاتف المالك» is a phone and
// "Unit area" an area. A null role is a column that is known not to be ours.
const HEADINGS = [
  [
    null,
    'type floor email mail date month monthly months note notes national نوع دور طابق بريد تاريخ شهر شهري اشهر ملاحظات قومي هويه',
  ],
  ['phone', 'phone mobile tel telephone whatsapp cell هاتف موبايل جوال تليفون تلفون محمول واتساب'],
  ['areaM2', 'area size sqm m2 مساحه متر م2'],
  ['shares', 'share shares حصه حصص اسهم سهم نسبه'],
  [
    'debt',
    'debt debts arrears owed owes owing overdue outstanding متاخرات متاخر مديونيه دين ديون مدين عليه',
  ],
  ['credit', 'credit advance prepaid دائن مقدم مقدما له'],
  ['balance', 'balance رصيد'],
  ['ownerName', 'owner owners resident tenant مالك ملاك ساكن صاحب مستاجر'],
  ['label', 'unit units flat flats apartment apt label door shop وحده وحدات شقه شقق محل'],
  ['name', 'name اسم'],
  ['number', 'no number # رقم'],
].map(([role, words]) => [role, new Set(foldText(words).split(' '))]);

// "Name" and "No." mean the owner and the unit only when no other column says so.
const WEAK = { name: 'ownerName', number: 'label' };

function roleOf(heading) {
  const words = foldText(heading.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .split(/[^a-z0-9#\u0621-\u064a]+/)
    .flatMap((word) => [word, word.replace(/^ال/, '')]);
  const role = HEADINGS.find(([, known]) => words.some((word) => known.has(word)))?.[0];
  // «شقة ١» and "120 m2" are data, but "Arrears 2026" is a heading.
  const isData =
    words.some((word) => /^\d+$/.test(word)) && !['debt', 'credit', 'balance'].includes(role);
  return isData ? undefined : role;
}

function columnsOf(roles, width) {
  const strong = roles.map((role) =>
    WEAK[role] && roles.includes(WEAK[role]) ? null : (WEAK[role] ?? role),
  );
  return Array.from(
    { length: width },
    (_, i) => (strong.indexOf(strong[i]) === i && strong[i]) || null,
  );
}

/** Finds the header among the first rows: `{ headerRow, columns }`, with -1 when there is none. */
export function guessLayout(rows) {
  const width = rows.reduce((most, row) => Math.max(most, row.cells.length), 0);
  const candidates = rows.slice(0, HEADER_WITHIN).map(({ cells }) => cells.map(roleOf));
  const scores = candidates.map((roles, index) => {
    const { cells } = rows[index];
    if (cells.some((cell) => /^[\d.,٫٬ ]+$/.test(foldText(cell)))) return 0;
    const known = roles.filter((role) => role !== undefined).length;
    // One known word is weak evidence: «محل أ» and "Flat B" are units.
    const looksLikeUnit = index > 0 || /\s\S$|\d/.test(foldText(cells[0]).replace('#', 'no'));
    return known === 1 && looksLikeUnit ? 0 : known;
  });
  const best = Math.max(...scores);
  if (best === 0) return { headerRow: -1, columns: columnsOf(['label'], width) };
  const headerRow = scores.indexOf(best);
  return { headerRow, columns: columnsOf(candidates[headerRow], width) };
}
