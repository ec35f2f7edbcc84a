import { goOffline, openRefused } from './support/offline.js';
import { tapAll } from './support/routines.js';
import { expect, test } from './support/test.js';

const LIFT = {
  name: 'Lift',
  total: 40000,
  splitMode: 'equal',
  frequency: 'monthly',
  startDate: '2027-09-01',
};

async function edit(phone, button, field, value) {
  await phone.tap(button);
  await phone.type(field, value);
  await phone.tap('Save');
  await expect(phone.field(field)).toHaveCount(0);
}

test('an edit shows when it is reopened, online or off, and typing the old value back undoes it', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const phone = await open(b, { at: `/app/unit?unitId=${b.ids.A}` });
  for (const offline of [false, true]) {
    if (offline) await goOffline(phone);
    await edit(phone, 'Edit unit', 'Area', '1000');
    await phone.sees('1,000');
    await edit(phone, 'Edit unit', 'Area', '100');
  }
  await phone.sees('2 entries to sync');
  await phone.setOffline(false);
  await phone.seesNo('to sync');
  await expect
    .poll(() => server.sql("SELECT 1 FROM activity WHERE action LIKE 'unit.%'"))
    .toHaveLength(4);
  expect((await b.units())[0].areaM2).toBe(100);
});

test("a rule's amount, then its name, and the other treasurer's end date all stand", async ({
  open,
  server,
}) => {
  const b = await server.building();
  const { id } = await b.post('/recurring-charges', LIFT);
  const phone = await open(b, { at: `/app/rule?ruleId=${id}` });
  await goOffline(phone);
  await edit(phone, 'Edit', 'Total', '600');
  await edit(phone, 'Edit', 'Name', 'Lift service');
  await b.patch(`/recurring-charges/${id}`, { endDate: '2028-01-01' });
  await phone.setOffline(false);
  await expect
    .poll(() => b.get(`/recurring-charges/${id}`))
    .toMatchObject({ name: 'Lift service', total: 60000, endDate: '2028-01-01' });
});

test('a clash in an open form shows both, and keeping theirs still saves the rest', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const { id } = await b.spend(40000, { vendor: 'Plumber' });
  const phone = await open(b, { at: `/app/edit-expense?expenseId=${id}` });
  await phone.type('Amount', '470');
  await phone.type('Vendor', 'Hassan');
  await b.patch(`/expenses/${id}`, { amount: 45000, note: 'His note', version: 1 });
  await phone.tap('Save expense');
  await phone.sees('Hala edited', 'Amount: yours EGP 470, theirs EGP 450');
  await tapAll(phone, 'Keep theirs', 'Save expense');
  await expect
    .poll(() => b.get(`/expenses/${id}`))
    .toMatchObject({ amount: 45000, vendor: 'Hassan', note: 'His note' });
});

test("keeping theirs in a rule's form takes their total and their units", async ({
  open,
  server,
}) => {
  const b = await server.building();
  const { id } = await b.post('/recurring-charges', LIFT);
  const path = `/recurring-charges/${id}`;
  const phone = await open(b, { at: `/app/edit-rule?ruleId=${id}` });
  await phone.type('Name', 'Lift service');
  await phone.type('Total', '600');
  await phone.page.getByRole('checkbox', { name: /Unit .?A/ }).click();
  const unitIds = [b.ids.A, b.ids.B];
  await b.patch(path, { total: 50000, unitIds });
  await phone.tap('Save');
  await phone.sees('Total: yours EGP 600, theirs EGP 500');
  await tapAll(phone, 'Keep theirs', 'Save');
  await expect
    .poll(() => b.get(path))
    .toMatchObject({ name: 'Lift service', total: 50000, unitIds });
});

test('keeping their split of an expense leaves their shares standing', async ({ open, server }) => {
  const b = await server.building();
  const { id } = await b.spend(60000, { splitMode: 'equal' });
  const phone = await open(b, { at: `/app/edit-expense?expenseId=${id}` });
  await phone.type('Vendor', 'Hassan');
  await phone.tap('Change the split');
  await phone.page.getByRole('checkbox', { name: /Unit .?A/ }).click();
  await b.patch(`/expenses/${id}`, { unitIds: [b.ids.A, b.ids.B], version: 1 });
  await tapAll(phone, 'Save expense', 'Keep theirs', 'Save expense');
  await expect.poll(() => b.get(`/expenses/${id}`)).toMatchObject({ vendor: 'Hassan' });
  expect(await b.balances()).toEqual({ A: -30000, B: -30000, C: 0, D: 0 });
});

