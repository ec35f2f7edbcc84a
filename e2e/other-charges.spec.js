import { billedIn } from './support/billing.js';
import { goOffline } from './support/offline.js';
import { tapAll } from './support/routines.js';
import { expect, test } from './support/test.js';

async function typeDown({ page }, ...readings) {
  for (const reading of readings) {
    await page.keyboard.type(reading);
    await page.keyboard.press('Enter');
  }
}

test('meters are typed straight down, outlive the app, carry on with no signal, query a jump and show in the ledger', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const phone = await open(b, { at: '/app/fee-plan' });
  await goOffline(phone);
  await tapAll(phone, 'Add', 'Meters');
  await phone.choose('Apr');
  await phone.type('Name', 'Water');
  await phone.type('Rate', '2.5');
  await phone.type('Fixed fee', '20');
  await phone.field('Last reading for Unit A').focus();
  await typeDown(phone, '140.5', '163', '1100', '1200');
  await phone.sees('EGP 76.25 · Used 22.5', '2 of 4 read');
  await phone.page.goto('/app/fee-plan');
  await tapAll(phone, 'Add', 'Meters');
  await phone.sees('What you had typed is back', 'EGP 76.25 · Used 22.5');
  await tapAll(phone, 'Bill the readings', 'Water');

  await phone.field('New reading for Unit A').focus();
  await typeDown(phone, '173', '350');
  await phone.sees('The reading for Unit B is lower than the last.');
  await phone.tap('The meter of Unit B');
  await phone.tap('Meter replaced', 'switch');
  await phone.type('Old one ended at', '1500');
  await tapAll(phone, 'Done', 'Bill the readings');
  await phone.sees('Far more usage than usual: Unit B (650).');
  await phone.tap('Yes, bill them');
  await phone.sees('2 entries to sync');
  await phone.setOffline(false);
  await expect.poll(() => billedIn(b, '2027-05')).toEqual([45, 1645]);
  expect(await billedIn(b, '2027-04')).toEqual([76.25, 270]);

  expect(await phone.page.evaluate(() => Object.keys(localStorage).join())).not.toMatch('draft');

  await phone.page.goto(`/app/unit?unitId=${b.ids.B}`);
  await phone.reads('Water, May', 'Read 1,200 to 1,500 · New meter 0 to 350 · Used 650 at 2.5');
  await phone.page.goto('/app/meter-bills');
  await tapAll(phone, 'Water, May', 'Void these readings');
  await phone.giveReason('Misread', 'Void');
  await expect.poll(() => billedIn(b, '2027-05')).toEqual([]);
  await phone.tap('Correct and bill again');
  await phone.type('New reading for Unit A', '183');
  await tapAll(phone, 'Bill the readings', 'Yes, bill them');
  await expect.poll(() => billedIn(b, '2027-05')).toEqual([70, 1645]);

  server.clock.moveTo('2027-06-09');
  await b.bill('2027-06', 100);
  await phone.page.goto('/');
  await phone.tap('Read the meters: Water');
  await expect(phone.control('Jun', 'radio')).toBeChecked();
});

test('a group saved from one split serves the next, and its recurring charge follows it', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const phone = await open(b, { at: '/app/edit-rule' });
  await phone.type('Name', 'Lift');
  await phone.type('Total', '600');
  await phone.seesNo('Owners pay');
  await phone.tap('Unit A', 'checkbox');
  await phone.tap('Save as a group');
  await phone.type('Name of the group', 'Uses the lift');
  await phone.tap('Save');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
  await tapAll(phone, 'Save', 'Fee plan');
  await phone.reads('Lift', 'Monthly · Uses the lift');
  await phone.tap('Uses the lift');
  await phone.tap('B Basem', 'checkbox');
  await phone.tap('Save');
  await phone.reads('Uses the lift', '2 units');

  await phone.page.goto('/app/new-collection');
  await phone.choose('Uses the lift');
  await phone.sees('Left out: Unit A and Unit B.');
  server.clock.moveTo('2027-06-01');
  expect(await billedIn(b, '2027-06')).toEqual([300, 300]);
});

test('with due day 31, charges and instalments from 28 February come back to the 31st', async ({
  open,
  server,
}) => {
  server.clock.moveTo('2027-01-10');
  const b = await server.building({ dueDay: 31, units: [{ label: 'A' }] });
  await b.subscribe();
  const phone = await open(b, { at: '/app/recurring' });
  await phone.tap('New charge');
  await phone.type('Name', 'Lift');
  await phone.type('Total', '90');
  await phone.choose('Quarterly');
  await phone.reads('Start date', '28 February');
  await tapAll(phone, 'Save', 'Collect for a repair');
  await phone.type('Name', 'Roof');
  await phone.type('Total', '200');
  await phone.type('Instalments', '0');
  await phone.tap('Save');
  await phone.sees('Enter from 1 to 24 instalments.');
  await phone.type('Instalments', '2');
  await phone.choose('Half-yearly');
  await tapAll(phone, 'Due date', 'After January', '28 February 2027');
  await phone.sees('from 28 February to 31 August');
  await phone.tap('Save');
  await phone.reads('Roof', '2 instalments');
  server.clock.moveTo('2027-06-01');
  await expect
    .poll(async () => (await b.get('/charges')).items.map(({ dueDate }) => dueDate))
    .toEqual(['2027-02-28', '2027-02-28', '2027-05-31', '2027-08-31']);
});

test('an end before the next date asks before it stops a recurring charge', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const terms = { name: 'Lift', total: 400, splitMode: 'equal', frequency: 'monthly' };
  const { id } = await b.post('/recurring-charges', { ...terms, startDate: '2027-05-01' });
  const phone = await open(b, { at: `/app/edit-rule?ruleId=${id}` });
  const state = async () => (await b.get(`/recurring-charges/${id}`)).state;
  await phone.pickDay('End date', '20 May 2027');
  await phone.tap('Save');
  await phone.sees('It would end before its next date, 1 June.');
  await phone.tap('Cancel');
  expect(await state()).toBe('active');
  await tapAll(phone, 'Save', 'Stop');
  await expect.poll(state).toBe('stopped');
});

test('where there is a tenant, a single charge and a collection can be for owners', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const tenant = await b.admit('resident', ['A'], { movedInOn: '2027-05-01' });
  const phone = await open(b, { at: `/app/unit?unitId=${b.ids.A}` });
  for (const [name, amount] of [
    ['Key', '50'],
    ['Door', '700'],
  ]) {
    await phone.tap('Add a charge');
    await phone.type('What for', name);
    await phone.type('Amount', amount);
    if (name === 'Door') await phone.tap('Owners pay', 'switch');
    await phone.tap('Save');
    await phone.reads(name, amount);
  }
  await phone.page.goto('/app/new-collection');
  await phone.type('Name', 'Roof');
  await phone.type('Total', '4000');
  await phone.tap('Owners pay', 'switch');
  await phone.tap('Save');
  await expect
    .poll(async () => (await tenant.units())[0])
    .toMatchObject({ balance: -175_000, ownBalance: -5000 });
});

test('units are sorted by label, and one is moved with two taps', async ({ open, server }) => {
  const b = await server.building({ units: ['10', 'Shop', '2A', '2'].map((label) => ({ label })) });
  const phone = await open(b, { at: '/app/unit-directory' });
  await tapAll(phone, 'Reorder units', 'Sort by label');
  await phone.tap('Shop', 'checkbox');
  await phone.tap('2 Flat', 'checkbox');
  await phone.tap('Save');
  await expect
    .poll(async () => (await b.units()).map(({ label }) => label))
    .toEqual(['Shop', '2', '2A', '10']);
});
