import assert from 'node:assert/strict';
import { test } from 'node:test';
import { uploadPhoto } from '../../dev/harness/photo.js';
import { testServer, times } from './support.js';

const server = testServer();
const because = { reason: 'Agreed' };

test('a new amount replaces the shares from the saved weights, and keeps the corrections', async () => {
  const b = await server.building();
  const { id } = await b.spend(600, { splitMode: 'area' });
  await b.patch(`/units/${b.ids.A}`, { areaM2: 900 });
  await b.post(`/charges/${(await b.chargeOf('B', '2027-05')).id}/waivers`, {
    amount: 150,
    ...because,
  });
  await b.post(`/charges/${(await b.chargeOf('D', '2027-05')).id}/void`, because);
  await b.patch(`/expenses/${id}`, { amount: 1200, version: 1 });
  assert.deepEqual(await b.balances(), { A: -400, B: -250, C: -200, D: 0 });
  assert.equal(
    await b.refusal('PATCH', `/expenses/${id}`, { amount: 300, version: 2 }),
    '409 waiver_exceeds_share',
  );
  await b.patch(`/expenses/${id}`, { amount: 450, category: 'water', version: 2 });
  assert.deepEqual(await b.balances(), { A: -150, B: 0, C: -75, D: 0 });
  assert.deepEqual(
    [(await b.get('')).fundBalance, (await b.chargeOf('A', '2027-05')).name],
    [-450, 'water'],
  );
});

test('voiding an expense voids its shares, once', async () => {
  const b = await server.building();
  const { id } = await b.spend(400, { splitMode: 'equal' });
  await b.post(`/expenses/${id}/void`, because);
  assert.equal(await b.refusal('POST', `/expenses/${id}/void`, because), '409 already_voided');
  assert.deepEqual([(await b.get('')).fundBalance, (await b.balances()).A], [0, 0]);
  const { items, total } = await b.get('/expenses?withVoided=true');
  assert.deepEqual([items.length, total, (await b.get('/expenses')).items], [1, 0, []]);
});

test('the later of two edits is refused, with the version that won', async () => {
  const b = await server.building();
  const { id } = await b.spend(400);
  await b.patch(`/expenses/${id}`, { amount: 450, version: 1 });
  const { status, body } = await b.call('PATCH', `/expenses/${id}`, { amount: 470, version: 1 });
  assert.deepEqual(
    [status, body.error.code, body.error.details.current.amount],
    [409, 'edit_conflict', 450],
  );
});

test('lists filter, search and page, and the total covers every page', async () => {
  const b = await server.building();
  await b.spend(1, { vendor: 'شركة الأمانة', date: '2027-04-30' });
  for (const amount of [10, 20, 30]) await b.spend(amount, { category: 'water', note: '100%' });
  const first = await b.get('/expenses?period=2027-05&category=water&limit=2');
  const second = await b.get(`/expenses?period=2027-05&limit=2&after=${first.next}`);
  assert.deepEqual(
    [first.total, second.total, second.next, second.items.map(({ amount }) => amount)],
    [60, 60, null, [10]],
  );
  assert.equal((await b.get('/expenses?search=الامانه')).total, 1);
  assert.equal((await b.get('/expenses?search=_')).total, 0);
});

test("an expense that a unit paid and that unit's payment change and are voided together", async () => {
  const b = await server.building();
  const state = async () => {
    const { A, B } = await b.balances();
    return [A, B, (await b.get('/expenses')).total, ...(await b.cash())];
  };
  const path = `/expenses/${(await b.spend(120, { paidByUnitId: b.ids.A })).id}`;
  const payment = async () => `/payments/${(await b.get(path)).paymentId}`;
  await b.patch(path, { amount: 150, seen: {} });
  assert.deepEqual(await state(), [150, 0, 150, 0]);
  await b.post(`${await payment()}/reissue`, { unitId: b.ids.B, amount: 140, ...because });
  assert.deepEqual(await state(), [0, 140, 140, 0]);
  await b.patch(path, { cashAccountId: b.id, seen: {} });
  assert.deepEqual(await state(), [0, 0, 140, -140]);
  await b.patch(path, { paidByUnitId: b.ids.A, seen: {} });
  await b.post(`${await payment()}/void`, because);
  assert.deepEqual(await state(), [0, 0, 0, 0]);
  await b.post(`/expenses/${(await b.spend(9, { paidByUnitId: b.ids.A })).id}/void`, because);
  assert.deepEqual(await state(), [0, 0, 0, 0]);
});

