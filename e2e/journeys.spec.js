import { periodsBetween } from '@sullam/ledger';
import { range, sum } from 'es-toolkit';
import {
  SUBSCRIBE,
  billingMonthly,
  invited,
  sendAndConfirm,
  switchOnAutomaticDues,
  tapAll,
  turnTo,
} from './support/routines.js';
import { signUp, test } from './support/test.js';

test.describe.configure({ timeout: 600_000 });

const YEAR = periodsBetween('2027-05', '2028-04');
const monthName = (period) =>
  new Date(period).toLocaleString('en', { month: 'long', timeZone: 'UTC' });
const pounds = (amount) => `EGP ${amount.toLocaleString('en')}`;

test('a treasurer moves 27 units over from paper in May, and keeps the books for a year', async ({
  open,
  server,
}) => {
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
  await tapAll(phone, ...SUBSCRIBE);

  // Everyone pays all they owe each month, except flat 27, which never pays.
  for (const period of YEAR) {
    await turnTo(period, server, phone);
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
  await phone.reads('Closing balance', (15_000 + 8 * 3400).toLocaleString('en'));
  await phone.sees('Arrears on 31 December 2027', (1500 + 8 * 400).toLocaleString('en'));
});

test('a manager sets up nine buildings in KWD, and lets them bill themselves for a year', async ({
  open,
  server,
}) => {
  const phone = await open();
  await signUp(phone, server, 'Fahad');
  for (const tower of range(1, 10)) {
    await phone.tap('Create building');
    await phone.type('Building name', `Tower ${tower}`);
    await phone.pick('Country', 'Kuwait');
    await phone.reads('Time zone', 'Kuwait time');
    await tapAll(phone, 'Next', 'Number them');
    await phone.type('Number of units', '3');
    await tapAll(phone, 'Add 3 units', 'Create building', ...SUBSCRIBE, 'May dues Ready');
    await phone.choose('Equally');
    await phone.type('Total', `100.00${tower}`);
    await phone.tap('Generate May dues');
    await phone.sees(`0 of KWD 100.00${tower}`);
    await switchOnAutomaticDues(phone);
    await phone.tap(`Tower ${tower}: switch`);
  }

  for (const period of YEAR.slice(1)) await turnTo(period, server, phone);
  await phone.tap('Record payment');
  await phone.sees('Owes 400.044');
  await phone.choose('Flat 1');
  await phone.sees('Covers: May 2027 to April dues');
  await phone.tap('Save payment');
  await phone.sees('Receipt B-2028-0001');
  // Of each month's 100.009, flat 1 owes the odd fils: 33.337, against 33.336.
  await phone.reads('Arrears', 'KWD 800.064');
  await phone.tap('Tower 9: switch');
  await phone.reads('Tower 9', 'KWD 400.044');
  await phone.seesNo('not billed yet');
  await phone.tap('Tower 1');
  await phone.reads('Arrears', 'KWD 1,200.012');
});

test('a tenant who moves in mid-year owes from that month, and sees nothing of the last tenant', async ({
  open,
  server,
}) => {
  const admin = await billingMonthly(open, server);
  await turnTo('2027-08', server, admin);
  await admin.tap('Record payment');
  await admin.sees('Owes 2,000');
  await admin.choose('Unit B');
  await admin.type('Paid by', 'The last tenant');
  await admin.tap('Save payment');
  await admin.sees('Receipt B-2027-0001');

  await turnTo('2027-10', server, admin);
  const tenant = await invited(admin, 'Resident', ['B Basem'], { open, server });
  await tenant.reads('Unit B', 'EGP 500', '1 month, since October');
  await tenant.seesNo('September');
  await tenant.tap('Payments and receipts');
  await tenant.sees('No payments yet');

  for (const period of YEAR.slice(6)) {
    await turnTo(period, server, admin, tenant);
    await tenant.sees('You owe', `${monthName(period)} dues`);
    await tenant.tap('I have paid');
    const isFirst = period === '2027-11';
    await tenant.type('Amount', isFirst ? '1000' : '500');
    await tenant.sees(`Covers: ${isFirst ? 'October and ' : ''}${monthName(period)} dues`);
    await sendAndConfirm(tenant, admin);
    await tenant.sees(`Paid through ${monthName(period)}`);
  }
  // September was before her time, and stays the owner's to pay.
  await admin.reads('Fund balance', pounds(11 * 500));
  await tenant.tap('Payments and receipts');
  await tenant.sees('B-2028-0007', 'B-2027-0002');
  await tenant.seesNo('B-2027-0001');
});

test("an owner of two flats sees each apart, and one's credit never pays the other's debt", async ({
  open,
  server,
}) => {
  const admin = await billingMonthly(open, server);
  const owner = await invited(admin, 'Owner', ['A Amal', 'C Carim'], { open, server });
  for (const [unit, ahead, credit] of [
    ['Unit A', '12 mo', 6000],
    ['Unit C', '6 mo', 3000],
  ]) {
    await owner.tap('I have paid');
    if (unit === 'Unit A') await owner.tap('For one unit only');
    await owner.choose(unit);
    await owner.choose(ahead);
    await sendAndConfirm(owner, admin);
    await owner.reads(unit, 'Your credit', pounds(credit));
  }

  await turnTo('2028-04', server, owner);
  await owner.reads('Unit A', 'Your credit', 'EGP 500');
  await owner.reads('Unit C', 'You owe', 'EGP 2,500');
  await owner.seesNo('Arrears');
  await owner.tap('I have paid');
  await owner.choose('Unit C');
  await owner.attachPhoto();
  await tapAll(owner, 'Send to the treasurer', 'Payment 10 April Awaiting', 'Withdraw payment');
  await owner.sees('no longer be asked');
  await owner.tap('Withdraw payment');
  await owner.sees('Withdrawn');
});
