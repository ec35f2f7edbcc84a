import { addMonths, arabicMonthsOf } from '@sullam/ledger';
import { useSession } from '../../shared/session';
import { categoryOf } from '../expense/categories';

const MONEY = [
  'advanceAmount',
  'balance',
  'credited',
  'expected',
  'waived',
  'opening',
  'otherIncome',
  'reserve',
  'spent',
  'amount',
  'amountPerUnit',
  'total',
  'openingFund',
  'openingBalance',
];
const DAYS = ['date', 'dueDate', 'openedOn', 'endDate', 'lastDay', 'closedThrough', 'finishedOn'];

const spendingWords = (f, spending) =>
  f.facts(
    ...Object.entries(spending).map(
      ([key, amount]) => `${valueWords(f, 'category', key)} ${f.amount(amount)}`,
    ),
  ) || f.t('activity.nothing');

/** One field's value in words. Lists and photos are only said to be there. */
export function valueWords(f, name, value) {
  if (value === null || value === undefined) return f.t('activity.nothing');
  if (name === 'openingBalance') return f.balance(value, f.money);
  if (name === 'openingMonths') return f.months(value.map(({ period }) => period));
  if (MONEY.includes(name)) return f.money(value);
  if (DAYS.includes(name)) return f.day(value);
  if (name === 'category') return categoryOf(f, useSession.getState().building, value).title;
  if (name === 'spending') return spendingWords(f, value);
  if (name === 'yearStart') return f.monthName(addMonths('2000-01', value - 1));
  if (name === 'monthNames')
    return f.text(arabicMonthsOf({ monthNames: value }).slice(6, 8).join('، '));
  if (name === 'moreFileIds') return f.number(value.length);
  if (name === 'previewed') return f.t('units.count', { count: Object.keys(value).length });
  const term = {
    kind: `cash.kind.${value}`,
    icon: `expenses.icon.${value}`,
    cycleMonths: `dues.every.${value}`,
    role: `members.role.${value}`,
    splitMode: `split.mode.${value}`,
  }[name];
  if (term) return f.t(term);
  if (Array.isArray(value)) return f.t('units.count', { count: value.length });
  if (typeof value === 'boolean') return f.t(value ? 'common.yes' : 'common.no');
  if (typeof value === 'object' || name.endsWith('Id')) return f.t('activity.present');
  return typeof value === 'number' ? f.number(value) : f.text(value);
}

export const fieldWords = (f, name) =>
  f.t([`activity.field.${name}`, `units.column.${name}`, `members.toggle.${name}`]);
