import { minor } from './money.js';

/** A charge counts net of its waivers. */
export const netOf = (charge) => minor(charge.amount - (charge.waived ?? 0));

/** Fills charges, already in due order, from `funds`. Returns what each one has been paid. */
export function fill(charges, funds) {
  let left = Math.max(0, minor(funds));
  return charges.map((charge) => {
    const paid = Math.min(netOf(charge), left);
    left -= paid;
    return paid;
  });
}

/**
 * What a unit has put towards its charges. It is negative while an opening debt is unpaid, which
 * is what makes that debt the oldest charge.
 */
export const fundsOf = ({ openingBalance, paid, refunded }) =>
  minor(openingBalance + paid - refunded);

export const oldBalanceOf = (left) => ({ kind: 'opening', period: null, name: null, left });

/** What is still unpaid in a unit's history, oldest first, each with the amount `left`. */
export function openCharges(history) {
  const funds = fundsOf(history);
  const paid = fill(history.charges, funds);
  const open = funds < 0 ? [oldBalanceOf(-funds)] : [];
  history.charges.forEach((charge, i) => {
    const left = netOf(charge) - paid[i];
    if (left > 0) open.push({ ...charge, left });
  });
  return open;
}

/** What a payment of `amount` does to the open charges, and how much of it is left as `advance`. */
export function coverage(open, amount) {
  const covers = [];
  let advance = minor(amount);
  for (const { kind, period, name, left } of open) {
    if (advance === 0) break;
    const part = Math.min(left, advance);
    covers.push({ kind, period, name, amount: part, settled: part === left });
    advance -= part;
  }
  return { covers, advance };
}
