import { sumOf } from '@sullam/ledger';

export const STANDINGS = ['late', 'onTime', 'paid'];

export function standingIn({ late, left }) {
  if (late > 0) return 'late';
  return left > 0 ? 'onTime' : 'paid';
}

const nextOf = ({ instalments }) => instalments.find(({ left }) => left > 0);

/** What to ask a unit for: all that is late, or else its next instalment. */
export const amountToAsk = (share) => share.late || nextOf(share).left;

export function shareWords(f, share) {
  if (share.late > 0) return f.t('repairs.isLate', { amount: f.amount(share.late) });
  const next = nextOf(share);
  if (next)
    return f.t('repairs.nextDue', { amount: f.amount(next.left), day: f.day(next.dueDate) });
  return f.t(sumOf(share.instalments) > 0 ? 'repairs.standing.paid' : 'repairs.waived');
}

/** The three parts of what was charged, as far as the reader may see them. */
export const partsOf = (f, { expected, collected, spent, inHand, finishedOn }) =>
  [
    { name: f.t('repairs.spent'), amount: spent, tone: 'orange' },
    inHand < 0
      ? { name: f.t('repairs.fromFund'), amount: -inHand, tone: 'red' }
      : {
          name: f.t(finishedOn ? 'repairs.keptInFund' : 'repairs.inHand'),
          amount: inHand,
          tone: 'green',
        },
    {
      name: f.t('repairs.toCollect'),
      amount: collected === null ? null : expected - collected,
      tone: 'grey',
    },
  ].filter(({ amount }) => amount !== null);

/** Why less is charged than was agreed. */
export const reductionsOf = (f, { total, expected, credited, voidReason }) =>
  expected === null || voidReason
    ? []
    : [
        { name: f.t('repairs.letOff'), amount: total - expected - credited },
        { name: f.t('repairs.credited'), amount: credited },
      ].filter(({ amount }) => amount > 0);
