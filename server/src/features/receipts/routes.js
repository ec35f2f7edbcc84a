import { receiptCheckSchema } from '@sullam/ledger';
import { sendCheck } from './page.js';
import { checkReceipt } from './service.js';

export const receiptRoutes = [
  {
    on: 'GET /receipts/verify',
    summary:
      'Gives `result` (`valid`, `voided` or `invalid`) and, for a real receipt, its building, issuer, amount, unit and date. A browser gets a page.',
    access: 'public',
    query: receiptCheckSchema,
    run: checkReceipt,
    send: sendCheck('receipt'),
  },
];
