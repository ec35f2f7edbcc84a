import { uploadPhoto } from '../../dev/harness/photo.js';
import { addressOf } from '../../server/src/shared/mount-route.js';

/** A building in which unit A has one row of every kind, with a value for each path parameter. */
export async function furnishedBuilding(server) {
  const units = [
    { label: 'A', ownerName: 'Hidden Owner', phone: '+201000000077', openingBalance: -7_700_000 },
    ...[...'BCDE'].map((label) => ({ label })),
  ];
  const b = await server.building({ units });
  const neighbour = await b.admit('owner', ['A'], { name: 'Hidden Member' });
  await b.patch(`/units/${b.ids.C}`, { phone: '+201000000077' });
  await b.bill('2027-05', 500, { overrides: { [b.ids.A]: 7_711_000 } });
  await Promise.all([b.pay('C', 130), b.pay('D', 9000), b.pay('A', 77_220_000)]);
  await b.post('/refunds', { unitId: b.ids.D, amount: 11, date: b.today(), reason: 'Asked' });
  const charge = await b.chargeOf('A', '2027-05');
  const payment = await neighbour.transfer('A', 7_733_000);
  const cashAccountId = await b.openAccount('Hidden Pocket', 'person');
  const expense = await b.spend(400, {
    cashAccountId,
    vendor: 'Hidden Vendor',
    note: 'Hidden note',
    splitMode: 'equal',
    receiptFileId: await uploadPhoto(b.person),
  });
  const split = { name: 'Lift', total: 500, splitMode: 'equal' };
  const idOf = async (path, body) => (await b.post(path, body)).id;
  const invite = await b.invite('owner', ['A']);

  const params = {
    unitId: b.ids.A,
    chargeId: charge.id,
    paymentId: payment.id,
    expenseId: expense.id,
    cashAccountId,
    transferId: (await b.move(b.id, cashAccountId, 776_600)).id,
    categoryId: await idOf('/categories', { name: 'Fuel', icon: 'fuel' }),
    usualBillId: await idOf('/usual-bills', { name: 'Hidden Bill', category: 'water' }),
    inviteId: invite.id,
    membershipId: neighbour.building.membershipId,
    waiverId: await idOf(`/charges/${charge.id}/waivers`, {
      amount: 774_400,
      reason: 'Hidden reason',
    }),
    refundId: await idOf('/refunds', {
      unitId: b.ids.A,
      amount: 775_500,
      date: b.today(),
      reason: 'Hidden reason',
    }),
    incomeId: await idOf('/incomes', { amount: 5, date: b.today(), source: 'Roof' }),
    ruleId: await idOf('/recurring-charges', {
      ...split,
      frequency: 'monthly',
      startDate: '2027-05-01',
    }),
    collectionId: await idOf('/collections', { ...split, dueDate: b.today() }),
    typeId: await idOf('/unit-types', { name: 'Shop', factor: 2 }),
    groupId: await idOf('/unit-groups', { name: 'Lift', unitIds: [b.ids.A] }),
    planId: (await b.put('/fee-plan', { from: '2028-01', amountPerUnit: 600 })).id,
    billId: await idOf('/meter-bills', {
      name: 'Water',
      period: '2027-05',
      dueDate: b.today(),
      rate: 2,
      readings: [{ unitId: b.ids.C, previous: 0, current: 4 }],
    }),
    householdId: await idOf(`/units/${b.ids.E}/households`, {
      role: 'tenant',
      firstDay: '2027-05-01',
    }),
    handoverId: await idOf('/handovers', {
      successorId: neighbour.building.membershipId,
      counts: [{ cashAccountId: b.id, counted: (await b.cash())[0] }],
    }),
    year: '2027',
    period: '2027-05',
    role: 'owner',
  };
  const ofUnit = [b.ids.A, (await b.balances()).A];
  const ofExpense = ['Hidden Vendor', 'Hidden note', expense.receiptFileId];
  const always = [
    'Hidden Owner',
    'Hidden Member',
    'Hidden reason',
    'Hidden Pocket',
    'Hidden Bill',
    cashAccountId,
    776_600,
    '201000000077',
    neighbour.person.user.email,
    payment.proofFileId,
    payment.id,
    invite.code,
    7_700_000,
    7_711_000,
    77_220_000,
    7_733_000,
    774_400,
    775_500,
  ];
  const contacts = ['201000000077', neighbour.person.user.email, invite.code];
  return {
    b,
    params,
    contacts,
    fileId: payment.proofFileId,
    secrets: { always, ofUnit, ofExpense },
  };
}

export const SAMPLE_QUERY = {
  year: '2027',
  date: '2027-05-10',
  from: '2027-01-01',
  to: '2027-12-31',
  first: '2027-01',
  last: '2027-06',
};

/** The method and path of a route, aimed at the furnished building's rows. */
export function aimAt(route, { b, params, fileId }, query = SAMPLE_QUERY) {
  const { method, path } = addressOf(route);
  const values = { id: path.startsWith('/files') ? fileId : b.id, ...params };
  const filled = path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(values[name] ?? 'x'));
  return [method.toUpperCase(), `${filled}?${new URLSearchParams(query)}`];
}
