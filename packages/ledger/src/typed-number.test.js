import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  amountParts,
  decimalsOf,
  minor,
  parseAmount,
  parseWeight,
  toArabicDigits,
} from './index.js';

const parse = (typed, currency) => parseAmount(typed, { currency, decimals: decimalsOf(currency) });

test('decimals follow ISO 4217', () => {
  assert.deepEqual(['DJF', 'EGP', 'LBP', 'KWD', 'IQD'].map(decimalsOf), [0, 2, 2, 3, 3]);
  assert.equal(decimalsOf('XAU'), undefined);
});

for (const [typed, currency, value] of [
  ['19.99', 'EGP', 1999],
  ['86,40', 'EGP', 8640],
  ['1,500', 'EGP', 150000],
  ['1،500', 'EGP', 150000],
  ['1.250,50', 'EGP', 125050],
  ['1 250,50', 'EGP', 125050],
  ['١٬٢٥٠٫٥٠', 'EGP', 125050],
  ['۴۵۶', 'EGP', 45600],
  ['\u200f500\u200e ', 'EGP', 50000],
  ['.5', 'EGP', 50],
  ['500.', 'EGP', 50000],
  ['12.345', 'JOD', 12345],
  ['١٢٫٣٤٥', 'JOD', 12345],
  ['0,500', 'KWD', 500],
  ['2,500,000', 'IQD', 2500000000],
  ['25,000', 'IQD', 25000000],
  ['1,500', 'DJF', 1500],
]) {
  test(`${typed} in ${currency} is ${value} minor units`, () => {
    assert.deepEqual(parse(typed, currency), { value });
  });
}

for (const [typed, currency, choices] of [
  ['1,250', 'KWD', [1250000, 1250]],
  ['25.000', 'IQD', [25000000, 25000]],
  ['1.500', 'EGP', [150000, 150]],
  ['19.999', 'EGP', [1999900]],
]) {
  test(`${typed} in ${currency} asks which is meant`, () => {
    assert.deepEqual(parse(typed, currency), { error: 'ambiguous_number', choices });
  });
}

for (const [typed, error] of [
  ['12.3456', 'too_many_decimals'],
  ['abc', 'not_a_number'],
  ['1e3', 'not_a_number'],
  ['1,2,3', 'not_a_number'],
  ['.', 'not_a_number'],
  ['-5', 'negative'],
  [' ', 'required'],
  ['100000000000.01', 'amount_too_large'],
]) {
  test(`"${typed}" is refused as ${error}`, () => assert.deepEqual(parse(typed, 'EGP'), { error }));
}

test('areas keep up to four places', () => {
  assert.deepEqual(parseWeight('١٠٠٫٥'), { value: 100.5 });
  assert.deepEqual(parseWeight('0.0001'), { value: 0.0001 });
  assert.deepEqual(parseWeight('1,250'), { error: 'ambiguous_number', choices: [1250, 1.25] });
});

test('any amount written in Arabic digits reads back the same', () => {
  const amounts = fc.integer({ min: 0, max: 10 ** 13 });
  fc.assert(
    fc.property(amounts, fc.constantFrom('DJF', 'EGP', 'KWD', 'IQD'), (value, currency) => {
      const { whole, fraction } = amountParts(value, decimalsOf(currency));
      assert.deepEqual(parse(toArabicDigits(`${whole}٫${fraction}`), currency), { value });
    }),
    { seed: 11 },
  );
});

test('a fractional amount throws', () => assert.throws(() => minor(0.5), TypeError));
