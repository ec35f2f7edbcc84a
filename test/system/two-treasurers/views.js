import { closedThrough, versionOfPlans } from '@sullam/ledger';
import { camelCase } from 'es-toolkit';

export const PERIODS = ['2027-05', '2027-06'];

// These have no read for one row, so they are taken from the store.
const ROWS = [
  'charges',
  'waivers',
  'refunds',
  'cash-accounts',
  'cash-transfers',
  'unit-types',
  'unit-groups',
  'usual-bills',
];
const LISTS = [
  'units',
  'payments',
  'expenses',
  'incomes',
  'recurring-charges',
  'collections',
  'meter-bills',
];
const GONE = { isGone: true };

async function buildingOf(member) {
  const building = await member.get('');
  return { ...building, closedThrough: closedThrough(building) };
}

/** All that a treasurer's phone knows of the books after a read. */
export async function viewOf({ parts: { store } }, member) {
  const month = async (id) => ({ id, ...(await member.get(`/dues/draft?period=${id}`)) });
  const list = async (name) => [name, (await member.get(`/${name}`)).items];
  const rows = async (name) => [
    name,
    await store[camelCase(name)].find({ buildingId: member.id }, { order: ['seq'] }),
  ];
  const building = await buildingOf(member);
  return {
    ...Object.fromEntries(await Promise.all([...LISTS.map(list), ...ROWS.map(rows)])),
    building,
    userId: member.person.user.id,
    categories: Object.entries(building.categories).map(([id, one]) => ({ id, ...one })),
    dues: await Promise.all(PERIODS.map(month)),
    plans: (await member.get('/fee-plan')).history,
    twins: (await member.get('/dashboard')).twins,
    budget: await member.get('/budgets/2027'),
  };
}

/** Gives `look(target)`: a write's subject, as the books have it now. */
export function lookerOf({ parts: { store } }, b) {
  const readers = {
    ...Object.fromEntries(
      ROWS.map((name) => [name, (id) => store[camelCase(name)].findOne({ id })]),
    ),
    building: () => buildingOf(b),
    categories: async (id) => (await b.get('')).categories[id],
    expenses: async (id) => ({
      ...(await b.get(`/expenses/${id}`)),
      closedThrough: closedThrough(await b.get('')),
    }),
    order: async (ids) => ({
      version: (await b.units()).map(({ id }) => id).filter((id) => ids.includes(id)),
    }),
    async payments(id) {
      const payment = await store.payments.findOne({ id });
      const twin = payment.twinId && (await store.payments.findOne({ id: payment.twinId }));
      return { ...payment, isTwin: twin?.status === 'confirmed' };
    },
    async 'fee-plan'(id) {
      const { history } = await b.get('/fee-plan');
      return id
        ? history.find((plan) => plan.id === id) && { history }
        : { version: versionOfPlans(history) };
    },
  };
  return async (target = '') => {
    const [, name = 'building', id] = target.split('/');
    return (await (readers[name] ? readers[name](id) : b.get(target))) ?? GONE;
  };
}
