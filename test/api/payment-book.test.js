import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amountAhead } from '@sullam/ledger';
import { uploadPhoto } from '../../dev/harness/photo.js';
import { testServer } from './support.js';

const server = testServer();
const because = { reason: 'A slip' };

test('search finds payer, owner, unit, amount, note and number, and the total follows', async () => {
  const b = await server.building({
    units: [
      { label: '115', ownerName: 'أحمد منصور' },
      { label: '2', ownerName: 'Basem' },
    ],
  });
  await b.pay('115', 650_000, { date: '2027-04-02' });
  await b.pay('115', 200, { payerName: 'Nour', note: 'For the key' });
  await b.pay('2', 11_500, { note: 'From wallet 01001234567' });
  for (const [search, amounts] of Object.entries({
    '6,500': [650_000],
    احمد: [200, 650_000],
    'nour key': [200],
    'شقة ١١٥': [200, 650_000],
    115: [11_500, 200, 650_000],
    3: [],
    '0003': [11_500],
    '01001234567': [11_500],
    'B-2027-0001': [650_000],
    'B-2019-0001': [],
  })) {
    const { items } = await b.get(`/payments?${new URLSearchParams({ search })}`);
    assert.deepEqual(
      items.map(({ amount }) => amount),
      amounts,
      search,
    );
  }
  await b.patch(`/units/${b.ids[2]}`, { ownerName: 'Dina' });
  const { items, total } = await b.get('/payments?period=2027-05&limit=1');
  assert.deepEqual([items[0].paidBy, total], ['Basem', 11_700]);
});

test('a payment is moved in one step, and a paid month leads to its receipt', async () => {
  const b = await server.building();
  await b.bill('2027-05', 500);
  const old = await b.pay('A', 500, { note: 'At the door' });
  const moved = await b.post(`/payments/${old.id}/reissue`, { unitId: b.ids.B, ...because });
  assert.deepEqual(
    [
      moved.note,
      moved.receipt.payerName,
      (await b.get(`/payments/${old.id}`)).replacedBy,
      (await b.get('')).fundBalance,
    ],
    ['At the door', 'Basem', moved.id, 500],
  );
  const covering = async (label) =>
    (await b.get(`/payments?unitId=${b.ids[label]}&covers=2027-05`)).items.map(({ id }) => id);
  assert.deepEqual([await covering('A'), await covering('B')], [[], [moved.id]]);
});

test('a reissued receipt names the same month, though the unit has paid ahead since', async () => {
  const b = await server.building();
  await b.bill('2027-05', 500);
  const old = await b.pay('A', 500);
  await b.pay('A', 1000);
  const again = await b.post(`/payments/${old.id}/reissue`, { method: 'transfer', ...because });
  assert.deepEqual(again.receipt.covers, old.receipt.covers);
});

test('a month that is paid ahead leads to its receipt, and the book says what was refunded', async () => {
  const b = await server.building();
  await b.bill('2027-05', 500);
  await b.pay('A', 500);
  await b.pay('A', 1200);
  await b.post('/refunds', { unitId: b.ids.A, amount: 200, date: b.today(), ...because });
  const covering = async (period) =>
    (await b.get(`/payments?unitId=${b.ids.A}&covers=${period}`)).items.map(
      ({ amount, refunded }) => [amount, refunded],
    );
  assert.deepEqual([await covering('2027-07'), await covering('2027-08')], [[[1200, 200]], []]);
});

test("a former tenant's credit pays nothing ahead for the unit", async () => {
  const b = await server.building();
  const letTo = (name, firstDay) =>
    b.post(`/units/${b.ids.A}/households`, { role: 'tenant', name, firstDay });
  await letTo('Omar', '2027-03-01');
  await b.pay('A', 2000);
  await letTo('Rana', '2027-05-01');
  await b.bill('2027-05', 500);
  const { rows } = await b.get('/notebook?first=2027-05&last=2027-06');
  assert.deepEqual(
    [rows[0].states, amountAhead((await b.units())[0], 3)],
    [['owed', 'none'], 2000],
  );
});

