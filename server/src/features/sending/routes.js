import { messageMarkSchema } from '@sullam/ledger';
import { listDebts, listQueuedReceipts, markMessages, showSending } from './service.js';

export const sendingRoutes = [
  {
    on: 'GET B/sending',
    summary:
      "Gives the last 14 days' `receipts` that are still to pass on or were opened today, the days that had `rounds`, and the `marks` of those receipts, of open invites, of those days' reminders and of last month's summary.",
    access: 'keepBooks',
    run: showSending,
  },
  {
    on: 'GET B/sending/receipts',
    summary: 'Lists up to 200 of those receipts in full, oldest first.',
    access: 'keepBooks',
    run: listQueuedReceipts,
  },
  {
    on: 'GET B/sending/debts',
    summary: "Lists each unit's `open` charges, for reminders and dues slips to name.",
    access: 'keepBooks',
    run: listDebts,
  },
  {
    on: 'POST B/sending/marks',
    summary:
      "Notes that these receipts, invites or months' summaries were opened today, or `skipped`. Nobody can tell whether they were sent.",
    access: 'keepBooks',
    body: messageMarkSchema,
    whenExpired: true,
    run: markMessages,
  },
];
