import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withNumbersInOrder } from './digits.js';

test('a number that is typed in groups runs from the left, in either digits', () => {
  assert.deepEqual(['محفظة +20 100-0001 شقة 5', 'محفظة ٠١٠ ٠٠٠١', null].map(withNumbersInOrder), [
    'محفظة \u2066+20 100-0001\u2069 شقة 5',
    'محفظة \u2066٠١٠\u200e ٠٠٠١\u2069',
    undefined,
  ]);
});

test('an IBAN stays whole, with its letters', () => {
  for (const iban of ['SA03 8000 0000 6080 1016 7519', 'QA58 DOHB 0000 1234 5678 90AB CDEF G'])
    assert.equal(withNumbersInOrder(`آيبان ${iban} Bank`), `آيبان \u2066${iban}\u2069 Bank`);
});
