import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COMMANDS } from '../../server/src/admin/commands.js';
import { testServer } from './support.js';

const server = testServer();
const because = { reason: 'Agreed' };
const ownOf = async (member) => (await member.get('/dashboard')).myUnits[0];
const handOver = (b, role, firstDay, name) =>
  b.post(`/units/${b.ids.A}/households`, { role, firstDay, name });
const periodsOn = ({ receipt }) => receipt.covers.map(({ period }) => period);

async function allThatIsSeenBy(member) {
  const unit = `/units/${member.ids.A}`;
  const paths = [
    '/dashboard',
    '/payments',
    '/charges',
    '/ledgers',
    '/reports/2027',
    unit,
    `${unit}/ledger`,
    `${unit}/statement?from=2027-01-01&to=2027-12-31`,
  ];
  return JSON.stringify([
    await member.inbox(),
    ...(await Promise.all(paths.map((path) => member.get(path)))),
  ]);
}

async function withTenant() {
  const b = await server.building();
  const owner = await b.admit('owner', ['A']);
  const tenant = await b.admit('resident', ['A'], { name: 'Tarek', movedInOn: '2027-03-15' });
  await b.bill('2027-02', 500, { through: '2027-05' });
  return { b, owner, tenant };
}

test("a tenant's own balance is the tenancy's charges and money, and not what the owners pay", async () => {
  const { b, owner, tenant } = await withTenant();
  const { id } = await b.post('/collections', {
    name: 'Façade',
    total: 56_000,
    splitMode: 'equal',
    dueDate: '2027-05-01',
    ownersPay: true,
  });
  assert.deepEqual(periodsOn(await b.pay('A', 1700)), ['2027-03', '2027-04', '2027-05']);
  const { balance, ownBalance, status } = await ownOf(tenant);
  assert.deepEqual(
    [balance, ownBalance, status, (await ownOf(owner)).ownBalance],
    [-14_300, 200, 'credit', -14_300],
  );
  assert.doesNotMatch(await allThatIsSeenBy(tenant), /Façade/);
  assert.equal((await b.pay('A', 14_000, { collectionId: id })).receipt.payerName, 'Amal');
});

test('after a same-day handover neither tenant sees or owes anything of the other', async () => {
  const { b, tenant } = await withTenant();
  const { householdId } = await b.pay('A', 100, { note: 'His note' });
  await b.post(`/payments/${(await tenant.transfer('A', 7)).id}/reject`, { reason: 'His reason' });
  await tenant.transfer('A', 90);
  const { code } = await b.invite('resident', ['A']);
  const next = await handOver(b, 'tenant', '2027-05-10', 'Nour');
  const newcomer = await b.admit('resident', ['A'], { householdId: next.id });
  assert.deepEqual(periodsOn(await b.pay('A', 300, { householdId })), ['2027-03']);

  assert.deepEqual(
    [
      await tenant.refusal('GET', ''),
      await tenant.person.refusal('POST', '/invites/redeem', { code }),
    ],
    ['404 not_found', '404 invite_invalid'],
  );
  assert.doesNotMatch(await allThatIsSeenBy(newcomer), /Tarek|His |B-2027/);
  const { ownBalance, pending } = await ownOf(newcomer);
  assert.deepEqual([ownBalance, pending], [0, 0]);
  await b.bill('2027-06', 500);
  assert.deepEqual(periodsOn(await b.pay('A', 500)), ['2027-06']);
  const { items } = await b.get(`/units/${b.ids.A}/households`);
  assert.deepEqual(
    items.map(({ name, state, balance }) => [name, state, balance]),
    [
      ['Amal', 'present', undefined],
      ['Tarek', 'former', -1100],
      ['Nour', 'present', 500],
    ],
  );
  assert.deepEqual(await COMMANDS.recount.run(server.parts, b.id), ['Recounted 1, mended 0']);
});

test("an owner sees the day, amount and coverage of a tenant's payments, and no more", async () => {
  const { b, owner, tenant } = await withTenant();
  await b.pay('A', 500, { note: 'His note' });
  await b.post(`/payments/${(await tenant.transfer('A', 7)).id}/reject`, { reason: 'His reason' });
  await tenant.transfer('A', 90);
  assert.doesNotMatch(await allThatIsSeenBy(owner), /Tarek|His |B-2027/);
  const { items } = await owner.get('/payments');
  assert.deepEqual(
    [
      items.map(({ amount, covers }) => [amount, covers[0].period]),
      (await ownOf(owner)).pending,
      (await owner.get('/payments?search=note')).items,
    ],
    [[[500, '2027-03']], 0, []],
  );
});

