import { duesDraftQuerySchema, duesSchema } from '@sullam/ledger';
import { generateDues, showDuesDraft } from './service.js';

export const duesRoutes = [
  {
    on: 'GET B/dues/draft',
    summary:
      'Gives `{ choices, billed }`: the last choices made, and what each unit is already billed for the period.',
    access: 'admin',
    query: duesDraftQuerySchema,
    run: showDuesDraft,
  },
  {
    on: 'POST B/dues',
    summary:
      'Bills `period`, or every month from it to `through`, once for each unit. Gives `{ created, skipped, dueDate }`.',
    access: 'admin',
    body: duesSchema,
    status: 201,
    run: (ctx) => generateDues(ctx, ctx.body),
  },
];
