import { offsetQuerySchema, pageQuerySchema, statementQuerySchema } from '@sullam/ledger';
import { listEntries, listRecentLedgers, showStatement } from './service.js';

export const unitLedgerRoutes = [
  {
    on: 'GET B/ledgers',
    summary:
      'Lists `{ unitId, open, ledger }`, a short first page, for the units that the caller may open, 200 at a time.',
    access: 'member',
    query: offsetQuerySchema,
    run: listRecentLedgers,
  },
  {
    on: 'GET B/units/:unitId/ledger',
    summary: "Lists the unit's entries, newest first, each with the `balance` after it.",
    access: 'unit',
    query: pageQuerySchema,
    run: listEntries,
  },
  {
    on: 'GET B/units/:unitId/statement',
    summary:
      'Gives `{ from, to, openingBalance, openingMonths, closingBalance, items, notDue }`, oldest first. `notDue` is what is billed for after today.',
    access: 'unit',
    query: statementQuerySchema,
    run: showStatement,
  },
];
