import { SHARE_REASONS, periodsIn, rateInCurrency } from '@sullam/ledger';
import { chargeTitle } from '../charge/wording';
import { voidedWords } from '../correction/wording';

/** A row of a unit's ledger, in words. */
export function entryTitle(f, entry) {
  if (entry.type === 'charge') return chargeTitle(f, entry);
  if (entry.bought) return f.t('ledger.beforeBuying');
  return entry.type === 'waiver' && entry.charge
    ? f.t('ledger.waiverOf', { charge: chargeTitle(f, entry.charge) })
    : f.t(`ledger.type.${entry.type}`);
}

/** What covers an instalment early has a row of its own, and the instalment's row leaves it out. */
function earlyNote(f, { type, early, amount, effect, voidReason }) {
  if (early) return f.t(effect < 0 ? 'ledger.early.paid' : 'ledger.early.undone');
  const counted = type === 'charge' && !voidReason ? amount + effect : 0;
  return counted > 0 && f.t('ledger.early.counted', { amount: f.amount(counted) });
}

function readingNote(f, { previous, current, replaced, usage, rate, fixedFee }) {
  const span = (key, from, to) => f.t(key, { from: f.number(from), to: f.number(to) });
  return f.facts(
    span('ledger.reading.span', previous, replaced?.oldEnd ?? current),
    replaced && span('ledger.reading.newMeter', replaced.newStart, current),
    f.t(rate ? 'ledger.reading.usedAt' : 'ledger.reading.used', {
      usage: f.number(usage),
      rate: rate && f.number(rateInCurrency(rate, f.currency)),
    }),
    fixedFee > 0 && f.t('ledger.reading.fixedFee', { amount: f.amount(fixedFee) }),
  );
}

export function entryNote(f, entry) {
  const { receiptNo, reason, voidReason, unpaidRuns, openingMonths } = entry;
  const unpaid =
    unpaidRuns?.length > 0 &&
    f.t('ledger.stillUnpaid', { months: f.months(periodsIn(unpaidRuns)) });
  const voided = Object.values(SHARE_REASONS).includes(voidReason)
    ? f.t(`ledger.share.${voidReason.slice(1)}`)
    : voidedWords(f, voidReason);
  return f.facts(
    f.code(receiptNo),
    entry.reading && readingNote(f, entry.reading),
    f.text(reason),
    voidReason && voided,
    unpaid,
    openingMonths && f.months(openingMonths.map(({ period }) => period)),
    earlyNote(f, entry),
  );
}
