import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sumOf } from '@sullam/ledger';
import { runJobs } from '../../server/src/jobs/index.js';
import { testServer, times } from './support.js';

const server = testServer();
const TERMS = { name: 'Lift', total: 1000, splitMode: 'equal' };

async function jobsOn(day) {
  server.clock.moveTo(day);
  await times(2, () => runJobs(server.parts));
}

async function ruleFrom(today, terms) {
  server.clock.moveTo(today);
  const b = await server.building();
  await b.subscribe();
  const { id } = await b.post('/recurring-charges', {
    ...TERMS,
    frequency: 'monthly',
    startDate: today,
    ...terms?.(b),
  });
  const at = `/recurring-charges/${id}`;
  const history = async (key = 'dueDate') =>
    (await b.get(at)).history.map((run) => run[key]).reverse();
  return { b, at, history };
}

test('a rule from 31 January charges on 28 February and 31 March, once, also after downtime', async () => {
  const { history } = await ruleFrom('2027-01-31');
  await jobsOn('2027-04-29');
  assert.deepEqual(
    [await history(), await history('count')],
    [
      ['2027-01-31', '2027-02-28', '2027-03-31'],
      [4, 4, 4],
    ],
  );
});

test('a rule saved in June that starts in July charges July once, and stops at its end', async () => {
  const { b, at, history } = await ruleFrom('2027-06-15', () => ({
    startDate: '2027-07-01',
    endDate: '2027-07-31',
  }));
  await jobsOn('2027-06-30');
  assert.deepEqual(await history(), []);
  await jobsOn('2027-08-02');
  assert.deepEqual([await history(), (await b.get(at)).state], [['2027-07-01'], 'stopped']);
});

test('a yearly rule from 29 February comes back to it in a leap year', async () => {
  const { history } = await ruleFrom('2027-03-01', () => ({
    frequency: 'yearly',
    startDate: '2024-02-29',
  }));
  await jobsOn('2028-02-29');
  assert.deepEqual(await history(), [
    '2024-02-29',
    '2025-02-28',
    '2026-02-28',
    '2027-02-28',
    '2028-02-29',
  ]);
});

test('a voided charge does not come back, and an archived unit leaves the total whole', async () => {
  const { b, at, history } = await ruleFrom('2027-05-01');
  await b.post(`/charges/${(await b.chargeOf('A', '2027-05')).id}/void`, { reason: 'Agreed' });
  await b.patch(`/units/${b.ids.D}`, { archived: true });
  await b.post(`${at}/pause`);
  await b.post(`${at}/resume`);
  await jobsOn('2027-06-01');
  assert.deepEqual(
    [await history('amount'), await b.balances()],
    [[750, 1000], { A: -334, B: -583, C: -583, D: -250 }],
  );
});

test('an edit is for future periods only, and a pause skips the periods that pass', async () => {
  const { b, at, history } = await ruleFrom('2027-05-01');
  server.clock.moveTo('2027-06-01');
  await b.put(at, { ...TERMS, total: 2000 });
  await b.post(`${at}/pause`);
  await jobsOn('2027-07-15');
  await b.post(`${at}/resume`);
  await jobsOn('2027-08-01');
  assert.deepEqual(await history('amount'), [1000, 1000, 2000]);
});

test('a split that has become impossible pauses, tells the admins, and catches up when mended', async () => {
  const { b, at, history } = await ruleFrom('2027-05-01', ({ ids }) => ({
    splitMode: 'custom',
    customAmounts: { [ids.A]: 600, [ids.B]: 400 },
  }));
  await b.patch(`/units/${b.ids.B}`, { archived: true });
  await jobsOn('2027-06-05');
  assert.deepEqual(
    (await b.inbox()).map(({ kind, details }) => [kind, details.cause]),
    [['rule_paused', 'custom_mismatch']],
  );
  assert.equal(await b.refusal('POST', `${at}/resume`), '400 custom_mismatch');
  await b.put(at, TERMS);
  await b.post(`${at}/resume`);
  assert.deepEqual(await history(), ['2027-05-01', '2027-06-01']);
});

test("a collection's instalments add up to each share, and the shares to the total", async () => {
  const b = await server.building();
  const { id } = await b.post('/collections', {
    name: 'Roof',
    total: 100_003,
    splitMode: 'area',
    dueDate: '2027-05-31',
    instalments: 7,
  });
  const { items } = await b.get('/charges');
  const shareOf = (label) => sumOf(items.filter(({ unitId }) => unitId === b.ids[label]));
  assert.deepEqual([...'ABCD'].map(shareOf), [33_335, 33_334, 16_667, 16_667]);
  assert.deepEqual([items[4].dueDate, items[4].name], ['2027-06-30', 'Roof']);
  await b.pay('C', 20_000);
  const { collected, unpaid } = await b.get(`/collections/${id}`);
  assert.deepEqual([collected, unpaid.length], [16_667, 3]);
  await b.post(`/collections/${id}/void`, { reason: 'Called off' });
  assert.deepEqual((await b.get('/charges')).items, []);
});

test("a collection is paid in its turn among a unit's older and later debts", async () => {
  const b = await server.building({
    units: [...'ABCD'].map((label) => ({ label, openingBalance: label === 'A' ? -300 : 0 })),
  });
  for (const dueDate of ['2027-05-01', '2027-06-20', '2027-07-01'])
    await b.bill(dueDate.slice(0, 7), 500, { dueDate });
  const terms = { ...TERMS, total: 1200, dueDate: '2027-05-20', instalments: 2 };
  const { id } = await b.post('/collections', terms);
  await b.post('/collections', { ...terms, dueDate: '2027-06-20', instalments: 1 });
  const { items } = await b.get('/charges');
  const first = items.find(({ unitId, kind }) => unitId === b.ids.D && kind === 'collection');
  await b.post(`/charges/${first.id}/waivers`, { amount: 50, reason: 'Hardship' });
  for (const [label, amount] of Object.entries({ A: 900, B: 1150, C: 1300 }))
    await b.pay(label, amount);

  const { expected, collected, unpaid } = await b.get(`/collections/${id}`);
  assert.deepEqual([expected, collected], [1150, 550]);
  assert.deepEqual(unpaid, [
    { unitId: b.ids.A, amount: 200 },
    { unitId: b.ids.B, amount: 150 },
    { unitId: b.ids.D, amount: 250 },
  ]);
});

test('automatic dues complete a month that one unit was billed ahead for, at the price of its time', async () => {
  const b = await server.building();
  await b.bill('2027-05', 500);
  await b.put('/dues/automatic', { enabled: true });
  await b.bill('2027-06', 450, { unitIds: [b.ids.A], through: '2027-07' });
  await b.post(`/charges/${(await b.chargeOf('A', '2027-07')).id}/void`, {
    reason: 'A free month',
  });
  await b.bill('2028-01', 900);
  await jobsOn('2027-07-01');
  assert.deepEqual(await b.balances(), { A: -950, B: -1500, C: -1500, D: -1500 });
});
