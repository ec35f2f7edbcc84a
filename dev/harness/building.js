import { randomUUID } from 'node:crypto';
import { dayIn } from '@sullam/ledger';
import { fakeProof } from '../stand-ins/store-catalogue.js';
import { uploadPhoto } from './photo.js';

const FOUR_UNITS = [
  { label: 'A', areaM2: 100, ownerName: 'Amal' },
  { label: 'B', areaM2: 100, ownerName: 'Basem' },
  { label: 'C', areaM2: 50, ownerName: 'Carim' },
  { label: 'D', areaM2: 50, ownerName: 'Dina' },
];

/** One person's client for one building, with the everyday steps. Units go by their labels. */
async function memberOf(server, person, building) {
  const client = person.in(building);
  const units = async () => (await client.get('/units')).items;
  const byLabel = async (key) =>
    Object.fromEntries((await units()).map((unit) => [unit.label, unit[key]]));
  const ids = await byLabel('id');
  const today = () => dayIn(building.timeZone, server.clock.now());
  const payment = (label, amount, more) => ({
    unitId: ids[label],
    amount,
    date: today(),
    method: 'cash',
    ...more,
  });
  const pay = (...details) => client.post('/payments', payment(...details));
  const invite = (role, labels = [], more) =>
    client.post('/invites', { role, unitIds: labels.map((label) => ids[label]), ...more });

  return {
    ...client,
    id: building.id,
    building,
    person,
    ids,
    units,
    today,
    payment,
    pay,
    invite,
    balances: () => byLabel('balance'),
    statuses: () => byLabel('status'),
    bill: (period, amountPerUnit, more) => client.post('/dues', { period, amountPerUnit, ...more }),
    transfer: async (label, amount, more) =>
      pay(label, amount, { method: 'transfer', proofFileId: await uploadPhoto(person), ...more }),
    spend: (amount, more) =>
      client.post('/expenses', { amount, date: today(), category: 'repairs', ...more }),
    openAccount: async (name, kind, more) =>
      (await client.post('/cash-accounts', { name, kind, ...more })).id,
    move: (fromId, toId, amount, more) =>
      client.post('/cash-transfers', { fromId, toId, amount, date: today(), ...more }),
    cash: async () => (await client.get('/cash-accounts')).items.map(({ balance }) => balance),
    subscribe: (planId = 'yearly') =>
      client.post('/subscription', { planId, proof: fakeProof(planId, randomUUID()) }),
    chargeOf: async (label, period) =>
      (await client.get(`/charges?period=${period}&unitId=${ids[label]}`)).items[0],
    inbox: async () => (await person.get('/notifications')).items,
    /** The same member, once their role or units have changed. */
    afresh: async () => memberOf(server, person, await client.get('')),
    /** Invites a new person, or this `person`, and gives them as a member. */
    async admit(role, labels, { name = 'Sami', email, person: known, ...more } = {}) {
      const newcomer = known ?? (await server.signIn(name, email));
      const { code } = await invite(role, labels, more);
      return memberOf(
        server,
        newcomer,
        (await newcomer.post('/invites/redeem', { code })).building,
      );
    },
  };
}

/** Creates a building through the API, and gives its admin. */
export async function setUpBuilding(server, { admin, ...details } = {}) {
  const person = admin ?? (await server.signIn('Hala'));
  const defaults = {
    name: 'Jasmine House',
    currency: 'EGP',
    country: 'EG',
    timeZone: 'Africa/Cairo',
    units: FOUR_UNITS,
  };
  return memberOf(server, person, await person.post('/buildings', { ...defaults, ...details }));
}
