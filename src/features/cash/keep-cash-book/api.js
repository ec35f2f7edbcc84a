import { entryKind } from '../../../shared/outbox';
import { inRows, setFields } from '../../../shared/outbox/changes';
import { cashOnItsWay } from '../../../entities/cash/changes';

const saveEdit = entryKind('cashAccountEdit', {
  title: 'cash.editAccount',
  shows: ({ body, about }, at) => ({
    [at.cashAccounts()]: inRows({ [about.id]: setFields(body) }),
  }),
  editIn: ({ about }) => ['EditCashAccount', { cashAccountId: about.id }],
});

const saveCount = entryKind('cashCount', {
  title: 'cash.countTitle',
  shows({ body, about: { cashAccountId } }, at) {
    const difference = body.counted - body.seen.balance;
    const [type, category] = difference < 0 ? ['expense', 'shortage'] : ['income', 'surplus'];
    return cashOnItsWay(
      [{ ...body, type, category, cashAccountId, amount: Math.abs(difference) }],
      at,
    );
  },
});

export const changeCashAccount = (paths, { id, name }, edit, entryId) =>
  saveEdit({
    id: entryId,
    method: 'patch',
    path: paths.cashAccounts(id),
    body: edit,
    about: { id, name },
  });

export const countCash = (paths, { id: cashAccountId, name }, count) =>
  saveCount({
    path: paths.cashAccounts(cashAccountId, 'counts'),
    body: count,
    about: { cashAccountId, name, amount: count.counted },
  });
