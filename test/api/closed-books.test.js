import assert from 'node:assert/strict';
import { test } from 'node:test';
import { omit } from 'es-toolkit';
import { COMMANDS } from '../../server/src/admin/commands.js';
import { testServer } from './support.js';

const server = testServer();
const because = { reason: 'A slip' };
const date = '2027-03-10';
const CLOSED = '409 period_closed';

/** March and April, with a row of every kind, closed through April. */
async function closedBuilding() {
  const units = [{ label: 'A' }, { label: 'B', openingBalance: -700 }, { label: 'C' }];
  server.clock.moveTo(date);
  const b = await server.building({ openingFund: 9000, units });
  await b.subscribe();
  await b.bill('2027-03', 500, { through: '2027-04' });
  const bank = await b.openAccount('Bank', 'bank');
  const charge = await b.chargeOf('B', '2027-03');
  const lift = { name: 'Lift', total: 900, splitMode: 'equal', dueDate: '2027-08-01' };
  const rows = { charges: charge, collections: await b.post('/collections', lift) };
  Object.assign(rows, {
    payments: await b.pay('A', 2000),
    expenses: await b.spend(300),
    incomes: await b.post('/incomes', { amount: 50, date, source: 'Roof' }),
    refunds: await b.post('/refunds', { unitId: b.ids.A, amount: 10, date, ...because }),
    waivers: await b.post(`/charges/${charge.id}/waivers`, { amount: 20, ...because }),
    'cash-transfers': await b.move(b.id, bank, 100),
  });
  server.clock.moveTo('2027-05-10');
  assert.equal((await b.post('/closings', { through: '2027-04-30' })).closedThrough, '2027-04-30');
  const figures = () => Promise.all(['03', '04'].map((month) => b.get(`/reports/2027-${month}`)));
  const approved = await figures();
  return { b, rows, bank, standsStill: async () => assert.deepEqual(await figures(), approved) };
}

test('every write that would change a closed figure is refused', async () => {
  const { b, rows, bank, standsStill } = await closedBuilding();
  const split = { name: 'Roof', total: 90, splitMode: 'equal', dueDate: date };
  const [expense, income] = [`/expenses/${rows.expenses.id}`, `/incomes/${rows.incomes.id}`];
  const reading = { unitId: b.ids.A, previous: 0, current: 4 };
  const writes = [
    ...Object.entries(rows).map(([list, { id }]) => ['POST', `/${list}/${id}/void`, because]),
    ['POST', '/dues/2027-04/void', because],
    ['PUT', '/dues/2027-04', { amounts: { [b.ids.C]: 600 }, ...because }],
    ['PUT', '/dues/2027-04', { amounts: {}, dueDate: '2027-05-05', ...because }],
    ['POST', '/dues', { period: '2027-05', dueDate: '2027-04-30' }],
    ['POST', '/charges', { unitId: b.ids.C, name: 'Key', amount: 5, dueDate: date }],
    ['POST', '/collections', split],
    [
      'POST',
      '/meter-bills',
      { ...omit(split, ['total']), period: '2027-03', rate: 2, readings: [reading] },
    ],
    ['POST', '/payments', b.payment('C', 5, { date: '2027-04-30' })],
    ['POST', '/payments/batch', { payments: [b.payment('B', 5), b.payment('C', 5, { date })] }],
    ['POST', `/payments/${rows.payments.id}/reissue`, { date: b.today(), ...because }],
    ['POST', '/refunds', { unitId: b.ids.A, amount: 5, date, ...because }],
    ['POST', '/expenses', { amount: 5, category: 'water', date }],
    ['POST', '/expenses', { amount: 6, category: 'water', date: b.today(), ...split }],
    ['PATCH', expense, { amount: 301, seen: {} }],
    ['PATCH', expense, { category: 'water', seen: {} }],
    ['PATCH', expense, { cashAccountId: bank, seen: {} }],
    ['PATCH', expense, { collectionId: rows.collections.id, seen: {} }],
    ['PATCH', expense, { date: b.today(), seen: {} }],
    ['PATCH', `/expenses/${(await b.spend(7)).id}`, { date, seen: {} }],
    ['POST', '/incomes', { amount: 5, source: 'Roof', date }],
    ['PATCH', income, { source: 'Mast', seen: {} }],
    ['POST', '/cash-transfers', { fromId: b.id, toId: bank, amount: 5, date }],
    ['POST', `/cash-accounts/${bank}/counts`, { counted: 1, date }],
    ['POST', '/cash-accounts', { name: 'Wallet', kind: 'wallet', opening: 5 }],
    ['PATCH', '', { openingFund: 0, ...because }],
    ['PATCH', '', { openedOn: '2027-02-01', ...because }],
    ['PATCH', `/units/${b.ids.B}`, { openingBalance: 0, ...because }],
    ['PATCH', `/units/${b.ids.C}`, { openingBalance: 5, ...because }],
    ['POST', '/units', { label: 'Z', openingBalance: -5 }],
    ['POST', '/closings', { through: '2027-03-31' }],
  ];
  for (const write of writes)
    assert.equal(await b.refusal(...write), CLOSED, JSON.stringify(write));
  await assert.rejects((await b.admit('owner', ['C'])).transfer('C', 5, { date }), /period_closed/);
  await standsStill();
});

