import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  changedFields,
  layOver,
  placesAmong,
  typesFromFees,
  unpaidSince,
  usualFee,
} from '../index.js';

test('a second list fills in what it gives, and erases nothing', () => {
  const saved = [
    { label: '1', ownerName: 'Mona', openingBalance: -50, balance: -50 },
    { label: '2', openingBalance: 0, balance: 0 },
    { label: '3', openingBalance: -10, balance: -90 },
  ];
  const units = [
    { label: '١', phone: '+201110000007', openingBalance: 0 },
    { label: '2', openingBalance: -70 },
    { label: '3', openingBalance: -90 },
    { label: '4', openingBalance: 0 },
  ];
  const { added, matched } = layOver(saved, { units, withoutBalance: ['١'] });
  assert.deepEqual(added, [units[3]]);
  assert.deepEqual(
    matched.map(({ before, after }) => changedFields(before, after)),
    [['phone'], ['openingBalance', 'openingMonths'], []],
  );
});

test('fees become types where a factor gives them exactly, and fixed fees where none does', () => {
  const fees = { 1: 300, 2: 300, 3: 150, 4: 200, 5: 0, 'Shop 1': 600 };
  const units = Object.entries(fees).map(([label, fee]) => ({ id: label, label, fee }));
  const ids = ['a', 'b', 'c'];
  const options = { amountPerUnit: usualFee(units), newId: () => ids.shift(), nameFor: String };
  assert.deepEqual(typesFromFees(units, { ...options, known: [{ id: 'free', factor: 0 }] }), {
    unitTypes: [
      { id: 'a', name: '0.5', factor: 0.5 },
      { id: 'b', name: 'Shop', factor: 2 },
    ],
    typeIds: { 3: 'a', 5: 'free', 'Shop 1': 'b' },
    fixedFees: { 4: 200 },
  });
});

test('"unpaid since November" is one fee for each cycle since', () => {
  const since = (cycleMonths) =>
    unpaidSince('2026-11', { through: '2027-04', fee: 50, cycleMonths });
  assert.equal(since(1).openingBalance, -300);
  assert.deepEqual(since(3).openingMonths, [
    { period: '2026-11', amount: 50 },
    { period: '2027-02', amount: 50 },
  ]);
});

test('a label belongs after the nearest lower one of its series', () => {
  const placeOf = placesAmong(['Shop 1', '2', '23', '24', '100'].map((label) => ({ label })));
  assert.deepEqual(['23A', '٩', '1', 'Shop 2', '101', 'Roof'].map(placeOf), [3, 2, 1, 1, 5, 5]);
});
