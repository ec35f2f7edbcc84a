import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countedLabels, sumOf } from '@sullam/ledger';
import { testServer } from './support.js';

const server = testServer();
const because = { reason: 'A slip' };
const chargesIn = async (b, period) => (await b.get(`/charges?period=${period}&limit=200`)).items;
const amountsIn = async (b, period) => (await chargesIn(b, period)).map(({ amount }) => amount);

async function automatic(terms, details) {
  const b = await server.building(details);
  await b.subscribe();
  await b.put('/fee-plan', { from: '2027-05', automatic: true, ...terms(b) });
  await b.post('/dues', { period: '2027-05' });
  return b;
}
const flatFee = () => ({ amountPerUnit: 500 });

function billedOn(b, day) {
  server.clock.moveTo(day);
  return amountsIn(b, day.slice(0, 7));
}

test('types follow a new fee, and one more closed flat moves nobody else', async () => {
  const b = await server.building({ units: countedLabels(36).map((label) => ({ label })) });
  const ids = Object.values(b.ids);
  await b.post('/unit-types', { name: 'Shop', factor: 2, unitIds: ids.slice(0, 4) });
  const closed = await b.post('/unit-types', {
    name: 'Closed',
    factor: 0.5,
    unitIds: ids.slice(4, 8),
  });
  const bill = async (period) => (
    await b.post('/dues', { period }),
    sumOf(await chargesIn(b, period))
  );
  await b.put('/fee-plan', { from: '2027-05', amountPerUnit: 300 });
  await b.put('/fee-plan', { from: '2027-06', amountPerUnit: 400 });
  assert.deepEqual([await bill('2027-05'), await bill('2027-06')], [11_400, 15_200]);
  await b.patch(`/units/${ids[8]}`, { typeId: closed.id });
  assert.equal(await bill('2027-07'), 15_000);
  assert.equal(
    await b.refusal('POST', '/unit-types', { name: 'shop', factor: 3 }),
    '409 name_taken',
  );
});

test('a fifth unit billed 500 from now on makes a total of 2,000 bill 2,500', async () => {
  const b = await automatic(() => ({ total: 2000, splitMode: 'equal' }));
  const { id } = await b.post('/units', { label: 'E' });
  await b.post('/dues', { period: '2027-05', overrides: { [id]: 500 }, fromNowOn: true });
  assert.deepEqual(await billedOn(b, '2027-06-01'), Array(5).fill(500));
});

test("one month's exception is not next month's bill, and moves nobody else", async () => {
  const b = await automatic(() => ({ total: 2000, splitMode: 'equal' }));
  await b.post('/dues', { period: '2027-06', overrides: { [b.ids.A]: 0, [b.ids.B]: 900 } });
  assert.deepEqual(await billedOn(b, '2027-06-01'), [900, 500, 500]);
  assert.deepEqual(await billedOn(b, '2027-07-01'), [500, 500, 500, 500]);
  await b.post('/dues', { period: '2027-08', overrides: { [b.ids.A]: 100 }, fromNowOn: true });
  assert.deepEqual(await billedOn(b, '2027-09-01'), [100, 500, 500, 500]);
});

test("a run's amounts make the first plan, and replace it unless they are for once", async () => {
  const b = await server.building();
  assert.equal(
    await b.refusal('PUT', '/dues/automatic', { enabled: true }),
    '409 no_dues_to_repeat',
  );
  await b.bill('2027-05', 500, { unitIds: [b.ids.A, b.ids.B], overrides: { [b.ids.B]: 800 } });
  await b.bill('2027-06', 700, { once: true });
  await b.post('/dues', { period: '2027-07' });
  await b.bill('2027-08', 600);
  await b.post('/dues', { period: '2027-09' });
  assert.deepEqual(
    [await amountsIn(b, '2027-07'), await amountsIn(b, '2027-09')],
    [
      [500, 800],
      [600, 600, 600, 600],
    ],
  );
});

test('a quarter is one charge, named for its months, and February is not unbilled', async () => {
  server.clock.moveTo('2027-01-05');
  const b = await server.building();
  await b.subscribe();
  await b.put('/fee-plan', { from: '2027-01', cycleMonths: 3, total: 30_000, splitMode: 'equal' });
  await b.post('/dues', { period: '2027-01' });
  server.clock.moveTo('2027-02-10');
  const [{ period, months }] = (await b.pay('A', 7500)).receipt.covers;
  assert.deepEqual(
    [period, months, (await b.units())[0].caption],
    ['2027-01', 3, { kind: 'paidThrough', period: '2027-03' }],
  );
  assert.deepEqual(
    [
      (await b.post('/dues', { period: '2027-02' })).created,
      (await b.get('/dashboard')).month.expected,
    ],
    [0, 30_000],
  );
  server.clock.moveTo('2027-04-02');
  const { next, gaps } = await b.get('/fee-plan');
  assert.deepEqual(
    [next.period, next.months, next.total, gaps.map((gap) => gap.period)],
    ['2027-04', 3, 30_000, ['2027-04']],
  );
});

