import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  countedLabels,
  floorLabels,
  readTable,
  readUnitList,
  rowKey,
  unitListTotals,
} from '../index.js';

const EGP = { currency: 'EGP', decimals: 2, country: 'EG', latest: '2027-05' };
const read = (text, options) => readUnitList(readTable(text), { ...EGP, ...options });
const problemsOf = (text) => read(text).problems.map(({ line, code }) => [line, code]);
const labelsOf = (text) => read(text).units.map((unit) => unit.label);
const fieldOf = (name, text) => read(text).units.map((unit) => unit[name]);

test('an Arabic sheet with a title, gaps, units in cells and a totals row', () => {
  const { units, problems } = read(
    [
      'سكان برج النيل\t\t\t',
      '',
      'المديونية\tالوحدة\tمساحة الشقة\tرقم هاتف المالك',
      '٢٬٤٠٠ ج.م\t٧\t٩٠٫٢٥ م²\t٠١١١٠٠٠٠٠٠٧',
      '-\tمحل ب\t٣٠\t',
      '٢٬٤٠٠\tالمجموع\t١٢٠٫٢٥',
    ].join('\r\n'),
  );
  assert.deepEqual(problems, []);
  assert.deepEqual(units, [
    { label: '٧', areaM2: 90.25, phone: '+201110000007', openingBalance: -240000 },
    { label: 'محل ب', areaM2: 30, openingBalance: 0 },
  ]);
  assert.deepEqual(unitListTotals(units), {
    count: 2,
    areaM2: 120.25,
    shares: 0,
    fees: 0,
    owing: 1,
    debt: 240000,
    credit: 0,
  });
});

test('semicolons, decimal commas and a byte-order mark; text stays text', () => {
  assert.deepEqual(
    read('\ufeffName;Apt;Size;Advance\n"Aziz; N.";G1;70,5;2.000,25\n=Rami;G2;80,00;').units,
    [
      { ownerName: 'Aziz; N.', label: 'G1', areaM2: 70.5, openingBalance: 200025 },
      { ownerName: '=Rami', label: 'G2', areaM2: 80, openingBalance: 0 },
    ],
  );
});

test('a list with no header keeps its first row', () => {
  assert.deepEqual(labelsOf('شقة ١\nشقة ٢\nمحل'), ['شقة ١', 'شقة ٢', 'محل']);
  assert.deepEqual(labelsOf('Flat A\tMona\nFlat B\tSami'), ['Flat A', 'Flat B']);
});

test('rulings and code fences are no units, and a header alone is an empty list', () => {
  assert.deepEqual(labelsOf('```csv\nUnit,Owner\n-----,-----\n1,Mona\n```'), ['1']);
  assert.deepEqual(problemsOf('Unit,Owner'), [[undefined, 'import_empty']]);
  assert.deepEqual(problemsOf('Unit,Owner\n\u001b[32m1,Mona'), [[2, 'bad_characters']]);
});

test('a serial-number column does not take the place of the unit', () => {
  assert.deepEqual(labelsOf('No.,Flat,Owner\n1,21,Mona'), ['21']);
});

test('a serial number alone is no label, and a flat and a name in one cell are parted', () => {
  assert.deepEqual(problemsOf('م|الاسم|المتأخرات\n1|فؤاد|70'), [[undefined, 'import_no_label']]);
  assert.deepEqual(labelsOf('#|Code|Name\n1|G2|Mona\n2|G7|Sami'), ['G2', 'G7']);
  const { units } = read(
    'م|الاسم\n1|شقة 12 - فؤاد زكي\n2|14/ د. رانيا\n3|Mona Aziz (Flat 3)\n4|5A Sami',
  );
  assert.deepEqual(
    units.map(({ label, ownerName }) => `${label}=${ownerName}`),
    ['شقة 12=فؤاد زكي', '14=د. رانيا', 'Flat 3=Mona Aziz', '5A=Sami'],
  );
  assert.deepEqual(labelsOf('الشقة\n3 يمين\n3 شمال\n4 bis'), ['3 يمين', '3 شمال', '4 bis']);
});

test('labels that repeat are joined to their block, merged floor cell or heading', () => {
  assert.deepEqual(labelsOf('Bât|Étage|Lot\nC|1|7\nD|1|7'), ['C-7', 'D-7']);
  assert.deepEqual(labelsOf('الدور|الشقة\nالأول|يمين\n|شمال\nالثاني|يمين'), [
    'الأول يمين',
    'الأول شمال',
    'الثاني يمين',
  ]);
  assert.deepEqual(labelsOf('Flat|Owner\nBlock A\n1|Mona\nBlock B\n1|Sami'), [
    'Block A 1',
    'Block B 1',
  ]);
  assert.deepEqual(labelsOf('Block A\nFlat|Owner\n1|Mona\nBlock B\nFlat|Owner\n1|Sami'), [
    'Block A 1',
    'Block B 1',
  ]);
  assert.deepEqual(labelsOf('Floor|Flat\n1|11\n2|21'), ['11', '21']);
  assert.deepEqual(labelsOf('الوحدة|المالك\nالدور الأول|منى\nالدور الثاني'), [
    'الدور الأول',
    'الدور الثاني',
  ]);
});

