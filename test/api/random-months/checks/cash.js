import assert from 'node:assert/strict';
import { lastDayOf } from '@sullam/ledger';
import { monthOf, sum } from '../model.js';

export async function cashAccounts({ b, model }) {
  assert.deepEqual(
    await b.cash(),
    [undefined, ...model.accounts].map((one) => model.cash(one)),
  );
}

export async function cashBook({ b, model, pastDay }) {
  const [period, account] = [monthOf(pastDay), model.accounts.at(-1)];
  const id = account?.id ?? b.id;
  const book = await b.get(`/cash-book?period=${period}&cashAccountId=${id}`);
  const reported = (await b.get(`/reports/${period}`)).cashAccounts.find((one) => one.id === id);
  assert.equal(book.opening, model.cash(account, period));
  assert.deepEqual(
    [
      book.closing,
      book.opening + book.moneyIn - book.moneyOut,
      book.items[0]?.balance ?? book.opening,
      reported?.balance ?? 0,
    ],
    Array(4).fill(model.cash(account, lastDayOf(period))),
  );
}

export async function repairs({ b, model }) {
  for (const collection of model.collections)
    assert.equal(
      (await b.get(`/collections/${collection.id}`)).spent,
      sum(model.live('expenses').filter(({ repair }) => repair === collection)),
    );
}
