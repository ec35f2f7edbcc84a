import { save } from '../../../shared/outbox';

export const waiveCharge = (paths, charge, waiver, { id: unitId, label }) =>
  save({
    kind: 'waiver',
    path: paths.charges(charge.id, 'waivers'),
    body: waiver,
    about: { unitId, label, amount: waiver.amount },
  });

export const refundCredit = (paths, refund, { label }) =>
  save({
    kind: 'refund',
    path: paths.refunds(),
    body: refund,
    about: { label, amount: refund.amount },
  });
