import { entryKind } from '../../../shared/outbox';
import { addRows, inRows, setFields } from '../../../shared/outbox/changes';

const LATEST = { list: 'latestExpenses' };

const saveExpense = entryKind('expense', {
  title: 'outbox.kind.expense',
  shows: ({ body }, at) => ({
    [at.expenses()]: addRows([body]),
    [at.dashboard]: addRows([body], LATEST),
  }),
  editIn: () => ['RecordExpense'],
  optionalPhoto: () => 'receiptFileId',
});

const saveEdit = entryKind('expenseEdit', {
  title: 'outbox.kind.expenseEdit',
  shows({ path, body, about, expense }, at) {
    const changed = { [about.expenseId]: setFields(body) };
    // A new date can move it into a month whose list does not hold it yet.
    const moved = expense && body.date ? [{ ...expense, ...body }] : [];
    return {
      [path]: setFields(body),
      [at.expenses()]: [inRows(changed), addRows(moved)],
      [at.dashboard]: inRows(changed, LATEST),
    };
  },
  editIn: ({ about }) => ['EditExpense', { expenseId: about.expenseId }],
  optionalPhoto: () => 'receiptFileId',
});

const aboutExpense = ({ amount, category, vendor }) => ({ amount, category, name: vendor });

export const recordExpense = (paths, expense) =>
  saveExpense({
    path: paths.expenses(),
    body: expense,
    photoId: expense.receiptFileId,
    about: aboutExpense(expense),
  });

export const changeExpense = (paths, { shares, saved, ...expense }, edit, entryId) =>
  saveEdit({
    id: entryId,
    method: 'patch',
    path: paths.expenses(expense.id),
    body: edit,
    photoId: edit.receiptFileId,
    about: { ...aboutExpense({ ...expense, ...edit }), expenseId: expense.id },
    expense,
  });
