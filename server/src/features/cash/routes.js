import {
  cashAccountChangeSchema,
  cashAccountSchema,
  cashBookQuerySchema,
  cashCountSchema,
  cashTransferSchema,
  voidSchema,
} from '@sullam/ledger';
import { shortList } from '../../shared/paging.js';
import { addCashAccount, changeCashAccount, listCashAccounts } from './accounts.js';
import { showCashBook } from './book.js';
import { countCash } from './counts.js';
import { moveMoney, voidTransfer } from './transfers.js';

export const cashRoutes = [
  {
    on: 'GET B/cash-accounts',
    summary:
      "Lists the cash accounts with each `balance`, the first one first: all of them for those who read the books, and their own for a collector. The first has the building's id, and no `name` until it is given one.",
    access: 'member',
    ...shortList(listCashAccounts),
  },
  {
    on: 'POST B/cash-accounts',
    summary:
      'Adds a cash account, and gives it. `opening` is its part of the opening fund; the first account has the rest.',
    access: 'keepBooks',
    body: cashAccountSchema,
    status: 201,
    run: addCashAccount,
  },
  {
    on: 'PATCH B/cash-accounts/:cashAccountId',
    summary: 'Changes a cash account or puts an empty one away, and gives it.',
    access: 'keepBooks',
    body: cashAccountChangeSchema,
    run: changeCashAccount,
  },
  {
    on: 'POST B/cash-accounts/:cashAccountId/counts',
    summary:
      'Records a count, and gives its `difference` from the books on that day. A shortage is saved as an expense, and a surplus as other income, with the `id` of the count.',
    access: 'keepBooks',
    body: cashCountSchema,
    status: 201,
    run: countCash,
  },
  {
    on: 'POST B/cash-transfers',
    summary:
      'Moves money between cash accounts, and gives the transfer. A `fee` is an expense of the account that it leaves. One that `settles` either account is refused if it would take that past zero.',
    access: 'keepBooks',
    body: cashTransferSchema,
    status: 201,
    run: moveMoney,
  },
  {
    on: 'POST B/cash-transfers/:transferId/void',
    summary: 'Voids a transfer and its fee, and gives it.',
    access: 'keepBooks',
    body: voidSchema,
    run: voidTransfer,
  },
  {
    on: 'GET B/cash-book',
    summary:
      "Lists a month's movements, newest first, each with its `effect` and the `balance` after it, for one cash account or the whole fund. Also gives `opening, moneyIn, moneyOut, closing`. It is for those who may list the cash account.",
    access: 'member',
    query: cashBookQuerySchema,
    run: showCashBook,
  },
];
