import { SHARE_REASONS, periodsIn } from '@sullam/ledger';
import { chargeTitle } from '../charge/wording';

/** A row of a unit's ledger, in words. */
export const entryTitle = (f, entry) =>
  entry.type === 'charge' ? chargeTitle(f, entry) : f.t(`ledger.type.${entry.type}`);

export function entryNote(f, { receiptNo, reason, voidReason, unpaidRuns }) {
  const unpaid =
    unpaidRuns?.length > 0 &&
    f.t('ledger.stillUnpaid', { months: f.months(periodsIn(unpaidRuns)) });
  const voided = Object.values(SHARE_REASONS).includes(voidReason)
    ? f.t(`ledger.share.${voidReason.slice(1)}`)
    : f.t('ledger.voidedFor', { reason: f.text(voidReason) });
  return f.facts(f.code(receiptNo), f.text(reason), voidReason && voided, unpaid);
}
