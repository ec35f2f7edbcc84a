import { clearanceCheckSchema, clearanceSchema } from '@sullam/ledger';
import { sendCheck } from '../receipts/page.js';
import { checkClearance, issueClearance, listClearances } from './service.js';

export const clearanceRoutes = [
  {
    on: 'GET B/units/:unitId/clearances',
    summary: "Lists the unit's clearance letters, newest first, and whether each still `holds`.",
    access: 'readBooks',
    run: listClearances,
  },
  {
    on: 'POST B/units/:unitId/clearances',
    summary:
      'Issues a numbered clearance letter if nothing due is open, and gives it, with what is billed and `notDue`.',
    access: 'keepBooks',
    body: clearanceSchema,
    status: 201,
    run: issueClearance,
  },
  {
    on: 'GET /clearances/verify',
    summary:
      'As for a receipt. `voided` means that it no longer holds, since a payment or waiver behind it was voided.',
    access: 'public',
    query: clearanceCheckSchema,
    send: sendCheck('clearance'),
    run: checkClearance,
  },
];
