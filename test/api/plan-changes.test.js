import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testServer } from './support.js';

const server = testServer();
const because = { reason: 'A slip' };
const unitA = (b) => b.get(`/units/${b.ids.A}`);

async function subscribed(details) {
  const b = await server.building(details);
  await b.subscribe();
  return b;
}

async function billedBy(day, b) {
  server.clock.moveTo(day);
  const { items } = await b.get(`/charges?unitId=${b.ids.A}`);
  return items.map(({ period, amount }) => `${period.slice(5)}: ${amount}`);
}

test('a raised fee outlives the void of its first month, while later dues stand on it', async () => {
  const b = await subscribed();
  await b.bill('2027-05', 500);
  await b.bill('2027-06', 600);
  await b.post('/dues', { period: '2027-07' });
  await b.post('/dues/2027-06/void', because);
  assert.equal((await b.get('/fee-plan')).amountPerUnit, 600);
  await b.post('/dues/2027-07/void', because);
  assert.equal((await b.get('/fee-plan')).amountPerUnit, 500);
});

for (const mistaken of ['2027-05', '2027-07'])
  test(`a first run for ${mistaken} that was a mistake leaves no fee behind`, async () => {
    const b = await subscribed();
    await b.bill(mistaken, 5000);
    await b.post(`/dues/${mistaken}/void`, because);
    await b.bill('2027-05', 500, { unitIds: Object.values(b.ids) });
    await b.put('/dues/automatic', { enabled: true });
    assert.deepEqual(await billedBy('2027-07-01', b), ['05: 500', '06: 500', '07: 500']);
  });

test('paying ahead asks for what is then billed, when a new plan cuts into a cycle', async () => {
  const b = await subscribed();
  await b.bill('2027-05', 500);
  await b.put('/fee-plan', { from: '2027-05', cycleMonths: 3, amountPerUnit: 1800 });
  await b.put('/fee-plan', { from: '2027-09', amountPerUnit: 2400 });
  const { coming, usual } = await unitA(b);
  assert.deepEqual(
    [usual, coming.from, coming.amounts.slice(0, 5)],
    [1800, '2027-06', [1200, 0, 600, 2400, 0]],
  );
  await b.post('/dues', { period: '2027-06', through: '2027-10' });
  assert.deepEqual(await billedBy('2027-10-01', b), ['05: 500', '06: 1200', '08: 600', '09: 2400']);
});

test('a unit that comes back from the archive is billed the months that were voided for it', async () => {
  const b = await subscribed();
  await b.put('/fee-plan', { from: '2027-05', amountPerUnit: 500, automatic: true });
  await b.post('/dues', { period: '2027-05', through: '2027-06' });
  await b.patch(`/units/${b.ids.A}`, { archived: true, voidAhead: true });
  await b.patch(`/units/${b.ids.A}`, { archived: false });
  assert.deepEqual(await billedBy('2027-06-01', b), ['05: 500', '06: 500']);
});

test("a month that is read again cannot bill a later month's usage twice", async () => {
  const b = await server.building();
  const bill = (period, reading) => ({
    name: 'Generator',
    period,
    dueDate: `${period}-05`,
    rate: 100,
    readings: [{ unitId: b.ids.A, ...reading }],
  });
  const march = await b.post('/meter-bills', bill('2027-03', { previous: 150, current: 170 }));
  await b.post('/meter-bills', bill('2027-04', { current: 200 }));
  await b.post(`/meter-bills/${march.id}/void`, because);
  const again = (current) => bill('2027-03', { previous: 150, current });
  assert.equal(await b.refusal('POST', '/meter-bills', again(190)), '409 meter_already_read');
  assert.equal((await b.post('/meter-bills', again(170))).amount, 2000);
});

test('a unit that has paid the months it opened with is paid through them', async () => {
  const openingMonths = [{ period: '2027-04', amount: 300 }];
  const b = await server.building({ units: [{ label: 'A', openingBalance: -300, openingMonths }] });
  await b.pay('A', 300);
  assert.deepEqual((await unitA(b)).caption, { kind: 'paidThrough', period: '2027-04' });
});

test("spare money for one half-year covers six months, whatever is left of this half's", async () => {
  const b = await server.building();
  await b.put('/fee-plan', { from: '2027-05', cycleMonths: 6, amountPerUnit: 3000 });
  await b.post('/dues', { period: '2027-05' });
  await b.pay('A', 6000);
  assert.deepEqual((await unitA(b)).caption, { kind: 'covers', count: 6 });
});

test('the log holds a change of fee against the plan before it, and a first plan against none', async () => {
  const b = await server.building();
  await b.put('/fee-plan', { from: '2027-05', cycleMonths: 6, amountPerUnit: 3000 });
  await b.put('/fee-plan', { from: '2027-11', amountPerUnit: 3600 });
  const [raised, first] = (await b.get('/activity')).items.map(({ details }) => details.before);
  assert.deepEqual([raised, first], [{ amountPerUnit: 3000 }, undefined]);
});

test('automatic dues bill the rest of a new cycle that starts in a billed month', async () => {
  const b = await subscribed();
  await b.bill('2027-05', 500);
  const plan = { from: '2027-05', cycleMonths: 3, amountPerUnit: 1800, automatic: true };
  const { period, months, total } = (await b.put('/fee-plan', plan)).nextAutomatic;
  assert.deepEqual([period, months, total], ['2027-06', 2, 4800]);
  assert.deepEqual(await billedBy('2027-09-01', b), ['05: 500', '06: 1200', '08: 1800']);
});

test("a custom amount takes the place of a unit's fixed fee", async () => {
  const b = await server.building();
  const { A, B } = b.ids;
  await b.bill('2027-05', 300, { overrides: { [A]: 600 } });
  const plan = { from: '2027-06', splitMode: 'custom', customAmounts: { [A]: 700, [B]: 200 } };
  assert.equal((await b.put('/fee-plan', { ...plan, total: 900 })).next.total, 900);
});
