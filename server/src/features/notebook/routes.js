import { monthRangeSchema, periodsBetween, periodsOfYear, yearSchema } from '@sullam/ledger';
import { showNotebook } from './service.js';

export const notebookRoutes = [
  {
    on: 'GET B/notebook/:year',
    summary:
      'Gives `{ months, rows }`: totals for each month, and for each unit its `earlier` debt, 12 `states`, what is `left`, and any open `instalments` of later months.',
    access: 'readBooks',
    params: yearSchema,
    run: (ctx) => showNotebook(ctx, periodsOfYear(ctx.params.year)),
  },
  {
    on: 'GET B/notebook',
    summary: 'The same, for up to 24 months.',
    access: 'readBooks',
    query: monthRangeSchema,
    run: (ctx) => showNotebook(ctx, periodsBetween(ctx.query.first, ctx.query.last)),
  },
];
