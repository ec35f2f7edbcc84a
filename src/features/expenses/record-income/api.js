import { save } from '../../../shared/outbox';

export const recordIncome = (paths, income) =>
  save({
    kind: 'income',
    path: paths.incomes(),
    body: income,
    about: { amount: income.amount, name: income.source },
    edit: ['RecordIncome'],
  });
