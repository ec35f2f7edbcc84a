import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { monthAsSeen } from '@sullam/ledger';
import { testServer } from './support.js';

const server = testServer();

test('a read says which writes it includes, also one whose answer was lost', async () => {
  const b = await server.building();
  const key = { 'Idempotency-Key': randomUUID() };
  const pay = async () =>
    (await b.call('POST', '/payments', b.payment('A', 5), key)).headers.get('revision');
  const [revision, { headers }] = [await pay(), await b.call('GET', '/units')];
  await b.spend(1);
  assert.deepEqual(
    [headers.get('revision'), headers.get('recent-keys'), await pay()],
    [revision, key['Idempotency-Key'], revision],
  );
});

test('edits of different fields merge, and edits of one field show both values', async () => {
  const b = await server.building();
  const rule = await b.post('/recurring-charges', {
    name: 'Lift',
    total: 400,
    splitMode: 'equal',
    frequency: 'monthly',
    startDate: '2027-06-01',
  });
  for (const [path, field, was, other] of [
    [`/units/${b.ids.A}`, 'areaM2', 100, { ownerName: 'Nour' }],
    [`/expenses/${(await b.spend(400)).id}`, 'amount', 400, { note: 'Paid late' }],
    [`/recurring-charges/${rule.id}`, 'total', 400, { name: 'Lifts' }],
    ['', 'dueDay', 1, { name: 'Rose House' }],
  ]) {
    const seen = { [field]: was };
    await b.patch(path, { [field]: 12, seen });
    assert.equal((await b.patch(path, { ...other, seen }))[field], 12);
    const { body } = await b.call('PATCH', path, { [field]: 20, seen });
    assert.deepEqual(body.error.details.conflicts, { [field]: { theirs: 12, yours: 20 } });
  }
});

test('dues that someone has billed differently meanwhile are shown, and the same dues create 0', async () => {
  const b = await server.building();
  await b.bill('2027-05', 500);
  const seen = { version: null };
  assert.equal((await b.bill('2027-05', 500, { seen })).created, 0);
  for (const more of [{ amountPerUnit: 600 }, { unitIds: [b.ids.A] }])
    await assert.rejects(b.bill('2027-05', 500, { seen, ...more }), /dues_conflict/);
});

test('what nobody has changed is voided as it was seen, and a month that has changed says how', async () => {
  const b = await server.building();
  const reason = 'A slip';
  await b.bill('2027-05', 500, { unitIds: [b.ids.A] });
  const early = monthAsSeen(await b.get('/dues/2027-05'));
  await b.bill('2027-05', 500, { dueDate: '2027-05-20' });
  const { body } = await b.call('POST', '/dues/2027-05/void', { reason, seen: early });
  assert.deepEqual(body.error.details.conflicts.total, { theirs: 2000, yours: 500 });

  await b.pay('A', 900);
  await b.post(`/charges/${(await b.chargeOf('A', '2027-05')).id}/waivers`, { amount: 50, reason });
  await b.post('/refunds', { unitId: b.ids.A, amount: 70, date: b.today(), reason });
  for (const { type, id, amount } of (await b.get(`/units/${b.ids.A}/ledger`)).items)
    await b.post(`/${type}s/${id}/void`, { reason, seen: { amount } });
  const seen = monthAsSeen(await b.get('/dues/2027-05'));
  assert.deepEqual(await b.post('/dues/2027-05/void', { reason, seen }), { voided: 3 });
});

test('the same cash from two treasurers is kept twice, and flagged until one of them settles it', async () => {
  const b = await server.building();
  const other = await b.admit('admin');
  const flagged = async () => (await b.get('/dashboard')).twins.map(({ label }) => label);
  const firsts = [await b.pay('A', 500), await b.pay('B', 500), await b.pay('C', 500)];
  const again = await other.pay('A', 500);
  await other.pay('B', 500);
  await other.pay('C', 500, { notTwinOf: [firsts[2].id] });
  assert.deepEqual(await flagged(), ['A', 'B']);
  await b.post(`/payments/${again.id}/keep`);
  await b.post(`/payments/${firsts[1].id}/void`, { reason: 'Twice' });
  assert.deepEqual(await flagged(), []);
});

test('a transfer that one confirms, after the other has recorded it, is flagged too', async () => {
  const b = await server.building();
  const [other, owner] = [await b.admit('admin'), await b.admit('owner', ['A', 'B'])];
  for (const label of 'AB') {
    const sent = await owner.transfer(label, 500);
    const { id } = await b.pay(label, 500);
    await other.post(`/payments/${sent.id}/confirm`, { notTwinOf: label === 'B' ? [id] : [] });
  }
  assert.deepEqual(
    (await b.get('/dashboard')).twins.map(({ label }) => label),
    ['A'],
  );
});

test('a pair that one has settled is not settled again by the other', async () => {
  const b = await server.building();
  const other = await b.admit('admin');
  for (const [label, move, place, action] of [
    ['A', 'void', 0, 'payment.voided'],
    ['B', 'keep', 1, 'payment.kept'],
  ]) {
    const pair = [await b.pay(label, 500), await other.pay(label, 500)];
    await b.post(`/payments/${pair[place].id}/${move}`, { reason: 'Twice' });
    const asRepeat = { reason: 'Twice', seen: { isTwin: true } };
    const { error } = (await other.call('POST', `/payments/${pair[1].id}/void`, asRepeat)).body;
    assert.deepEqual([error.code, error.details.by.action], ['twins_settled', action]);
  }
  assert.deepEqual(await b.balances(), { A: 500, B: 1000, C: 0, D: 0 });
});

