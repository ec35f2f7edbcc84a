import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cycleAway, feeToRaise, feesToJoin, overMonths } from './fee-plan.js';
import { periodOfRound, rateInCurrency, rateInMinor } from './meters.js';

const units = [...'ABCDE'].map((id) => ({ id, factor: 1 }));
const shared = { cycleMonths: 1, total: 2000, splitMode: 'equal', fixedFees: {} };

test('a newcomer pays what its equals did, and a unit that was only not billed yet its share', () => {
  const feeOfE = (billed) => feesToJoin(units, shared, billed).at(-1).amount;
  assert.equal(feeOfE({ A: 500, B: 500, C: 500, D: 500 }), 500);
  assert.equal(feeOfE({ B: 900, C: 500, D: 500 }), 500);
  assert.equal(feeOfE({ A: 900, B: 400 }), 400);
});

test('another cycle costs the same for each month, and custom amounts still add up', () => {
  const quarter = overMonths({ cycleMonths: 1, amountPerUnit: 400, fixedFees: { A: 150 } }, 3);
  assert.deepEqual([quarter.amountPerUnit, quarter.fixedFees], [1200, { A: 450 }]);
  const custom = { cycleMonths: 3, total: 200, customAmounts: { A: 101, B: 99 }, fixedFees: {} };
  const { total, customAmounts } = overMonths(custom, 1);
  assert.deepEqual([total, customAmounts], [66, { A: 33, B: 33 }]);
});

test("a total gives a fee by the units' factors", () => {
  assert.equal(feeToRaise(1400, [{ factor: 2 }, { factor: 0.5 }, {}]), 400);
  assert.equal(feeToRaise(1400, [{ factor: 0 }]), 0);
});

test('stepping through cycles follows a change from months to quarters', () => {
  const plans = [
    { from: '2027-01', cycleMonths: 1 },
    { from: '2027-04', cycleMonths: 3 },
  ];
  assert.deepEqual(
    [-2, -1, 0, 1].map((steps) => cycleAway(plans, '2027-05', steps)),
    ['2027-02', '2027-03', '2027-04', '2027-07'],
  );
});

test('a typed rate comes back as it was typed', () => {
  for (const decimals of [0, 2, 3])
    for (const typed of [0.0125, 1.1, 2.5, 45_000.07])
      assert.equal(rateInCurrency(rateInMinor(typed, { decimals }), { decimals }), typed);
  assert.equal(rateInMinor(1.1, { decimals: 2 }), 110);
});

test('a round of readings keeps the pace of the last one', () => {
  for (const [period, readOn, today, next] of [
    ['2027-01', '2027-02-02', '2027-03-02', '2027-02'],
    ['2027-01', '2027-01-31', '2027-03-01', '2027-02'],
    ['2027-01', '2027-02-02', '2027-02-27', '2027-02'],
    ['2027-01', '2027-02-02', '2027-02-03', '2027-01'],
    ['2027-01', '2027-01-10', '2027-04-12', '2027-04'],
    ['2027-02', '2027-01-05', '2027-02-05', '2027-02'],
  ])
    assert.equal(periodOfRound({ period, readOn }, today), next, `${readOn} to ${today}`);
});
