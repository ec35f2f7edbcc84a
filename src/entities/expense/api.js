import { categoryNameIn } from '@sullam/ledger';
import { pathsIn } from '../../shared/api/paths';
import { entryKind } from '../../shared/outbox';
import { addRows, inRows, setFields } from '../../shared/outbox/changes';
import { cashOnItsWay } from '../cash/changes';
import { moneyOnItsWay } from '../payment/changes';

const LATEST = { list: 'latestExpenses' };
const PHOTO_FIELDS = ['receiptFileId', 'moreFileIds'];

const tickOff = (expense) => (bills, read) =>
  read.params.period === expense.usualPeriod
    ? inRows({ [expense.usualBillId]: setFields({ expense }) })(bills)
    : bills;

/** A unit that paid it must not be asked for that money again. Only the server finds a person's account. */
function paidOnItsWay(expense, at) {
  const { id, amount, paidByUnitId: unitId, owedTo } = expense;
  if (unitId) return moneyOnItsWay([{ id, unitId, amount }], at);
  return !owedTo && cashOnItsWay([{ ...expense, type: 'expense' }], at);
}

const saveExpense = entryKind('expense', {
  title: 'outbox.kind.expense',
  shows: ({ body }, at) => ({
    [at.expenses()]: addRows([body]),
    [at.dashboard]: addRows([body], LATEST),
    ...(body.collectionId && {
      [at.collections(body.collectionId)]: addRows([body], { list: 'expenses' }),
    }),
    ...(body.usualBillId && { [at.usualBills()]: tickOff(body) }),
    ...paidOnItsWay(body, at),
  }),
  editIn: () => ['RecordExpense'],
  optionalPhoto: () => PHOTO_FIELDS,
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
      [at.collections('*')]: inRows(changed, { list: 'expenses' }),
      [at.cashBook]: inRows({ [about.expenseId]: setFields() }, { key: 'sourceId' }),
    };
  },
  editIn: ({ about }) => ['EditExpense', { expenseId: about.expenseId }],
  optionalPhoto: () => PHOTO_FIELDS,
});

const saveCategory = entryKind('category', {
  title: 'activity.field.category',
  shows: ({ body, about: { id } }, at) => ({
    [at.building]: (building) =>
      setFields({
        categories: { ...building.categories, [id]: { ...building.categories?.[id], ...body } },
      })(building),
  }),
});

const aboutExpense = (building, { amount, category, vendor }) => ({
  amount,
  category: categoryNameIn(building, category),
  name: vendor,
});

const photosIn = ({ receiptFileId, moreFileIds }) => ({
  photoId: receiptFileId,
  morePhotoIds: moreFileIds,
});

export const recordExpense = (building, expense) =>
  saveExpense({
    path: pathsIn(building).expenses(),
    body: expense,
    ...photosIn(expense),
    about: aboutExpense(building, expense),
  });

export const changeExpense = (building, { shares, saved, ...expense }, edit, entryId) =>
  saveEdit({
    id: entryId,
    method: 'patch',
    path: pathsIn(building).expenses(expense.id),
    body: edit,
    ...photosIn(edit),
    about: { ...aboutExpense(building, { ...expense, ...edit }), expenseId: expense.id },
    expense,
  });

export const addCategory = (paths, category) =>
  saveCategory({ path: paths.categories(), body: category, about: category });

export const changeCategory = (paths, category, edit) =>
  saveCategory({
    method: 'patch',
    path: paths.categories(category.id),
    body: edit,
    about: category,
  });
