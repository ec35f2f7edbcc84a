import AxeBuilder from '@axe-core/playwright';
import { countedLabels } from '@sullam/ledger';
import { chunk } from 'es-toolkit';
import sharp from 'sharp';
import { goOffline } from './support/offline.js';
import { downloaded, printed, shared } from './support/pdf.js';
import { tapAll } from './support/routines.js';
import { expect, test } from './support/test.js';

const ROW_HEIGHT = 44;
const LINK = /http:\S+\/u\/[\w-]{44}/;
const phoneOf = (label) => `2010000000${label.padStart(2, '0')}`;
const flats = (count) =>
  countedLabels(count).map((label) => ({ label, phone: `+${phoneOf(label)}` }));

test('a month for 36 units takes at most 95 taps', async ({ open, server }) => {
  test.setTimeout(600_000);
  const b = await server.building({ units: flats(36) });
  await b.put('/fee-plan', { from: '2027-05', amountPerUnit: 40000 });
  const bills = ['Wages', 'Electricity', 'Lift', 'Water', 'Cleaning'];
  for (const name of bills)
    await b.post('/usual-bills', { name, category: 'other', amount: 90000 });
  const phone = await open(b, { unitsView: 'notebook' });
  // Each job is a sitting of its own, which starts from Home.
  const openApp = () => phone.page.goto('/');

  await tapAll(phone, 'May dues Ready', 'Generate May dues');
  await phone.sees('0 of EGP 14,400');
  for (const round of chunk(countedLabels(33), 9)) {
    await openApp();
    await phone.tab('Units');
    await phone.control('Flat 1 May').hover();
    await phone.page.mouse.wheel(0, ROW_HEIGHT * (round[0] - 1));
    for (const label of round) await phone.tap(`Flat ${label}`, 'checkbox');
    await tapAll(phone, `Collect from ${round.length} units`, `Record ${round.length} payments`);
    for (const label of round)
      expect(await phone.whatsAppFrom(`Receipt for Flat ${label}`)).toMatch(
        new RegExp(`wa.me/${phoneOf(label)}.text=Received with thanks: EGP 400[^]*${LINK.source}`),
      );
    await phone.seesNo('Receipt for');
  }
  await openApp();
  await phone.tap('5 usual bills');
  for (const name of bills) await phone.tap(`Pay 900: ${name}`);
  await expect.poll(async () => (await b.get('')).fundBalance).toBe(33 * 40000 - 5 * 90000);
  await openApp();
  await tapAll(phone, 'Arrears', 'WhatsApp reminders');
  for (const label of ['34', '35', '36'])
    expect(await phone.whatsAppFrom(`Open for Flat ${label}`)).toMatch(
      new RegExp(`${phoneOf(label)}[^]*EGP 400 is outstanding[^]*May dues[^]*${LINK.source}`),
    );
  await phone.sees('3 of 3 opened in WhatsApp');

  expect(phone.taps).toBe(91);
  await expect.poll(async () => Object.keys((await b.get('/sending')).marks)).toHaveLength(33 + 3);
  await openApp();
  await phone.sees('13,200 of EGP 14,400');
  await phone.seesNo('Waiting for you');
});

test('the queue asks for a missing phone, and remembers with no signal', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.post(`/units/${b.ids.B}/households`, {
    role: 'tenant',
    name: 'Rana',
    firstDay: '2027-05-01',
  });
  for (const label of 'ABCD') await b.pay(label, 40000);
  const phone = await open(b);
  await tapAll(phone, '4 receipts to pass on', 'Open for Unit A');
  await phone.type('WhatsApp number', '0100');
  await phone.tap('Save and open');
  await phone.sees('Check the number');
  await phone.type('WhatsApp number', '٠١٠٠٠٠٠٠٠٠١');
  expect(await phone.whatsAppFrom('Save and open')).toContain('wa.me/201000000001?');
  await expect.poll(async () => (await b.units())[0].phone).toBe('+201000000001');

  await goOffline(phone);
  await phone.tap('Open for Unit B');
  await phone.type('WhatsApp number', '01000000002');
  expect(await phone.whatsAppFrom('Save and open')).toMatch(LINK);
  await phone.tap('Open for Unit C');
  expect(await phone.whatsAppFrom('Choose in WhatsApp instead')).toContain('wa.me/?');
  await phone.sees('3 of 4 opened');
  await phone.page.reload();
  await phone.sees('3 of 4 opened');
  await tapAll(phone, 'Skip the rest');
  await phone.sees('They leave this list');
  await tapAll(phone, 'Skip the rest', 'Done');
  await phone.seesNo('to pass on');

  await phone.setOffline(false);
  await expect.poll(async () => (await b.get('/sending')).receipts).toHaveLength(3);
  expect((await b.units())[1]).toMatchObject({
    phone: null,
    tenants: [{ phone: '+201000000002' }],
  });
});

