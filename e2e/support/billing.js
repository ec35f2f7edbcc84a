/** The month's live charges in whole pounds, in the order that they were billed. */
export const billedIn = async (b, period) =>
  (await b.get(`/charges?period=${period}&limit=200`)).items.map(({ amount }) => amount / 100);

/** A subscribed building whose plan begins in May, with May billed. */
export async function withPlan(server, terms = { amountPerUnit: 50000 }, details) {
  const b = await server.building(details);
  await b.subscribe();
  await b.put('/fee-plan', { from: '2027-05', ...terms });
  await b.post('/dues', { period: '2027-05' });
  return b;
}
