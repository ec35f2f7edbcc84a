import assert from 'node:assert/strict';
import { uniqBy } from 'es-toolkit';
import { hasBegun, sum } from '../model.js';

export async function standings({ b, model }) {
  const left = (row) => model.left(row);
  assert.deepEqual(
    (await b.units()).map(({ balance, status, toPay, spare, pending, ages }) => ({
      balance,
      status,
      toPay,
      spare,
      pending,
      aged: sum(ages ?? [], Number),
    })),
    model.units.map((unit) => ({
      balance: model.balance(unit),
      status: model.status(unit),
      toPay: sum(
        model.open(unit).filter((debt) => hasBegun(debt, model.today)),
        left,
      ),
      spare: sum(model.money(unit), left),
      pending: sum(model.payments.filter((one) => one.unit === unit && one.pending && !one.voided)),
      aged: Math.max(0, -model.balance(unit)),
    })),
  );
}

export async function openCharges({ b, model, unit }) {
  assert.deepEqual(
    (await b.get(`/units/${b.ids[unit]}`)).open.map(({ kind, dueDate, left }) => [
      kind,
      dueDate,
      left,
    ]),
    model.open(unit).map((debt) => [debt.kind, debt.day, model.left(debt)]),
  );
}

export async function ledger({ owner, model, unit }) {
  const { items } = await owner.get(`/units/${owner.ids[unit]}/ledger?limit=200`);
  const endsOfDays = uniqBy(
    items.filter(({ balance }) => balance !== null),
    ({ date }) => date,
  );
  for (const { date, balance } of endsOfDays)
    assert.equal(balance, model.balance(unit, date), date);
}

export async function statement({ b, model, unit, pastDay }) {
  const { openingBalance, closingBalance, items } = await b.get(
    `/units/${b.ids[unit]}/statement?from=${pastDay.slice(0, 8)}01&to=${pastDay}`,
  );
  const expected = model.balance(unit, pastDay);
  assert.deepEqual(
    [closingBalance, openingBalance + sum(items, ({ effect }) => effect)],
    [expected, expected],
  );
}

/** Only a void, a waiver, a lower amount or a refund may undo what a receipt names. */
export function receiptsStillHold({ model, stored }) {
  const named = model.live('payments').flatMap((payment) => payment.named);
  for (const charge of model.live('charges')) {
    const { covered } = stored.find(({ id }) => id === charge.id);
    assert.equal(covered, sum(model.coversOf(charge)));
    assert.ok(charge.wasLowered || covered >= sum(named.filter(({ debt }) => debt === charge)));
  }
}
