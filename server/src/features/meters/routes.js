import { meterBillSchema, pageQuerySchema, voidSchema } from '@sullam/ledger';
import { billMeters, listMeterBills, listMeters, showMeterBill, voidMeterBill } from './service.js';

export const meterRoutes = [
  {
    on: 'GET B/meters',
    summary: "Lists each meter's newest bill, with every unit's last reading.",
    access: 'readBooks',
    run: listMeters,
  },
  {
    on: 'GET B/meter-bills',
    summary: 'Lists the meter bills, newest first.',
    access: 'readBooks',
    query: pageQuerySchema,
    run: listMeterBills,
  },
  {
    on: 'POST B/meter-bills',
    summary:
      'Bills readings at a `rate` (minor units for one unit of usage) or by splitting a `total`, and gives the bill. `previous` defaults to the last reading under this name.',
    access: 'keepBooks',
    body: meterBillSchema,
    status: 201,
    run: billMeters,
  },
  {
    on: 'GET B/meter-bills/:billId',
    summary: "Gives the bill, with each reading's `usage` and `amount`.",
    access: 'readBooks',
    run: showMeterBill,
  },
  {
    on: 'POST B/meter-bills/:billId/void',
    summary: 'Voids a bill, its charges and its readings, and gives it.',
    access: 'keepBooks',
    body: voidSchema,
    run: voidMeterBill,
  },
];
