import { usualBillChangeSchema, usualBillQuerySchema, usualBillSchema } from '@sullam/ledger';
import { addUsualBill, changeUsualBill, listUsualBills, removeUsualBill } from './service.js';

export const usualBillRoutes = [
  {
    on: 'GET B/usual-bills',
    summary:
      "Lists the usual bills, each with the month's `expense`, or null. An expense ticks one off with `usualBillId` and `usualPeriod`.",
    access: 'readBooks',
    query: usualBillQuerySchema,
    run: listUsualBills,
  },
  {
    on: 'POST B/usual-bills',
    summary: 'Adds a bill to the monthly checklist, and gives it. Nothing is spent by itself.',
    access: 'keepBooks',
    body: usualBillSchema,
    status: 201,
    run: addUsualBill,
  },
  {
    on: 'PATCH B/usual-bills/:usualBillId',
    summary: 'Changes a usual bill, and gives it.',
    access: 'keepBooks',
    body: usualBillChangeSchema,
    run: changeUsualBill,
  },
  {
    on: 'DELETE B/usual-bills/:usualBillId',
    summary: 'Takes a bill off the checklist. Its expenses stay.',
    access: 'keepBooks',
    run: removeUsualBill,
  },
];
