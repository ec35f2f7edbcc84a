/** The pretend store that the app's fake billing sells from, and the server's fake checks. */
export const PLANS = [
  { id: 'monthly', months: 1, price: 'EGP 99' },
  { id: 'yearly', months: 12, price: 'EGP 990' },
];

export const fakeProof = (planId, purchaseId, state = 'active') =>
  `fake:${planId}:${purchaseId}:${state}`;
