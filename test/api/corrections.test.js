import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { COMMANDS } from '../../server/src/admin/commands.js';
import { testServer, times } from './support.js';

const server = testServer();
const because = { reason: 'A slip' };

test('voiding twice moves the money once, and the receipt keeps its number', async () => {
  const b = await server.building();
  const { id } = await b.pay('A', 500);
  const answers = await times(5, () => b.refusal('POST', `/payments/${id}/void`, because));
  assert.equal(answers.filter((answer) => answer === '409 payment_moved_on').length, 4);
  assert.deepEqual(
    [(await b.get('')).fundBalance, (await b.get(`/payments/${id}`)).receiptNo],
    [0, 'B-2027-0001'],
  );
  assert.equal((await b.pay('A', 1)).receiptNo, 'B-2027-0002');
});

test('a voided run is not remembered, and can be generated again', async () => {
  const b = await server.building();
  await b.bill('2027-04', 500);
  await b.bill('2027-05', 5000);
  await b.pay('A', 1000);
  await b.post('/dues/2027-05/void', because);
  assert.equal((await b.get('/dues/draft')).choices.amountPerUnit, 500);
  assert.equal((await b.get('/dues?year=2027')).items[0].voidReason, 'A slip');
  await b.bill('2027-05', 500, { unitIds: [b.ids.A, b.ids.B] });
  const { expected, collected, unpaid, unbilled, voidReason } = await b.get('/dues/2027-05');
  assert.deepEqual(
    [expected, collected, unpaid, unbilled, voidReason],
    [1000, 500, [{ unitId: b.ids.B, amount: 500 }], [b.ids.C, b.ids.D], null],
  );
});

test('several payments are recorded all or none', async () => {
  const b = await server.building();
  const payments = [b.payment('A', 5), b.payment('B', 7)];
  assert.equal(
    await b.refusal('POST', '/payments/batch', {
      payments: [...payments, { ...payments[0], unitId: randomUUID() }],
    }),
    '404 not_found',
  );
  const { items } = await b.post('/payments/batch', { payments });
  assert.deepEqual(
    items.map(({ receiptNo }) => receiptNo),
    ['B-2027-0001', 'B-2027-0002'],
  );
  assert.equal((await b.get('')).fundBalance, 12);
});

test('spare credit shows in the notebook on the months that it will cover', async () => {
  const b = await server.building();
  await b.bill('2027-05', 500);
  await b.pay('A', 1700);
  assert.deepEqual((await b.get('/notebook/2027')).rows[0].states.slice(3, 8), [
    'none',
    'paid',
    'ahead',
    'ahead',
    'none',
  ]);
});

test('the log says who changed what, why, and what it was before', async () => {
  const b = await server.building();
  await b.patch('', { openingFund: 900, reason: 'Found in the drawer' });
  const [{ actorName, action, reason, details }] = (await b.get('/activity')).items;
  assert.deepEqual(
    [actorName, action, reason],
    ['Hala', 'building.changed', 'Found in the drawer'],
  );
  assert.deepEqual(details, { before: { openingFund: 0 }, after: { openingFund: 900 } });
});

test('a recount finds and mends totals that were changed behind the ledger', async () => {
  const b = await server.building();
  await b.bill('2027-05', 500);
  const { id } = await b.pay('A', 500);
  await server.sql('UPDATE payments SET amount = 300 WHERE id = $1', [id]);
  assert.match(
    (await COMMANDS.recount.run(server.parts, b.id))[0],
    /"unit A","payment movements","fundBalance"/,
  );
  assert.deepEqual([(await b.balances()).A, (await b.get('')).fundBalance], [-200, 300]);
});

test('a refund cannot be dated before the credit was there', async () => {
  const b = await server.building();
  await b.pay('A', 500);
  assert.equal(
    await b.refusal('POST', '/refunds', b.payment('A', 500, { date: '2027-05-09', ...because })),
    '400 refund_too_large',
  );
});
