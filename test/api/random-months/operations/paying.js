import assert from 'node:assert/strict';
import { uploadPhoto } from '../../../../dev/harness/photo.js';
import { anyAccount, anyTenancy, attempt, because, voiding } from '../support.js';

function purposeOf({ model, unit, any }) {
  const [collection, charge] = [any(model.collections), any(model.live('charges', unit))];
  return any([
    {},
    {},
    { paysAhead: true },
    { collectionId: collection?.id },
    { chargeIds: charge && [charge.id] },
  ]);
}

function confirm(model, payment, { receipt }) {
  model.confirm(payment);
  payment.named = model.coversOf(payment);
  assert.deepEqual(
    [
      receipt.covers.map(({ kind, name, period, amount, settled }) => [
        kind,
        name,
        period ?? '',
        amount,
        settled,
      ]),
      receipt.advance,
      receipt.balanceAfter,
    ],
    [
      payment.named.map(({ debt, amount }) => [
        debt.kind,
        debt.name ?? null,
        debt.period,
        amount,
        model.left(debt) === 0,
      ]),
      model.left(payment),
      payment.tenancy ? model.ownBalance(payment.tenancy) : model.balance(payment.unit),
    ],
  );
}

async function send(client, step, more) {
  const { model, unit, amount, pastDay: day, any } = step;
  const payment = {
    unit,
    day,
    amount: amount * any([1, 2, 5]),
    purpose: purposeOf(step),
    pending: true,
    seq: model.payments.length + 1,
  };
  const answer = await client.pay(unit, payment.amount, { date: day, ...payment.purpose, ...more });
  model.payments.push(Object.assign(payment, { id: answer.id }));
  return [payment, answer];
}

export async function pay(step) {
  const account = anyAccount(step);
  const picked = step.below(2) === 0 && { tenancy: anyTenancy(step) };
  const householdId = picked ? (picked.tenancy?.id ?? step.b.ids[step.unit]) : undefined;
  const [payment, answer] = await send(step.b, step, { cashAccountId: account?.id, householdId });
  confirm(step.model, Object.assign(payment, { account }, picked), answer);
}
pay.weight = 8;

export async function sendTransfer(step) {
  const [payment] = await send(step.owner, step, {
    proofFileId: await uploadPhoto(step.owner.person),
  });
  payment.tenancy = undefined;
}
sendTransfer.weight = 3;

export async function review({ b, owner, model, any, amount }) {
  const payment = any(
    model.payments.filter(({ pending, voided }) => pending && (!voided || amount === 1)),
  );
  if (!payment) return;
  const [client, move, body] = any([
    [b, 'confirm', {}],
    [b, 'confirm', { amount }],
    [b, 'reject', because],
    [owner, 'withdraw'],
  ]);
  const answer = await attempt(client, !payment.voided, `/payments/${payment.id}/${move}`, body);
  if (move !== 'confirm') payment.voided = true;
  else if (answer) confirm(model, Object.assign(payment, body), answer);
}
review.weight = 4;

export const voidPayment = voiding('payments');