test("a seller's receipt goes to the seller, with no link", async ({ open, server }) => {
  const b = await server.building({ units: flats(1) });
  const { id } = await b.pay(1, 40000, { date: '2027-05-02' });
  await b.post(`/units/${b.ids[1]}/households`, {
    role: 'owner',
    firstDay: '2027-05-05',
    phone: '01000000099',
  });
  const phone = await open(b, { at: `/app/receipt?paymentId=${id}` });
  const message = await phone.whatsAppFrom('Details by WhatsApp');
  expect([message.includes(phoneOf('1')), LINK.test(message)]).toEqual([true, false]);
});

test('a round of reminders reaches a tenant and the owner, and a voided receipt leaves the queue', async ({
  open,
  server,
}) => {
  const b = await server.building({ units: flats(2), openedOn: '2027-04-01' });
  const tenant = { role: 'tenant', name: 'Rana', firstDay: '2027-05-01', phone: '01000000077' };
  await b.post(`/units/${b.ids[1]}/households`, tenant);
  await b.bill('2027-05', 40000);
  await b.post('/charges', {
    unitId: b.ids[1],
    name: 'Roof',
    amount: 300000,
    dueDate: b.today(),
    ownersPay: true,
  });
  const { id } = await b.pay(2, 40000);
  const phone = await open(b);
  await tapAll(phone, 'Skip this summary', 'Arrears', 'WhatsApp reminders');
  const tenants = await phone.whatsAppFrom('Open for Flat 1');
  await phone.sees('1 of 2 opened');
  const owners = await phone.whatsAppFrom('Open for Flat 1');
  expect(tenants).toMatch(/201000000077[^]*EGP 400 is outstanding/);
  expect(owners).toMatch(/201000000001[^]*EGP 3,400 is outstanding.*Roof/);
  expect(owners).toContain('Your tenants owe EGP 400 of this.');
  expect(LINK.exec(tenants)[0]).not.toBe(LINK.exec(owners)[0]);
  await expect.poll(async () => Object.keys((await b.get('/sending')).marks)).toHaveLength(3);

  await phone.page.goto('/app/receipt-queue');
  await phone.sees('Open for Flat 2');
  await phone.page.goto(`/app/receipt?paymentId=${id}`);
  await goOffline(phone);
  await phone.tap('Void payment');
  await phone.giveReason('The wrong flat', 'Void');
  await phone.sees('1 entry to sync');
  await phone.page.goto('/app/receipt-queue');
  await phone.sees('No receipts to pass on');
  await phone.page.goto('/');
  await phone.sees('Record payment');
  await phone.seesNo('Waiting for you');
});

test('invites are opened one after another', async ({ open, server }) => {
  const b = await server.building({ units: flats(2) });
  const { items } = await b.post('/invites/all', { role: 'owner' });
  const phone = await open(b, { at: '/app/members' });
  await phone.tab('Invites');
  await phone.tap('WhatsApp invites');
  for (const [index, { code }] of items.entries())
    expect(await phone.whatsAppFrom(`Open for Flat ${index + 1}`)).toMatch(
      new RegExp(`${phoneOf(`${index + 1}`)}[^]*/join/${code}`),
    );
  await phone.sees('2 of 2 opened');
});

test('a neighbour reads their link and a receipt, until it is revoked or links are off', async ({
  open,
  server,
}) => {
  const b = await server.building({ units: flats(4) });
  await b.bill('2027-04', 40000, { through: '2027-05' });
  await b.pay(1, 40000);
  const admin = await open(b, { at: `/app/unit?unitId=${b.ids[1]}` });
  await admin.tap('Private link');
  const [link] = LINK.exec(await admin.whatsAppFrom('WhatsApp'));

  const neighbour = await open(
    {},
    { at: `${link}?lang=ar`, device: { viewport: { width: 320, height: 640 } } },
  );
  const { page } = neighbour;
  await neighbour.sees('اشتراك مايو');
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  expect((await new AxeBuilder({ page }).options({ preload: false }).analyze()).violations).toEqual(
    [],
  );
  await neighbour.tap('English', 'link');
  await neighbour.tap('Receipt', 'link');
  await neighbour.sees('Valid receipt');
  expect(await page.evaluate(() => document.referrer)).toBe('');

  await admin.tap('Revoke the link');
  await admin.sees('It stops working at once');
  await admin.tap('Revoke the link');
  await admin.sees('The old link no longer works');
  expect((await page.goto(link)).status()).toBe(404);
  expect((await page.goto(LINK.exec(await admin.whatsAppFrom('WhatsApp'))[0])).status()).toBe(200);

  await admin.page.goto('/app/visibility');
  await admin.tap('Private links', 'switch');
  await admin.tap('Turn links off');
  await expect(admin.control('Private links', 'switch')).not.toBeChecked();
  expect((await page.reload()).status()).toBe(404);
  await admin.page.goto('/app/receipt-queue');
  expect(await admin.whatsAppFrom('Open for Flat 1')).not.toMatch(LINK);
});

