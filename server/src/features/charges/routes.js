import { chargeQuerySchema } from '@sullam/ledger';
import { listCharges } from './service.js';

export const chargeRoutes = [
  {
    on: 'GET B/charges',
    summary:
      "Lists live charges: all of them for an admin, and otherwise those of one's own units.",
    access: 'member',
    query: chargeQuerySchema,
    run: listCharges,
  },
];