test('an old charge can still be paid or waived, and words and open days can still change', async () => {
  const { b, rows, standsStill } = await closedBuilding();
  await b.post(`/charges/${rows.charges.id}/waivers`, { amount: 80, ...because });
  const paidEarly = await b.chargeOf('A', '2027-08');
  await b.post(`/charges/${paidEarly.id}/waivers`, { amount: 300, ...because });
  const { id, receipt } = await b.pay('B', 1100, { date: '2027-05-01' });
  assert.deepEqual(
    receipt.covers.map(({ amount }) => amount),
    [700, 400],
  );
  await b.post(`/payments/${id}/void`, because);
  await b.patch(`/expenses/${rows.expenses.id}`, { vendor: 'Plumber', note: 'Tank', seen: {} });
  await b.patch(`/units/${b.ids.B}`, { areaM2: 80 });
  await b.post('/units', { label: 'Z' });
  await b.bill('2027-05', 500);
  await standsStill();
  assert.deepEqual(await COMMANDS.recount.run(server.parts, b.id), ['Recounted 1, mended 0']);
});

test('a year that is closed whole keeps its budget and its months', async () => {
  const b = await server.building({ openedOn: '2026-03-01' });
  await b.post('/closings', { through: '2026-05-31' });
  await b.patch('', { yearStart: 2 });
  await b.patch('/budgets/2026', { spending: { water: 900 } });
  await b.post('/closings', { through: '2027-01-31' });
  assert.equal(await b.refusal('PATCH', '/budgets/2026', { spending: { water: 1 } }), CLOSED);
  assert.equal(await b.refusal('PATCH', '', { yearStart: 7 }), CLOSED);
  await b.patch('', { yearStart: 2, name: 'Lotus House' });
  await b.patch('/budgets/2027', { spending: { water: 1 } });
});

test('a recount mends closed books too', async () => {
  const { b, standsStill } = await closedBuilding();
  await server.sql('UPDATE movements SET amount = 1 WHERE building_id = $1', [b.id]);
  assert.equal((await COMMANDS.recount.run(server.parts, b.id)).at(-1), 'Recounted 1, mended 1');
  await standsStill();
});

test("the opening day is fixed by a unit's opening balance alone", async () => {
  const units = [{ label: 'A', openingBalance: -5 }];
  const b = await server.building({ units, openedOn: '2027-03-01' });
  await b.post('/closings', { through: '2027-03-31' });
  assert.equal(await b.refusal('PATCH', '', { openedOn: '2027-04-01' }), CLOSED);
});

test('a refusal offers another date only where that would help', async () => {
  const { b, rows } = await closedBuilding();
  const errorOf = async (...write) =>
    omit((await b.call(...write)).body.error, ['code', 'message']);
  assert.deepEqual(await errorOf('POST', '/payments', b.payment('C', 5, { date })), {
    fields: { date: 'period_closed' },
    details: { day: '2027-04-30', canRedate: true },
  });
  assert.deepEqual(await errorOf('POST', `/expenses/${rows.expenses.id}/void`, because), {
    details: { day: '2027-04-30' },
  });
});

