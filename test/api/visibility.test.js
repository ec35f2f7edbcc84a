import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testServer } from './support.js';

const server = testServer();

test('totals are withheld where one or two hidden units would be given away', async () => {
  const b = await server.building();
  await b.bill('2027-05', 500);
  const totalsFor = async (labels) => {
    const owner = await b.admit('owner', labels);
    const [dashboard, report] = [await owner.get('/dashboard'), await owner.get('/reports/2027')];
    return [dashboard.totalArrears, dashboard.month.expected, report.totalArrears];
  };
  assert.deepEqual(await totalsFor(['A']), [2000, 2000, 2000]);
  assert.deepEqual(await totalsFor(['A', 'B']), [null, null, null]);
  assert.deepEqual(await totalsFor(['A', 'B', 'C', 'D']), [2000, 2000, 2000]);
  await b.pay('D', 500);
  await b.patch(`/units/${b.ids.D}`, { archived: true });
  assert.deepEqual(await totalsFor(['A']), [null, null, null]);
});

test('other units show as label, status and balance only', async () => {
  const b = await server.building();
  await b.put('/visibility/owner', {
    showAllExpenses: true,
    showOtherUnits: true,
    showReports: false,
  });
  const owner = await b.admit('owner', ['B']);
  assert.deepEqual((await owner.units())[0], {
    id: b.ids.A,
    label: 'A',
    balance: 0,
    status: 'paid',
  });
  assert.equal((await owner.get('/dashboard')).totalArrears, null);
  await b.bill('2027-05', 500, { unitIds: [b.ids.B, b.ids.C, b.ids.D] });
  await b.pay('C', 500);
  assert.deepEqual((await owner.get('/units')).captions, { [b.ids.A]: { kind: 'nothingBilled' } });
});

test('for someone who joins a household, earlier rows fold into one line, and the balance is unchanged', async () => {
  const b = await server.building();
  await b.bill('2027-01', 500, { through: '2027-05' });
  const earlier = await b.pay('B', 1000, { date: '2027-02-01' });
  await b.admit('resident', ['B'], { movedInOn: null });
  const resident = await b.admit('resident', ['B'], { movedInOn: '2027-05-01' });
  const own = await resident.transfer('B', 40, { date: '2027-04-29' });

  const { items } = await resident.get(`/units/${b.ids.B}/ledger`);
  assert.deepEqual(
    items.map(({ type, balance }) => [type, balance]),
    [
      ['charge', -1500],
      ['payment', -1000],
      ['earlier', -1000],
    ],
  );
  assert.deepEqual(items[2].unpaidRuns, [['2027-03', '2027-04']]);
  assert.deepEqual(
    (await resident.get('/payments')).items.map(({ id }) => id),
    [own.id],
  );
  assert.deepEqual((await resident.get('/payments?receiptNo=1')).items, []);
  assert.deepEqual(
    (await resident.get(`/units/${b.ids.B}`)).open.map(({ period, left }) => [period, left]),
    [
      [null, 1000],
      ['2027-05', 500],
    ],
  );
  assert.equal((await resident.get('/charges')).items.length, 1);
  assert.equal(await resident.refusal('GET', `/payments/${earlier.id}`), '404 not_found');

  const statement = (from, to) => resident.get(`/units/${b.ids.B}/statement?from=${from}&to=${to}`);
  assert.deepEqual(
    (await statement('2027-01-01', '2027-05-31')).items.map(({ type }) => type),
    ['earlier', 'charge'],
  );
  await assert.rejects(statement('2027-01-01', '2027-02-15'), /before_move_in/);
  assert.deepEqual((await resident.get('/reports/2027-04')).arrears, []);
  await b.post(`/payments/${own.id}/confirm`);
  assert.equal((await statement('2027-05-01', '2027-05-31')).closingBalance, -1460);
});