test("Home lists only what waits, and the group's summary names nobody unless asked", async ({
  open,
  server,
}) => {
  const b = await server.building({ openingFund: 100000, openedOn: '2027-04-01' });
  await b.bill('2027-04', 40000);
  for (const label of 'AB') await b.pay(label, 40000, { date: '2027-04-05' });
  await b.spend(30000, { date: '2027-04-09', category: 'water' });
  await (await b.admit('owner', ['C'])).transfer('C', 40000);
  await b.pay('A', 5000, { cashAccountId: await b.openAccount('Sayed', 'person') });
  const phone = await open(b);
  await phone.sees(
    'Waiting for you',
    'Ready to generate',
    '1 payment waiting',
    '1 receipt to pass on',
    'EGP 50 to take in',
  );
  await phone.reads('Since April,', 'EGP 1,500');

  await phone.tap("April's summary is ready");
  await phone.tab('Text');
  const text = await phone.whatsAppFrom('WhatsApp');
  expect(text).toMatch(
    /end: EGP 1,500\*\nMoney in: EGP 800\nMoney out: EGP 300[^]*Water: EGP 300[^]*2 of 4/,
  );
  expect(text).not.toMatch(/Unit [A-D]|Dina/);
  await phone.tap('Name units that have not paid', 'switch');
  expect(await phone.whatsAppFrom('WhatsApp')).toMatch(/Still to pay:\n- Unit D: EGP 400$/);
  await phone.tab('Picture');
  const { name, bytes } = await downloaded(phone, 'Share', 'group.png');
  expect(name).toBe('Accounts for April 2027 - Jasmine House.png');
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 3 * 358 });
  expect((await sharp(bytes).stats()).entropy).toBeGreaterThan(2);
  await phone.tap('Back');
  await phone.sees('Waiting for you');
  await phone.seesNo('summary is ready');
});

test("a repair's figures go to the group", async ({ open, server }) => {
  const b = await server.building();
  const { id } = await b.post('/collections', {
    name: 'Lift cable',
    total: 400000,
    splitMode: 'equal',
    dueDate: b.today(),
  });
  await b.pay('A', 100000);
  await b.spend(60000, { collectionId: id });
  const phone = await open(b, { at: `/app/collection?collectionId=${id}` });
  await tapAll(phone, "The repair's account", "For the building's group");
  await phone.tab('Text');
  expect(await phone.whatsAppFrom('WhatsApp')).toMatch(
    /Lift cable[^]*of EGP 4,000: EGP 1,000[^]*EGP 600[^]*EGP 400[^]*EGP 3,000[^]*1 of 4. Thank you.$/,
  );
});

test("a round's receipts and the month's slips come several to a page, as PDF files", async ({
  open,
  server,
}) => {
  const b = await server.building({ units: flats(17) });
  await b.bill('2027-04', 40000, { through: '2027-06' });
  await (await b.admit('owner', [17])).transfer(17, 500000);
  await b.pay(16, 100, { date: '2027-05-09' });
  await b.post('/payments/batch', {
    payments: countedLabels(6).map((label) => b.payment(label, 80000)),
  });
  const phone = await open(b, { at: '/app/receipt-queue', unitsView: 'notebook' });
  await phone.tap("Print a round's receipts");
  const fetched = () =>
    performance
      .getEntriesByType('resource')
      .map(({ name }) => name)
      .join();
  expect(await phone.page.evaluate(fetched)).not.toContain('takumi');
  const receipts = await shared(phone, 'round');
  expect([receipts.pages, receipts.text.match(/B-2027-\d+/g).length]).toEqual([1, 6]);
  expect(receipts.name).toBe('Receipts - 10 May 2027 - Jasmine House.pdf');
  expect((await printed(phone, 'round-printed')).pages).toBe(1);

  await phone.page.goto('/app/dues-month?period=2027-05');
  await phone.tap('Dues slips');
  const slips = await shared(phone, 'dues-slips');
  expect([slips.pages, slips.text.match(/EGP\s\d+/g)]).toEqual([
    1,
    [...Array(9).fill(800), 799].map((sum) => expect.stringMatching(`${sum}`)),
  ]);

  await phone.page.goto('/app/units');
  await phone.tap('Print');
  const { text } = await shared(phone, 'notebook-totals');
  expect(text).toContain('Month Collected Left to pay');
  expect(text).toMatch(/April 2027\sEGP\s2,401\sEGP\s4,399/);
  expect(text).not.toMatch(/\b16\b/);
  await phone.tap('List each unit', 'switch');
  await phone.page.reload();
  await phone.tap('Print');
  expect((await shared(phone, 'notebook-named')).text).toMatch(/\b16\b/);
});

test('a browser that wants a fresh tap to share a file is given one', async ({ open, server }) => {
  const b = await server.building();
  const phone = await open(b, {
    at: `/app/receipt?paymentId=${(await b.pay('A', 500, { note: '🙏 <b>&amp;' })).id}`,
    device: { hasTouch: true },
  });
  expect((await shared(phone, 'odd-note')).text).toContain('<b>&amp;');
  await phone.page.evaluate(() => {
    window.offered = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      if (window.offered.push(files[0].type) === 1) throw new DOMException('', 'NotAllowedError');
    };
  });
  await phone.tap('Share PDF');
  await phone.sees('The file is ready');
  await phone.tap('Share');
  await expect
    .poll(() => phone.page.evaluate(() => window.offered))
    .toEqual(Array(2).fill('application/pdf'));
});
