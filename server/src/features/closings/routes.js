import { closingSchema, reopeningSchema } from '@sullam/ledger';
import { closeBooks, reopenBooks } from './service.js';

export const closingRoutes = [
  {
    on: 'POST B/closings',
    summary:
      'Closes the books through a past day, once no payment up to it is pending, and gives the building. From then on a write that would change a figure up to that day is refused with `period_closed`.',
    access: 'keepBooks',
    body: closingSchema,
    status: 201,
    run: closeBooks,
  },
  {
    on: 'POST B/closings/reopen',
    summary: 'Undoes the last closing, logs the reason, and gives the building.',
    access: 'keepBooks',
    body: reopeningSchema,
    run: reopenBooks,
  },
];