test('a new cycle bills only the months that are not billed yet', async () => {
  const b = await automatic(flatFee);
  await b.post('/dues', { period: '2027-06', unitIds: [b.ids.A] });
  await b.put('/fee-plan', { from: '2027-06', cycleMonths: 3, amountPerUnit: 1800 });
  assert.deepEqual(await billedOn(b, '2027-06-01'), [500, 1800, 1800, 1800]);
  assert.deepEqual(await billedOn(b, '2027-07-01'), [1200]);
});

test('automatic dues bill the rest after an early few, new units too, and a month voided before it began', async () => {
  const b = await automatic(flatFee);
  await b.bill('2027-06', 450, { unitIds: [b.ids.A, b.ids.B] });
  await b.bill('2027-07', 9999);
  await b.post('/dues/2027-07/void', because);
  await b.post('/units', { label: 'E' });
  assert.deepEqual(await billedOn(b, '2027-06-01'), [450, 450, 500, 500, 500]);
  assert.deepEqual(await billedOn(b, '2027-07-01'), Array(5).fill(500));
  await b.post('/dues/2027-07/void', because);
  assert.deepEqual(await billedOn(b, '2027-08-01'), Array(5).fill(500));
  assert.deepEqual((await b.get('/fee-plan')).gaps, [
    { period: '2027-07', months: 1, voided: true },
  ]);
});

test('archiving a unit under a custom split stops only its own dues, and can void those ahead', async () => {
  const b = await automatic(({ ids }) => ({
    total: 900,
    splitMode: 'custom',
    customAmounts: { [ids.A]: 600, [ids.B]: 300 },
  }));
  await b.post('/dues', { period: '2027-06' });
  await b.patch(`/units/${b.ids.B}`, { archived: true, voidAhead: true });
  assert.deepEqual([await billedOn(b, '2027-07-01'), (await b.balances()).B], [[600], -300]);
});

test("a missing unit is billed with its month's due date", async () => {
  const b = await server.building();
  await b.bill('2027-05', 500, { dueDate: '2027-05-25' });
  await b.post('/units', { label: 'A2', beforeId: b.ids.B });
  assert.deepEqual(await b.post('/dues', { period: '2027-05' }), {
    created: 1,
    skipped: 4,
    dueDate: '2027-05-25',
  });
  await b.put('/units/order', { unitIds: [b.ids.D] });
  assert.deepEqual(
    (await b.units()).map(({ label }) => label),
    ['D', 'A', 'A2', 'B', 'C'],
  );
});

test('a month is corrected in place, and keeps its payments, waivers and archived units', async () => {
  const b = await automatic(flatFee);
  const { A, B, C, D } = b.ids;
  await b.pay('A', 500);
  await b.post(`/charges/${(await b.chargeOf('B', '2027-05')).id}/waivers`, {
    amount: 100,
    ...because,
  });
  await b.patch(`/units/${D}`, { archived: true });
  const seen = { version: (await b.get('/dues/2027-05')).version };
  await b.put('/dues/2027-05', {
    amounts: { [A]: 400, [B]: 400, [C]: 0, [D]: 400 },
    seen,
    ...because,
  });
  assert.deepEqual(await b.balances(), { A: 100, B: -300, C: 0, D: -500 });
  assert.equal(
    await b.refusal('POST', '/dues/2027-05/void', { seen, ...because }),
    '409 changed_since',
  );
  await b.put('/dues/2027-05', { dueDate: '2027-05-20', ...because });
  assert.deepEqual(
    [await b.balances(), (await b.get('/dues/2027-05')).missing],
    [{ A: 500, B: 0, C: 0, D: 0 }, []],
  );
});

test('meters bill usage, carry on from the last reading, and refuse a lower one', async () => {
  const b = await server.building();
  const { A, B } = b.ids;
  const bill = (period, terms) => ({ name: 'Water', period, dueDate: `${period}-05`, ...terms });
  await b.post(
    '/meter-bills',
    bill('2027-04', {
      rate: 250,
      readings: [
        { unitId: A, previous: 140.5, current: 163, fixedFee: 2000 },
        { unitId: B, previous: 1200, current: 350, replaced: { oldEnd: 1500, newStart: 0 } },
      ],
    }),
  );
  assert.deepEqual(await amountsIn(b, '2027-04'), [7625, 650 * 250]);
  const may = (current) =>
    bill('2027-05', {
      total: 1000,
      readings: [
        { unitId: A, current },
        { unitId: B, current: 380 },
      ],
    });
  assert.equal(await b.refusal('POST', '/meter-bills', may(162.999)), '400 reading_too_low');
  const { id } = await b.post('/meter-bills', may(173));
  assert.deepEqual(
    [await amountsIn(b, '2027-05'), (await b.get(`/units/${A}/ledger`)).items[0].reading.usage],
    [[250, 750], 10],
  );
  assert.equal(await b.refusal('POST', '/meter-bills', may(180)), '409 meter_already_read');
  await b.post(`/meter-bills/${id}/void`, because);
  assert.equal((await b.get('/meters')).items[0].readings[0].current, 163);
});

