import { bookQuerySchema, incomeChangeSchema, incomeSchema, voidSchema } from '@sullam/ledger';
import { changeIncome, listIncomes, recordIncome, showIncome, voidIncome } from './service.js';

export const incomeRoutes = [
  {
    on: 'GET B/incomes',
    summary: 'Lists income that belongs to no unit, newest first, with its `total`.',
    access: 'member',
    query: bookQuerySchema,
    run: listIncomes,
  },
  {
    on: 'POST B/incomes',
    summary: 'Records other income, and gives it.',
    access: 'keepBooks',
    body: incomeSchema,
    status: 201,
    run: recordIncome,
  },
  {
    on: 'GET B/incomes/:incomeId',
    summary: 'Gives one entry of other income.',
    access: 'seeExpenses',
    run: showIncome,
  },
  {
    on: 'PATCH B/incomes/:incomeId',
    summary: 'Changes other income, and gives it.',
    access: 'keepBooks',
    body: incomeChangeSchema,
    run: changeIncome,
  },
  {
    on: 'POST B/incomes/:incomeId/void',
    summary: 'Voids other income, and gives it.',
    access: 'keepBooks',
    body: voidSchema,
    run: voidIncome,
  },
];