test('a waiver that both give counts once, also on an instalment that was paid early', async () => {
  const b = await server.building();
  const lift = { name: 'Lift', total: 2000, splitMode: 'equal', dueDate: '2027-07-01' };
  await b.pay('A', 200, { collectionId: (await b.post('/collections', lift)).id });
  const [{ id, amount, waived }] = (await b.get(`/units/${b.ids.A}/ledger`)).items;
  const waive = (seen) =>
    b.call('POST', `/charges/${id}/waivers`, { amount: 100, reason: 'Agreed', seen });
  const { body: first } = await waive({ amount, waived });
  const { body: second } = await waive({ amount, waived });
  assert.deepEqual(second.error.details.conflicts, { waived: { theirs: 100, yours: 0 } });
  await b.post(`/waivers/${first.id}/void`, { reason: 'Too soon' });
  assert.equal((await waive({ amount, waived: 100 })).status, 201);
});

test('her reopening of a repair does not take back what he has credited since', async () => {
  const b = await server.building();
  const lift = { name: 'Lift', total: 2000, splitMode: 'equal', dueDate: b.today() };
  const path = `/collections/${(await b.post('/collections', lift)).id}`;
  await b.post(`${path}/finish`, {});
  const { finishedOn, credited } = await b.get(path);
  const reopening = { reason: 'Too soon', seen: { finishedOn, credited } };
  await b.post(`${path}/reopen`, reopening);
  await b.post(`${path}/finish`, { surplus: 'credit' });
  assert.equal(await b.refusal('POST', `${path}/reopen`, reopening), '409 changed_since');
});

test('a change of tenant that both make does not put the newcomer out', async () => {
  const b = await server.building();
  const path = `/units/${b.ids.A}/households`;
  const change = { role: 'tenant', firstDay: b.today(), name: 'Rana', seen: { version: null } };
  const { id } = await b.post(path, change);
  const rana = await b.admit('resident', ['A'], { householdId: id });
  assert.equal(await b.refusal('POST', path, change), '409 changed_since');
  await assert.rejects(
    b.invite('resident', ['A'], { replaces: true, seen: change.seen }),
    /changed_since/,
  );
  // The first is sent again, as after a lost answer.
  assert.equal((await b.post(path, { ...change, id })).id, id);
  assert.equal((await rana.get('/dashboard')).myUnits.length, 1);
});

test("every unit's recent ledger is the start of its own", async () => {
  const b = await server.building();
  await b.bill('2026-10', 500, { through: '2027-06' });
  await b.pay('A', 700);
  const [{ unitId, open, ledger }] = (await b.get('/ledgers')).items;
  const rest = await b.get(`/units/${unitId}/ledger?after=${ledger.next}`);
  assert.deepEqual(
    [...ledger.items, ...rest.items],
    (await b.get(`/units/${unitId}/ledger`)).items,
  );
  assert.deepEqual(open, (await b.get(`/units/${unitId}`)).open);
});

test('a clash names who got there first, and what they did, to those who read the log', async () => {
  const b = await server.building();
  const [mona, omar] = [
    await b.admit('admin', [], { name: 'Mona' }),
    await b.admit('admin', [], { name: 'Omar' }),
  ];
  const resident = await b.admit('resident', ['B']);
  async function whoAheadOf(member, ...request) {
    const { by } = (await member.call(...request)).body.error.details;
    return by && `${by.actorName} ${by.action} ${by.details.amount ?? by.details.after.areaM2}`;
  }
  const unit = `/units/${b.ids.A}`;
  await mona.patch(unit, { areaM2: 120 });
  await omar.patch(unit, { ownerName: 'Nour' });
  await omar.patch(`/units/${b.ids.B}`, { areaM2: 130 });
  assert.equal(
    await whoAheadOf(b, 'PATCH', unit, { areaM2: 90, seen: { areaM2: 100 } }),
    'Mona unit.changed 120',
  );

  await b.bill('2027-04', 50);
  const { version } = await b.get('/dues/2027-04');
  await omar.post('/dues/2027-04/void', { reason: 'Wrong' });
  await mona.bill('2027-04', 500);
  await omar.bill('2027-05', 600);
  assert.equal(
    await whoAheadOf(b, 'POST', '/dues/2027-04/void', { reason: 'Short', seen: { version } }),
    'Mona dues.generated 2000',
  );
  assert.equal(
    await whoAheadOf(b, 'POST', '/dues', {
      period: '2027-05',
      amountPerUnit: 9,
      seen: { version: null },
    }),
    'Omar dues.generated 2400',
  );

  const { id } = await resident.transfer('B', 70);
  await mona.post('/payments/confirm', { paymentIds: [id] });
  assert.equal(
    await whoAheadOf(b, 'POST', '/payments/confirm', { paymentIds: [id] }),
    'Mona payment.confirmed 70',
  );
  assert.equal(await whoAheadOf(resident, 'POST', `/payments/${id}/withdraw`), undefined);
});
