import { cashTransferSchema } from '@sullam/ledger';
import { entryKind } from '../../shared/outbox';
import { addRows } from '../../shared/outbox/changes';
import { cashOnItsWay } from './changes';

const saveAccount = entryKind('cashAccount', {
  title: 'cash.newAccount',
  shows: ({ body }, at) => ({
    [at.cashAccounts()]: addRows([{ opening: 0, ...body, balance: 0 }], { last: true }),
  }),
  editIn: () => ['EditCashAccount'],
});

const saveTransfer = entryKind('cashTransfer', {
  title: 'cash.move',
  shows({ body }, at) {
    const fee = {
      ...body,
      type: 'expense',
      category: 'transferFee',
      amount: body.fee ?? 0,
      cashAccountId: body.fromId,
    };
    return cashOnItsWay([fee, { ...body, type: 'transfer' }], at);
  },
  amendBy: cashTransferSchema,
});

export const addCashAccount = (paths, account, options) =>
  saveAccount(
    { path: paths.cashAccounts(), body: account, about: { name: account.name } },
    options,
  );

/** `name` says between which accounts, for its card. */
export const moveMoney = (paths, transfer, name) =>
  saveTransfer({
    path: paths.cashTransfers(),
    body: transfer,
    about: { amount: transfer.amount, name },
  });
