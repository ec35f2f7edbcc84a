import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testServer } from './support.js';

const server = testServer();
const because = { reason: 'Wrong account' };

async function pendingPayment(details) {
  const b = await server.building(details);
  await b.bill('2027-05', 500);
  const [label] = Object.keys(b.ids);
  const resident = await b.admit('resident', [label]);
  return { b, resident, at: `/payments/${(await resident.transfer(label, 500)).id}` };
}

test('admins who confirm and reject at once leave one outcome, and at most one receipt', async () => {
  for (const actions of [
    ['confirm', 'confirm'],
    ['confirm', 'reject'],
    ['reject', 'confirm'],
  ]) {
    const { b, at } = await pendingPayment();
    const admins = [b, await b.admit('admin')];
    const answers = await Promise.all(
      actions.map((action, i) => admins[i].call('POST', `${at}/${action}`, because)),
    );
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
    const confirmed = (await b.get(at)).status === 'confirmed';
    const { fundBalance, pendingCount } = await b.get('');
    assert.deepEqual([fundBalance, pendingCount], [confirmed ? 500 : 0, 0]);
    assert.equal((await b.pay('C', 1)).receiptNo, confirmed ? 'B-2027-0002' : 'B-2027-0001');
  }
});

test('confirming for less, after a bank fee, leaves the rest owed and nothing pending', async () => {
  const { b, at } = await pendingPayment();
  const { receipt } = await b.post(`${at}/confirm`, { amount: 495 });
  const [{ balance, pending }] = await b.units();
  assert.deepEqual(
    [balance, pending, receipt.balanceAfter, receipt.payerName, receipt.confirmedBy],
    [-5, 0, -5, 'Sami', 'Hala'],
  );
});

test('only its sender withdraws a payment, and only while it is pending', async () => {
  const { b, resident, at } = await pendingPayment();
  assert.equal(await b.refusal('POST', `${at}/withdraw`), '403 forbidden');
  assert.equal((await resident.post(`${at}/withdraw`)).status, 'withdrawn');
  assert.equal(await b.refusal('POST', `${at}/confirm`), '409 payment_moved_on');
});

test('a receipt is valid, then voided, and invalid with any other token or number', async () => {
  const { b, at } = await pendingPayment({ units: [{ label: '<b>7</b>' }] });
  const path = (await b.post(`${at}/confirm`)).verifyUrl.replace(server.url, '');
  const resultOf = async (address) => (await server.visitor.get(address)).result;
  assert.equal(await resultOf(path), 'valid');
  for (const forged of [
    path.replace('0001', '0002'),
    path.replace(/.{4}$/, 'ffff'),
    `${path}%00`,
    '/receipts/verify',
  ])
    assert.equal(await resultOf(forged), 'invalid');

  await b.post(`${at}/void`, because);
  const page = String(
    (await server.visitor.call('GET', path, undefined, { Accept: 'text/html' })).body,
  );
  assert.match(
    page,
    /إيصال ملغى[^]*Voided receipt[^]*Jasmine House[^]*EGP 5\.00[^]*&lt;b&gt;7[^]*Hala/,
  );
  assert.doesNotMatch(page, /Sami|Wrong account/);
});

test('a payment is found by its number, however it is typed', async () => {
  const b = await server.building();
  const [, second] = [await b.pay('A', 1), await b.pay('A', 2)];
  for (const typed of ['٢', '0002', 'b-2027-0002', 'B 2027 0002']) {
    assert.deepEqual(
      (await b.get(`/payments?receiptNo=${typed}`)).items.map(({ id }) => id),
      [second.id],
    );
  }
});