test("a sale dated ahead ends the seller's access on its day, and the buyer sees one line", async () => {
  const b = await server.building();
  const seller = await b.admit('owner', ['A']);
  await b.bill('2027-04', 500, { through: '2027-05' });
  const { householdId } = await b.pay('A', 300, { note: 'His note' });
  await handOver(b, 'owner', '2027-05-20', 'Rania');
  assert.equal((await ownOf(seller)).ownerName, 'Amal');
  server.clock.moveTo('2027-05-20');
  assert.equal(await seller.refusal('GET', '/payments'), '404 not_found');
  const buyer = await b.admit('owner', ['A']);
  await b.pay('A', 100, { householdId });
  assert.doesNotMatch(await allThatIsSeenBy(buyer), /Amal|His |B-2027/);
  const { items } = await buyer.get(`/units/${b.ids.A}/ledger`);
  assert.deepEqual(
    items.map(({ type, balance }) => [type, balance]),
    [['earlier', -600]],
  );
});

test('arrears are named for their charge, but not to a buyer', async () => {
  const b = await server.building();
  const seller = await b.admit('owner', ['A']);
  await b.post('/charges', {
    unitId: b.ids.A,
    name: 'His fine',
    amount: 90,
    dueDate: '2027-05-02',
  });
  assert.equal((await ownOf(seller)).caption.charge.name, 'His fine');
  await handOver(b, 'owner', b.today(), 'Rania');
  assert.doesNotMatch(await allThatIsSeenBy(await b.admit('owner', ['A'])), /His fine/);
});

test("a former tenant's spare money is refunded, or becomes the unit's", async () => {
  const { b } = await withTenant();
  const { householdId } = await b.pay('A', 2100);
  await b.patch(`/households/${householdId}`, { lastDay: '2027-05-09' });
  assert.equal(
    await b.refusal('POST', '/refunds', b.payment('A', 1, because)),
    '400 refund_too_large',
  );
  await b.post('/refunds', b.payment('A', 400, { householdId, ...because }));
  assert.equal((await b.units())[0].toPay, 500);
  assert.equal((await b.patch(`/households/${householdId}`, { leftSpare: true })).balance, 0);
  assert.equal((await b.units())[0].toPay, 300);
});

test('an invite that names a move-in day starts a new tenancy once the last resident has gone', async () => {
  const { b, tenant } = await withTenant();
  const housemate = await b.admit('resident', ['A'], { movedInOn: '2027-03-15' });
  assert.equal((await ownOf(housemate)).ownBalance, -1500);
  for (const member of [tenant, housemate]) await member.post('/leave');
  const newcomer = await b.admit('resident', ['A'], { movedInOn: '2027-06-01' });
  await b.post('/collections', {
    name: 'Lift',
    total: 1200,
    splitMode: 'equal',
    dueDate: '2027-05-05',
    instalments: 3,
  });
  assert.deepEqual(
    [(await ownOf(newcomer)).ownBalance, (await newcomer.inbox())[0].details.amount],
    [0, 200],
  );
});

test('a clearance letter needs nothing due to be open, and no longer holds once its payment is voided', async () => {
  const b = await server.building();
  await b.bill('2027-05', 500, { through: '2027-06' });
  const at = `/units/${b.ids.A}/clearances`;
  assert.equal(await b.refusal('POST', at, {}), '409 unit_not_clear');
  const { id } = await b.pay('A', 500);
  const { number, notDue, verifyUrl } = await b.post(at, {});
  const check = (headers) =>
    server.visitor.call('GET', verifyUrl.replace(server.url, ''), undefined, headers);
  assert.deepEqual(
    [number, notDue.map(({ period }) => period), (await check()).body.result],
    ['C-2027-0001', ['2027-06'], 'valid'],
  );
  await b.post(`/payments/${id}/void`, because);
  assert.match(String((await check({ Accept: 'text/html' })).body), /no longer holds/);
});

test('joining shows what a code is for, a used code opens its building, and a new flat keeps the inbox', async () => {
  const b = await server.building();
  const [{ code }, person] = [await b.invite('resident', ['B']), await server.signIn('Nour')];
  const { buildingName, labels } = await person.post('/invites/preview', { code });
  await person.post('/invites/redeem', { code });
  await b.bill('2027-05', 500);
  const at = `/members/${(await person.post('/invites/redeem', { code })).building.membershipId}`;
  await b.patch(at, { unitIds: [b.ids.B, b.ids.C] });
  const kinds = async () => (await person.get('/notifications')).items.map(({ kind }) => kind);
  assert.deepEqual(
    [buildingName, labels, await kinds()],
    ['Jasmine House', ['B'], ['charge_raised']],
  );
  assert.equal(await b.refusal('PATCH', at, { unitIds: [] }), '400 no_units_chosen');

  await b.patch(at, { role: 'admin' });
  await person.in(b).post('/invites', { role: 'admin' });
  assert.equal(await b.refusal('POST', '/close', { name: 'Jasmine House' }), '409 not_sole_member');
  await b.post('/leave');
  assert.deepEqual(await kinds(), ['links_ended', 'codes_revoked', 'made_treasurer']);
  await person.in(b).post('/close', { name: 'jasmine house' });
  assert.deepEqual((await person.get('/buildings')).items, []);
});