test('with due day 31, a quarterly charge from 28 February comes back to the 31st', async () => {
  const b = await server.building({ units: [{ label: 'A' }] });
  server.clock.moveTo('2027-06-01');
  await b.post('/recurring-charges', {
    name: 'Lift',
    total: 9,
    splitMode: 'equal',
    frequency: 'quarterly',
    startDate: '2027-02-28',
    dueDay: 31,
  });
  await b.post('/charges', { unitId: b.ids.A, name: 'Key', amount: 5, dueDate: '2027-06-01' });
  assert.deepEqual(
    (await b.get('/charges')).items.map(({ dueDate }) => dueDate),
    ['2027-02-28', '2027-05-31', '2027-06-01'],
  );
});

test('an opening debt by month is named and aged by its months', async () => {
  const openingMonths = ['2026-12', '2026-11'].map((period) => ({ period, amount: 300 }));
  const b = await server.building({ units: [{ label: 'A', openingBalance: -700, openingMonths }] });
  const { receipt } = await b.pay('A', 450);
  assert.deepEqual(
    receipt.covers.map(({ period, amount }) => [period, amount]),
    [
      [null, 100],
      ['2026-11', 300],
      ['2026-12', 50],
    ],
  );
  const [{ since, ages }] = await b.units();
  assert.deepEqual(
    [since, ages, (await b.get('/notebook/2026')).rows[0].states.slice(10)],
    ['2026-12-01', [0, 0, 250, 0], ['paid', 'partial']],
  );
});

test('the next automatic month is the first that still has someone to bill', async () => {
  const b = await automatic(flatFee);
  await b.post('/dues', { period: '2027-06' });
  await b.post('/dues', { period: '2027-07', unitIds: [b.ids.A] });
  const { period, count } = (await b.get('/fee-plan')).nextAutomatic;
  assert.deepEqual([period, count], ['2027-07', 3]);
});

test('a correction and the fee plan that comes with it are saved together, or not at all', async () => {
  const b = await automatic(flatFee);
  const correction = (terms) => ({
    amounts: { [b.ids.A]: 50 },
    feePlan: { from: '2027-05', ...terms },
    ...because,
  });
  assert.match(
    await b.refusal('PUT', '/dues/2027-05', correction({ total: 200, splitMode: 'shares' })),
    /nothing_to_weigh/,
  );
  assert.equal((await b.balances()).A, -500);
  await b.put('/dues/2027-05', correction({ amountPerUnit: 50 }));
  assert.deepEqual(await billedOn(b, '2027-06-01'), [50, 50, 50, 50]);
});

test('a lasting fee for a unit that was only billed late moves nobody else', async () => {
  const b = await automatic(() => ({ total: 2000, splitMode: 'equal' }));
  await b.post('/dues', { period: '2027-06', unitIds: [b.ids.A, b.ids.B] });
  await b.post('/dues', { period: '2027-06', overrides: { [b.ids.D]: 100 }, fromNowOn: true });
  assert.deepEqual(await billedOn(b, '2027-07-01'), [500, 500, 500, 100]);
});

test('a fixed fee that is kept costs the same for each month under a new cycle', async () => {
  const b = await automatic(({ ids }) => ({ amountPerUnit: 500, fixedFees: { [ids.A]: 200 } }));
  await b.put('/fee-plan', { from: '2027-06', cycleMonths: 3, amountPerUnit: 1500 });
  assert.deepEqual(await billedOn(b, '2027-06-01'), [600, 1500, 1500, 1500]);
});

test("in a neighbour's list an archived unit is marked while it owes, and gone once it is settled", async () => {
  const b = await automatic(flatFee);
  await b.put('/visibility/owner', {
    showAllExpenses: true,
    showOtherUnits: true,
    showReports: true,
  });
  const owner = await b.admit('owner', ['A']);
  await b.patch(`/units/${b.ids.D}`, { archived: true });
  assert.equal((await owner.units())[3].archived, true);
  await b.pay('D', 500);
  assert.deepEqual(Object.keys(await owner.balances()), ['A', 'B', 'C']);
});

test('a change of fee is refused if someone has changed it since it was seen', async () => {
  const b = await automatic(flatFee);
  const { history } = await b.put('/fee-plan', { from: '2028-01', amountPerUnit: 900 });
  const change = {
    from: '2027-06',
    amountPerUnit: 600,
    seen: { version: history.map(({ id }) => id).join() },
  };
  await b.put('/fee-plan', change);
  assert.equal(
    await b.refusal('PUT', '/fee-plan', { ...change, amountPerUnit: 700 }),
    '409 changed_since',
  );
});
