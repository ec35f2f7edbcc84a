import { paymentBatchSchema, paymentQuerySchema, paymentSchema } from '@sullam/ledger';
import { listPayments, showPayment } from './reading.js';
import { recordPayment, recordPayments } from './service.js';

export const paymentRoutes = [
  {
    on: 'GET B/payments',
    summary: 'Lists the payments that the caller may see, newest first.',
    access: 'member',
    query: paymentQuerySchema,
    run: listPayments,
  },
  {
    on: 'POST B/payments',
    summary: 'Records a payment, confirmed at once with its receipt number.',
    access: 'admin',
    body: paymentSchema,
    status: 201,
    run: recordPayment,
  },
  {
    on: 'POST B/payments/batch',
    summary: 'Records several payments, all or none, and lists them.',
    access: 'admin',
    body: paymentBatchSchema,
    status: 201,
    run: recordPayments,
  },
  {
    on: 'GET B/payments/:paymentId',
    summary: 'Gives the payment.',
    access: 'member',
    run: showPayment,
  },
];
