import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchFor } from './index.js';

for (const [query, text] of [
  ['احمد', 'أَحْمد'],
  ['هاله', 'هالة'],
  ['مني', 'منى'],
  ['١٢', 'Flat 12'],
  ['12', '۱۲'],
  ['عبدالله', 'عبد الله'],
  ['SAMI had', 'Haddad; Sami'],
]) {
  test(`"${query}" finds "${text}"`, () => assert.equal(searchFor(query)(null, text), true));
}

test('a different name is not found', () => assert.equal(searchFor('سامي')('سامح'), false));
