import { periodsBetween } from '@sullam/ledger';
import { range, sum } from 'es-toolkit';
import { signUp, test } from './support/test.js';

const monthName = (period) =>
  new Date(period).toLocaleString('en', { month: 'long', timeZone: 'UTC' });
const pounds = (amount) => `EGP ${amount.toLocaleString('en')}`;

test('a treasurer moves 27 units over from paper in May, and keeps the books for a year', async ({
  open,
  server,
}) => {
  test.setTimeout(600_000);
  const debts = range(27).map((i) => (i % 9 === 8 ? 1500 : 0));
  const phone = await open();
  await signUp(phone, server, 'Hala');
  await phone.tap('Create building');
  await phone.type('Building name', 'Nile View');
  await phone.sees("On 1 May, before May's dues and payments.");
  await phone.type('Cash in the fund then', '١٢٬٠٠٠');
  await phone.tap('Next');
  await phone.tap('Paste or import a list');
  await phone.type(
    'Paste the rows here',
    ['الشقة\tالمتأخرات', ...debts.map((debt, i) => `${i + 1}\t${debt || '-'}`)].join('\n'),
  );
  await phone.tap('Add 27 units');
  await phone.tap('Create building');
  for (const step of ['Trial', 'Subscribe', 'Succeed', 'Done']) await phone.tap(step);

  // Everyone pays all they owe each month, except flat 27, which never pays.
  for (const period of periodsBetween('2027-05', '2028-04')) {
    server.clock.moveTo(`${period}-10`);
    await phone.page.goto('/');
    await phone.sees(`${monthName(period)} not billed yet`);
    await phone.tap(`${monthName(period)} dues Ready`);
    if (period === '2027-05') await phone.type('Amount per unit', '400');
    await phone.tap(`Generate ${monthName(period)} dues`);
    await phone.tap('New expense');
    await phone.type('Amount', '7,000');
    await phone.choose('Security');
    await phone.tap('Save expense');
    await phone.sees('0 of EGP 10,800');
    await phone.tab('Units');
    await phone.tab('Notebook');
    for (const flat of range(1, 27))
      await phone.page.getByLabel(`Flat \u2068${flat}\u2069`, { exact: true }).click();
    await phone.tap('Collect from 26 units');
    await phone.tap('Record 26 payments');
    await phone.sees('Payments recorded');
  }

  await phone.tab('Home');
  await phone.reads(
    'Fund balance',
    pounds(12_000 + sum(debts.slice(0, 26)) + 12 * (26 * 400 - 7000)),
  );
  await phone.reads('Arrears', pounds(1500 + 12 * 400));
  await phone.tab('Reports');
  await phone.tab('Year');
  await phone.tap('Before 2028');
  await phone.sees(
    pounds(15_000 + 8 * 3400),
    'Arrears on 31 December 2027',
    pounds(1500 + 8 * 400),
  );
});

test('a manager bills nine buildings in KWD, led by the picker', async ({ open, server }) => {
  const person = await server.signIn('Fahad');
  for (const tower of range(1, 10)) {
    const b = await server.building({
      admin: person,
      name: `Tower ${tower}`,
      currency: 'KWD',
      timeZone: 'Asia/Kuwait',
    });
    await b.post('/dues', {
      period: '2026-06',
      through: '2027-04',
      total: 100_000 + tower,
      splitMode: 'area',
    });
  }
  const phone = await open({ person });
  for (const tower of range(1, 10)) {
    await phone.reads(`Tower ${tower}`, 'May not billed yet');
    await phone.tap(`Tower ${tower}`);
    await phone.tap('May dues Ready');
    await phone.tap('Generate May dues');
    await phone.sees(`0 of KWD 100.00${tower}`);
    await phone.tap('Record payment');
    await phone.choose('Unit D');
    await phone.sees('Covers: June 2026 to May dues');
    await phone.tap('Save payment');
    await phone.sees('Receipt B-2027-0001');
    await phone.tap(`Tower ${tower}: switch`);
    await phone.control('Tower 1').hover();
    await phone.page.mouse.wheel(0, 60 * tower);
  }
  await phone.seesNo('not billed yet');
  await phone.reads('Tower 9', 'KWD 200.016');
});

test("a tenant who moves in mid-year sees the debt, and not the last tenant's receipts", async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-01', 50000, { through: '2027-05' });
  await b.pay('B', 150000, { date: '2027-03-02', payerName: 'The last tenant' });
  const phone = await open(await b.admit('resident', ['B'], { movedInOn: '2027-05-01' }));
  await phone.reads('Unit B', 'EGP 1,000', '2 months, since April');
  await phone.sees('Before you moved in', 'Still unpaid: April');
  await phone.tap('Payments and receipts');
  await phone.sees('No payments yet');
  await phone.tap('Record payment');
  await phone.sees('Covers: Old balance · May dues');
});

test("an owner of two flats sees each apart, and one's credit never pays the other's debt", async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2026-06', 50000, { through: '2027-05' });
  await Promise.all([b.pay('A', 700000), b.pay('C', 550000)]);
  const phone = await open(await b.admit('owner', ['A', 'C']));
  await phone.reads('Unit A', 'Your credit', 'EGP 1,000');
  await phone.reads('Unit C', 'You owe', 'EGP 500');
  await phone.seesNo('Arrears');
  await phone.tap('I have paid');
  await phone.choose('Unit C');
  await phone.attachPhoto();
  await phone.tap('Send to the treasurer');
  await phone.tap('Payment 10 May Awaiting');
  await phone.tap('Withdraw payment');
  await phone.sees('no longer be asked');
  await phone.tap('Withdraw payment');
  await phone.sees('Withdrawn');
});
