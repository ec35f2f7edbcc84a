import { monthsOf } from '@sullam/ledger';
import { uniqBy } from 'es-toolkit';
import { get } from '../../../shared/api/client';
import { pathsIn } from '../../../shared/api/paths';
import { cachedItems } from '../../../shared/api/reads';

/** Of the receipts that the phone has kept, those that name this month. */
const keptReceipts = (path, { unitId, covers }) =>
  uniqBy(cachedItems(path), ({ id }) => id).filter(
    (payment) =>
      payment.unitId === unitId &&
      payment.status === 'confirmed' &&
      payment.receipt.covers.some((part) => part.period && monthsOf(part).includes(covers)),
  );

/** Where a month leads: to its receipt, to its several, or else to the unit's ledger. */
export async function routeToReceipts(building, unitId, covers) {
  const path = pathsIn(building).payments();
  const filters = { unitId, covers };
  const answer = await get(path, filters).catch(() => null);
  const items = answer?.items ?? keptReceipts(path, filters);
  if (items.length === 1) return ['Receipt', { paymentId: items[0].id }];
  return answer && items.length > 1 ? ['PaymentBook', filters] : ['Unit', { unitId }];
}
