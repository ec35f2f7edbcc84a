import { likelyDuplicate } from '@sullam/ledger';
import { uniqBy } from 'es-toolkit';
import { usePaths } from '../../../entities/building/hooks';
import { useNearbyPayments } from '../../../entities/payment/hooks';
import { cachedItems, usePages } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { Notice } from '../../../shared/ui';

/** Warns that a pending transfer may be money that has been recorded in another way. */
export function PaidSince({ payment }) {
  const f = useFormat();
  const { unitId, date } = payment;
  const path = usePaths().payments();
  const twin = likelyDuplicate(payment, useNearbyPayments(date));
  const known = usePages(path, { unitId }).data ?? uniqBy(cachedItems(path), ({ id }) => id);
  const lines = known
    .filter((one) => one.unitId === unitId && one.date >= date && one.id !== twin?.id)
    .filter(({ status, isNew }) => status === 'confirmed' || isNew)
    .map((one) => f.t('payments.paidSince', { amount: f.money(one.amount), day: f.day(one.date) }));
  if (twin) lines.unshift(f.t('payments.likelyDuplicate', { day: f.day(twin.date) }));
  return lines.length > 0 && <Notice tone="orange">{lines.join('\n')}</Notice>;
}
