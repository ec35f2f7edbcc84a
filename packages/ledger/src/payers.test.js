import assert from 'node:assert/strict';
import { test } from 'node:test';
import { notebookCell } from './notebook.js';
import {
  accountOf,
  accountsThrough,
  amountInRound,
  askThrough,
  debtorsInRound,
  othersOwe,
  payerThrough,
  usualPayerOf,
} from './payers.js';
import { nextInstalments } from './settle.js';
import { amountToSettle } from './standing.js';

const TODAY = '2027-05-10';
const debt = (kind, period, left, more) => ({
  chargeId: `${kind} ${period}`,
  sourceId: kind,
  kind,
  period,
  dueDate: `${period}-01`,
  left,
  ...more,
});
const coming = { from: '2027-06', amounts: Array(12).fill(600), covered: 0 };
const lift = [debt('collection', '2027-06', 1000), debt('collection', '2027-07', 900)];
const unit = { toPay: 500, spare: 0, coming, open: [debt('dues', '2027-05', 500), ...lift] };

test('a waiting payment comes off what it is for, and off nothing else', () => {
  const waitingPayments = [{ amount: 1000, collectionId: 'collection' }];
  const account = accountOf({ ...unit, waitingPayments }, undefined, TODAY);
  assert.deepEqual(
    [nextInstalments(account.open, 'collection', TODAY), amountToSettle(account, account.onItsWay)],
    [900, 500],
  );
});

test('a later month asks for its coming bills and the instalments up to it', () => {
  for (const open of [unit.open, undefined])
    assert.deepEqual(
      askThrough(
        accountOf({ ...unit, open }, undefined, TODAY),
        { period: '2027-06', instalments: lift },
        TODAY,
      ),
      { amount: 2100, months: 1, paysAhead: true, chargeIds: ['collection 2027-06'] },
    );
});

test("a tenant is asked for their own, and the last one's waiting money is not theirs", () => {
  const rented = {
    ...unit,
    toPay: 800,
    ownerId: 'owner',
    tenants: [
      { householdId: 'old', state: 'former', toPay: 300 },
      { householdId: 'new', state: 'present', toPay: 500, spare: 0, coming },
    ],
    open: [
      debt('dues', '2027-04', 300, { tenantId: 'old' }),
      debt('dues', '2027-05', 500, { tenantId: 'new' }),
    ],
    waitingPayments: [{ amount: 400, householdId: 'old' }],
  };
  assert.equal(amountInRound(accountOf(rented, usualPayerOf(rented), TODAY), 600), 1100);
});

test("a month that only the owner owes is asked of the owner, and a tenant's of the tenant", () => {
  const rented = {
    ...unit,
    toPay: 800,
    ownerId: 'owner',
    tenants: [{ householdId: 'new', state: 'present', toPay: 500, spare: 0, coming }],
    open: [debt('dues', '2027-04', 300), debt('dues', '2027-05', 500, { tenantId: 'new' })],
  };
  assert.deepEqual(
    ['2027-04', '2027-05'].map((period) => payerThrough(rented, { period }, TODAY)),
    ['owner', 'new'],
  );
  assert.equal(othersOwe(rented, accountOf(rented, 'new', TODAY), TODAY), 300);
});

test('a cell shows money that waits to sync, then money that awaits confirmation', () => {
  const row = { earlier: 0, states: Array(4).fill('owed'), left: [500, 1500, 0, 500] };
  const cells = [0, 1, 2, 3].map((index) =>
    notebookCell({ row, unit: { waitingAmount: 500, pending: 1700 } }, { index }),
  );
  assert.deepEqual(cells, [
    { state: 'waiting', left: 0 },
    { state: 'pending', left: 1500 },
    { state: 'pending', left: 0 },
    { state: 'owed', left: 500 },
  ]);
});

test('a round of reminders writes to the owner too, once he owes more than his tenant does', () => {
  const askedWhen = (balance) =>
    debtorsInRound(
      {
        balance,
        pending: 0,
        ownerId: 'owner',
        tenants: [{ householdId: 'rana', state: 'present', balance: -500, pending: 0 }],
      },
      TODAY,
    ).map(({ householdId, amount }) => `${householdId} ${amount}`);
  assert.deepEqual([-500, -3500].map(askedWhen), [['rana 500'], ['rana 500', 'owner 3500']]);
});

test("a month's slips ask for each debt once, less spare and pending money", () => {
  const slipsOf = (figures) =>
    accountsThrough({ spare: 0, pending: 0, ...figures }, '2027-06', TODAY).map(
      ({ householdId = 'owner', open }) => `${householdId} ${open.map(({ left }) => left)}`,
    );
  const open = [debt('dues', '2027-06', 500), debt('dues', '2027-07', 500)];
  assert.deepEqual(slipsOf({ open, spare: 200, pending: 100 }), ['owner 200']);
  for (const money of [{ spare: 600 }, { pending: 2000 }, { waitingPayments: [{ amount: 500 }] }])
    assert.deepEqual(slipsOf({ open: open.slice(0, 1), ...money }), []);

  const tenant = (householdId, state, spare = 0) => ({ householdId, state, spare, pending: 0 });
  assert.deepEqual(
    slipsOf({
      ownerId: 'owner',
      spare: 50,
      tenants: [tenant('gone', 'former'), tenant('rana', 'present'), tenant('next', 'coming', 50)],
      open: [
        debt('dues', '2027-03', 300, { tenantId: 'gone' }),
        debt('dues', '2027-05', 400, { tenantId: 'rana' }),
        debt('dues', '2027-06', 500, { tenantId: 'next' }),
        ...lift,
      ],
    }),
    ['rana 400', 'gone 300', 'next 450', 'owner 1000'],
  );
});
