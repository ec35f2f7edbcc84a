import { save } from '../../../shared/outbox';

const about = ({ amount, category }) => ({ amount, category });

export const recordExpense = (paths, expense) =>
  save({
    kind: 'expense',
    path: paths.expenses(),
    body: expense,
    photoId: expense.receiptFileId,
    about: about(expense),
    edit: ['RecordExpense'],
  });

export const changeExpense = (paths, expenseId, changes, entryId) =>
  save({
    id: entryId,
    kind: 'expenseEdit',
    method: 'patch',
    path: paths.expenses(expenseId),
    body: changes,
    photoId: changes.receiptFileId,
    about: { ...about(changes), expenseId },
    edit: ['EditExpense'],
  });
