import { shownStatusOf } from '@sullam/ledger';
import { lookIn } from '../../shared/theme';
import { chargeTitle } from '../charge/wording';

export const STATUS_LOOK = {
  paid: { tone: 'green', icon: 'check' },
  partial: { tone: 'orange', icon: 'circle-half-full' },
  behind: { tone: 'red', icon: 'alert-circle-outline' },
  credit: { tone: 'blue', icon: 'plus-circle-outline' },
  upcoming: { tone: 'grey', icon: 'clock-outline' },
  waived: { tone: 'grey', icon: 'hand-heart-outline' },
  unbilled: { tone: 'grey', icon: 'minus' },
};

export const lookOf = (unit) => lookIn(STATUS_LOOK, shownStatusOf(unit));

/** The balance that speaks to the reader: for a tenant, never the whole unit's. */
export const ownBalanceOf = ({ ownBalance, balance }) => ownBalance ?? balance;

export function captionOf(f, { caption }) {
  if (!caption) return null;
  const { kind, count, period, amount, day, charge } = caption;
  if (charge) return chargeTitle(f, { ...charge, period }, charge.periods);
  return f.t(`units.caption.${kind}`, {
    count,
    month: period && f.cycle(caption),
    amount: amount && f.amount(amount),
    day: day && f.day(day),
  });
}

export const titleOf = (f, unit) => f.facts(f.unit(unit.label), f.text(unit.ownerName));

export const weightsOf = (f, { areaM2, shares }) => [
  areaM2 > 0 && f.t('units.area', { number: f.number(areaM2) }),
  shares > 0 && f.t('units.shares', { number: f.number(shares) }),
];
