import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testServer, times } from './support.js';

const server = testServer();
const MAY = { period: '2027-05', amountPerUnit: 500 };

test('a unit added later gets its charge, and the rest are skipped', async () => {
  const b = await server.building();
  await b.post('/dues', MAY);
  await b.post('/units', { label: 'E' });
  assert.deepEqual(await b.post('/dues', MAY), { created: 1, skipped: 4, dueDate: '2027-05-01' });
});

test('twenty simultaneous runs create each charge once', async () => {
  const b = await server.building();
  const answers = await times(20, () => b.post('/dues', MAY));
  assert.deepEqual(answers.map(({ created }) => created).filter(Boolean), [4]);
  assert.equal((await b.get('/charges?period=2027-05')).items.length, 4);
  assert.deepEqual(await b.balances(), { A: -500, B: -500, C: -500, D: -500 });
});

test('a preview that no longer holds is refused', async () => {
  const b = await server.building();
  const { A, B, C, D } = b.ids;
  const run = {
    period: '2027-05',
    total: 300,
    splitMode: 'area',
    previewed: { [A]: 100, [B]: 100, [C]: 50, [D]: 50 },
  };
  await b.patch(`/units/${D}`, { areaM2: 60 });
  assert.equal(await b.refusal('POST', '/dues', run), '409 units_changed');
  await b.patch(`/units/${D}`, { areaM2: 50 });
  await b.post('/dues', run);
  await b.patch(`/units/${D}`, { areaM2: 500 });
  assert.deepEqual(await b.balances(), { A: -100, B: -100, C: -50, D: -50 });
});

test('impossible splits are refused by name', async () => {
  const b = await server.building();
  const split = (more) => b.refusal('POST', '/dues', { period: '2027-05', total: 300, ...more });
  assert.equal(await split({ splitMode: 'shares' }), '400 nothing_to_weigh');
  assert.equal(await split({ splitMode: 'equal', unitIds: [] }), '400 no_units_chosen');
  assert.equal(await split({ splitMode: 'equal', amountPerUnit: 5 }), '400 invalid_input');
});

test('an archived unit gets no new charge, and its debt stays in the totals', async () => {
  const b = await server.building();
  await b.bill('2027-04', 500);
  await b.patch(`/units/${b.ids.D}`, { archived: true });
  assert.equal((await b.post('/dues', MAY)).created, 3);
  assert.equal((await b.get('/dashboard')).totalArrears, 3500);
});

test("dues fall due at the building's midnight, with no write in between", async () => {
  server.clock.moveTo('2027-02-28T20:30:00Z');
  const b = await server.building({ timeZone: 'Asia/Riyadh' });
  await b.bill('2027-03', 500);
  assert.equal((await b.balances()).A, 0);
  server.clock.moveTo('2027-02-28T21:30:00Z');
  assert.equal((await b.balances()).A, -500);
});

test('moving the time zone west takes today back, and the standing with it', async () => {
  server.clock.moveTo('2027-02-28T21:30:00Z');
  const b = await server.building({ timeZone: 'Asia/Riyadh' });
  await b.bill('2027-02', 500, { through: '2027-03' });
  await b.pay('A', 200, { date: '2027-02-10' });
  await b.patch('', { timeZone: 'Africa/Casablanca' });
  const [unit] = await b.units();
  assert.deepEqual([unit.balance, unit.status], [-300, 'partial']);
});

test('collected never passes expected, and each unit has its status', async () => {
  const b = await server.building();
  await b.post('/dues', MAY);
  await Promise.all([b.pay('A', 500), b.pay('B', 200), b.pay('C', 3000)]);
  assert.deepEqual(await b.statuses(), { A: 'paid', B: 'partial', C: 'credit', D: 'behind' });
  const { fundBalance, totalArrears, totalCredit, month } = await b.get('/dashboard');
  assert.deepEqual([fundBalance, totalArrears, totalCredit], [3700, 800, 2500]);
  assert.deepEqual(month, { period: '2027-05', expected: 2000, collected: 1200 });
});
