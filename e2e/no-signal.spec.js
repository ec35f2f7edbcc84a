import { delay } from 'es-toolkit';
import { addExpense, goOffline } from './support/offline.js';
import { tapAll } from './support/routines.js';
import { expect, signUp, test } from './support/test.js';

const UNROUTED = { device: { serviceWorkers: 'block' } };

/** The server takes each write to this address, and its answer never arrives. */
const loseAnswers = (phone, address) =>
  phone.page.route(address, async (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    await route.fetch();
    return route.abort();
  });

test('a name given at sign-up is still known offline', async ({ open, server }) => {
  const phone = await open({}, UNROUTED);
  await signUp(phone, server, 'Nour');
  await expect(phone.field('Your name')).toHaveCount(0);
  await phone.page.route('**/me', (route) => route.abort());
  await Promise.all([
    phone.page.waitForEvent('requestfailed', (sent) => sent.url().endsWith('/me')),
    phone.page.reload(),
  ]);
  await phone.settled();
  await expect(phone.field('Your name')).toHaveCount(0);
});

test('set-up finishes after a lost answer, even if more was typed', async ({ open, server }) => {
  const person = await server.signIn('Hala');
  const phone = await open({ person }, UNROUTED);
  await loseAnswers(phone, '**/buildings');
  await phone.tap('Create building');
  await phone.type('Building name', 'Jasmine');
  await tapAll(phone, 'Next', 'Create building');
  await expect(phone.page.getByRole('status')).toBeVisible();
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.tap('Back');
  await phone.type('Building name', 'Jasmine House');
  await tapAll(phone, 'Next', 'Create building');
  await phone.sees('Your earlier try created the building', 'Fund balance');
  expect((await person.get('/buildings')).items).toHaveLength(1);
});

test('a unit added offline is collected from', async ({ open, server }) => {
  const b = await server.building();
  const phone = await open(b, { at: '/app/units' });
  await goOffline(phone);
  await tapAll(phone, 'Add units', 'Paste or import a list');
  await phone.type('Paste the rows here', 'Flat,Owner\n9,Rania');
  await tapAll(phone, 'Add 1 unit', 'Save', '9 Rania', 'Record');
  await phone.type('Amount', '200');
  await phone.tap('Save payment');
  await phone.reads('Payment', 'Waiting to sync');
  await phone.setOffline(false);
  await phone.sees('B-2027-0001');
  expect((await b.balances())[9]).toBe(20000);
});

test('two switches flipped on a slow line both stay', async ({ open, server }) => {
  const b = await server.building();
  const phone = await open(b, { at: '/app/notice-preferences', ...UNROUTED });
  await phone.settled();
  await phone.page.route('**/me', (route) => delay(500).then(() => route.fallback()));
  for (const topic of ['Payments to review', 'My payments'])
    await phone.control(topic, 'switch').click();
  await expect.poll(async () => (await b.person.get('/me')).mutedTopics).toHaveLength(2);
  await phone.page.unrouteAll({ behavior: 'wait' });
});

test('a waiting entry can be edited or discarded', async ({ open, server }) => {
  const b = await server.building({ openingFund: 500_000 });
  const phone = await open(b);
  await goOffline(phone);
  await addExpense(phone, 'Kept');
  await addExpense(phone, 'Slip');
  await tapAll(phone, 'Slip', 'Discard', 'Discard');
  await phone.seesNo('Slip');
  await phone.tap('Edit');
  await phone.type('Amount', '300');
  await phone.tap('Save expense');
  await phone.sees('Kept · Cleaning · EGP 300');
  await phone.setOffline(false);
  await phone.sees('Everything is saved');
  expect((await b.get('/expenses')).items).toMatchObject([{ vendor: 'Kept', amount: 30000 }]);
});

