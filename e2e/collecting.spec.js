import { goOffline } from './support/offline.js';
import { printed } from './support/pdf.js';
import { tapAll } from './support/routines.js';
import { expect, test } from './support/test.js';

const NOTEBOOK = { at: '/app/units', unitsView: 'notebook' };

const collectForLift = (b, dueDate) =>
  b.post('/collections', {
    name: 'Lift',
    total: 1200000,
    splitMode: 'equal',
    instalments: 3,
    dueDate,
  });

test('in January the notebook shows December, each state, and the way to a receipt, offline too', async ({
  open,
  server,
}) => {
  server.clock.moveTo('2028-01-10');
  const b = await server.building();
  await b.bill('2027-12', 50000, { through: '2028-01' });
  await b.pay('A', 50000);
  await b.pay('D', 50000);
  const { id } = await b.chargeOf('B', '2027-12');
  await b.post(`/charges/${id}/waivers`, { amount: 50000, reason: 'Hardship' });
  await (await b.admit('owner', ['C'])).transfer('C', 50000);
  const phone = await open(b, NOTEBOOK);
  await phone.reads('Unit B Dec', 'Waived');
  await phone.reads('Unit C Dec', 'Awaiting confirmation');
  await phone.reads('Unit C Jan', 'Left to pay 500');
  await phone.tap('Unit C Jan');
  await expect(phone.field('Amount')).toHaveValue('500');
  await tapAll(phone, 'Close', 'Unit A Dec');
  await phone.sees('B-2028-0001', 'Balance on 10 January 2028');
  await phone.tap('Back');
  await goOffline(phone);
  await phone.tap('Unit B', 'checkbox');
  await tapAll(phone, 'After', 'After', 'After');
  await phone.control('Try again').waitFor();
  await tapAll(phone, 'Before', 'Before', 'Before');
  await phone.sees('Collect from 1 unit');
  await phone.tap('Unit D Dec');
  await phone.sees('B-2028-0002');
});

test('a later month collects its dues and instalments, and leaves later ones alone', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  await collectForLift(b, '2027-06-15');
  const phone = await open(b, NOTEBOOK);
  await tapAll(phone, 'After', 'Unit A Jul');
  await expect(phone.field('Amount')).toHaveValue('3500');
  await phone.tap('Save payment');
  await phone.reads('Unit A Jul', 'Paid ahead');
  await phone.reads('Unit A Aug', 'Not due yet 1,000');

  await phone.tap('Unit B May');
  await phone.choose('3 mo');
  await phone.type('Amount', '1500');
  await expect(phone.control('Oldest first', 'radio')).toBeChecked();
  await phone.sees('Covers: May dues · Lift, June');
});

test("a round counts next month's dues, skips a transfer, and takes a changed amount", async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-06', 50000);
  await (await b.admit('owner', ['D'])).transfer('D', 50000);
  const phone = await open(b, NOTEBOOK);
  await phone.tap('Select all who owe');
  await phone.sees('Collect from 3 units: EGP 1,500');
  await phone.tap('Unit D', 'checkbox');
  await phone.tap('Collect from 4 units');
  await phone.sees('500 awaiting confirmation');
  await phone.type('Amount for Unit C', '');
  await phone.type('Amount for Unit D', '200');
  await phone.tap('Record 3 payments');
  await phone.sees('Payments recorded');
  expect(await b.balances()).toEqual({ A: 50000, B: 50000, C: 0, D: 20000 });
  await phone.page.goto('/app/payment-review');
  await phone.sees('The unit has paid since: EGP 200 on 10 May.');
});

