import { voidSchema, refundSchema, waiverSchema } from '@sullam/ledger';
import { voidCharge, voidWaiver, waiveCharge } from './charges.js';
import { refundCredit, voidRefund } from './refunds.js';

const voiding = { access: 'keepBooks', body: voidSchema };

export const correctionRoutes = [
  {
    ...voiding,
    on: 'POST B/charges/:chargeId/void',
    summary: 'Voids a charge and its waivers, and gives it.',
    run: voidCharge,
  },
  {
    on: 'POST B/charges/:chargeId/waivers',
    summary: 'Waives all or part of a charge, and gives the waiver.',
    access: 'keepBooks',
    body: waiverSchema,
    status: 201,
    run: waiveCharge,
  },
  {
    ...voiding,
    on: 'POST B/waivers/:waiverId/void',
    summary: 'Voids a waiver, and gives it.',
    run: voidWaiver,
  },
  {
    on: 'POST B/refunds',
    summary: "Pays a unit's credit back out of the fund, and gives the refund.",
    access: 'keepBooks',
    body: refundSchema,
    status: 201,
    run: refundCredit,
  },
  {
    ...voiding,
    on: 'POST B/refunds/:refundId/void',
    summary: 'Voids a refund, and gives it.',
    run: voidRefund,
  },
];
