import { receiptSuffix } from '@sullam/ledger';
import { given } from '../../shared/changes.js';
import { NEWEST_FIRST, mapPage, pageOf, wholeList } from '../../shared/paging.js';
import { found } from '../../shared/refusals.js';
import { ownRows } from '../units/lookup.js';
import { daysAround } from './twins.js';

export function presentPayment({ viewer, user, settings }, payment) {
  const { seq, used, proofFileId, ...shown } = payment;
  const { receiptNo, verifyToken: token } = payment;
  return {
    ...shown,
    proofFileId: viewer.seesProof(payment, user.id) ? proofFileId : null,
    verifyUrl:
      receiptNo && `${settings.publicUrl}/receipts/verify?receiptNo=${receiptNo}&token=${token}`,
  };
}

export async function findPayment({ store, building, viewer, user, params }) {
  const payment = await store.payments.findOne({ id: params.paymentId, buildingId: building.id });
  return found(payment && viewer.seesPayment(payment, user.id) && payment);
}

export const showPayment = async (ctx) => presentPayment(ctx, await findPayment(ctx));

export async function listPayments(ctx) {
  const { store, building, user, query } = ctx;
  const anyOf = ownRows(ctx, 'date')?.concat({
    recordedBy: user.id,
    unitId: ctx.membership.unitIds,
  });
  const receiptNo = query.receiptNo && { endsWith: receiptSuffix(query.receiptNo) ?? '?' };
  const where = {
    buildingId: building.id,
    ...given({ status: query.status, unitId: query.unitId, receiptNo, anyOf }),
  };
  const page = await pageOf((options) => store.payments.find(where, options), NEWEST_FIRST, query);
  return mapPage(page, (payment) => presentPayment(ctx, payment));
}

export async function listNearbyPayments({ store, building, query }) {
  const date = daysAround(query.date);
  const where = { buildingId: building.id, status: ['confirmed', 'pending'], date };
  return wholeList(
    await store.payments.find(where, { fields: ['id', 'unitId', 'amount', 'date'] }),
  );
}
