import { goOffline, openRefused } from './support/offline.js';
import { printed } from './support/pdf.js';
import { expect, test } from './support/test.js';
import { wordsIn } from './support/tour.js';

/** A fund that ended 2026 at 72,480, after an expense of 22,400 in May. */
async function secondYear(server, details) {
  const b = await server.building({ openingFund: 9_388_000, openedOn: '2026-03-01', ...details });
  await b.bill('2026-12', 50_000, { through: '2027-01' });
  await b.pay('A', 100_000, { date: '2026-12-03' });
  const pump = await b.spend(2_240_000, { date: '2026-05-12', vendor: 'New pump' });
  const lift = { name: 'Lift', total: 800_000, splitMode: 'equal', dueDate: '2027-02-01' };
  const { id: collectionId } = await b.post('/collections', lift);
  await b.pay('B', 300_000);
  await b.post('/incomes', { amount: 70_050, source: 'Roof sign', date: b.today() });
  await b.spend(90_000, { category: 'elevator', vendor: 'Nile Lifts', collectionId });
  return { b, pump };
}

test('Reports open on how the fund moved, and each figure leads to its entries', async ({
  open,
  server,
}) => {
  const { b } = await secondYear(server);
  const phone = await open(b, { at: '/app/reports' });
  await phone.sees('May 2027', 'has grown by');
  await phone.tab('Year');
  await phone.sees(
    'has grown by',
    '2,800.50',
    'From 72,480 to 75,280.50. In 2026 it fell by 21,400.',
  );
  await phone.seesNo('Refunds');
  await phone.reads('Dues and charges', '1,000.00');
  const behind = {
    'For repairs': 'B-2027-0002',
    'Roof sign': 'EGP 700.50',
    Elevator: 'Nile Lifts',
  };
  for (const [figure, entry] of Object.entries(behind)) {
    await phone.tap(figure);
    await phone.sees('Total for 2027', entry);
    await phone.tap('Back');
  }
  await phone.tab('Month');
  await phone.tap('Export PDF');
  expect((await printed(phone, 'month-building')).text).not.toContain('Basem');
  await phone.choose("Treasurer's copy");
  expect((await printed(phone, 'month-treasurer')).text).toMatch(
    /B-2027-0002 Unit B · Basem 3,000/,
  );
  await phone.page.goto('/app/reports?period=2026');
  await phone.sees('The fund fell by');
  await expect(phone.control('Before 2026')).toBeDisabled();
});

test('a member with expenses hidden gets a report that adds up, on paper too', async ({
  open,
  server,
}) => {
  const { b } = await secondYear(server);
  await b.patch('/visibility/owner', { showAllExpenses: false });
  const phone = await open(await b.admit('owner', ['C']), { at: '/app/reports' });
  await phone.sees('Money in', '3,700.50');
  for (const words of ['Roof sign', 'Other income', 'Annual meeting']) await phone.seesNo(words);
  await phone.tap('Export PDF');
  expect((await printed(phone, 'hidden-expenses')).text).toMatch(
    /\+ Money in EGP 3,700.50 − Expenses/,
  );
});

test("a budget starts from last year, becomes the fee, and is in the meeting's PDF", async ({
  open,
  server,
}) => {
  const { b } = await secondYear(server);
  const phone = await open(b, { at: '/app/reports' });
  await phone.tap('Budget');
  await phone.tap('Draft it');
  await expect(phone.field('Repairs')).toHaveValue('22400');
  await phone.type('Elevator', '600');
  await phone.type('Reserve', '2000');
  await phone.sees('EGP 521');
  await phone.tap('Save');
  await phone.tap('Make it the fee');
  await phone.tap('Change the fee');
  await phone.sees('In the fee plan');
  expect(await b.get('/fee-plan')).toMatchObject({ from: '2027-05', amountPerUnit: 52_100 });
  await phone.tap('Back');
  await phone.tab('Year');
  await phone.sees('Against the budget', '900 of 23,000', 'Elevator, 300 over');

  await b.post('/unit-types', { name: 'Shop', factor: 2, unitIds: [b.ids.D] });
  await b.patch('/budgets/2028', { spending: { water: 6_000_000 } });
  await phone.tap('Annual meeting');
  const { text } = await printed(phone, 'meeting');
  for (const line of [
    '2027 2026 Budget',
    'Expenses 900.00 22,400 23,000',
    'Lift 8,000 2,000 900 1,100',
    'EGP 1,000',
    'Shop EGP 2,000',
    'Auditor',
  ])
    expect(text).toContain(line);
  expect(text).not.toContain('Basem');
  await phone.choose("Treasurer's copy");
  expect((await printed(phone, 'meeting-treasurer')).text).toContain(
    'Basem Owes 500 2,500 3,000 0',
  );

  server.clock.moveTo('2028-01-20');
  await phone.page.goto('/app/reports');
  await phone.sees('January 2028', 'The accounts of 2027');
});

test('a past year asks before it changes, and once closed waits to be reopened', async ({
  open,
  server,
}) => {
  const { b, pump } = await secondYear(server);
  const closing = async () => (await b.get('/reports/2026')).closingBalance;
  const phone = await open(b);
  async function voidPump() {
    await phone.page.goto(`/app/expense?expenseId=${pump.id}`);
    await phone.tap('Void expense');
    await phone.giveReason('Entered twice', 'Void');
  }
  await voidPump();
  await phone.sees('closing balance of 2026 from EGP 72,480 to EGP 94,880');
  await phone.tap('Cancel');
  await phone.sees('Nothing was saved');

  await phone.page.goto('/');
  await phone.sees('2026 has ended');
  await phone.tap('Close the books');
  await phone.sees('EGP 72,480');
  await phone.tap('Close through 31 December 2026');
  await phone.sees('Saved');
  await phone.seesNo('2026 has ended');
  await voidPump();
  await phone.sees('The books are closed through 31 December 2026');
  expect(await closing()).toBe(7_248_000);
  await phone.page.goto('/app/budget?year=2026');
  await phone.sees('No budget for 2026');
  await phone.seesNo('Draft it');

  await phone.page.goto('/app/close-books');
  await phone.tap('Reopen the books');
  await phone.giveReason('The pump was entered twice', 'Reopen');
  await phone.sees('Saved');
  await voidPump();
  await phone.tap('Change it');
  await expect.poll(closing).toBe(9_488_000);
});