test('unpaid bills of one supplier add up in one account', async () => {
  const b = await server.building();
  await b.spend(300, { owedTo: 'Nile Lifts' });
  await b.spend(200, { owedTo: 'nile lifts' });
  assert.deepEqual(await b.cash(), [0, -500]);
});

test('a usual bill is paid once a month, net of an advance, and never by itself', async () => {
  const b = await server.building({ openingFund: 5000 });
  const advanceAccountId = await b.openAccount('Sayed', 'person');
  const { id: category } = await b.post('/categories', { name: 'Wages', icon: 'account' });
  const bill = await b.post('/usual-bills', {
    name: 'Doorman',
    category,
    amount: 3000,
    advanceAccountId,
  });
  const paidIn = async (period) =>
    (await b.get(`/usual-bills?period=${period}`)).items[0].expense?.amount;
  await b.move(b.id, advanceAccountId, 500);
  const wages = {
    amount: 3000,
    date: b.today(),
    category,
    usualBillId: bill.id,
    advanceAccountId,
    advanceAmount: 500,
  };
  const { id } = await b.post('/expenses', wages);
  assert.equal(await b.refusal('POST', '/expenses', wages), '409 bill_already_paid');
  server.clock.moveTo('2027-06-05');
  assert.deepEqual(
    [await b.cash(), await paidIn('2027-05'), await paidIn('2027-06')],
    [[2000, 0], 3000, undefined],
  );
  assert.deepEqual((await b.get('/reports/2027-05')).byCategory, [{ category, amount: 3000 }]);
  await b.post(`/expenses/${id}/void`, because);
  assert.deepEqual([await b.cash(), await paidIn('2027-05')], [[4500, 500], undefined]);
});

test('an edit changes who shares an expense, starts a split or ends one', async () => {
  const b = await server.building();
  const path = `/expenses/${(await b.spend(600)).id}`;
  await b.patch(path, { splitMode: 'equal', seen: { previewed: {} } });
  const toTwo = { unitIds: [b.ids.A, b.ids.C], splitMode: 'area' };
  assert.equal(
    await b.refusal('PATCH', path, { ...toTwo, seen: { previewed: {} } }),
    '409 edit_conflict',
  );
  await b.patch(path, { ...toTwo, seen: {} });
  assert.deepEqual(await b.balances(), { A: -400, B: 0, C: -200, D: 0 });
  assert.deepEqual((await b.get(path)).leftOut, [b.ids.B, b.ids.D]);
  await b.patch(path, { splitMode: null, seen: {} });
  assert.deepEqual(await b.balances(), { A: 0, B: 0, C: 0, D: 0 });
});

test('search finds amounts, categories in either language, and income, in every month', async () => {
  const b = await server.building();
  const { id: category } = await b.post('/categories', { name: 'Fuel', icon: 'fuel' });
  await b.spend(85_000, { date: '2027-02-03', category: 'water' });
  await b.spend(700, { category });
  await b.post('/incomes', { amount: 85_000, date: '2027-01-05', source: 'Roof rent' });
  const totals = (list, ...words) =>
    Promise.all(words.map(async (word) => (await b.get(`/${list}?search=${word}`)).total));
  assert.deepEqual(
    await totals('expenses', '٨٥٠', 'مياه', 'water 850', 'fuel', 'fuel 850'),
    [85_000, 85_000, 85_000, 700, 0],
  );
  assert.deepEqual(await totals('incomes', '850', 'roof', 'fuel'), [85_000, 85_000, 0]);
});

test('an expense has up to five photos, which another admin can rearrange and members can open', async () => {
  const b = await server.building();
  const [second, owner] = [await b.admit('admin'), await b.admit('owner', ['A'])];
  const [receiptFileId, ...moreFileIds] = await times(5, () => uploadPhoto(b.person));
  const path = `/expenses/${(await b.spend(5, { receiptFileId, moreFileIds })).id}`;
  const six = { moreFileIds: [receiptFileId, ...moreFileIds], seen: {} };
  assert.equal(await b.refusal('PATCH', path, six), '400 invalid_input');
  await second.patch(path, {
    receiptFileId: moreFileIds[0],
    moreFileIds: moreFileIds.slice(1),
    seen: {},
  });
  const opening = async (id) => (await owner.person.call('GET', `/files/${id}`)).status;
  assert.deepEqual([await opening(moreFileIds[3]), await opening(receiptFileId)], [200, 404]);
});
