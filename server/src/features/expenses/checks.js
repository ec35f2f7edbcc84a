import { compact, difference, isEqual } from 'es-toolkit';
import { refuse } from '../../shared/refusals.js';
import { findRow } from '../../shared/rows.js';
import { checkCashDay } from '../buildings/opening.js';
import { personNamed } from '../cash/accounts.js';
import { checkCategory } from '../categories/service.js';
import { attachFile } from '../files/service.js';

const photosOf = ({ receiptFileId, moreFileIds = [] }) => compact([receiptFileId, ...moreFileIds]);

/** Checks the fields that a new or edited expense is given. It may keep the photos that it `had`. */
export async function checkFields(ctx, fields, had = {}) {
  if (fields.date) await checkCashDay(ctx, fields.date);
  if (fields.category) checkCategory(ctx, fields.category);
  if (fields.collectionId) await findRow(ctx, 'collections', fields.collectionId);
  for (const id of difference(photosOf(fields), photosOf(had)))
    await attachFile(ctx, id, 'receiptFileId');
}

/** The fields that say who paid. Naming one payer takes the place of any other. */
export async function payerFields(ctx, { cashAccountId, paidByUnitId, owedTo }) {
  const named = compact([cashAccountId, paidByUnitId, owedTo]);
  if (named.length > 1) refuse('invalid_input', { fields: { cashAccountId: 'invalid' } });
  if (named.length === 0) return { cashAccountId, paidByUnitId };
  if (paidByUnitId)
    return {
      paidByUnitId,
      cashAccountId: ctx.building.id,
      advanceAccountId: null,
      advanceAmount: null,
    };
  return { paidByUnitId: null, cashAccountId: cashAccountId ?? (await personNamed(ctx, owedTo)) };
}

const costOf = ({ collectionId, amount, voidReason } = {}) =>
  collectionId && !voidReason ? { collectionId, amount } : null;

/** A finished repair's surplus was settled by what it cost, which must then stay as it is. */
export async function checkRepairsOpen({ store }, { before, after }) {
  const costs = [costOf(before), costOf(after)];
  if (isEqual(...costs)) return;
  const id = compact(costs).map(({ collectionId }) => collectionId);
  if (await store.collections.count({ id, finishedOn: { isSet: true }, voidReason: null }))
    refuse('collection_finished');
}

/** A usual bill is paid once a month, however many treasurers tick it. */
export async function checkUnpaid({ store, building }, usual) {
  if (await store.expenses.findOne({ ...usual, buildingId: building.id, voidReason: null }))
    refuse('bill_already_paid');
}
