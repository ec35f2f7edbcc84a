import assert from 'node:assert/strict';
import { test } from 'node:test';
import { periodsBetween } from '@sullam/ledger';
import Excel from 'exceljs';
import { testServer } from './support.js';

const server = testServer();
const figuresOf = (r) => [
  r.openingBalance,
  r.income,
  r.expenses,
  r.closingBalance,
  r.totalArrears,
  r.totalCredit,
];

async function workedExample() {
  const units = [
    { label: 'A' },
    { label: 'B', openingBalance: -1200 },
    { label: 'C' },
    { label: 'D' },
  ];
  const b = await server.building({ openingFund: 10000, units });
  const resident = await b.admit('resident', ['D']);
  await b.bill('2027-05', 500, { through: '2027-06' });
  await Promise.all([
    b.spend(1500),
    b.pay('A', 500),
    b.pay('B', 500),
    b.pay('C', 3000),
    b.pay('D', 200),
  ]);
  server.clock.moveTo('2027-06-30');
  await Promise.all([
    b.spend(1500),
    b.spend(1200, { splitMode: 'equal', dueDate: '2027-06-10' }),
    b.pay('A', 800),
    b.pay('B', 1400),
    resident.transfer('D', 800),
  ]);
  return b;
}

test('the worked example gives its figures for May, June and the year', async () => {
  const b = await workedExample();
  assert.deepEqual(
    figuresOf(await b.get('/reports/2027-05')),
    [10000, 4200, 1500, 12700, 1500, 2500],
  );
  assert.deepEqual(
    figuresOf(await b.get('/reports/2027-06')),
    [12700, 2200, 2700, 12200, 1700, 1700],
  );
  const year = await b.get('/reports/2027');
  assert.deepEqual(figuresOf(year), [10000, 6400, 4200, 12200, 1700, 1700]);
  assert.deepEqual(
    year.arrears.map(({ label, amount }) => [label, amount]),
    [
      ['B', 600],
      ['D', 1100],
    ],
  );
  assert.deepEqual(year.byCategory, [{ category: 'repairs', amount: 4200 }]);
});

test("each period's closing is the next one's opening, with other income and refunds", async () => {
  const b = await workedExample();
  await b.post('/incomes', { amount: 70, date: '2027-05-31', source: 'Roof' });
  await b.post(
    `/incomes/${(await b.post('/incomes', { amount: 9, date: '2027-06-01', source: 'Slip' })).id}/void`,
    { reason: 'Slip' },
  );
  await b.post('/refunds', { unitId: b.ids.C, amount: 30, date: '2027-06-01', reason: 'Asked' });
  assert.deepEqual(figuresOf(await b.get('/reports/2027-04')), [0, 0, 0, 0, 0, 0]);
  let fund = 10000;
  for (const period of periodsBetween('2027-05', '2027-08')) {
    const report = await b.get(`/reports/${period}`);
    assert.equal(report.openingBalance, fund);
    fund += report.income + report.otherIncome - report.expenses - report.refunds;
    assert.equal(report.closingBalance, fund);
  }
  assert.equal(fund, 12240);
});

test('a statement opens with the balance before its range', async () => {
  const b = await workedExample();
  const statement = (from, to) => b.get(`/units/${b.ids.B}/statement?from=${from}&to=${to}`);
  const june = await statement('2027-06-01', '2027-12-31');
  assert.deepEqual(
    [june.openingBalance, june.items.map(({ balance }) => balance), june.to],
    [-1200, [-1700, -2000, -600], '2027-06-30'],
  );
  assert.equal((await statement('2027-06-02', '2027-06-03')).closingBalance, -1700);
});

test('the spreadsheet keeps Arabic and formulas as text, and sums to the fund', async () => {
  const b = await server.building({
    currency: 'KWD',
    units: [{ label: '1-2', ownerName: 'أحمد' }],
  });
  await b.spend(1250, { vendor: '=1+1', note: '<img src=x onerror=alert(1)>' });
  await b.post(`/payments/${(await b.pay('1-2', 9000)).id}/void`, { reason: 'Slip' });
  const book = await new Excel.Workbook().xlsx.load(await b.get('/export?locale=en'));
  const rowOf = (sheet) =>
    book
      .getWorksheet(sheet)
      .getRow(2)
      .values.filter((value) => value !== undefined);
  assert.deepEqual(rowOf('Expenses'), [
    new Date('2027-05-10'),
    'Repairs',
    '=1+1',
    '<img src=x onerror=alert(1)>',
    1.25,
    'Cash box',
  ]);
  assert.deepEqual(rowOf('Units'), ['1-2', 'أحمد', 0, 0]);
  assert.equal(rowOf('Fund').at(-1), -1.25);
  assert.deepEqual(
    ['H2', 'I2'].map((cell) => book.getWorksheet('Payments').getCell(cell).value),
    [null, 9],
  );
});

test('characters that XML cannot hold are left out of the spreadsheet', async () => {
  const b = await server.building();
  await b.spend(5, { note: 'a\ufffeb\uffffc\u0001d 😀' });
  const book = await new Excel.Workbook().xlsx.load(await b.get('/export?locale=en'));
  assert.equal(book.getWorksheet('Expenses').getCell('D2').value, 'abcd 😀');
});
