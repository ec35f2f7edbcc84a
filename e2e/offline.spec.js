import { addExpense, goOffline } from './support/offline.js';
import { printed } from './support/pdf.js';
import { expect, signInAs, test } from './support/test.js';

test('check 9: an expense added offline waits, outlives a reload, and reaches others', async ({
  open,
  server,
}) => {
  const b = await server.building({ openingFund: 500_000 });
  const [admin, resident] = [await open(b), await open(await b.admit('resident', ['B']))];
  await goOffline(admin);
  await addExpense(admin, 'Stairwell', true);
  await admin.page.reload();
  await admin.sees('Offline. Figures from', '1 entry to sync');
  await admin.tab('Expenses');
  await admin.reads('Stairwell', 'Waiting to sync');
  await resident.seesNo('Stairwell');

  await admin.setOffline(false);
  await admin.seesNo('Waiting to sync');
  await resident.tap('Stairwell');
  await expect(resident.page.locator('img')).toHaveJSProperty('naturalHeight', 2000);
  expect(await server.sql('SELECT 1 FROM files')).toHaveLength(1);
});

test('collecting, confirming, billing and printing work from a cold start offline', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  await (await b.admit('resident', ['B'])).transfer('B', 50000);
  const phone = await open(b, { unitsView: 'notebook' });
  await goOffline(phone);
  await phone.page.reload();
  await phone.tap('June dues');
  await phone.tap('Generate June dues');
  await phone.tap('To review');
  await phone.tap('Confirm');
  await expect(phone.control('Confirm')).toHaveCount(0);
  await phone.tap('Back');
  await phone.tab('Units');
  await phone.tap('Unit A May');
  await phone.tap('Save payment');
  await phone.reads('Unit A May', 'Waiting to sync');
  await phone.reads('Unit B May', 'Waiting to sync');
  await phone.tab('List');
  await phone.tap('A Amal');
  await phone.tap('Payment');
  await phone.sees('The receipt gets its number once');

  await phone.page.goto('/app/reports');
  await phone.tap('Export PDF');
  expect((await printed(phone, 'offline')).text).toMatch(/Made o.+ne, with .+gures from/);
  await phone.setOffline(false);
  await expect.poll(b.balances).toEqual({ A: 0, B: 0, C: -50000, D: -50000 });
  expect((await b.get('')).billedRuns).toEqual([['2027-05', '2027-06']]);
});

test('the later of two edits is kept under "Not saved" with both versions, and the rest go on', async ({
  open,
  server,
}) => {
  const b = await server.building({ openingFund: 500_000 });
  const { id } = await b.spend(40000, { vendor: 'Plumber' });
  const phone = await open(b);
  await goOffline(phone);
  await phone.tap('Plumber');
  await phone.tap('Edit');
  await phone.type('Amount', '470');
  await phone.tap('Save expense');
  await phone.sees('Waiting to sync');
  await phone.tap('Back');
  await addExpense(phone, 'Later');
  await b.patch(`/expenses/${id}`, { amount: 45000, version: 1 });

  await phone.setOffline(false);
  await phone.tap('1 entry was not saved');
  await phone.sees('Amount: yours EGP 470, theirs EGP 450');
  await expect.poll(async () => (await b.get('/expenses')).total).toBe(70000);
  await phone.tap('Edit');
  await phone.tap('Save my version');
  await phone.sees('Everything is saved');
  expect((await b.get('/expenses')).total).toBe(72000);
});

test("two tabs lose none of each other's entries", async ({ open, server }) => {
  const b = await server.building({ openingFund: 500_000 });
  const first = await open(b);
  await goOffline(first);
  const second = await first.newTab();
  await addExpense(first, 'One', true);
  await addExpense(second, 'Two', true);
  await addExpense(first, 'Three');
  await first.setOffline(false);
  await Promise.all([first, second].map((tab) => tab.seesNo('to sync')));
  expect((await b.get('/expenses')).items.map(({ vendor }) => vendor)).toEqual([
    'Three',
    'Two',
    'One',
  ]);
  await second.seesNo('not saved');
});

test('an ended session keeps the outbox for its own user, and clears the figures', async ({
  open,
  server,
}) => {
  const b = await server.building({ openingFund: 500_000 });
  const other = await b.admit('admin');
  const phone = await open(b);
  await goOffline(phone);
  await addExpense(phone, 'Mine', true);
  await b.person.post('/auth/sign-out-all');
  await phone.setOffline(false);
  await phone.sees('Sign in or sign up');
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Amal');

  await signInAs(phone, server, other.person.user.email);
  await phone.tap('Jasmine House');
  await phone.sees('No expenses');
  await phone.tab('Settings');
  await phone.tap('Sign out');
  await phone.sees('Saved figures and photos are cleared');
  await phone.tap('Sign out');
  await signInAs(phone, server, b.person.user.email);
  await expect
    .poll(async () => (await other.get('/expenses')).items)
    .toMatchObject([{ vendor: 'Mine', createdBy: b.person.user.id }]);
});

test('a corrupt cache and a vanished photo neither stop the app nor block the queue', async ({
  open,
  server,
}) => {
  const b = await server.building({ openingFund: 500_000 });
  const phone = await open(b);
  await goOffline(phone);
  await addExpense(phone, 'Lost photo', true);
  await addExpense(phone, 'Next');
  await phone.page.evaluate(() => {
    for (const key of Object.keys(localStorage).filter((name) => name.startsWith('cache:')))
      localStorage[key] = '{"state';
    indexedDB.deleteDatabase('sullam');
  });
  await phone.page.reload();
  await phone.sees('Could not load this');
  await phone.seesNo('EGP 0');

  await phone.setOffline(false);
  await phone.reads('Fund balance', 'EGP 4,750');
  await phone.tap('1 entry was not saved');
  await phone.sees('The photo is no longer available');
  await phone.tap('Edit');
  await phone.tap('Remove photo');
  await phone.tap('Save expense');
  await phone.sees('Everything is saved');
  expect((await b.get('/expenses')).items).toHaveLength(2);
});

test('a batch lists its payments and goes one by one, by itself after a renewal, and a queued refund shows', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  await b.pay('D', 90000);
  const phone = await open(b, { at: '/app/units', unitsView: 'notebook' });
  await goOffline(phone);
  await phone.tap('Unit A', 'checkbox');
  await phone.tap('Unit B', 'checkbox');
  await phone.tap('Collect from 2 units');
  await phone.tap('Record 2 payments');
  await phone.tap('Offline.');
  await phone.sees('Unit B · EGP 500');
  await phone.tap('One by one');
  server.clock.moveTo('2027-07-09');
  await phone.setOffline(false);
  await phone.sees('2 entries were not saved', 'read-only');
  await expect(phone.control('Edit')).toHaveCount(0);
  await b.subscribe();
  await expect.poll(b.balances).toMatchObject({ A: 0, B: 0 });

  await phone.page.goto(`/app/unit?unitId=${b.ids.D}`);
  await phone.tap('Refund credit');
  await phone.setOffline(true);
  await phone.giveReason('Asked for it', 'Save');
  await phone.sees('9 July · Asked for it', 'Waiting to sync');
});
