import { dayIn } from '@sullam/ledger';

export const FOUR_UNITS = [
  { label: 'A', areaM2: 100, ownerName: 'Amal' },
  { label: 'B', areaM2: 100, ownerName: 'Basem' },
  { label: 'C', areaM2: 50, ownerName: 'Carim' },
  { label: 'D', areaM2: 50, ownerName: 'Dina' },
];

/** Creates a building through the API, and gives its admin's client with the everyday steps. */
export async function setUpBuilding(server, { admin, ...details } = {}) {
  const owner = admin ?? (await server.signIn('Hala'));
  const building = await owner.post('/buildings', {
    name: 'Jasmine House',
    currency: 'EGP',
    country: 'EG',
    timeZone: 'Africa/Cairo',
    units: FOUR_UNITS,
    ...details,
  });
  const client = owner.in(building);
  const units = async () => (await client.get('/units')).items;
  const byLabel = async (key) =>
    Object.fromEntries((await units()).map((unit) => [unit.label, unit[key]]));
  const ids = await byLabel('id');
  const today = () => dayIn(building.timeZone, server.clock.now());

  return {
    ...client,
    id: building.id,
    building,
    person: owner,
    ids,
    units,
    today,
    balances: () => byLabel('balance'),
    statuses: () => byLabel('status'),
    bill: (period, amountPerUnit, more) => client.post('/dues', { period, amountPerUnit, ...more }),
    payment: (label, amount, more) => ({
      unitId: ids[label],
      amount,
      date: today(),
      method: 'cash',
      ...more,
    }),
    pay(label, amount, more) {
      return client.post('/payments', this.payment(label, amount, more));
    },
  };
}
