import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { testServer, times } from './support.js';

const server = testServer();
const newKey = () => ({ 'Idempotency-Key': randomUUID() });

test('simultaneous replays all get the first answer', async () => {
  const b = await server.building();
  const key = newKey();
  const answers = await times(15, () => b.call('POST', '/payments', b.payment('A', 500), key));
  for (const { status, body } of answers) assert.deepEqual([status, body], [201, answers[0].body]);
  assert.equal((await b.balances()).A, 500);
});

test('a replayed create makes one building', async () => {
  const admin = await server.signIn('Hala');
  const key = newKey();
  await times(5, () =>
    admin.call(
      'POST',
      '/buildings',
      { name: 'One', currency: 'EGP', timeZone: 'UTC', units: [] },
      key,
    ),
  );
  assert.equal((await admin.get('/buildings')).items.length, 1);
});

test('a key is kept for successes only, and never for another body', async () => {
  const b = await server.building();
  const key = newKey();
  const send = (amount, more) => b.refusal('POST', '/payments', b.payment('A', amount, more), key);
  assert.equal(await send(1, { date: '2027-05-11' }), '400 day_in_future');
  assert.equal(await send(2), '201 undefined');
  assert.equal(await send(3), '409 idempotency_conflict');
});

test('a replay is answered after the trial has ended, and a new write is not', async () => {
  const b = await server.building();
  const [key, payment] = [newKey(), b.payment('A', 5)];
  const first = await b.call('POST', '/payments', payment, key);
  server.clock.moveTo('2027-07-09');
  assert.deepEqual((await b.call('POST', '/payments', payment, key)).body, first.body);
  assert.equal(await b.refusal('POST', '/payments', payment), '402 building_read_only');
});

test('an id is used once, and a write needs its key', async () => {
  const b = await server.building();
  const payment = b.payment('A', 5, { id: randomUUID() });
  assert.equal(
    await b.refusal('POST', '/payments', payment, { 'Idempotency-Key': '' }),
    '400 idempotency_key_required',
  );
  await b.post('/payments', payment);
  assert.equal(await b.refusal('POST', '/payments', payment), '409 already_exists');
  assert.equal((await b.pay('A', 1)).receiptNo, 'B-2027-0002');
});
