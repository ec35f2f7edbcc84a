import { yearSchema } from '@sullam/ledger';
import { showNotebook } from './service.js';

export const notebookRoutes = [
  {
    on: 'GET B/notebook/:year',
    summary:
      'Gives `{ months, rows }`: totals for each month, and for each unit its `earlier` debt, 12 `states` and what is `left`.',
    access: 'readBooks',
    params: yearSchema,
    run: showNotebook,
  },
];
