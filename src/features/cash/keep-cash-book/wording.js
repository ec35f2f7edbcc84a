import { isPerson } from '@sullam/ledger';
import { accountTitle, personWords } from '../../../entities/cash/wording';
import { categoryOf } from '../../../entities/expense/categories';
import { signedAmount } from '../../../entities/report/wording';
import { lookIn } from '../../../shared/theme';

const SOURCE_LOOK = {
  opening: { icon: 'flag-outline', tone: 'grey' },
  payment: { icon: 'cash-multiple', tone: 'green' },
  income: { icon: 'cash-plus', tone: 'teal' },
  refund: { icon: 'cash-refund', tone: 'orange' },
  transfer: { icon: 'swap-horizontal', tone: 'blue' },
};

/** A running balance: a person's in words, and any other as a figure. */
export const balanceWords = (f, balance, account) =>
  account && isPerson(account) ? personWords(f, balance) : signedAmount(f, balance);

/** A movement's `{ icon, tone, title, caption }` in the book of one `account`, or of the whole fund. */
export function describeLine(f, line, { building, accounts, account }) {
  const { source, fromId, toId, label, receiptNo } = line;
  const [name, note] = [line.name, line.note?.slice(0, 80)].map(f.text);
  const [from, to] = [fromId, toId]
    .map((id) => accounts.find((one) => one.id === id))
    .map((one) => one && accountTitle(f, one));
  const where = !account && accounts.length > 1 && (from ?? to);
  const unit = label && f.unit(label);
  const says = (title, ...facts) => ({
    ...lookIn(SOURCE_LOOK, source),
    title,
    caption: f.facts(...facts),
  });

  if (source === 'expense') {
    const { icon, tone, title } = categoryOf(f, building, line.category);
    const payer = unit ? f.t('cash.paidByUnit', { unit }) : where;
    return { ...says(name || title, name && title, payer), icon, tone };
  }
  if (source === 'payment')
    return says(
      f.facts(unit, name),
      line.expenseId ? f.t('cash.inKind') : where,
      f.code(receiptNo),
    );
  if (source === 'income') return says(line.category ? f.t('cash.surplus') : name, where);
  if (source !== 'transfer') return says(f.t(`cash.source.${source}`), unit, where);
  // A collector knows only his own side of it.
  if (!from || !to) return says(f.t(from ? 'cash.handedOver' : 'cash.received'));
  return says(f.t('cash.fromTo', { from, to }), note);
}