test('a payment is found, moved in one step, and opened from the log', async ({ open, server }) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  await b.pay('A', 65000, { payerName: 'Nour' });
  await b.pay('C', 20000, { date: '2027-04-02', method: 'transfer' });
  const phone = await open(b, { at: '/app/payment-book' });
  await phone.sees('EGP 850', 'Friday · 2 April');
  await tapAll(phone, 'Method', 'Transfer');
  await phone.seesNo('Nour');
  await tapAll(phone, 'Transfer', 'Month');
  await phone.choose('May');
  await phone.sees('EGP 650');
  await phone.type('Name, unit, amount or number', '200');
  await tapAll(phone, 'Show all', 'Unit A', 'Move or change');
  await phone.pick('Unit', 'Unit B');
  await phone.tap('Void and reissue');
  await expect(phone.page.getByText('Corrected and reissued').first()).toBeInViewport();
  expect(await b.balances()).toMatchObject({ A: -50000, B: 15000 });
  await phone.page.goto('/app/activity');
  await phone.reads('Hala recorded EGP 650 from Unit B.', 'Receipt B-2027-0003');
  await phone.tap('Hala recorded EGP 650 from Unit B.');
  await phone.sees('Six hundred and fifty Egyptian pounds only');
});

test('a payment for a repair is still for it once it is moved', async ({ open, server }) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  const { id: collectionId } = await collectForLift(b, '2027-06-15');
  const { id } = await b.pay('A', 100000, { collectionId });
  const phone = await open(b, { at: `/app/receipt?paymentId=${id}` });
  await phone.tap('Move or change');
  await phone.pick('Unit', 'Unit B');
  await phone.sees('Covers: Lift, June');
});

test('an owner pays two flats with one photo, which can be loaded again, and one confirmation', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  const owner = await open(await b.admit('owner', ['A', 'C']));
  await owner.sees('You owe in all', 'EGP 1,000');
  await owner.tap('I have paid');
  await owner.attachPhoto();
  await owner.tap('Send to the treasurer');
  await owner.sees('500 awaiting confirmation');

  const admin = await open(b, { device: { serviceWorkers: 'block' } });
  await admin.page.route('**/files/*', (route) => route.abort());
  await admin.tap('To review');
  await admin.sees('The photo did not load');
  await admin.page.unroute('**/files/*');
  await admin.tap('The photo did not load');
  await expect(admin.control('View photo').locator('img')).toBeVisible();
  await admin.tap('Confirm all');
  await admin.sees('Nothing to review');
  expect(await b.balances()).toMatchObject({ A: 0, C: 0 });
});

test('an unlikely amount, a refund beyond the fund and a refunded payment each ask first', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.pay('A', 90000);
  await b.post('/expenses', { amount: 100000, date: '2027-05-10', category: 'cleaning' });
  await (await b.admit('owner', ['B'])).transfer('B', 50000);
  const phone = await open(b, { at: '/app/payment-review' });
  await phone.tap('Another amount arrived');
  await phone.type('Amount', '49500');
  await phone.tap('Confirm');
  await phone.sees('Is EGP 49,500 right?');

  await phone.page.goto(`/app/unit?unitId=${b.ids.A}`);
  await phone.tap('Refund credit');
  await phone.giveReason('Moved out', 'Save');
  await phone.sees('so it would be EGP 1,000 short.');
  await tapAll(phone, 'Save anyway', 'Payment', 'Void payment');
  await phone.sees('EGP 900 of this payment was refunded');
});

test('an instalment paid early is one row, and a statement keeps waived and coming apart', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  await collectForLift(b, '2027-06-15');
  await b.pay('A', 20000);
  const phone = await open(b, { at: `/app/unit?unitId=${b.ids.A}` });
  await tapAll(phone, 'Lift, June', 'Collect this');
  await expect(phone.control('Lift, June', 'radio')).toBeChecked();
  await phone.tap('Save payment');
  await phone.reads('Lift, June', 'Paid early');
  await phone.seesNo('15 June');
  await tapAll(phone, 'May dues', 'Waive');
  await expect(phone.field('Amount')).toHaveValue('300');
  await phone.giveReason('Hardship', 'Save');
  await phone.sees('Waiver of May dues');
  await phone.tap('Statement');
  const { text } = await printed(phone, 'statement-not-due');
  expect(text).toMatch(/Billed, not due yet[^]*2,000[^]*Waived/);

  await tapAll(phone, 'Close', 'Lift, June', 'Void charge');
  await phone.giveReason('Ground floor', 'Void');
  await expect.poll(async () => (await b.balances()).A).toBe(100000);
});

