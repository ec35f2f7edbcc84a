import { cashOnItsWay } from '../../../entities/cash/changes';
import { entryKind } from '../../../shared/outbox';
import { addRows, inRows, setFields } from '../../../shared/outbox/changes';

const saveIncome = entryKind('income', {
  title: 'outbox.kind.income',
  shows: ({ body }, at) => ({
    [at.incomes()]: addRows([body]),
    ...cashOnItsWay([{ ...body, type: 'income' }], at),
  }),
  editIn: () => ['RecordIncome'],
});

const saveEdit = entryKind('incomeEdit', {
  title: 'expenses.editIncome',
  shows: ({ path, body, income }, at) => ({
    [path]: setFields(body),
    // A new date can move it into a month whose list does not hold it yet.
    [at.incomes()]: [
      inRows({ [income.id]: setFields(body) }),
      addRows(body.date ? [{ ...income, ...body }] : []),
    ],
    [at.cashBook]: inRows({ [income.id]: setFields() }, { key: 'sourceId' }),
  }),
  editIn: ({ income }) => ['EditIncome', { incomeId: income.id }],
});

const about = ({ amount, source }) => ({ amount, name: source });

export const recordIncome = (paths, income) =>
  saveIncome({ path: paths.incomes(), body: income, about: about(income) });

export const changeIncome = (paths, { saved, ...income }, edit, entryId) =>
  saveEdit({
    id: entryId,
    method: 'patch',
    path: paths.incomes(income.id),
    body: edit,
    about: about({ ...income, ...edit }),
    income,
  });
