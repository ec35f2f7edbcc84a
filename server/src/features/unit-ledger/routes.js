import { pageQuerySchema, statementQuerySchema } from '@sullam/ledger';
import { listEntries, showStatement } from './service.js';

export const unitLedgerRoutes = [
  {
    on: 'GET B/units/:unitId/ledger',
    summary: "Lists the unit's entries, newest first, each with the `balance` after it.",
    access: 'unit',
    query: pageQuerySchema,
    run: listEntries,
  },
  {
    on: 'GET B/units/:unitId/statement',
    summary: 'Gives `{ from, to, openingBalance, closingBalance, items }`, oldest first.',
    access: 'unit',
    query: statementQuerySchema,
    run: showStatement,
  },
];
