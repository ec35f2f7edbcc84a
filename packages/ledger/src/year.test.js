import assert from 'node:assert/strict';
import { test } from 'node:test';
import { arabicMonthsOf } from './month-names.js';
import {
  NO_BUDGET,
  budgetFee,
  feeBasisOf,
  openDayFrom,
  overTwelveMonths,
  spanIn,
  termsForFee,
  yearOf,
} from './year.js';

const unitsOf = (factors) => factors.map((factor, i) => ({ id: String(i), factor }));
const FACTORS_OF_38 = [...Array(28).fill(1), ...Array(4).fill(2), ...Array(4).fill(0.5), 0];
const feeOf = (budget, plan, factors = FACTORS_OF_38, decimals = 2) =>
  budgetFee({ ...NO_BUDGET, ...budget }, feeBasisOf(unitsOf(factors), plan), decimals);

test('a year starts in the month chosen, January by default, and is named for its start', () => {
  assert.deepEqual(spanIn({}, '2027'), ['2027-01-01', '2027-12-31']);
  assert.deepEqual(spanIn({ yearStart: 3 }, '2027'), ['2027-03-01', '2028-02-29']);
  assert.deepEqual(spanIn({ yearStart: 3 }, '2027-02'), ['2027-02-01', '2027-02-28']);
  assert.deepEqual(
    ['2027-06-30', '2027-07-01', '2028-01-01'].map((day) => yearOf({ yearStart: 7 }, day)),
    ['2026', '2027', '2027'],
  );
});

test('150,000 a year, monthly, with factors that add up to 38, is 329', () => {
  assert.equal(feeOf({ spending: { water: 15_000_000 } }), 32_900);
  assert.equal(
    feeOf({ spending: { water: 14_400_000 }, reserve: 1_000_000, otherIncome: 400_000 }),
    32_900,
  );
  assert.equal(feeOf({ spending: { water: 15_000_000 } }, { cycleMonths: 3 }), 98_700);
});

test('a fee is rounded up only when it must be, and fixed fees come off first', () => {
  assert.equal(feeOf({ spending: { water: 24_000 } }, {}, [1, 1], 3), 1000);
  assert.equal(feeOf({ spending: { water: 24_001 } }, {}, [1, 1], 3), 2000);
  assert.equal(feeOf({ spending: { water: 3600 } }, { fixedFees: { 0: 100 } }, [5, 1, 1], 0), 100);
  assert.equal(feeOf({ spending: { water: 5 }, otherIncome: 5 }), null);
  assert.equal(feeOf({ spending: { water: 5 } }, {}, [0]), null);
});

test('a budget keeps the way that the plan shares the dues', () => {
  function termsUnder(plan) {
    const basis = feeBasisOf(unitsOf([1, 1, 1]), plan);
    return termsForFee(budgetFee({ ...NO_BUDGET, spending: { water: 7200 } }, basis, 0), basis);
  }
  assert.deepEqual(termsUnder({ splitMode: 'equal' }), { cycleMonths: 1, amountPerUnit: 200 });
  assert.deepEqual(termsUnder({ splitMode: 'area', cycleMonths: 6, fixedFees: { 0: 100 } }), {
    cycleMonths: 6,
    total: 3500,
    splitMode: 'area',
  });
  assert.deepEqual(termsUnder({ splitMode: 'custom', customAmounts: { 0: 30, 1: 10, 7: 99 } }), {
    cycleMonths: 1,
    total: 600,
    splitMode: 'custom',
    customAmounts: { 0: 450, 1: 150 },
  });
});

test('a closed day gives way to the first open one', () => {
  const building = { closings: ['2025-12-31', '2026-12-31'] };
  assert.equal(openDayFrom(building, '2026-12-31'), '2027-01-01');
  assert.equal(openDayFrom(building, '2027-01-05'), '2027-01-05');
  assert.equal(openDayFrom({}, '2020-01-05'), '2020-01-05');
});

test("month names follow the building's country, as the CLDR has them, unless they are set", () => {
  for (const country of ['EG', 'SA', 'SY', 'LB', 'JO', 'PS', 'IQ', 'MA', 'DZ', 'TN']) {
    const { format } = new Intl.DateTimeFormat(`ar-${country}-u-ca-gregory`, { month: 'long' });
    const names = Array.from({ length: 12 }, (_, i) => format(new Date(2027, i, 15)));
    assert.equal(arabicMonthsOf({ country }).join(), names.join().replace(/\s/g, ' '), country);
  }
  assert.equal(arabicMonthsOf({ country: 'SY', monthNames: 'algerian' })[0], 'جانفي');
  assert.equal(arabicMonthsOf({})[0], 'يناير');
});

test("a part of a year's spending scales to twelve months, and a whole year's stays", () => {
  assert.equal(overTwelveMonths(450_000, 3, 2), 1_800_000);
  assert.equal(overTwelveMonths(10_000, 7, 2), 17_200);
  assert.equal(overTwelveMonths(10_050, 13, 2), 10_050);
});
