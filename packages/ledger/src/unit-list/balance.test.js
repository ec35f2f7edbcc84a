import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTable, readUnitList } from '../index.js';

const EGP = { currency: 'EGP', decimals: 2, country: 'EG', latest: '2027-05' };

function read(headings, rows, options) {
  const text = [`Flat|${headings}`, ...rows.map((row, i) => `${i + 1}|${row}`)].join('\n');
  const result = readUnitList(readTable(text), { ...EGP, ...options });
  return { ...result, balances: result.units.map((unit) => unit.openingBalance / 100) };
}

const CERTAIN = [
  ['Balance due', ['70'], [-70]],
  ['Solde dû', ['70'], [-70]],
  ['Reste à payer', ['1 070,50'], [-1070.5]],
  ['المبلغ المطلوب', ['70', '-20'], [-70, 20]],
  ['الرصيد الافتتاحي|الرصيد (السالب عليه)', ['-90|-70', '0|20'], [-70, 20]],
  ['Débit|Crédit|Solde', ['90|20|-70', '10|30|20'], [-70, 20]],
  ['Debit|Credit|Balance', ['90|20|70', '10|30|20'], [-70, 20]],
  ['المستحق|المدفوع|المتبقي', ['90|20|70'], [-70]],
  ['متأخرات سابقة|المستحق|المدفوع', ['30|60|20'], [-70]],
  ['المتأخرات|المدفوع|الباقي', ['90|20|70'], [-70]],
  ['Arrears|Paid this year', ['70|500'], [-70]],
  ['Water arrears|Lift arrears', ['30|40', '|5'], [-70, -5]],
  ['متأخرات 2024|متأخرات 2025|المديونية', ['30|40|70', '|5|5'], [-70, -5]],
  ['Arrears 2024|Arrears 2025|Total arrears', ['30|30|70'], [-70]],
  ['Past due|Amount due', ['30|70', '0|5'], [-70, -5]],
  ['مديونية 2025|المسدد|صافي المديونية', ['90|20|70'], [-70]],
  ['Arrears to date|Late fee %', ['70|5'], [-70]],
  ['قيمة الحصة المستحقة', ['70'], [-70]],
  ['Amount due|Status', ['70|Paid', '70|Unpaid'], [0, -70]],
  ['المبلغ|حالة السداد', ['70|مسدد', '70|غير مسدد'], [0, -70]],
  ['Arrears|Status', ['70|Paid'], [-70]],
  ['Months overdue|Amount overdue', ['2|70'], [-70]],
  ['عدد الأشهر المتأخرة حتى 2026|المتأخرات', ['2|70'], [-70]],
  ['Nombre de mois de retard|Montant', ['2|70'], [-70]],
  ['Monthly due|Due date|Outstanding', ['30|1/2/2027|70'], [-70]],
  ['Balance', ['70 Dr', '20 CR', 'عليه 5'], [-70, 20, -5]],
  ['الرصيد|الحالة', ['70|مدين', '20|دائن'], [-70, 20]],
  ['Debt', ['Soldé', 'خالصة', '✔️', '1.13E-13', '69.99999999999'], [0, 0, 0, 0, -70]],
  ['Debt', ['70 L.E.', '70 pounds', '٧٠ جنيهًا مصريًا', '70/='], [-70, -70, -70, -70]],
];

for (const [headings, rows, expected] of CERTAIN) {
  test(`"${headings}" needs no question: ${rows[0]}`, () => {
    const { balances, questions, problems } = read(headings, rows);
    assert.deepEqual([balances, questions, problems], [expected, [], []]);
  });
}

test('a balance that could run either way is asked about, with one of its own rows', () => {
  const rows = ['0', '-300', '(20.50)', 'EGP 40'];
  for (const heading of ['Balance', 'Solde', 'Arrears', 'له / عليه']) {
    assert.deepEqual(read(heading, rows).questions, [
      { about: 'positiveIs', line: 3, label: '2', amount: -30000 },
    ]);
    const told = read(heading, rows, { positiveIs: 'credit' });
    assert.deepEqual([told.balances, told.questions], [[0, -300, -20.5, 40], []]);
    assert.deepEqual(read(heading, rows, { positiveIs: 'owed' }).balances, [0, 300, 20.5, -40]);
  }
});

test('a column of amounts that is left out is named, until she gives it a role', () => {
  const table = ['Arrears|Lift|Notes', ['70|500|away']];
  assert.deepEqual(read(...table).leftOut, [{ sheet: 0, index: 2, heading: 'Lift' }]);
  const { balances, leftOut, addedUp } = read(...table, {
    edits: { 0: { columns: { 2: 'debt' } } },
  });
  assert.deepEqual([balances, leftOut, addedUp], [[-570], [], ['Arrears', 'Lift']]);
});

test('a band over two columns is part of both headings', () => {
  const balancesOf = (text) =>
    readUnitList(readTable(text), EGP).units.map((unit) => unit.openingBalance);
  assert.deepEqual(balancesOf('Lot|Solde|\n|Débit|Crédit\n1|7|\n2||3'), [-700, 300]);
  assert.deepEqual(balancesOf('الشقة|المتأخرات|\n|2025|2026\n1|7|3'), [-1000]);
  assert.deepEqual(balancesOf('||Arrears\nFlat|Owner|2025|2026\n1|Mona|7|3'), [-1000]);
});
