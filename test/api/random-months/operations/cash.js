import assert from 'node:assert/strict';
import { net, sum } from '../model.js';
import { anyAccount, attempt, because } from '../support.js';

export async function openAccount({ b, model, any }) {
  const opening = any([0, 0, 250, -100]);
  const id = await b.openAccount(`No. ${model.accounts.length}`, any(['bank', 'person']), {
    opening,
  });
  model.accounts.push({ id, opening });
}
openAccount.weight = 2;

export async function moveMoney({ b, model, any, amount, pastDay: day }) {
  const [from, to, fee] = [anyAccount({ model, any }), anyAccount({ model, any }), any([0, 7])];
  const body = { fromId: from?.id ?? b.id, toId: to?.id ?? b.id, amount, fee, date: day };
  const saved = await attempt(b, from !== to, '/cash-transfers', body);
  if (!saved) return;
  const expense = { id: saved.feeId, day, amount: fee, category: 'transferFee', account: from };
  model.transfers.push({ id: saved.id, from, to, amount, day, expense });
  if (fee) model.expenses.push(expense);
}
moveMoney.weight = 3;

export async function voidTransfer({ b, model, any }) {
  const transfer = any(model.transfers);
  if (
    transfer &&
    (await attempt(b, !transfer.voided, `/cash-transfers/${transfer.id}/void`, because))
  )
    transfer.voided = transfer.expense.voided = true;
}

export async function countCash({ b, model, any, pastDay: day }) {
  const account = anyAccount({ model, any });
  const counted = Math.max(0, model.cash(account, day) + any([-20, 0, 30]));
  const path = `/cash-accounts/${account?.id ?? b.id}/counts`;
  const { id, difference } = await b.post(path, { counted, date: day });
  const row = { id, day, account, amount: Math.abs(difference), category: 'shortage' };
  if (difference) model[difference < 0 ? 'expenses' : 'incomes'].push(row);
  assert.equal(model.cash(account, day), counted);
}

export async function unitPaysExpense({ b, model, unit, amount, pastDay: day }) {
  const { id } = await b.spend(amount, { date: day, paidByUnitId: b.ids[unit] });
  const { paymentId } = await b.get(`/expenses/${id}`);
  const payment = { id: paymentId, unit, day, amount, purpose: {}, seq: model.payments.length + 1 };
  payment.pair = { id, day, amount, category: 'repairs', pair: payment };
  model.expenses.push(payment.pair);
  model.payments.push(payment);
  model.confirm(payment);
  payment.named = model.coversOf(payment);
}

/** Finishes a repair and credits its surplus back, or reopens one that is finished. */
export async function finishOrReopen({ b, model, any }) {
  const repair = any(model.collections.filter(({ voided }) => !voided));
  if (!repair) return;
  if (repair.credits) {
    await b.post(`/collections/${repair.id}/reopen`, because);
    for (const waiver of repair.credits) waiver.voided = true;
    repair.credits = null;
    return;
  }
  const charges = model.live('charges').filter(({ source }) => source === repair.id);
  const spent = sum(model.live('expenses').filter((expense) => expense.repair === repair));
  const surplus = Math.max(0, sum(charges, net) - spent);
  const { credited } = await b.post(`/collections/${repair.id}/finish`, { surplus: 'credit' });
  assert.equal(credited, surplus);

  const shares = model.units
    .map((unit) =>
      charges
        .filter((one) => one.unit === unit)
        .sort((one, other) => other.day.localeCompare(one.day)),
    )
    .sort((one, other) => sum(other, net) - sum(one, net))
    .map((own) => ({
      own,
      amount: surplus && Math.floor((surplus * sum(own, net)) / sum(charges, net)),
    }));
  for (const share of shares.slice(0, surplus - sum(shares))) share.amount += 1;
  repair.credits = shares.flatMap((share) =>
    share.own.flatMap((charge) => {
      const amount = Math.min(share.amount, net(charge));
      if (amount === 0) return [];
      const waiver = { amount, givenOn: model.today, day: [charge.day, model.today].sort()[1] };
      share.amount -= amount;
      charge.wasLowered = true;
      (charge.waivers ??= []).push(waiver);
      return waiver;
    }),
  );
}
