import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  addMonths,
  coverage,
  leftOf,
  openDebts,
  periodOf,
  settle,
  standingOf,
  sumOf,
  totalsOf,
  unitBookOf,
  withLinks,
} from './index.js';

const TODAY = '2027-05-10';
const dues = (dueDate, amount = 500) => ({
  kind: 'dues',
  period: periodOf(dueDate),
  dueDate,
  amount,
});

/** The book of a unit with these charges, once it has paid this much and that has been settled. */
function history(
  charges,
  paid,
  {
    openingBalance = 0,
    pending = 0,
    bills = [{ kind: 'dues', amount: 500, from: '2027-01', every: 1 }],
  } = {},
) {
  const unit = { openingBalance, openingDebtCovered: 0, openingCreditUsed: 0, bills };
  const rows = {
    charges: charges.map((charge, seq) => ({ ...charge, id: `charge ${seq}`, seq, covered: 0 })),
    payments: Object.entries({ confirmed: paid, pending }).map(([status, amount]) => ({
      id: status,
      date: TODAY,
      status,
      amount,
      used: 0,
    })),
  };
  const book = unitBookOf(unit, rows, '2015-12-30');
  return withLinks(book, settle(book, TODAY));
}
const seen = (book) => standingOf(book, TODAY);
const [april, may, lateMay] = ['2027-04-01', '2027-05-01', '2027-05-25'].map((day) => dues(day));
const period = '2027-05';
const lift = { kind: 'collection', name: 'Lift', dueDate: '2027-05-06' };

for (const [title, given, balance, status, caption] of [
  ['nothing billed', history([], 0), 0, 'paid', { kind: 'nothingBilled' }],
  ['paid in full', history([may], 500), 0, 'paid', { kind: 'paidThrough', period }],
  ['paid in part', history([may], 200), -300, 'partial', { kind: 'restOf', period }],
  [
    'dues paid, and a repair not',
    history([may, { ...may, ...lift }], 500),
    -500,
    'partial',
    { kind: 'restOf', period, charge: { ...lift, periods: [period] } },
  ],
  ['all waived', history([{ ...may, waived: 500 }], 0), 0, 'paid', { kind: 'waived', period }],
  [
    'one of two paid',
    history([april, may], 500),
    -500,
    'behind',
    { kind: 'since', period, count: 1 },
  ],
  ['700 of 1,000 paid', history([april, may], 700), -300, 'partial', { kind: 'restOf', period }],
  [
    'an opening debt',
    history([may], 500, { openingBalance: -3000 }),
    -3000,
    'behind',
    { kind: 'oldBalance' },
  ],
  [
    'not due yet',
    history([lateMay], 0),
    0,
    'upcoming',
    { kind: 'dueOn', amount: 500, day: '2027-05-25' },
  ],
  ['paid early', history([lateMay], 500), 500, 'paid', { kind: 'paidEarly', period }],
  ['paid ahead', history([may], 3000), 2500, 'credit', { kind: 'covers', count: 5 }],
  ['a waiver', history([{ ...may, waived: 200 }], 300), 0, 'paid', { kind: 'paidThrough', period }],
]) {
  test(`${title} is "${status}"`, () => {
    const standing = seen(given);
    assert.deepEqual(
      [standing.balance, standing.status, standing.caption],
      [balance, status, caption],
    );
  });
}

test('1,900 covers an old debt of 1,200, May, and 200 of June', () => {
  const open = openDebts(history([may, dues('2027-06-01')], 0, { openingBalance: -1200 }));
  const { covers, advance } = coverage(open, 1900);
  assert.deepEqual(
    covers.map((c) => [c.period, c.amount, c.settled]),
    [
      [null, 1200, true],
      ['2027-05', 500, true],
      ['2027-06', 200, false],
    ],
  );
  assert.equal(advance, 0);
});

test('arrears and credit are summed apart', () => {
  const { totalArrears, totalCredit } = totalsOf([{ balance: -300 }, { balance: 2500 }]);
  assert.deepEqual([totalArrears, totalCredit], [300, 2500]);
});

test('ten unpaid years are split by age', () => {
  const charges = Array.from({ length: 120 }, (_, i) => dues(`${addMonths(period, i - 119)}-01`));
  const { ages, caption } = seen(history(charges, 0));
  assert.deepEqual(ages, [500, 1000, 1500, 57000]);
  assert.deepEqual(caption, { kind: 'since', period: '2017-06', count: 120 });
});

test('spare money covers the months between two bills, and none if it meets no bill', () => {
  const bills = [{ kind: 'dues', amount: 900, from: '2027-01', every: 3 }];
  const covered = (paid) => seen(history([], paid, { bills })).coming.covered;
  assert.deepEqual([899, 900, 1800].map(covered), [0, 4, 7]);
});

test("with no instalments, settling keeps the balance at the spec's formula", () => {
  const charge = fc
    .record({ at: fc.nat(700), shift: fc.integer({ min: -2, max: 2 }), amount: fc.nat(600) })
    .map(({ at, shift, amount }) => {
      const dueDate = addDays('2026-01-01', at);
      return { ...dues(dueDate, amount), period: addMonths(dueDate, shift) };
    });
  fc.assert(
    fc.property(
      fc.array(charge, { maxLength: 25 }),
      fc.nat(5000),
      fc.integer({ min: -900, max: 900 }),
      (charges, paid, openingBalance) => {
        const book = history(charges, paid, { openingBalance });
        const { balance, spare, toPay } = seen(book);
        assert.equal(
          balance,
          openingBalance + paid - sumOf(charges.filter(({ dueDate }) => dueDate <= TODAY)),
        );
        assert.equal(spare * toPay, 0);
        assert.ok([...book.debts, ...book.money].every((row) => leftOf(row) >= 0));
      },
    ),
    { seed: 13, numRuns: 500 },
  );
});