test('what is no unit is skipped and listed, and can be taken back', () => {
  const text = [
    'Résidence Atlas',
    'N° Appt|Propriétaire|Impayés',
    'رقم الشقة|المالك|المتأخرات',
    '1er étage',
    '1|Total Maroc|40',
    'Sous-total||40',
    '2|أمين الصندوق|60',
    '2|الاجمالى العام|100',
    'Le syndic|Le trésorier',
    'Conciergerie',
  ].join('\n');
  const { units, skipped, problems } = read(text);
  assert.deepEqual([units.map(({ label }) => label), problems], [['1', '2'], []]);
  assert.deepEqual(
    skipped.map(({ line, reason }) => `${line} ${reason}`),
    ['1 title', '3 header', '4 place', '6 total', '8 total', '9 note', '10 note'],
  );
  assert.equal(read(text, { edits: { 0: { kept: [10] } } }).units[2].label, 'Conciergerie');
  assert.deepEqual(problemsOf('Flat|Debt\n1|40\n2|60\n|100'), []);
  assert.deepEqual(problemsOf('م|الشقة|المتأخرات\n1|7|40\n2||0\n3'), []);
});

test('tables side by side are one list, and a name in two columns is one name', () => {
  const text = 'الشقة|المتأخرات||الشقة|المتأخرات\n1|5||3|؟\n2|6';
  const [problem] = read(text).problems;
  const mended = { [rowKey(problem)]: { [problem.index]: '7' } };
  assert.deepEqual(read(text, { edits: { 0: { mended } } }).units, [
    { label: '1', openingBalance: -500 },
    { label: '2', openingBalance: -600 },
    { label: '3', openingBalance: -700 },
  ]);
  assert.deepEqual(fieldOf('ownerName', 'Nom|Prénom|Lot\nAlami|Saïd|4'), ['Alami Saïd']);
  assert.deepEqual(labelsOf('1|101|منى\n2|102|فؤاد'), ['101', '102']);
});

test('the first of two phones is kept, and one that is a digit short is refused', () => {
  const cells = [
    '01110000007 - 01220000008',
    '1110000007',
    '201110000007',
    '0111 000 0007 أو 0122 000 0008',
    '01110000007 01220000008',
  ];
  const text = `Flat\tPhone\n${cells.map((cell, i) => `${i + 1}\t${cell}`).join('\n')}`;
  assert.deepEqual(
    fieldOf('phone', text),
    cells.map(() => '+201110000007'),
  );
  assert.deepEqual(problemsOf('Flat|Phone\n1|0111000007'), [[2, 'phone_invalid']]);
});

test('doubtful cells are named, never guessed; their units stay, and they can be mended', () => {
  const text = 'Unit,Debt\n1,1.500\n2,40 دولار\n3,5k\n4,USD 9\n5,1,500\n,7\n١,\n2026-01-02,';
  assert.deepEqual(problemsOf(text), [
    [2, 'ambiguous_number'],
    [3, 'other_currency'],
    [4, 'not_a_number'],
    [5, 'other_currency'],
    [6, 'extra_cell'],
    [7, 'label_missing'],
    [8, 'label_taken'],
    [9, 'label_is_date'],
  ]);
  assert.deepEqual(fieldOf('openingBalance', text), [0, 0, 0, 0, 0]);
  const { totals } = read(text, { edits: { 0: { mended: { 2: { 1: '1500' }, 7: { 0: '6' } } } } });
  assert.deepEqual([totals.count, totals.debt], [6, 150700]);
});

test('unreadable text is refused with its cause', () => {
  const windows1256 = new TextDecoder().decode(Uint8Array.of(0xd4, 0xde, 0xc9, 0x2c, 0x31));
  assert.throws(() => read(windows1256), { code: 'import_not_utf8' });
  assert.throws(() => read('Unit,Owner\n1,"Mona\n2,Sami'), { code: 'import_quotes' });
  assert.throws(() => read('ش'.repeat(3_000_000)), { code: 'import_too_large' });
  assert.throws(() => read(' \n'), { code: 'import_empty' });
  assert.deepEqual(problemsOf('1\n'.repeat(2001)), [[undefined, 'too_many_units']]);
});

test('labels are generated by floor or by count', () => {
  assert.deepEqual(floorLabels(2, 2), ['11', '12', '21', '22']);
  assert.deepEqual(floorLabels(1, 10).slice(-2), ['109', '110']);
  assert.deepEqual(countedLabels(3), ['1', '2', '3']);
});