test('a clash in a sheet shows both too, and hers can be saved', async ({ open, server }) => {
  const b = await server.building();
  const { id } = await b.post('/categories', { name: 'Garden', icon: 'tag' });
  const phone = await open(b, { at: '/app/categories' });
  await phone.tap('Garden');
  await phone.type('Name', 'Plants');
  await b.patch(`/categories/${id}`, { name: 'Roof garden' });
  await phone.tap('Save');
  await phone.sees('Name: yours Plants, theirs Roof garden');
  await phone.tap('Save my version');
  await expect.poll(async () => (await b.get('')).categories[id].name).toBe('Plants');
});

test('her void of the month that she saw leaves his new dues standing', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 5000);
  const phone = await open(b, { at: '/app/dues-month?period=2027-05' });
  await goOffline(phone);
  await phone.tap('Void');
  await phone.giveReason('A zero short', 'Void');
  await b.post('/dues/2027-05/void', { reason: 'Wrong' });
  await b.bill('2027-05', 50000);
  await openRefused(phone);
  await phone.sees('Total: you saw EGP 200, now EGP 2,000', 'Hala generated May dues: EGP 2,000.');
  expect((await b.balances()).A).toBe(-50000);
  await phone.tap('Go ahead anyway');
  await phone.sees('Everything is saved');
  expect((await b.balances()).A).toBe(0);
});

test('with nobody in her way, she reorders the units and reopens a repair', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.put('/units/order', { unitIds: [b.ids.D, b.ids.C] });
  const { id } = await b.post('/collections', { ...LIFT, dueDate: b.today() });
  await b.post(`/collections/${id}/finish`, { surplus: 'credit' });
  const [ordering, repairing] = [
    await open(b, { at: '/app/unit-order' }),
    await open(b, { at: `/app/collection?collectionId=${id}` }),
  ];
  for (const unit of ['A Amal', 'D Dina']) await ordering.tap(unit, 'checkbox');
  await ordering.tap('Save');
  await expect.poll(async () => Object.keys(await b.balances())).toEqual([...'ADCB']);
  await tapAll(repairing, 'More', 'Reopen');
  await repairing.giveReason('Too soon', 'Reopen');
  await expect.poll(async () => (await b.balances()).A).toBe(-10000);
});

test('dues billed differently by two people show both, and hers can be chosen', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const phone = await open(b);
  await goOffline(phone);
  await phone.tap('May dues Ready');
  await phone.type('Amount per unit', '600');
  await phone.tap('Generate May dues');
  await b.bill('2027-05', 50000);
  await openRefused(phone);
  await phone.sees('Total: yours 2,400, theirs 2,000', 'Unit A: yours 600, theirs 500');
  await phone.tap('Save my version');
  await phone.sees('Everything is saved');
  expect(await b.balances()).toEqual({ A: -60000, B: -60000, C: -60000, D: -60000 });
});

async function collectOffline(open, server) {
  const him = await server.building();
  const her = await him.admit('admin', [], { name: 'Mona' });
  await him.bill('2027-05', 50000);
  const phone = await open(her, { at: '/app/units', unitsView: 'notebook' });
  await goOffline(phone);
  await tapAll(phone, 'Unit A May', 'Save payment');
  await phone.sees('1 entry to sync');
  return { him, her, phone };
}

for (const [taps, balance] of [
  [['Paid once', 'Void'], 0],
  [['Paid twice'], 50000],
]) {
  test(`the same cash recorded by both is flagged on Home until "${taps[0]}"`, async ({
    open,
    server,
  }) => {
    const { him, phone } = await collectOffline(open, server);
    await him.pay('A', 50000);
    await phone.setOffline(false);
    await phone.tab('Home');
    await phone.sees('Recorded twice?', 'Hala', 'Mona');
    await tapAll(phone, ...taps);
    await phone.seesNo('Recorded twice?');
    await expect.poll(async () => (await him.get('/dashboard')).twins).toEqual([]);
    expect((await him.balances()).A).toBe(balance);
  });
}

test('a demoted treasurer is told so, and then that she was removed', async ({ open, server }) => {
  const { him, her, phone } = await collectOffline(open, server);
  const member = `/members/${her.building.membershipId}`;
  await him.patch(member, { role: 'resident', unitIds: [him.ids.B] });
  await phone.setOffline(false);
  await phone.sees('I have paid');
  await phone.tap('1 entry was not saved');
  await phone.sees('is now “Resident”');
  await expect(phone.control('Edit')).toHaveCount(0);
  await him.delete(member);
  await phone.seesNo('is now');
  await phone.tap('1 entry was not saved');
  await expect(phone.page.getByRole('alert')).toContainText('no longer');
  expect((await him.balances()).A).toBe(-50000);
});
