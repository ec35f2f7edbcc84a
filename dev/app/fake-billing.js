import { create } from 'zustand';
import { newId } from '../../src/shared/api/new-id';
import { PLANS, fakeProof } from '../stand-ins/store-catalogue';

/** `decide` is set while a purchase waits for the panel to choose how it ends. */
export const useFakeStore = create(() => ({ decide: null, status: 'none', purchases: [] }));

export const fakeBilling = {
  getPlans: async () => PLANS,
  status: async () => useFakeStore.getState().status,
  restore: async () => useFakeStore.getState().purchases,

  async purchase(planId) {
    const outcome = await new Promise((decide) => useFakeStore.setState({ decide }));
    useFakeStore.setState({ decide: null });
    if (outcome === 'cancel') return null;
    if (outcome === 'fail') throw new Error('The pretend store failed');
    const purchase = { planId, proof: fakeProof(planId, newId(), outcome) };
    useFakeStore.setState({ status: outcome, purchases: [purchase] });
    return purchase;
  },
};
