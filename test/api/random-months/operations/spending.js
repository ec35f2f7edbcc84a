import { addDays } from '@sullam/ledger';
import { monthOf, waivedBy } from '../model.js';
import { anyAccount, attempt, isSettled, voiding } from '../support.js';

export async function spend({ b, model, below, any, amount, pastDay }) {
  const [account, repair] = [anyAccount({ model, any }), any(model.collections)];
  const day = addDays(model.today, below(40));
  const [isSplit, ownersPay] = [below(2) === 0, below(3) === 0];
  const total = amount * model.units.length;
  const { id } = await attempt(b, !isSettled(repair), '/expenses', {
    amount: total,
    category: 'repairs',
    date: pastDay,
    cashAccountId: account?.id,
    collectionId: repair?.id,
    ...(isSplit && { splitMode: 'equal', dueDate: day, ownersPay }),
  });
  if (!id) return;
  model.expenses.push({ id, day: pastDay, amount: total, category: 'repairs', account, repair });
  for (const unit of isSplit ? model.units : [])
    model.charges.push({
      unit,
      kind: 'expenseShare',
      ownersPay,
      source: id,
      name: 'repairs',
      period: monthOf(day),
      day,
      amount,
    });
}
spend.weight = 2;

export async function changeExpense({ b, model, any, amount, pastDay: day }) {
  const expense = any(model.live('expenses').filter(({ pair }) => !pair));
  if (!expense) return;
  const path = `/expenses/${expense.id}`;
  const shares = model.live('charges').filter(({ source }) => source === expense.id);
  const changes = { amount: amount * model.units.length, category: any(['water', 'repairs']) };
  const body = { ...changes, date: day, version: (await b.get(path)).version };
  const allowed =
    shares.every((share) => waivedBy(share) <= amount) &&
    (!isSettled(expense.repair) || changes.amount === expense.amount);
  if (!(await attempt(b, allowed, path, body, 'PATCH'))) return;
  Object.assign(expense, changes, { day });
  for (const share of shares)
    Object.assign(share, {
      wasLowered: share.wasLowered || amount < share.amount,
      amount,
      name: changes.category,
    });
}

export async function earn({ b, model, amount, pastDay: day }) {
  const { id } = await b.post('/incomes', { amount, date: day, source: 'Roof' });
  model.incomes.push({ id, day, amount });
}

export async function changeIncome({ b, model, any, amount, pastDay: day }) {
  const [income, account] = [any(model.live('incomes')), anyAccount({ model, any })];
  if (!income) return;
  await b.patch(`/incomes/${income.id}`, { amount, date: day, cashAccountId: account?.id ?? b.id });
  Object.assign(income, { amount, day, account });
}

export async function changeOpeningFund({ b, model, any }) {
  const openingFund = any([-400, 0, 900]);
  await b.patch('', { openingFund });
  model.openingFund = openingFund;
}

export const voidExpense = voiding('expenses');
export const voidIncome = voiding('incomes');
