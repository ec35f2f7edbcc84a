import { refuse } from '../shared/refusals.js';

/** Until a store is plugged in, no proof can be checked, so none is accepted. */
export const noStoreBilling = { check: async () => refuse('billing_unavailable') };