test("closing takes a past day and waits for the period's pending payments", async () => {
  const b = await server.building();
  const owner = await b.admit('owner', ['A']);
  const pending = await owner.transfer('A', 5, { date: '2027-05-09' });
  const close = (through) => b.refusal('POST', '/closings', { through });
  assert.equal(await close('2027-05-10'), '400 day_not_past');
  assert.equal(await close('2027-05-09'), '409 payments_pending');
  await b.post('/closings', { through: '2027-05-08' });
  await b.post(`/payments/${pending.id}/confirm`, {});
  await b.post('/closings', { through: '2027-05-09' });
  const { closings } = await b.post('/closings', { through: '2027-05-09' });
  assert.deepEqual(closings, ['2027-05-08', '2027-05-09']);
});

test('reopening takes a reason, is logged, and undoes one closing, also with two treasurers', async () => {
  const { b, rows } = await closedBuilding();
  await b.post('/closings', { through: '2027-05-05' });
  const reopen = [
    'POST',
    '/closings/reopen',
    { ...because, seen: { closedThrough: '2027-05-05' } },
  ];
  assert.equal(await b.refusal('POST', '/closings/reopen', {}), '400 invalid_input');
  assert.equal((await b.call(...reopen)).body.closedThrough, '2027-04-30');
  assert.equal(await b.refusal(...reopen), '409 changed_since');
  await b.post('/closings/reopen', { reason: 'A bill was entered twice' });
  const [{ action, reason, details }] = (await b.get('/activity')).items;
  assert.deepEqual(
    [action, reason, details.day],
    ['books.reopened', 'A bill was entered twice', '2027-04-30'],
  );
  await b.post(`/expenses/${rows.expenses.id}/void`, because);
});

test('billing that catches up into closed books falls due on the first open day', async () => {
  const b = await server.building({ units: [{ label: 'A' }] });
  await b.put('/fee-plan', { from: '2027-05', amountPerUnit: 500, automatic: true });
  await b.post('/closings', { through: '2027-05-08' });
  const rule = { name: 'Lift', total: 100, splitMode: 'equal', frequency: 'monthly' };
  await b.post('/recurring-charges', { ...rule, startDate: '2027-03-09' });
  // As after a restored backup: the month's automatic run is still to come.
  await server.parts.store.buildings.update({ id: b.id }, { autoDuesFrom: '2027-05' });
  server.clock.moveTo('2027-05-11');
  assert.deepEqual(
    (await b.get('/charges')).items.map(({ kind, period, dueDate }) => [kind, period, dueDate]),
    [
      ['recurring', '2027-03', '2027-05-09'],
      ['recurring', '2027-04', '2027-05-09'],
      ['recurring', '2027-05', '2027-05-09'],
      ['dues', '2027-05', '2027-05-09'],
    ],
  );
});

test("a write can ask to be refused if it moves a past year's closing balance, and is told how", async () => {
  const b = await server.building({ openingFund: 94_880, openedOn: '2025-01-01' });
  const { id } = await b.spend(22_400, { date: '2026-05-12' });
  const guarded = async (...write) =>
    (await b.call(...write, { 'Unmoved-Through': '2026-12-31' })).body.error?.details;
  assert.deepEqual(await guarded('POST', `/expenses/${id}/void`, because), {
    year: '2026',
    before: 72_480,
    after: 94_880,
  });
  const redate = (day) => guarded('PATCH', `/expenses/${id}`, { date: day, seen: {} });
  assert.deepEqual(await redate('2025-12-31'), { year: '2025', before: 94_880, after: 72_480 });
  assert.equal(await redate('2026-06-01'), undefined);
  assert.equal(await guarded('POST', '/payments', b.payment('A', 5)), undefined);
  assert.equal((await b.get('/reports/2026')).closingBalance, 72_480);
});
