import assert from 'node:assert/strict';
import { test } from 'node:test';
import { allocate, dinero, toSnapshot } from 'dinero.js/bigint';
import fc from 'fast-check';
import { matchesPreview, splitAmong, splitByWeights } from './index.js';

const unitsOf = (areas) => areas.map((areaM2, i) => ({ id: `u${i}`, areaM2 }));
const amounts = (units, plan) => splitAmong(units, plan).map((share) => share.amount);

for (const [total, weights, expected] of [
  [10000, [1, 1, 1], [3334, 3333, 3333]],
  [100, [3, 2, 1], [51, 33, 16]],
  [5, [100, 101, 100, 100], [1, 2, 1, 1]],
  [1000, [37.5, 62.5], [375, 625]],
  [1003, [0, 50, 50], [0, 502, 501]],
]) {
  test(`${total} by ${weights} gives ${expected}`, () => {
    assert.deepEqual(amounts(unitsOf(weights), { total, splitMode: 'area' }), expected);
  });
}

test('every split agrees with dinero.js', () => {
  const currency = { code: 'EGP', base: 10n, exponent: 2n };
  const weightLists = fc
    .array(fc.nat(12), { minLength: 1, maxLength: 30 })
    .filter((list) => list.some(Boolean));
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10 ** 13 }), weightLists, (total, weights) => {
      const theirs = allocate(dinero({ amount: BigInt(total), currency }), weights.map(BigInt));
      assert.deepEqual(
        splitByWeights(total, weights),
        theirs.map((share) => Number(toSnapshot(share).amount)),
      );
    }),
    { seed: 12 },
  );
});

test('archived and left-out units pay nothing, and the rest make up the total', () => {
  const units = [...unitsOf([1, 1, 1]), { id: 'old', archived: true }];
  const plan = { total: 101, splitMode: 'equal', unitIds: ['u0', 'u2', 'old'] };
  assert.deepEqual(amounts(units, plan), [51, 50]);
});

test('single units can differ from the amount per unit', () => {
  assert.deepEqual(amounts(unitsOf([1, 1]), { amountPerUnit: 5, overrides: { u1: 8 } }), [5, 8]);
});

test('a split with nothing to weigh by is blocked', () => {
  assert.throws(() => amounts(unitsOf([1]), { total: 5, splitMode: 'shares' }), {
    code: 'nothing_to_weigh',
  });
});

test('custom amounts must add up', () => {
  const plan = { total: 300, splitMode: 'custom', customAmounts: { u0: 200, u1: 90 } };
  assert.throws(() => amounts(unitsOf([1, 1]), plan), { details: { entered: 290 } });
  assert.deepEqual(amounts(unitsOf([1, 1]), { ...plan, total: 290 }), [200, 90]);
});

test('a preview no longer matches once a unit is added', () => {
  const shares = splitAmong(unitsOf([1, 1]), { amountPerUnit: 5 });
  assert.equal(matchesPreview(shares, { u0: 5, u1: 5 }), true);
  assert.equal(matchesPreview(shares, { u0: 5 }), false);
});
