import { spareForComing } from './coming-bills.js';
import { sumOf } from './money.js';
import { instalmentsIn, waitingForLater } from './notebook.js';
import { accountOf, amountInRound, usualPayerOf } from './payers.js';

/** What is left of `amount` after money that awaits confirmation, or all of it if nothing would be. */
export const lessPending = (amount, { pending = 0 }) =>
  amount > pending ? amount - pending : amount;

/**
 * What a round asks of a line of the notebook, whose `next` month is `{ index, period }`. One that
 * has sent it all no longer `owes`. With `paysAhead`, it reaches that month's dues past any instalment.
 */
export function askInRound({ unit, row }, next, today) {
  const account = accountOf(unit, usualPayerOf(unit), today);
  const forLater = waitingForLater(row, unit).filter(
    ({ householdId }) => !account.isTenant || householdId === account.householdId,
  );
  const onItsWay = account.onItsWay - (account.open ? 0 : sumOf(forLater));
  const billedNext = (row.left[next.index] ?? 0) - instalmentsIn(row, next.period);
  const open = amountInRound({ ...account, onItsWay, spare: spareForComing(account) }, billedNext);
  return {
    amount: lessPending(open, account),
    owes: open > account.pending,
    paysAhead: billedNext > 0 && Boolean(row.instalments),
  };
}
