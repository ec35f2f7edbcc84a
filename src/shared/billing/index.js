import { createContext, use } from 'react';
import { Failure } from '../api/failure';

const unavailable = () => Promise.reject(new Failure({ code: 'billing_unavailable' }));

/**
 * `Billing`, while no store is plugged in. A purchase is `{ planId, proof }`, for the server to check.
 *   getPlans()        the plans on sale, each `{ id, months, price }`, the price as the store writes it
 *   purchase(planId)  the purchase, or null if the user cancels; it throws if the store fails
 *   restore()         the user's earlier purchases
 *   status()          `unavailable`, `none`, `active` or `expired`, for the user's store account
 */
export const noStoreBilling = {
  getPlans: async () => [],
  purchase: unavailable,
  restore: unavailable,
  status: async () => 'unavailable',
};

export const BillingContext = createContext(null);

export const useStoreBilling = () => use(BillingContext);
