import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testServer } from './support.js';

const server = testServer();

test('a collector sees doors, takes cash into his own account, and sees only that', async () => {
  const b = await server.building({ openingFund: 9000 });
  const sayed = await b.admit('collector', ['A'], { name: 'Sayed' });
  await b.bill('2027-05', 500);
  const others = await b.pay('B', 200);
  const own = await sayed.pay('A', 300);

  const [door] = await sayed.units();
  assert.deepEqual([door.ownerName, door.toPay, door.phone], ['Amal', 200, undefined]);
  assert.deepEqual([own.status, own.receipt.confirmedBy], ['confirmed', 'Sayed']);
  assert.deepEqual([await sayed.cash(), await b.cash()], [[300], [9200, 300]]);
  for (const path of ['/payments', `/payments/nearby?date=${b.today()}`, '/cash-book'])
    assert.deepEqual(
      (await sayed.get(path)).items.map(({ amount }) => amount),
      [300],
      path,
    );
  assert.deepEqual((await sayed.get(`/payments?unitId=${b.ids.B}`)).items, []);
  for (const path of [
    `/payments/${others.id}`,
    `/cash-book?cashAccountId=${b.id}`,
    `/units/${b.ids.A}/ledger`,
  ])
    assert.equal(await sayed.refusal('GET', path), '404 not_found');
  for (const more of [{ method: 'transfer' }, { cashAccountId: b.id }])
    assert.equal(
      await sayed.refusal('POST', '/payments', sayed.payment('A', 5, more)),
      '403 forbidden',
    );
  assert.deepEqual([sayed.building.fundBalance, await sayed.inbox()], [null, []]);
});

test('what he holds outlasts his membership, and is his again when he comes back', async () => {
  const b = await server.building();
  const sayed = await b.admit('collector');
  await sayed.pay('A', 300);
  await b.delete(`/members/${sayed.building.membershipId}`);
  assert.deepEqual(await b.cash(), [0, 300]);
  await sayed.person.post('/invites/redeem', await b.invite('collector'));
  assert.deepEqual([await sayed.cash(), await b.cash()], [[300], [0, 300]]);
});

test("a collector's account never reads like a namesake's, or becomes it", async () => {
  const b = await server.building();
  await b.spend(850, { owedTo: 'Sayed' });
  const sayed = await b.admit('collector', [], { name: 'Sayed' });
  const { items } = await b.get('/cash-accounts');
  assert.deepEqual(
    [items.map(({ name }) => name), await sayed.cash()],
    [[null, 'Sayed', 'Sayed 2'], [0]],
  );
});

test('an admin who becomes a collector no longer sees what they recorded before', async () => {
  const b = await server.building();
  const second = await b.admit('admin', ['A']);
  const { id, proofFileId } = await second.transfer('A', 300);
  await b.patch(`/members/${second.building.membershipId}`, { role: 'collector' });
  assert.equal(await second.refusal('GET', `/payments/${id}`), '404 not_found');
  assert.equal(await second.person.refusal('GET', `/files/${proofFileId}`), '404 not_found');
  assert.deepEqual([await second.cash(), (await second.get('')).unitIds], [[0], []]);
});

test('a door says what is open, so that money for a repair is not taken for old dues', async () => {
  const b = await server.building();
  const sayed = await b.admit('collector');
  await b.bill('2027-05', 500);
  await b.post(`/charges/${(await b.chargeOf('A', '2027-05')).id}/waivers`, {
    amount: 100,
    reason: 'Ill',
  });
  await b.post('/collections', {
    name: 'Lift',
    total: 4000,
    splitMode: 'equal',
    dueDate: '2027-07-01',
  });
  const openAtA = async () => (await sayed.units())[0].open;
  const [dues, lift] = await openAtA();
  assert.deepEqual([dues.left, dues.waived, lift.name, lift.left], [400, undefined, 'Lift', 1000]);
  await sayed.pay('A', 1000, { collectionId: lift.sourceId });
  assert.deepEqual(await openAtA(), [dues]);
});
