import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testServer } from './support.js';

const server = testServer();

/** Shares of 1,200, 1,200, 600 and 600, in halves due on 1 May and 1 June. */
async function liftRepair() {
  const b = await server.building();
  const lift = {
    name: 'Lift',
    total: 3600,
    splitMode: 'area',
    dueDate: '2027-05-01',
    instalments: 2,
  };
  const { id: collectionId } = await b.post('/collections', lift);
  await b.pay('A', 1200, { collectionId });
  await b.pay('B', 600, { collectionId });
  await b.pay('C', 100, { collectionId });
  await b.spend(1500, { collectionId, vendor: 'Nile Lifts' });
  return { b, collectionId, path: `/collections/${collectionId}` };
}

test('a repair shows what is spent and in hand, and only a late unit as late', async () => {
  const { b, path } = await liftRepair();
  const { expected, collected, spent, inHand, units, expenses } = await b.get(path);
  assert.deepEqual(
    [expected, collected, spent, inHand, expenses.length],
    [3600, 1900, 1500, 400, 1],
  );
  assert.deepEqual(
    units.map(({ label, late, left }) => [label, late, left]),
    [
      ['D', 300, 600],
      ['C', 200, 500],
      ['B', 0, 600],
      ['A', 0, 0],
    ],
  );
});

test('a surplus is credited back by the same split, once, and reopening takes it back', async () => {
  const { b, path, collectionId } = await liftRepair();
  await b.spend(1500, { collectionId });
  const finish = { surplus: 'credit', seen: { spent: 1500 } };
  assert.equal(await b.refusal('POST', `${path}/finish`, finish), '409 changed_since');
  assert.equal((await b.post(`${path}/finish`, { surplus: 'credit' })).credited, 600);
  assert.equal(await b.refusal('POST', `${path}/finish`, {}), '409 collection_finished');
  assert.equal((await b.balances()).A, 200);
  server.clock.moveTo('2027-06-02');
  assert.deepEqual(await b.balances(), { A: 200, B: -400, C: -400, D: -500 });
  assert.equal((await b.get('')).fundBalance, -1100);
  await b.post(`${path}/reopen`, { reason: 'One more bill' });
  await b.post(`${path}/finish`, { surplus: 'keep' });
  assert.deepEqual(await b.balances(), { A: 0, B: -600, C: -500, D: -600 });
});

test('what a finished repair cost stays as it was settled, until it is reopened', async () => {
  const { b, path, collectionId } = await liftRepair();
  const [own, other] = [(await b.get(path)).expenses[0], await b.spend(40)].map(
    ({ id }) => `/expenses/${id}`,
  );
  await b.post(`${path}/finish`, { surplus: 'credit' });
  const writes = [
    ['POST', '/expenses', { amount: 900, category: 'repairs', date: b.today(), collectionId }],
    ['PATCH', other, { collectionId, seen: {} }],
    ['PATCH', own, { amount: 1600, seen: {} }],
    ['PATCH', own, { collectionId: null, seen: {} }],
    ['POST', `${own}/void`, { reason: 'Twice' }],
  ];
  for (const write of writes) assert.equal(await b.refusal(...write), '409 collection_finished');
  await b.patch(own, { vendor: 'Delta Lifts', seen: {} });
  await b.post(`${path}/reopen`, { reason: 'One more bill' });
  for (const write of writes) await b.call(...write);
  assert.equal((await b.get(path)).spent, 940);
});

test('a member sees the totals and their own share, as the switches allow', async () => {
  const { b, path } = await liftRepair();
  const [owner, landlord] = [await b.admit('owner', ['B']), await b.admit('owner', ['C', 'D'])];
  async function seenBy(member) {
    const { total, collected, spent, units, expenses } = await member.get(path);
    return [total, collected, spent, expenses.length, units.map(({ label }) => label).join()];
  }
  assert.deepEqual(await seenBy(owner), [3600, 1900, 1500, 1, 'B']);
  assert.deepEqual(await seenBy(landlord), [3600, null, 1500, 1, 'D,C']);
  await b.patch('/visibility/owner', { showAllExpenses: false, showReports: false });
  assert.deepEqual(await seenBy(owner), [null, null, null, 0, 'B']);
  assert.deepEqual(
    (await owner.get('/collections')).items.map(({ total }) => total),
    [null],
  );
});

test('the meeting accounts for all that was agreed, in each year that the repair moves money', async () => {
  const { b, path } = await liftRepair();
  await b.subscribe();
  async function toldIn(year) {
    const { repairs } = await b.get(`/meetings/${year}`);
    return repairs.map((one) => [one.collected, one.credited, one.toCollect, one.finishedOn]);
  }
  server.clock.moveTo('2028-01-20');
  assert.deepEqual(await toldIn(2028), []);
  await b.pay('D', 200);
  assert.deepEqual(await toldIn(2028), [[2100, 0, 1500, null]]);
  await b.post(`${path}/finish`, { surplus: 'credit' });
  assert.deepEqual(await toldIn(2028), [[1300, 2100, 200, '2028-01-20']]);
  assert.deepEqual(await toldIn(2027), [[1900, 0, 1700, null]]);
});