test('an entry queued for a day since closed is dated today in one tap', async ({
  open,
  server,
}) => {
  const { b } = await secondYear(server);
  const phone = await open(b);
  await goOffline(phone);
  await phone.tap('New expense');
  await phone.type('Amount', '250');
  await phone.choose('Cleaning');
  await phone.pickDay('Date', '3 May 2027');
  await phone.tap('Save expense');
  await b.post('/closings', { through: '2027-05-09' });
  await openRefused(phone);
  await phone.sees('The books are closed through 9 May');
  await phone.tap('Date it today');
  await phone.sees('Everything is saved');
  expect((await b.get('/expenses')).items[0]).toMatchObject({ date: b.today(), amount: 25_000 });
});

test('a treasurer hands over, and the successor accepts in the app', async ({ open, server }) => {
  const { b } = await secondYear(server);
  const heir = await b.admit('owner', ['B'], { name: 'Basem' });
  const phone = await open(b, { at: '/app/preferences' });
  await phone.tap('Hand over');
  await phone.tap('Start a handover');
  await phone.type('Found in', '75260.5');
  await phone.tap('Continue');
  await phone.tap('Continue');
  await phone.sees('Choose who takes over');
  await phone.choose('Basem');
  await phone.tap('Continue');
  await expect(phone.control('Owner', 'radio')).toBeChecked();
  await phone.choose('Auditor');
  await b.spend(1000);
  await phone.sees('Check your count', 'EGP 10 short');
  await phone.tap('Continue');
  await phone.tap('Continue');
  await phone.tap('Make the record');
  await phone.sees('Awaiting acceptance');
  const { text } = await printed(phone, 'handover');
  for (const line of [
    'B-2027-0002',
    '10 short 75,260.50',
    'Carim Owes 3,000',
    'Lift 8,000',
    'Hala',
  ])
    expect(text).toContain(line);

  const second = await open(heir);
  await second.tap('Handover record');
  await second.tap('Accept');
  await second.sees('a fund of EGP 75,260.50');
  await second.tap('Accept');
  await second.sees('You are now a treasurer');
  await second.page.goto('/app/handover');
  await second.sees('Accepted on 10 May');
  expect([(await b.get('')).role, (await heir.get('')).role]).toEqual(['auditor', 'admin']);
});

test("the year, month names and the Hijri date are the building's own", async ({
  open,
  server,
}) => {
  const { b } = await secondYear(server, { country: 'JO' });
  const phone = await open(b, { at: '/app/building-details' });
  await phone.pick('The year starts in', 'July');
  await phone.tap('Add the Hijri date', 'switch');
  await phone.tap('Save');
  await phone.tab('Reports');
  await phone.tab('Year');
  await phone.sees('July 2026 to June 2027', 'In 2025/2026 it fell by 22,400');
  const at = `/app/receipt?paymentId=${(await b.pay('C', 500)).id}`;
  const arabic = await open(b, { language: 'ar', digits: 'arabic', at });
  await arabic.sees('١٠ أيار ٢٠٢٧ الموافق ٤ ذو الحجة ١٤٤٨ هـ');
  await b.patch('', { monthNames: 'algerian' });
  await arabic.sees('١٠ ماي ٢٠٢٧');

  const t = wordsIn('ar');
  const print = async (name) =>
    (await printed(arabic, name, t('documents.print'))).paper.locator('body');
  await b.patch('/budgets/2027', { spending: { water: 4_800_000 }, reserve: 240_000 });
  await b.spend(85_000, { owedTo: 'سامي' });
  await arabic.page.goto('/app/reports');
  await arabic.tap(t('meeting.title'));
  await arabic.choose(t('reports.copy.treasurer'));
  await expect(await print('meeting-ar')).toContainText(/جويلية[^]*١٬٠٥٠/);
  await b.post('/handovers', {
    successorId: (await b.admit('owner', ['B'])).building.membershipId,
    counts: [{ cashAccountId: b.id, counted: 7_500_000 }],
  });
  await arabic.page.goto('/app/handover');
  await expect(await print('handover-ar')).toContainText('١٠ ماي ٢٠٢٧ الموافق');
});

test("a manager's picker puts what needs attention first, and totals by currency", async ({
  open,
  server,
}) => {
  const calm = await server.building({ name: 'Acacia' });
  const admin = calm.person;
  const late = await server.building({ admin, name: 'Birch' });
  await server.building({ admin, name: 'Cedar', currency: 'KWD', openingFund: 7500 });
  for (const b of [calm, late]) await b.bill('2027-05', 50_000);
  for (const label of 'ABCD') await calm.pay(label, 50_000);
  await late.pay('A', 50_000);
  const phone = await open(calm, { at: '/app/building-picker' });
  await phone.reads('Birch', 'Arrears EGP 1,500', '25% collected');
  await phone.sees('The funds of 2 buildings', 'EGP 2,500', '62% collected', 'KWD 7.500');
  const topOf = async (name) => (await phone.control(name).boundingBox()).y;
  expect(await topOf('Cedar')).toBeLessThan(await topOf('Birch'));
  expect(await topOf('Birch')).toBeLessThan(await topOf('Acacia'));
});
