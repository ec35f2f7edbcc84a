import { monthsOf, periodsBetween } from '@sullam/ledger';
import { categoryNameWords } from '../expense/categories';

/** What a charge is called, wherever it is listed. It may stand for several `periods`. */
export function chargeTitle(
  f,
  { kind, name, period, months, through },
  periods = period && through && periodsBetween(period, through),
) {
  const isOneCycle = !periods || periods.length === months;
  const values = {
    month: period && (isOneCycle ? f.cycle({ period, months }) : f.months(periods)),
    name: kind === 'expenseShare' ? categoryNameWords(f, name) : f.text(name),
  };
  return f.t(`ledger.charge.${kind}`, values);
}

/** The charges that a payment goes to, as one phrase. Months of the same charge run together. */
export function coverageWords(f, { covers, advance }) {
  const groups = new Map();
  for (const cover of covers.filter(({ settled }) => settled)) {
    const key = `${cover.kind} ${cover.name}`;
    groups.set(key, [...(groups.get(key) ?? []), cover]);
  }
  const whole = [...groups.values()].map((group) =>
    chargeTitle(f, group[0], group.filter(({ period }) => period).flatMap(monthsOf)),
  );
  const partial = covers
    .filter(({ settled }) => !settled)
    .map((cover) =>
      f.t('ledger.partOf', { amount: f.amount(cover.amount), charge: chargeTitle(f, cover) }),
    );
  const ahead = advance > 0 ? [f.t('ledger.advanceOf', { amount: f.amount(advance) })] : [];
  return f.facts(...whole, ...partial, ...ahead);
}