test('money whose answer was lost is allowed for once, and cannot be discarded', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  const phone = await open(b, { at: `/app/unit?unitId=${b.ids.A}`, ...UNROUTED });
  await loseAnswers(phone, '**/payments');
  await phone.tap('Record');
  await phone.type('Amount', '200');
  await phone.tap('Save payment');
  await phone.sees('B-2027-0001');
  await phone.tap('Record');
  await expect(phone.field('Amount')).toHaveValue('300');
  await phone.page.goto('/app/outbox');
  await phone.sees('It may have arrived already');
  await expect(phone.control('Discard')).toHaveCount(0);
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a switch whose answer was lost follows whoever flips it next', async ({ open, server }) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  const second = await b.admit('admin', []);
  const phone = await open(b, { at: '/app/recurring', ...UNROUTED });
  const automatic = phone.control('Automatic dues', 'switch');
  await loseAnswers(phone, '**/dues/automatic');
  await automatic.click();
  await expect.poll(async () => (await b.get('')).autoDuesFrom).toBe('2027-06');
  await expect(automatic).toBeChecked();
  await second.put('/dues/automatic', { enabled: false });
  await expect(automatic).not.toBeChecked();
  await phone.page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('units that are reordered with no signal move in the notebook too', async ({
  open,
  server,
}) => {
  const phone = await open(await server.building(), {
    at: '/app/unit-order',
    unitsView: 'notebook',
    ...UNROUTED,
  });
  await phone.page.route('**/units/order', (route) => route.abort());
  for (const unit of ['D Dina', 'A Amal']) await phone.tap(unit, 'checkbox');
  await phone.tap('Save');
  await phone.tab('Units');
  const topOf = async (unit) => (await phone.control(unit, 'checkbox').boundingBox()).y;
  await expect
    .poll(async () => (await topOf('Unit A')) - (await topOf('Unit D')))
    .toBeGreaterThan(0);
});

test('a photo that cannot be stored is set aside, and the rest go on', async ({ open, server }) => {
  const b = await server.building({ openingFund: 500_000 });
  const phone = await open(b, UNROUTED);
  await phone.page.route('**/files', (route) =>
    route.fulfill({ status: 503, json: { error: { code: 'storage_unavailable' } } }),
  );
  await addExpense(phone, 'Painter', true);
  await phone.tap('New expense');
  await phone.type('Amount', '100');
  await phone.choose('Water');
  await phone.tap('Save expense');
  await phone.tap('1 entry was not saved');
  await phone.sees('Painter', 'cannot store');
  await expect.poll(async () => (await b.get('/expenses')).total).toBe(10000);
  await phone.tap('Send without the photo');
  await phone.sees('Everything is saved');
  expect((await b.get('/expenses')).total).toBe(35000);
});

test('ledgers, the payment book and six other buildings open offline without a visit', async ({
  open,
  server,
}) => {
  const b = await server.building();
  for (const letter of 'ABCDE') await server.building({ admin: b.person, name: `Block ${letter}` });
  const other = await server.building({ admin: b.person, name: 'Lotus House' });
  await b.bill('2027-05', 50000);
  await b.pay('C', 20000);
  await other.pay('A', 70000);
  const phone = await open(b);
  const keptLedgers = () => Object.keys(localStorage).filter((key) => key.includes('/ledgers'));
  await expect.poll(() => phone.page.evaluate(keptLedgers)).toHaveLength(7);
  await goOffline(phone);
  await phone.page.goto(`/app/unit?unitId=${b.ids.C}`);
  await phone.sees('May dues', 'B-2027-0001');
  await phone.page.goto('/app/payment-book');
  await phone.sees('B-2027-0001');
  await phone.page.goto('/');
  await tapAll(phone, 'Jasmine House', 'Lotus House');
  await phone.reads('Fund balance', 'EGP 700');
});

test('a forced sign-out closes dialogs, and says why and what waits', async ({ open, server }) => {
  const b = await server.building({ openingFund: 500_000 });
  const phone = await open(b);
  await goOffline(phone);
  await addExpense(phone, 'Mine');
  await tapAll(phone, 'Mine', 'Discard');
  await b.person.post('/auth/sign-out-all');
  await phone.setOffline(false);
  await phone.sees('You were signed out', '1 entry is waiting');
  await expect(phone.page.getByRole('dialog')).toHaveCount(0);
});

test("a sign-out made offline ends the server's session on reconnecting", async ({
  open,
  server,
}) => {
  const b = await server.building();
  const phone = await open(b);
  await goOffline(phone);
  await phone.tab('Settings');
  await tapAll(phone, 'Sign out', 'Sign out');
  await phone.sees('Sign in or sign up');
  await phone.setOffline(false);
  await expect.poll(() => b.person.refusal('GET', '/me')).toBe('401 signed_out');
  await phone.seesNo('You were signed out');
});

test('an open app turns read-only when the plan ends, even offline', async ({ open, server }) => {
  const phone = await open(await server.building());
  await goOffline(phone);
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.settled();
  await phone.page.clock.setSystemTime(Date.now() + 61 * 86_400_000);
  await phone.page.clock.runFor(31_000);
  await phone.sees('read-only');
});

test("a second tap on a sheet's button reaches nothing beneath it", async ({ open, server }) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  const phone = await open(b, { at: '/app/units', unitsView: 'notebook' });
  await phone.tap('Unit A May');
  await phone.control('Save payment').dblclick({ delay: 60 });
  await phone.sees('B-2027-0001');
  await expect(phone.control('Units', 'tab')).toHaveAttribute('aria-selected', 'true');

  await tapAll(phone, 'Unit B May', 'Save payment');
  await phone.sees('B-2027-0002');
  const title = await phone.page.getByRole('heading', { level: 1 }).last().boundingBox();
  const toast = await phone.page.getByRole('status').first().boundingBox();
  expect(toast.y).toBeGreaterThan(title.y + title.height);
});
