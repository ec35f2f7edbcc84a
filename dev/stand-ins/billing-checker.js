import { refuse } from '../../server/src/shared/refusals.js';
import { PLANS, fakeProof } from './store-catalogue.js';

/** The server's `billing` part for the pretend store. */
export const fakeBillingChecker = {
  async check({ planId, proof }) {
    const plan = PLANS.find(({ id }) => id === planId);
    const purchaseId = proof.split(':')[2];
    if (proof === fakeProof(planId, purchaseId, 'expired')) refuse('purchase_expired');
    if (!plan || proof !== fakeProof(planId, purchaseId)) refuse('purchase_invalid');
    return { purchaseId, months: plan.months };
  },
};
