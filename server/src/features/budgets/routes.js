import { budgetChangeSchema, yearSchema } from '@sullam/ledger';
import { changeBudget, showBudget } from './service.js';

export const budgetRoutes = [
  {
    on: 'GET B/budgets/:year',
    summary:
      "Gives the year's budget: `spending` by category, `reserve` and `otherIncome`, the `fee` that pays for it with that fee's `basis`, and the figures of `lastYear` to start from, with the part that was `billedApart` from dues. Where the basis has a `splitMode`, the fee is a cycle's total.",
    access: 'readBooks',
    params: yearSchema,
    run: showBudget,
  },
  {
    on: 'PATCH B/budgets/:year',
    summary:
      "Sets the year's budget, and gives it. One with no spending is no budget. It bills nobody, and cannot change once the whole year is closed.",
    access: 'keepBooks',
    params: yearSchema,
    body: budgetChangeSchema,
    run: changeBudget,
  },
];
