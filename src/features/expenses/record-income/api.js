import { entryKind } from '../../../shared/outbox';
import { addRows } from '../../../shared/outbox/changes';

const saveIncome = entryKind('income', {
  title: 'outbox.kind.income',
  shows: ({ body }, at) => ({ [at.incomes()]: addRows([body]) }),
  editIn: () => ['RecordIncome'],
});

export const recordIncome = (paths, income) =>
  saveIncome({
    path: paths.incomes(),
    body: income,
    about: { amount: income.amount, name: income.source },
  });
