import { purchaseSchema } from '@sullam/ledger';
import { applyPurchase } from './service.js';

export const subscriptionRoutes = [
  {
    on: 'POST B/subscription',
    summary:
      "Checks a store's proof of purchase, extends the subscription once for it, and gives the building.",
    access: 'manageBuilding',
    body: purchaseSchema,
    whenExpired: true,
    run: applyPurchase,
  },
];
