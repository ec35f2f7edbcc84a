import { billedIn, withPlan } from './support/billing.js';
import { tapAll } from './support/routines.js';
import { expect, test } from './support/test.js';

const because = { reason: 'A slip' };

test("a fifth unit joins a total of 2,000 at 500, on its month's due date, and asks about later months", async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.post('/dues', {
    period: '2027-05',
    total: 200_000,
    splitMode: 'equal',
    dueDate: '2027-05-25',
  });
  await b.put('/dues/automatic', { enabled: true });
  await b.post('/units', { label: 'E' });
  const phone = await open(b);
  await phone.sees('1 unit is not billed for May.');
  await phone.tap('Bill');
  await expect(phone.field('Amount for Unit E')).toHaveValue('500');
  await phone.reads('Due date', '25 May');
  await expect(phone.control('Generate May dues')).toBeDisabled();
  await phone.choose('From now on');
  await phone.sees('Later dues come to EGP 2,500 in all.');
  await phone.tap('Generate May dues');
  await phone.sees('1 charge created');
  expect((await b.statuses()).E).toBe('upcoming');
  server.clock.moveTo('2027-06-01');
  expect(await billedIn(b, '2027-06')).toEqual(Array(5).fill(500));
});

async function withWaiverAndArchived(b) {
  await b.post(`/charges/${(await b.chargeOf('B', '2027-05')).id}/waivers`, {
    amount: 10000,
    ...because,
  });
  await b.patch(`/units/${b.ids.D}`, { archived: true });
  return b;
}

test('a void says what it would drop, and a correction keeps it all', async ({ open, server }) => {
  const b = await withWaiverAndArchived(await withPlan(server));
  await b.pay('A', 50000);
  const phone = await open(b, { at: '/app/dues-month?period=2027-05' });
  await phone.tap('Void');
  await phone.sees('The waivers of Unit B are dropped too.', 'cannot be billed again: Unit D.');
  await tapAll(phone, 'Cancel', 'Correct');
  await expect(phone.control('Save the correction')).toBeDisabled();
  await phone.type('Amount per unit', '400');
  await phone.tap('Unit C', 'checkbox');
  await phone.sees('Was 2,000', 'EGP 1,300');
  await phone.tap('Save the correction');
  await phone.sees('Give a reason for the correction.');
  await phone.giveReason('The lift was out', 'Save the correction');
  await expect.poll(b.balances).toEqual({ A: 10000, B: -30000, C: 0, D: -50000 });
  expect((await b.get('/fee-plan')).next.total).toBe(150_000);
});

test('correcting the month that made the plan corrects the plan, and its due date can move', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 500_000);
  const phone = await open(b, { at: '/app/correct-dues?period=2027-05' });
  await phone.type('Amount per unit', '500');
  await phone.pickDay('Due date', '20 May 2027');
  await phone.giveReason('One zero too many', 'Save the correction');
  await expect
    .poll(() => b.get('/fee-plan'))
    .toMatchObject({ amountPerUnit: 50000, next: { total: 200_000 } });
  expect(await b.chargeOf('A', '2027-05')).toMatchObject({ amount: 50000, dueDate: '2027-05-20' });
});

test('a voided earlier month shows on Home, and is generated again as it was', async ({
  open,
  server,
}) => {
  const b = await server.building({ openedOn: '2027-03-01' });
  await b.bill('2027-03', 30000);
  await b.bill('2027-04', 35000, {
    once: true,
    overrides: { [b.ids.A]: 70000 },
    dueDate: '2027-04-15',
  });
  await b.bill('2027-05', 50000);
  await b.post('/dues/2027-04/void', because);
  await b.post('/units', { label: 'E' });
  const phone = await open(b);
  await phone.sees('April dues were voided, and not billed again.');
  await phone.tap('Generate again');
  await phone.sees('Left out: Unit E.');
  await phone.reads('Due date', '15 April');
  await phone.tap('Generate April dues');
  await phone.sees('4 charges created');
  await phone.seesNo('were voided');
  expect(await billedIn(b, '2027-04')).toEqual([700, 350, 350, 350]);
});

test('a month that the opening figures hold is billed only after a warning', async ({
  open,
  server,
}) => {
  const b = await server.building({ openedOn: '2027-05-08', openingFund: 100_000, dueDay: 15 });
  const phone = await open(b, { at: '/app/dues?period=2027-05' });
  await phone.sees('The opening figures of 8 May already include May.');
  await phone.type('Amount per unit', '500');
  await tapAll(phone, 'Generate May dues', 'Cancel');
  expect(await billedIn(b, '2027-05')).toEqual([]);
  await tapAll(phone, 'Generate May dues', 'Bill it anyway');
  await phone.sees('4 charges created');
});

test('a unit that was never billed is neither paid nor missing', async ({ open, server }) => {
  const b = await server.building();
  await b.bill('2027-05', 50000, { unitIds: [b.ids.A, b.ids.B, b.ids.C] });
  for (const label of 'ABC') await b.pay(label, 50000);
  const phone = await open(b);
  await phone.reads('May dues', 'Paid 3', 'Not billed 1');
  await phone.tab('Units');
  await phone.sees('Paid 3');
  await phone.reads('D Dina', 'Not billed');
  await phone.page.goto('/app/dues-month?period=2027-05');
  await phone.sees('All paid', 'Not billed: Unit D.');
  await phone.seesNo('missing');
});

test('archiving offers to void the dues billed ahead, and the unit is marked and left out of totals', async ({
  open,
  server,
}) => {
  const b = await withPlan(server);
  await b.post('/dues', { period: '2027-06', through: '2027-07' });
  await b.pay('D', 50000);
  await b.admit('owner', ['C', 'D']);
  const phone = await open(b, { at: '/app/unit-directory' });
  await tapAll(phone, 'D Dina', 'Archive unit');
  await phone.sees('June and July · EGP 1,000');
  await phone.tap('Archive unit');
  await phone.reads('D Dina', 'Archived');
  await phone.sees('3 units · 250 m²');
  await phone.page.goto('/app/members');
  await phone.sees('Owner · Unit C');
  await phone.seesNo('Unit D');
  server.clock.moveTo('2027-07-02');
  expect((await b.balances()).D).toBe(0);
});