test('a voided receipt leads to its replacement only for those who may open that', async () => {
  const b = await server.building();
  const owner = await b.admit('owner', ['A']);
  const first = await b.pay('A', 500);
  const second = await b.post(`/payments/${first.id}/reissue`, { amount: 400, ...because });
  await b.post(`/payments/${second.id}/reissue`, { unitId: b.ids.B, ...because });
  assert.deepEqual(
    (await owner.get('/payments')).items.map(({ replacedBy }) => replacedBy),
    [null, second.id],
  );
});

test('a month of an opening debt leads to the payments that covered it', async () => {
  const openingMonths = ['2027-02', '2027-03'].map((period) => ({ period, amount: 300 }));
  const b = await server.building({ units: [{ label: 'A', openingBalance: -700, openingMonths }] });
  for (const amount of [100, 350, 250]) await b.pay('A', amount);
  const covering = async (period) =>
    (await b.get(`/payments?unitId=${b.ids.A}&covers=${period}`)).items.map(({ amount }) => amount);
  assert.deepEqual([await covering('2027-02'), await covering('2027-03')], [[350], [250, 350]]);
});

test('Home counts a waived unit as neither paid nor collected', async () => {
  const b = await server.building();
  await b.bill('2027-05', 500);
  await b.post(`/charges/${(await b.chargeOf('A', '2027-05')).id}/waivers`, {
    amount: 500,
    ...because,
  });
  const { month, statusCounts } = await b.get('/dashboard');
  assert.deepEqual(
    [month.collected, month.expected, statusCounts],
    [0, 1500, { waived: 1, behind: 3 }],
  );
});

test('an owner pays two flats with one photo and one confirmation, and resends a payment once', async () => {
  const b = await server.building();
  const owner = await b.admit('owner', ['A', 'B']);
  const proofFileId = await uploadPhoto(owner.person);
  const sent = await owner.post('/payments/batch', {
    payments: ['A', 'B'].map((label) => b.payment(label, 5, { proofFileId })),
  });
  const { items } = await b.post('/payments/confirm', {
    paymentIds: sent.items.map(({ id }) => id),
  });
  assert.deepEqual(
    items.map(({ receiptNo }) => receiptNo),
    ['B-2027-0001', 'B-2027-0002'],
  );
  assert.equal(
    await owner.refusal('POST', '/payments/batch', {
      payments: [b.payment('C', 5, { proofFileId })],
    }),
    '404 not_found',
  );

  const { id } = await b.post(
    `/payments/${(await owner.pay('A', 9, { proofFileId })).id}/reject`,
    because,
  );
  await b.post(`/payments/${(await owner.pay('A', 9, { proofFileId, resends: id })).id}/confirm`, {
    amount: 8,
  });
  await assert.rejects(owner.pay('A', 9, { proofFileId, resends: id }), /payment_moved_on/);
  const [{ kind, details }] = await owner.inbox();
  assert.deepEqual([kind, details.sent, details.amount], ['payment_amended', 9, 8]);
});

test('a reminder allows for money on its way, and a statement lists what is not due yet', async () => {
  const b = await server.building();
  const owner = await b.admit('owner', ['A']);
  await b.bill('2027-03', 500, { through: '2027-06' });
  await owner.transfer('A', 1000);
  await b.post('/reminders', { onItsWay: { [b.ids.A]: 200 } });
  const { notDue } = await owner.get(`/units/${b.ids.A}/statement?from=2027-01-01&to=2027-05-10`);
  assert.deepEqual(
    [
      (await owner.inbox())[0].details.amount,
      (await b.units())[0].remindedOn,
      notDue.map(({ period }) => period),
    ],
    [300, '2027-05-10', ['2027-06']],
  );
});
