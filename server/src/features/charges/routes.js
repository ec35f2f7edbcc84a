import { chargeQuerySchema, singleChargeSchema } from '@sullam/ledger';
import { addCharge, listCharges } from './service.js';

export const chargeRoutes = [
  {
    on: 'GET B/charges',
    summary:
      "Lists live charges: all of them for those who read the books, and otherwise those of one's own units.",
    access: 'member',
    query: chargeQuerySchema,
    run: listCharges,
  },
  {
    on: 'POST B/charges',
    summary: 'Charges one unit, such as for a key, and gives the charge.',
    access: 'keepBooks',
    body: singleChargeSchema,
    status: 201,
    run: addCharge,
  },
];
