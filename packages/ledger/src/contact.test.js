import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseIdentifier } from './index.js';

test('emails are trimmed and lower-cased', () => {
  assert.deepEqual(parseIdentifier(' Mona@Example.COM\u200f'), {
    kind: 'email',
    value: 'mona@example.com',
  });
});

test('phones become E.164 however they are typed', () => {
  for (const typed of ['٠١٠٠ ٠٠٠ ٠٠٠١', '+20 100-000-0001', '00201000000001']) {
    assert.deepEqual(parseIdentifier(typed, 'EG'), { kind: 'phone', value: '+201000000001' });
  }
});

test('anything else is no identifier', () => {
  for (const typed of ['mona@', '12', '0100000001', 'a@b.c\nbcc: x@y.z'])
    assert.equal(parseIdentifier(typed, 'EG'), null);
});
