import assert from 'node:assert/strict';
import { test } from 'node:test';
import { notebookCell } from './notebook.js';
import { askInRound } from './round.js';

const TODAY = '2027-05-10';
const [MAY, JUNE] = ['2027-05', '2027-06'].map((period, index) => ({ period, index }));
const unit = { toPay: 500, spare: 0, pending: 0, coming: { from: '2027-06', covered: 0 } };
const lift = { chargeId: 'c', kind: 'collection', sourceId: 'lift', period: '2027-06', left: 1000 };
const row = { earlier: 0, states: ['owed', 'notDue'], left: [500, 1500], instalments: [lift] };

test("a round asks for next month's dues and not its instalment, less what has been sent", () => {
  assert.deepEqual(
    [0, 300, 1000].map((pending) => askInRound({ row, unit: { ...unit, pending } }, JUNE, TODAY)),
    [
      { amount: 1000, owes: true, paysAhead: true },
      { amount: 700, owes: true, paysAhead: true },
      { amount: 1000, owes: false, paysAhead: true },
    ],
  );
});

test('a waiting payment for a later instalment hides no dues, in the cells or the round', () => {
  const waitingPayments = [{ amount: 1000, collectionId: 'lift' }];
  const line = { row, unit: { ...unit, waitingPayments, waitingAmount: 1000 } };
  assert.deepEqual(
    [notebookCell(line, MAY), notebookCell(line, JUNE), askInRound(line, JUNE, TODAY).amount],
    [{ state: 'owed', left: 500 }, { state: 'waiting', left: 500 }, 1000],
  );
});
