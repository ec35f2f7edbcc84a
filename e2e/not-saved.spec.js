import { goOffline, openRefused } from './support/offline.js';
import { expect, test } from './support/test.js';

test('a refused waiver and a refused refund are corrected, and land once', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  await b.pay('A', 60000);
  const phone = await open(b, { at: `/app/unit?unitId=${b.ids.A}` });
  await phone.tap('May dues');
  await phone.tap('Waive');
  await goOffline(phone);
  await phone.type('Amount', '500');
  await phone.giveReason('Away all month', 'Save');
  await phone.seesNo('At most');
  const { id } = await b.chargeOf('A', '2027-05');
  await b.post(`/charges/${id}/waivers`, { amount: 10000, reason: 'Got in first' });
  await openRefused(phone);
  await phone.sees('Waived: you saw EGP 0, now EGP 100');
  await phone.tap('Edit');
  await expect(phone.field('Reason')).toHaveValue('Away all month');
  await phone.type('Amount', '400');
  await phone.tap('Save');
  await phone.sees('Everything is saved');
  await phone.tap('Back');
  await phone.sees('EGP 600');

  await phone.tap('Refund credit');
  await phone.setOffline(true);
  await phone.giveReason('Asked for it', 'Save');
  await phone.seesNo('At most');
  await b.post('/refunds', {
    unitId: b.ids.A,
    amount: 20000,
    date: b.today(),
    reason: 'Got in first',
  });
  await openRefused(phone);
  await phone.tap('Edit');
  await phone.type('Amount', '350');
  await phone.tap('Save');
  await phone.sees('Everything is saved');
  expect((await b.balances()).A).toBe(5000);
});

test('a refused unit edit reopens as typed, and leaves the edits of others standing', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const phone = await open(b, { at: `/app/edit-unit?unitId=${b.ids.A}` });
  await goOffline(phone);
  await phone.type('Unit label', 'B');
  await phone.type('Owner', 'Salma');
  await phone.tap('Save');
  await phone.sees('Fund balance');
  await b.patch(`/units/${b.ids.A}`, { areaM2: 120 });
  await openRefused(phone);
  await phone.tap('Edit');
  await expect(phone.field('Unit label')).toHaveValue('B');
  await phone.type('Unit label', 'A1');
  await phone.tap('Save');
  await phone.sees('Everything is saved');
  expect((await b.units())[0]).toMatchObject({ label: 'A1', ownerName: 'Salma', areaM2: 120 });
});

const RULE = {
  name: 'Lift',
  total: 40000,
  splitMode: 'equal',
  frequency: 'monthly',
  startDate: '2027-09-01',
};

for (const [what, field, screenOf, pathOf] of [
  ['building', 'Building name', () => 'building-details', () => ''],
  ['rule', 'Name', (id) => `edit-rule?ruleId=${id}`, (id) => `/recurring-charges/${id}`],
]) {
  test(`a waiting ${what} edit reopens as typed, and is not sent while it is open`, async ({
    open,
    server,
  }) => {
    const b = await server.building();
    const { id } = await b.post('/recurring-charges', RULE);
    const phone = await open(b, { at: `/app/${screenOf(id)}` });
    await goOffline(phone);
    await phone.type(field, 'Typed offline');
    await phone.tap('Save');
    await phone.sees('Fund balance');
    await phone.tap('Offline.');
    await phone.tap('Edit');
    await phone.setOffline(false);
    await phone.seesNo('Offline');
    await expect(phone.field(field)).toHaveValue('Typed offline');
    await phone.type(field, 'Corrected');
    await phone.tap('Save');
    await phone.sees('Everything is saved');
    expect((await b.get(pathOf(id))).name).toBe('Corrected');
  });
}
