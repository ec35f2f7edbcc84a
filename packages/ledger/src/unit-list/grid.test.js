import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTable, readUnitList } from '../index.js';

const WHOLE = { currency: 'XOF', decimals: 0, latest: '2027-05' };
const sheet = (name, ...lines) => ({ ...readTable(lines.join('\n'))[0], name });
const read = (sheets, options) => readUnitList([sheets].flat(), { ...WHOLE, ...options });
const owed = (...given) =>
  read(...given).units.map(({ openingBalance, openingMonths = [] }) =>
    [openingBalance, ...openingMonths.map(({ period, amount }) => `${period}:${amount}`)].join(' '),
  );
const asked = (...given) =>
  read(...given).questions.map(({ about, suggested }) => [about, suggested]);

for (const months of [
  'أكتوبر|نوفمبر|ديسمبر',
  'تشرين الأول|تشرين الثاني|كانون الأول',
  'ت1|ت2|ك1',
  'أكتوبر|نونبر|دجنبر',
  'Oct.|Nov.|Déc.',
  'Oct-26|Nov-26|Dec-26',
  'شهر ١٠|شهر ١١|شهر ١٢',
  'اشتراك أكتوبر|اشتراك نوفمبر|اشتراك ديسمبر',
  '10|11|12',
  '10/2026|11/2026|12/2026',
  '01/10/2026|01/11/2026|01/12/2026',
  '10/1/26|11/1/26|12/1/26',
  '2026-10-31|2026-11-30|2026-12-31',
  '46296|46327|46357',
  'Dec|Nov|Oct',
]) {
  test(`months are read from "${months}"`, () => {
    const grid = sheet('2026', `Flat|Fee|${months}`, '1|50|✓||50');
    assert.deepEqual(owed(grid), ['-50 2026-11:50']);
  });
}

test('a payment pays its own month, and what is over covers the oldest gaps', () => {
  const grid = sheet(
    '2027',
    'Flat|Fee|Previous arrears|Jan|Feb|Mar|Total paid|Remaining',
    '1|50||||120|120|30',
    '2|50|80|paid|unpaid|70|120|110',
    '3|50||exempt|x|تم|50|50',
    '4|50||200|||200|-50',
  );
  assert.deepEqual(owed(grid), ['-30 2027-02:30', '-110 2027-02:50', '-50 2027-02:50', '50']);
  assert.deepEqual(
    read(grid).leftOut.map(({ heading }) => heading),
    ['Total paid', 'Remaining'],
  );
});

test('months count up to the last that has begun, and later payments are credit', () => {
  const grid = sheet('2027', 'Flat|Fee|Apr|May|Jun|Jul', '1|50|✓', '2|50|✓|✓|✓');
  assert.deepEqual(asked(grid), [['through', '2027-05']]);
  assert.deepEqual(owed(grid), ['-50 2027-05:50', '50']);
  assert.deepEqual(owed(grid, { through: '2027-04' }), ['0', '100']);
});

test('what a grid does not say is asked: its year, its fee, and what its marks mean', () => {
  const crosses = sheet('', 'Flat|Nov|Dec|Jan', '1|x|x|');
  assert.deepEqual(asked(crosses), [
    ['year', 2026],
    ['crossIs', undefined],
    ['fee', undefined],
    ['through', '2027-01'],
  ]);
  assert.deepEqual(owed(crosses, { year: 2025, crossIs: 'paid', fee: 40 }), ['-40 2026-01:40']);

  const arrears = sheet('', 'كشف المتأخرات 2027', 'الشقة|يناير|فبراير', '1|40|', '2||40');
  assert.equal(asked(arrears)[0][0], 'amountsAre');
  assert.deepEqual(owed(arrears, { amountsAre: 'owed' }), ['-40 2027-01:40', '-40 2027-02:40']);
  assert.deepEqual(owed(sheet('2027', 'Flat|Fee|Jan|Feb', '1|50|1|0')), ['-50 2027-02:50']);
});

test('a month over an amount and a receipt number is read from the amount', () => {
  const grid = sheet(
    '2027',
    'الشقة|الاشتراك|يناير||فبراير|',
    '||المبلغ|رقم الإيصال|المبلغ|رقم الإيصال',
    '1|50|50|881|20|902',
  );
  assert.deepEqual(owed(grid), ['-30 2027-02:30']);
});

test('quarters are not taken for months', () => {
  const { through, leftOut } = read(sheet('2026', 'Lot|T1|T2|T3', '1|60|60|60'));
  assert.deepEqual([through, leftOut.length], [undefined, 3]);
});

test('a sheet a year is one grid, each with its own fee, and nothing is carried twice', () => {
  const book = [
    sheet('مصروفات 2026', 'البند|نوفمبر|ديسمبر', 'الكهرباء|90|80'),
    sheet('2027', 'Flat|Fee|Old debt|Jan|Feb', '1|60|50||✓', '2|60|25|✓|✓'),
    sheet('2026', 'Flat|Fee|Nov|Dec', '١|50|✓|'),
  ];
  assert.deepEqual(owed(book), ['-110 2026-12:50 2027-01:60', '-25']);
  assert.equal(read(book).units[0].fee, 60);
  assert.deepEqual(owed(book, { sheet: 1, alone: true }), ['-110 2027-01:60', '-25']);
});

test('months that stand three or six apart are cycles, and the last counts to its end', () => {
  const terms = (...lines) => {
    const { cycleMonths, through, units } = read(sheet('2027', ...lines));
    return [cycleMonths, through, units[0].fee, units[0].openingBalance];
  };
  assert.deepEqual(terms('Flat|Fee|Jan|Apr|Jul|Oct', '1|900|✓'), [3, '2027-06', 900, -900]);
  assert.deepEqual(terms('الوحدة|الرسوم النصف سنوية|يناير|يوليو', '1|1500'), [
    6,
    '2027-06',
    1500,
    -1500,
  ]);
  assert.deepEqual(terms('Flat|Fee|Jan|Feb|Mar', '1|300|✓'), [1, '2027-03', 300, -600]);
});

test("a sheet with no year is last year's if it is paid to its end, or counts to a month of it", () => {
  const months = 'Flat|Fee|1|2|3|4|5|6|7|8|9|10|11|12';
  const paidFor = (count) => sheet('Dues', months, `1|300${'|✓'.repeat(count)}`);
  assert.deepEqual(owed(paidFor(11)), ['-300 2026-12:300']);
  assert.deepEqual(owed(paidFor(4)), ['-300 2027-05:300']);
  assert.deepEqual(owed(paidFor(4), { through: '2026-05' }), ['-300 2026-05:300']);
});
