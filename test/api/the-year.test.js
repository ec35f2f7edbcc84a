import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countedLabels, sumOf, termsForFee } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { testServer } from './support.js';

const server = testServer();
const because = { reason: 'A slip' };
const same = (answer, expected) => assert.deepEqual(pick(answer, Object.keys(expected)), expected);

async function busyBuilding() {
  const units = [{ label: 'A' }, { label: 'B', openingBalance: -700 }];
  const b = await server.building({ openingFund: 1000, openedOn: '2026-11-01', units });
  await b.bill('2026-12', 500, { through: '2027-01' });
  await b.pay('A', 500, { date: '2026-12-05' });
  await b.spend(200, { date: '2026-12-06', category: 'water' });
  const lift = { name: 'Lift', total: 6000, splitMode: 'equal', dueDate: '2027-02-01' };
  const { id: collectionId } = await b.post('/collections', lift);
  await b.pay('A', 4000, { date: '2027-02-02' });
  await b.pay('B', 1000, { collectionId });
  await b.post('/refunds', { unitId: b.ids.A, amount: 100, date: b.today(), ...because });
  const waived = await b.chargeOf('B', '2027-01');
  await b.post(`/charges/${waived.id}/waivers`, { amount: 50, ...because });
  await b.spend(2500, { collectionId, category: 'elevator', date: '2027-03-01' });
  await b.spend(300, { category: 'water' });
  await b.post(`/expenses/${(await b.spend(9)).id}/void`, because);
  for (const [source, amount] of [
    ['Roof', 70],
    ['Mast', 90],
    ['Roof', 60],
  ])
    await b.post('/incomes', { source, amount, date: b.today() });
  return b;
}

test('a report parts its income, compares with the period before, and each figure is its entries', async () => {
  const b = await busyBuilding();
  same(await b.get('/reports/2027'), {
    openingBalance: 1300,
    income: 5000,
    repairIncome: 4000,
    bySource: [
      { source: 'Roof', amount: 130 },
      { source: 'Mast', amount: 90 },
    ],
    closingBalance: 3620,
    before: { period: '2026', change: 300 },
    beganOn: '2026-11-01',
  });
  assert.equal((await b.get('/reports/2026')).before, null);
  same(await b.get('/reports/2019'), { openingBalance: 0, closingBalance: 0, totalArrears: 0 });
  const sums = {
    income: 5000,
    dues: 1000,
    repairs: 4000,
    otherIncome: 220,
    'otherIncome&source=Roof': 130,
    expenses: 2800,
    'expenses&category=water': 300,
    refunds: 100,
  };
  for (const [term, total] of Object.entries(sums))
    assert.equal(sumOf((await b.get(`/reports/2027/entries?term=${term}`)).items), total, term);
});

test("a member gets no one's payment, and no part of what is hidden from them", async () => {
  const b = await busyBuilding();
  await b.patch('/budgets/2027', { spending: { water: 900 } });
  const owner = await b.admit('owner', ['A']);
  const count = async (term) =>
    (await owner.get(`/reports/2027/entries?term=${term}`)).items.length;
  for (const term of ['income', 'dues', 'repairs', 'refunds']) assert.equal(await count(term), 0);
  assert.equal(await count('expenses'), 2);
  assert.equal((await owner.get('/reports/2027')).repairIncome, null);
  await b.patch('/visibility/owner', { showAllExpenses: false });
  same(await owner.get('/reports/2027'), { income: 5220, bySource: [], budget: null });
  assert.deepEqual([await count('expenses'), await count('otherIncome')], [0, 0]);
});

test('a year can start in any month, and is named for its start', async () => {
  const b = await busyBuilding();
  await b.patch('', { yearStart: 3 });
  const [before, now] = [await b.get('/reports/2026'), await b.get('/reports/2027')];
  same(before, { asOf: '2027-02-28', income: 4500, expenses: 200, closingBalance: 5300 });
  same(now, { openingBalance: 5300, before: { period: '2026', change: 4300 } });
  assert.deepEqual([now.byMonth[0].period, now.byMonth[11].period], ['2027-03', '2028-02']);
});

