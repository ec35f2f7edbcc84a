import {
  confirmationSchema,
  nearbyQuerySchema,
  paymentBatchSchema,
  paymentIdsSchema,
  paymentQuerySchema,
  paymentSchema,
  reissueSchema,
  voidSchema,
} from '@sullam/ledger';
import { withItsExpense } from '../expenses/service.js';
import { listNearbyPayments, listPayments, showPayment } from './reading.js';
import {
  confirmPayment,
  confirmPayments,
  keepPayment,
  reissuePayment,
  rejectPayment,
  voidPayment,
  withdrawPayment,
} from './review.js';
import { recordPayment, recordPayments } from './service.js';

export const paymentRoutes = [
  {
    on: 'GET B/payments',
    summary:
      'Lists the payments that the caller may see, newest first. The `total` is of all that are confirmed, or have the `status` asked for. `search` looks at payer, owner, unit, amount, note and number. `covers` is a month of the unit in `unitId`. `receiptNo` may be the count alone.',
    access: 'member',
    query: paymentQuerySchema,
    run: listPayments,
  },
  {
    on: 'POST B/payments',
    summary:
      "Records a payment, and gives it. An admin's is confirmed at once, and so is a collector's, which is cash into their own cash account; anyone else's needs its photo, and is pending.",
    access: 'member',
    body: paymentSchema,
    status: 201,
    run: recordPayment,
  },
  {
    on: 'POST B/payments/batch',
    summary:
      "Records several payments, all or none, and lists them. A member's may share one photo.",
    access: 'member',
    body: paymentBatchSchema,
    status: 201,
    run: recordPayments,
  },
  {
    on: 'GET B/payments/nearby',
    summary: 'Lists the live payments within three days of `date`, to check for a duplicate.',
    access: 'takeMoney',
    query: nearbyQuerySchema,
    run: listNearbyPayments,
  },
  {
    on: 'GET B/payments/:paymentId',
    summary: 'Gives the payment, with its frozen `receipt` and the `verifyUrl` for its QR.',
    access: 'member',
    run: showPayment,
  },
  {
    on: 'POST B/payments/:paymentId/confirm',
    summary: 'Confirms a pending payment, for `amount` if another sum arrived, and gives it.',
    access: 'keepBooks',
    body: confirmationSchema,
    run: confirmPayment,
  },
  {
    on: 'POST B/payments/confirm',
    summary: 'Confirms several pending payments, all or none, and lists them.',
    access: 'keepBooks',
    body: paymentIdsSchema,
    run: confirmPayments,
  },
  {
    on: 'POST B/payments/:paymentId/reissue',
    summary: 'Voids a payment and issues it again with these changes, and gives the new one.',
    access: 'keepBooks',
    body: reissueSchema,
    status: 201,
    run: withItsExpense(reissuePayment),
  },
  {
    on: 'POST B/payments/:paymentId/reject',
    summary: 'Rejects a pending payment, and gives it.',
    access: 'keepBooks',
    body: voidSchema,
    run: rejectPayment,
  },
  {
    on: 'POST B/payments/:paymentId/void',
    summary: 'Voids a confirmed payment, which keeps its receipt number, and gives it.',
    access: 'keepBooks',
    body: voidSchema,
    run: withItsExpense(voidPayment),
  },
  {
    on: 'POST B/payments/:paymentId/keep',
    summary: 'Says that a payment and its `twinId` are both real, and gives it.',
    access: 'keepBooks',
    run: keepPayment,
  },
  {
    on: 'POST B/payments/:paymentId/withdraw',
    summary: "Takes back one's own pending payment, and gives it.",
    access: 'member',
    run: withdrawPayment,
  },
];
