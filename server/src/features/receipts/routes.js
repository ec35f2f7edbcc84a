import { receiptCheckSchema } from '@sullam/ledger';
import { receiptPage } from './page.js';
import { checkReceipt } from './service.js';

export const receiptRoutes = [
  {
    on: 'GET /receipts/verify',
    summary:
      'Gives `result` (`valid`, `voided` or `invalid`) and, for a real receipt, its amount, unit and date. A browser gets a page.',
    access: 'public',
    query: receiptCheckSchema,
    run: checkReceipt,
    send: (res, check) =>
      res.req.accepts('json', 'html') === 'html' ? res.send(receiptPage(check)) : res.json(check),
  },
];