test("what a tenant paid of the next tenant's month is his again, and no credit of hers", async () => {
  const { b } = await withTenant();
  await b.bill('2027-06', 500);
  const { householdId } = await b.pay('A', 2000);
  const newcomer = await b.admit('resident', ['A'], {
    name: 'Nour',
    movedInOn: '2027-06-01',
    replaces: true,
  });
  server.clock.moveTo('2027-06-02');
  assert.equal((await ownOf(newcomer)).ownBalance, -500);
  const { items } = await b.get(`/units/${b.ids.A}/households`);
  assert.deepEqual(
    items.slice(1).map(({ name, state, balance }) => [name, state, balance]),
    [
      ['Tarek', 'former', 500],
      ['Nour', 'present', -500],
    ],
  );
  await b.post('/refunds', b.payment('A', 500, { householdId, ...because }));
  assert.equal(
    await b.refusal('POST', '/invites', { role: 'resident', unitIds: [b.ids.A], householdId }),
    '404 not_found',
  );
  assert.deepEqual(await COMMANDS.recount.run(server.parts, b.id), ['Recounted 1, mended 0']);
});

test("a seller's pending transfer is not the buyer's, and a new tenant replaces the buyer's residents", async () => {
  const b = await server.building();
  await (await b.admit('owner', ['A'])).transfer('A', 90);
  await handOver(b, 'owner', b.today(), 'Rania');
  const buyer = await b.admit('owner', ['A']);
  await buyer.transfer('A', 7);
  assert.equal((await ownOf(buyer)).pending, 7);
  const resident = await b.admit('resident', ['A'], { movedInOn: null });
  await b.invite('resident', ['A'], { replaces: true });
  assert.equal(await resident.refusal('GET', ''), '404 not_found');
});

test('whoever moves in after a tenant leaves starts a tenancy, and a leaving can be taken back', async () => {
  const { b, tenant } = await withTenant();
  const at = `/households/${tenant.building.households[b.ids.A].id}`;
  assert.equal(await b.refusal('PATCH', at, { leftSpare: true }), '409 household_fixed');
  await b.patch(at, { lastDay: '2027-04-30' });
  const back = await b.patch(at, { lastDay: '2027-12-31' });
  assert.deepEqual([back.state, back.balance], ['present', -1500]);
  await b.admit('resident', ['A']);
  const next = await b.admit('resident', ['A'], { movedInOn: '2028-01-01' });
  assert.equal((await ownOf(next)).ownBalance, 0);
});

test('a tenant who was treasurer for a while still has her own account', async () => {
  const { b, tenant } = await withTenant();
  await b.pay('A', 500, { date: '2027-04-01' });
  for (const role of ['admin', 'resident'])
    await b.patch(`/members/${tenant.building.membershipId}`, { role });
  assert.equal((await tenant.get('/payments')).items.length, 1);
});

test("a share is announced as new, changed and voided, and the owners' share not to the tenant", async () => {
  const { b, owner, tenant } = await withTenant();
  const { id } = await b.spend(400, { splitMode: 'equal', ownersPay: true });
  await b.patch(`/expenses/${id}`, { amount: 800, version: 1 });
  assert.equal((await ownOf(tenant)).ownBalance, -1500);
  await b.post(`/expenses/${id}/void`, because);
  const heardBy = async (member) =>
    (await member.inbox())
      .filter(({ details }) => details.charge?.kind === 'expenseShare')
      .map(({ kind, details }) => [kind, details.amount]);
  assert.deepEqual(await heardBy(owner), [
    ['charge_voided', 200],
    ['charge_changed', 200],
    ['charge_raised', 100],
  ]);
  assert.deepEqual(await heardBy(tenant), []);
});

test("a tenant is still paid up in a month whose only charge is the owner's", async () => {
  const { b, tenant } = await withTenant();
  await b.pay('A', 1500);
  server.clock.moveTo('2027-06-02');
  await b.post('/charges', {
    unitId: b.ids.A,
    name: 'Roof',
    amount: 900,
    dueDate: b.today(),
    ownersPay: true,
  });
  assert.deepEqual((await ownOf(tenant)).caption, { kind: 'paidThrough', period: '2027-05' });
});

test('with expenses hidden, other income is inside income, and still a number for released apps', async () => {
  const { b, tenant } = await withTenant();
  await b.post('/incomes', { amount: 70, date: b.today(), source: 'Roof' });
  await b.patch('/visibility/resident', { showAllExpenses: false });
  const { income, otherIncome, hidesOtherIncome } = await tenant.get('/reports/2027-05');
  assert.deepEqual([income, otherIncome, hidesOtherIncome], [70, 0, true]);
});