test("offline, a payment is the tenant's, or that of whoever is picked", async ({
  open,
  server,
}) => {
  const b = await server.building();
  const letTo = (name, firstDay, phone) =>
    b.post(`/units/${b.ids.A}/households`, { role: 'tenant', name, firstDay, phone });
  await letTo('Omar', '2027-03-01');
  await b.bill('2027-03', 50000, { through: '2027-05' });
  await letTo('Rana', '2027-05-01', '01000000007');
  const phone = await open(b, NOTEBOOK);
  await goOffline(phone);
  await phone.tap('Unit A May');
  await phone.sees('Covers: May dues');
  await phone.choose('Omar');
  await phone.sees('Covers: March and April dues');
  await tapAll(phone, 'Save payment', 'Unit A May');
  await expect(phone.field('Amount')).toHaveValue('500');
  await phone.type('Amount', '200');
  await phone.tap('Save payment');
  await phone.tab('List');
  await tapAll(phone, 'A', 'Remind');
  expect(await phone.whatsAppFrom('WhatsApp · Rana')).toMatch(
    /201000000007[^]*EGP 300 is outstanding/,
  );
  await phone.setOffline(false);
  await expect
    .poll(async () => (await b.get('/payments')).items.map(({ paidBy }) => paidBy))
    .toEqual(['Rana', 'Omar']);
  await phone.tap('Remind');
  await phone.whatsAppFrom('WhatsApp');
  await phone.tap('Remind');
  await phone.sees('WhatsApp reminder opened 10 May');
});

test('offline, a confirmed transfer counts once, and a rejected one is resent once', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-04', 50000, { through: '2027-05' });
  const member = await b.admit('owner', ['A']);
  const { id } = await member.transfer('A', 10000);
  await b.post(`/payments/${id}/reject`, { reason: 'Not there' });
  await member.transfer('A', 70000);
  const phone = await open(b);
  await goOffline(phone);
  await tapAll(phone, 'To review', 'Confirm');
  await phone.sees('1 entry to sync');
  await phone.page.goto(`/app/unit?unitId=${b.ids.A}`);
  await phone.tap('Remind');
  await phone.reads('WhatsApp', 'EGP 300');
  await tapAll(phone, 'Close', 'May dues', 'Waive');
  await expect(phone.field('Amount')).toHaveValue('300');

  const owner = await open(member, {
    at: `/app/receipt?paymentId=${id}`,
    device: { serviceWorkers: 'block' },
  });
  await owner.tap('Correct and resend');
  await expect(owner.field('Amount')).toHaveValue('100');
  await owner.page.route('**/payments', (route) => route.abort());
  await owner.tap('Send to the treasurer');
  await owner.sees('1 entry to sync');
  await owner.page.goto(`/app/receipt?paymentId=${id}`);
  await owner.sees('Open the one that replaces it');
});

test("an owner sees a tenant's payment in outline", async ({ open, server }) => {
  const b = await server.building();
  await b.post(`/units/${b.ids.A}/households`, {
    role: 'tenant',
    name: 'Omar',
    firstDay: '2027-05-01',
  });
  await b.bill('2027-05', 50000);
  await b.pay('A', 50000);
  const owner = await open(await b.admit('owner', ['A']));
  await tapAll(owner, 'Payments and receipts', 'Unit A · Tenant');
  await owner.sees("This is a tenant's payment.", 'May 2027 dues');
  await owner.seesNo('Details by WhatsApp');
});
