import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testServer } from './support.js';

const server = testServer();
const because = { reason: 'Agreed' };

test('a new amount replaces the shares from the saved weights, and keeps the corrections', async () => {
  const b = await server.building();
  const { id } = await b.spend(600, { splitMode: 'area' });
  await b.patch(`/units/${b.ids.A}`, { areaM2: 900 });
  await b.post(`/charges/${(await b.chargeOf('B', '2027-05')).id}/waivers`, {
    amount: 150,
    ...because,
  });
  await b.post(`/charges/${(await b.chargeOf('D', '2027-05')).id}/void`, because);
  await b.patch(`/expenses/${id}`, { amount: 1200, version: 1 });
  assert.deepEqual(await b.balances(), { A: -400, B: -250, C: -200, D: 0 });
  assert.equal(
    await b.refusal('PATCH', `/expenses/${id}`, { amount: 300, version: 2 }),
    '409 waiver_exceeds_share',
  );
  await b.patch(`/expenses/${id}`, { amount: 450, category: 'water', version: 2 });
  assert.deepEqual(await b.balances(), { A: -150, B: 0, C: -75, D: 0 });
  assert.deepEqual(
    [(await b.get('')).fundBalance, (await b.chargeOf('A', '2027-05')).name],
    [-450, 'water'],
  );
});

test('voiding an expense voids its shares, once', async () => {
  const b = await server.building();
  const { id } = await b.spend(400, { splitMode: 'equal' });
  await b.post(`/expenses/${id}/void`, because);
  assert.equal(await b.refusal('POST', `/expenses/${id}/void`, because), '409 already_voided');
  assert.deepEqual([(await b.get('')).fundBalance, (await b.balances()).A], [0, 0]);
  const { items, total } = await b.get('/expenses?withVoided=true');
  assert.deepEqual([items.length, total, (await b.get('/expenses')).items], [1, 0, []]);
});

test('the later of two edits is refused, with the version that won', async () => {
  const b = await server.building();
  const { id } = await b.spend(400);
  await b.patch(`/expenses/${id}`, { amount: 450, version: 1 });
  const { status, body } = await b.call('PATCH', `/expenses/${id}`, { amount: 470, version: 1 });
  assert.deepEqual(
    [status, body.error.code, body.error.details.current.amount],
    [409, 'edit_conflict', 450],
  );
});

test('lists filter, search and page, and the total covers every page', async () => {
  const b = await server.building();
  await b.spend(1, { vendor: 'شركة الأمانة', date: '2027-04-30' });
  for (const amount of [10, 20, 30]) await b.spend(amount, { category: 'water', note: '100%' });
  const first = await b.get('/expenses?period=2027-05&category=water&limit=2');
  const second = await b.get(`/expenses?period=2027-05&limit=2&after=${first.next}`);
  assert.deepEqual(
    [first.total, second.total, second.next, second.items.map(({ amount }) => amount)],
    [60, 60, null, [10]],
  );
  assert.equal((await b.get('/expenses?search=الامانه')).total, 1);
  assert.equal((await b.get('/expenses?search=_')).total, 0);
});