test("the meeting has each unit's billed, paid and balance, and the repairs of its own year", async () => {
  const b = await busyBuilding();
  const { units, repairs } = await b.get('/meetings/2027');
  same(units[0], { opening: 0, billed: 3500, paid: 3900, balance: 400 });
  same(units[1], { opening: -1200, billed: 3450, paid: 1000, balance: -3650 });
  same(repairs[0], { name: 'Lift', total: 6000, collected: 4000, spent: 2500 });
  const before = await b.get('/meetings/2026');
  same(before.units[1], { opening: -700, billed: 500, paid: 0, balance: -1200 });
  assert.deepEqual(before.repairs, []);
});

test('a budget of 150,000, monthly, with factors that add up to 38, gives a fee of 329', async () => {
  const b = await server.building({ units: countedLabels(36).map((label) => ({ label })) });
  const ids = Object.values(b.ids);
  await b.post('/unit-types', { name: 'Shop', factor: 2, unitIds: ids.slice(0, 4) });
  await b.post('/unit-types', { name: 'Closed', factor: 0.5, unitIds: ids.slice(4, 8) });
  const { fee } = await b.patch('/budgets/2028', {
    spending: { security: 9_000_000, elevator: 5_400_000 },
    reserve: 1_000_000,
    otherIncome: 400_000,
  });
  assert.equal(fee, 32_900);
});

test('where dues are split by area, a budget gives their total, and larger flats still pay more', async () => {
  const b = await server.building();
  await b.put('/fee-plan', { from: '2027-05', total: 300_000, splitMode: 'area' });
  const { fee, basis } = await b.patch('/budgets/2027', { spending: { water: 7_200_000 } });
  await b.put('/fee-plan', { from: '2027-05', ...termsForFee(fee, basis) });
  await b.post('/dues', { period: '2027-05' });
  assert.deepEqual(await b.balances(), { A: -200_000, B: -200_000, C: -100_000, D: -100_000 });
});

test("a budget starts from last year's spending, and reports hold the year so far against it", async () => {
  const b = await busyBuilding();
  same(await b.get('/budgets/2027'), {
    spending: {},
    fee: null,
    lastYear: {
      from: '2026-11-01',
      to: '2026-12-31',
      spending: { water: 200 },
      billedApart: {},
      otherIncome: 0,
    },
  });
  const seen = { spending: {} };
  await b.patch('/budgets/2027', { spending: { water: 900, cleaning: 0 }, seen });
  same((await b.get('/reports/2027')).budget, {
    planned: 900,
    spent: 2800,
    lines: [
      { category: 'water', planned: 900, spent: 300 },
      { category: 'elevator', planned: 0, spent: 2500 },
    ],
  });
  same((await b.get('/reports/2027-04')).budget, { year: '2027', spent: 2500 });
  const edit = (body) => b.refusal('PATCH', '/budgets/2027', body);
  assert.equal(await edit({ spending: { water: 1 }, seen }), '409 edit_conflict');
  for (const category of ['yachts', 'constructor'])
    assert.equal(await edit({ spending: { [category]: 1 } }), '400 invalid_input');
  assert.equal(await edit({ spending: { [b.id]: 1 } }), '404 not_found');
  await b.patch('/budgets/2027', { spending: {} });
  assert.equal((await b.get('/reports/2027')).budget, null);

  for (const counted of [0, 5])
    await b.post(`/cash-accounts/${b.id}/counts`, { counted, date: b.today() });
  same((await b.get('/budgets/2028')).lastYear, {
    spending: { elevator: 2500, water: 500 },
    billedApart: { elevator: 2500 },
    otherIncome: 220,
  });
});

test("the portfolio has the totals of the buildings whose books one reads, and no others'", async () => {
  const [b, other] = [await busyBuilding(), await server.building()];
  await b.bill('2027-05', 500);
  await b.person.post('/invites/redeem', await other.invite('owner', ['A']));
  assert.deepEqual((await b.person.get('/portfolio')).items, [
    { id: b.id, totalArrears: 4250, totalCredit: 0, expected: 1000, collected: 400 },
  ]);
});
