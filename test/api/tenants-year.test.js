import assert from 'node:assert/strict';
import { test } from 'node:test';
import { firstDuesOf } from '@sullam/ledger';
import { testServer } from './support.js';

const server = testServer();
const letTo = (b, name, firstDay, label = 'A') =>
  b.post(`/units/${b.ids[label]}/households`, { role: 'tenant', firstDay, name });
const tenantsBalances = async (b) =>
  (await b.get(`/units/${b.ids.A}/households`)).items.flatMap(({ balance }) => balance ?? []);
const linesOf = ({ items }) => items.map(({ date, type, balance }) => [date, type, balance]);

test("under quarterly dues, a new tenant's start in the month that the form promises", async () => {
  const b = await server.building();
  await b.put('/fee-plan', { from: '2027-04', cycleMonths: 3, amountPerUnit: 900 });
  for (const period of ['2027-04', '2027-07']) await b.post('/dues', { period });
  const { cycles } = await b.get('');
  for (const [label, hadTenant, firstDay, period] of [
    ['A', true, '2027-05-10', '2027-07'],
    ['B', true, '2027-04-01', '2027-04'],
    ['C', false, '2027-04-20', '2027-04'],
    ['D', false, '2027-05-01', '2027-07'],
  ]) {
    const before = hadTenant && (await letTo(b, 'Tarek', '2027-01-01', label));
    const { id } = await letTo(b, 'Nour', firstDay, label);
    const first = (await b.get(`/units/${b.ids[label]}`)).open.find((one) => one.tenantId === id);
    assert.deepEqual([firstDuesOf(firstDay, before, cycles), first.period], [period, period]);
  }
});

test("April's water is the April tenant's, though it falls due after he has gone", async () => {
  const b = await server.building();
  await letTo(b, 'Tarek', '2027-01-01');
  const { id: householdId } = await letTo(b, 'Nour', '2027-05-01');
  const nour = await b.admit('resident', ['A'], { householdId });
  await b.post('/meter-bills', {
    name: 'Water',
    period: '2027-04',
    dueDate: '2027-05-10',
    rate: 250,
    readings: [{ unitId: b.ids.A, previous: 10, current: 30 }],
  });
  assert.deepEqual([await tenantsBalances(b), await nour.inbox()], [[-5000, 0], []]);
});

test("what the owner pays of a tenant's debt shows on its day, and leaves her past as it was", async () => {
  const b = await server.building();
  const { id: householdId } = await letTo(b, 'Nour', '2027-03-01');
  const nour = await b.admit('resident', ['A'], { householdId });
  await b.bill('2027-02', 500, { through: '2027-04' });
  await b.pay('A', 1200, { householdId: b.ids.A });
  const unit = `/units/${b.ids.A}`;
  const lines = [
    ['2027-05-10', 'others', -300],
    ['2027-04-01', 'charge', -1000],
    ['2027-03-01', 'charge', -500],
  ];
  assert.deepEqual(linesOf(await nour.get(`${unit}/ledger`)), lines);
  assert.deepEqual(linesOf((await nour.get('/ledgers')).items[0].ledger), lines);
  const april = await nour.get(`${unit}/statement?from=2027-04-01&to=2027-04-30`);
  assert.deepEqual([april.openingBalance, april.closingBalance], [-500, -1000]);
});

test("a tenant who keeps the books reads her unit's whole ledger, with the unit's balances", async () => {
  const b = await server.building();
  const { id: householdId } = await letTo(b, 'Nour', '2027-04-01');
  const nour = await b.admit('resident', ['A'], { householdId });
  await b.bill('2027-03', 500, { through: '2027-04' });
  const { id } = (await b.get('/members')).items.find(({ role }) => role === 'resident');
  await b.patch(`/members/${id}`, { role: 'admin' });
  assert.deepEqual(linesOf(await nour.get(`/units/${b.ids.A}/ledger`)), [
    ['2027-04-01', 'charge', -1000],
    ['2027-03-01', 'charge', -500],
  ]);
  const { open } = await nour.get(`/units/${b.ids.A}`);
  assert.deepEqual(
    open.map(({ period }) => period),
    ['2027-03', '2027-04'],
  );
});

test("a sale rewrites nobody's past: not the seller's ledger, the buyer's, nor a report", async () => {
  const b = await server.building();
  const unit = `/units/${b.ids.A}`;
  const seller = await b.admit('owner', ['A']);
  await b.bill('2027-04', 500);
  const sale = { role: 'owner', firstDay: '2027-06-01', name: 'Badr' };
  const { id: householdId } = await b.post(`${unit}/households`, sale);
  const buyer = await b.admit('owner', ['A'], { householdId });
  await b.pay('A', 100, { householdId });
  assert.deepEqual(linesOf(await seller.get(`${unit}/ledger`)), [
    ['2027-05-10', 'others', -400],
    ['2027-04-01', 'charge', -500],
  ]);

  server.clock.moveTo('2027-06-05');
  const { receiptNo } = await b.pay('A', 300, { householdId: b.ids.A });
  const ledger = await buyer.get(`${unit}/ledger`);
  assert.deepEqual(linesOf(ledger), [
    ['2027-06-05', 'others', -100],
    ['2027-06-01', 'earlier', -400],
  ]);
  assert.ok(!JSON.stringify(ledger).includes(receiptNo));
  const debtorIn = async (period) => (await b.get(`/reports/${period}`)).arrears[0].ownerName;
  assert.deepEqual([await debtorIn('2027-04'), await debtorIn('2027-06')], ['Amal', 'Badr']);
});

test("an expense that a let flat's owner paid is his credit, and not the tenant's", async () => {
  const b = await server.building();
  await letTo(b, 'Nour', '2027-03-01');
  await b.spend(120, { paidByUnitId: b.ids.A, householdId: b.ids.A });
  await b.spend(30, { paidByUnitId: b.ids.A });
  assert.deepEqual([await tenantsBalances(b), (await b.balances()).A], [[30], 150]);
});

test('a tenant hears of her instalments of a repair that began before she came', async () => {
  const b = await server.building();
  const nour = await b.admit('resident', ['A'], { movedInOn: '2027-05-01' });
  await b.post('/collections', {
    name: 'Lift',
    total: 1200,
    splitMode: 'equal',
    dueDate: '2027-04-15',
    instalments: 3,
  });
  const [{ kind, details }] = await nour.inbox();
  assert.deepEqual([kind, details.amount, details.day], ['charge_raised', 200, '2027-05-15']);
});

test('a housemate who takes over the lease stays on, with an account of her own', async () => {
  const b = await server.building();
  const { id: householdId } = await letTo(b, 'Tarek', '2027-01-01');
  const [tarek, nour] = [
    await b.admit('resident', ['A'], { householdId }),
    await b.admit('resident', ['A'], { householdId }),
  ];
  await b.bill('2027-05', 500, { through: '2027-06' });
  const next = await letTo(b, 'Nour', '2027-06-01');
  await b.admit('resident', ['A'], { person: nour.person, householdId: next.id });
  server.clock.moveTo('2027-06-02');
  assert.equal(await tarek.refusal('GET', ''), '404 not_found');
  assert.deepEqual(linesOf(await nour.get(`/units/${b.ids.A}/ledger`)), [
    ['2027-06-01', 'charge', -500],
  ]);
});
