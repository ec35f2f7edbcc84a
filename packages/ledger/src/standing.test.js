import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  addDays,
  addMonths,
  buildAccount,
  calendarOf,
  coverage,
  extendAccount,
  nextChangeOf,
  openCharges,
  periodOf,
  standingOf,
  sumOf,
  totalsOf,
} from './index.js';

const OPENED_ON = '2025-12-30';
const dues = (dueDate, amount = 500) => ({
  kind: 'dues',
  period: periodOf(dueDate),
  dueDate,
  amount,
});
const history = (charges, paid, more) => ({
  openingBalance: 0,
  refunded: 0,
  charges,
  paid,
  ...more,
});
const on = (day, account) => standingOf(account, calendarOf(day, OPENED_ON));
const seen = (given) => on('2027-05-10', buildAccount(given, '2027-05-10'));
const [april, may, lateMay] = ['2027-04-01', '2027-05-01', '2027-05-25'].map((day) => dues(day));
const period = '2027-05';

for (const [title, given, balance, status, caption] of [
  ['nothing billed', history([], 0), 0, 'paid', { kind: 'nothingBilled' }],
  ['paid in full', history([may], 500), 0, 'paid', { kind: 'paidThrough', period }],
  ['paid in part', history([may], 200), -300, 'partial', { kind: 'restOf', period }],
  [
    'pending',
    history([may], 0, { pending: 500 }),
    -500,
    'behind',
    { kind: 'pending', amount: 500 },
  ],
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
  const open = openCharges(history([may, dues('2027-06-01')], 0, { openingBalance: -1200 }));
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

test('ten unpaid years stay small, and are split by age', () => {
  const charges = Array.from({ length: 120 }, (_, i) => dues(`${addMonths(period, i - 119)}-01`));
  const account = buildAccount(history(charges, 0), '2027-05-10');
  assert.equal(account.recent.length, 7);
  const { ages, caption } = on('2027-05-10', account);
  assert.deepEqual(ages, [500, 1000, 1500, 57000]);
  assert.deepEqual(caption, { kind: 'since', period: '2017-06', count: 120 });
});

test('an account kept from an earlier day reads like one with nothing folded', () => {
  const dayAt = (offset) => addDays('2026-01-01', offset);
  const charge = fc
    .record({
      at: fc.nat(700),
      shift: fc.integer({ min: -2, max: 2 }),
      amount: fc.nat(600),
      kind: fc.constantFrom('recurring', 'expenseShare'),
    })
    .map(({ at, shift, ...rest }) => ({
      ...rest,
      dueDate: dayAt(at),
      period: addMonths(dayAt(at), shift),
    }));
  const charges = fc.array(charge, { maxLength: 25 });
  const inOrder = (list) => [...list].sort((a, b) => a.dueDate.localeCompare(b.dueDate));
  const figures = fc.record({
    paid: fc.nat(5000),
    openingBalance: fc.integer({ min: -900, max: 900 }),
  });
  fc.assert(
    fc.property(
      charges,
      charge,
      figures,
      fc.nat(700),
      fc.nat(200),
      (old, added, sums, at, later) => {
        const all = history(inOrder([...old, added]), 0, sums);
        const kept = extendAccount(
          buildAccount(history(inOrder(old), 0, sums), dayAt(at)),
          [added],
          dayAt(at),
        );
        const day = dayAt(at + later);
        const standing = on(day, kept ?? buildAccount(all, dayAt(at)));
        assert.deepEqual(standing, on(day, buildAccount(all, '2020-01-01')));
        const whole = buildAccount(all, day);
        const lastSameDay = addDays(nextChangeOf(whole, calendarOf(day, OPENED_ON)), -1);
        assert.deepEqual([lastSameDay >= day, on(lastSameDay, whole)], [true, standing]);
        const due = sumOf(all.charges.filter(({ dueDate }) => dueDate <= day));
        assert.equal(standing.balance, sums.openingBalance + sums.paid - due);
      },
    ),
    { seed: 13, numRuns: 1500 },
  );
});
