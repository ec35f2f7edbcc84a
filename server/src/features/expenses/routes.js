import { expenseChangeSchema, expenseQuerySchema, expenseSchema, voidSchema } from '@sullam/ledger';
import { listExpenses, showExpense } from './reading.js';
import { changeExpense, recordExpense, voidExpense } from './service.js';

export const expenseRoutes = [
  {
    on: 'GET B/expenses',
    summary:
      'Lists expenses, newest first, with the `total` of all that match. `search` looks at vendor, note, category and amount.',
    access: 'member',
    query: expenseQuerySchema,
    run: listExpenses,
  },
  {
    on: 'POST B/expenses',
    summary:
      "Records an expense, and gives it. With `splitMode`, the units are charged their shares. It is paid from `cashAccountId`, or by `paidByUnitId` as that unit's payment, or is `owedTo` a person, whose cash account is made if it is new.",
    access: 'keepBooks',
    body: expenseSchema,
    status: 201,
    run: recordExpense,
  },
  {
    on: 'GET B/expenses/:expenseId',
    summary: 'Gives the expense, and its `shares` to those who read the books.',
    access: 'seeExpenses',
    run: showExpense,
  },
  {
    on: 'PATCH B/expenses/:expenseId',
    summary:
      'Changes an expense, and gives it. A new amount changes its shares by the saved weights; `splitMode`, `unitIds` or `customAmounts` splits it anew, and a null `splitMode` ends the split.',
    access: 'keepBooks',
    body: expenseChangeSchema,
    run: changeExpense,
  },
  {
    on: 'POST B/expenses/:expenseId/void',
    summary: 'Voids an expense and its shares, and gives it.',
    access: 'keepBooks',
    body: voidSchema,
    run: voidExpense,
  },
];
