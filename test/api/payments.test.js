import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testServer, times } from './support.js';

const server = testServer();

test('simultaneous payments get receipt numbers with no gap or repeat', async () => {
  const b = await server.building();
  const attempts = await times(40, (i) =>
    b.call('POST', '/payments', b.payment('ABCD'[i % 4], 10, i % 4 ? {} : { date: '2027-05-11' })),
  );
  const numbers = attempts
    .map(({ body }) => body.receiptNo)
    .filter(Boolean)
    .sort();
  assert.deepEqual(
    numbers,
    Array.from({ length: 30 }, (_, i) => `B-2027-00${String(i + 1).padStart(2, '0')}`),
  );
  assert.equal((await b.get('')).fundBalance, 300);
});

test('the counter runs on into a new year', async () => {
  server.clock.moveTo('2027-12-31');
  const b = await server.building();
  await b.pay('A', 1);
  server.clock.moveTo('2028-01-01');
  assert.equal((await b.pay('A', 1, { date: '2027-12-30' })).receiptNo, 'B-2028-0002');
});

test('a receipt says what it covered, whatever is billed afterwards', async () => {
  const b = await server.building();
  await b.bill('2027-05', 500);
  const { id, receipt } = await b.pay('A', 700);
  assert.deepEqual(
    [receipt.covers.map((c) => c.period), receipt.advance, receipt.balanceAfter],
    [['2027-05'], 200, 200],
  );
  await b.bill('2027-04', 500);
  assert.deepEqual((await b.get(`/payments/${id}`)).receipt, receipt);
});

test('a receipt keeps what was billed and not due yet, so that paying early reads as no credit', async () => {
  server.clock.moveTo('2027-05-10');
  const b = await server.building();
  await b.bill('2027-05', 500, { dueDate: '2027-05-15' });
  const { receipt } = await b.pay('A', 480);
  assert.deepEqual([receipt.balanceAfter, receipt.notDue], [480, 500]);
});

test('the ledger carries its running balance across pages', async () => {
  const b = await server.building({
    openedOn: '2027-04-01',
    units: [{ label: 'A', openingBalance: -100 }],
  });
  await b.bill('2027-04', 500, { through: '2027-06' });
  await b.pay('A', 700, { date: '2027-04-20' });
  const rows = [];
  for (let after = ''; after !== null;) {
    const page = await b.get(`/units/${b.ids.A}/ledger?limit=2${after && `&after=${after}`}`);
    rows.push(...page.items.map(({ type, balance }) => [type, balance]));
    after = page.next;
  }
  assert.deepEqual(rows, [
    ['charge', null],
    ['charge', -400],
    ['payment', 100],
    ['charge', -600],
    ['opening', -100],
  ]);
});

test('the database itself keeps money rows and the log', async () => {
  await assert.rejects(server.sql('DELETE FROM payments'), /not allowed/);
  await assert.rejects(server.sql("UPDATE activity SET reason = 'x'"), /not allowed/);
});
