import { workbookOf } from '../dev/harness/workbook.js';
import { tapAll } from './support/routines.js';
import { expect, test } from './support/test.js';

const unitsOf = async (b, ...names) =>
  (await b.get('/units')).items.map((unit) =>
    ['label', ...names].map((name) => unit[name]).join(' '),
  );

const GRID = {
  Notes: [['The lift man comes on Sundays']],
  2026: [
    ['Flat', 'Name', 'Fee', 'Nov', 'Dec'],
    [1, 'Mona Aziz', 250, null, '✓'],
    [2, 'Sami Haddad', 250, 'paid', 'paid'],
  ],
  2027: [
    ['Flat', 'Name', 'Fee', 'Jan', 'Feb', 'Mar', 'Apr', 'May'],
    [1, 'Mona Aziz', 300, '✓', '✓', '✓', '✓'],
    [2, 'Sami Haddad', 300, 900],
    ['Shop 1', 'Nour Pharmacy', 600, 3000],
    ['Total', null, 1200],
  ],
};

test('a workbook of months sets up a building: its debts, fee plan and first dues', async ({
  open,
  server,
}) => {
  const person = await server.signIn('Hala');
  const phone = await open({ person }, { at: '/app/building-setup' });
  await phone.type('Building name', 'Nile Tower');
  await phone.type('Cash in the fund then', '850');
  await phone.choose('In deficit');
  await tapAll(phone, 'Next', 'Paste or import a list');
  await phone.attach('Choose an Excel or CSV file', 'dues.xlsx', workbookOf(GRID));
  await phone.sees('Read the years together', '1 row skipped');
  await phone.pick('Last month that counts', 'April');
  await phone.sees('3 units · Opening debts EGP 550 · Opening credit EGP 600');
  await phone.tap('Add 3 units');
  await phone.sees('as of 1 May', 'The fee is EGP 300 a month, from May.');
  await phone.tap('Create building');

  await phone.reads('Fund balance', '−EGP 850');
  await phone.sees('First dues: May', '3 units · EGP 1,200');
  await phone.seesNo('Waiting for you');
  await phone.tap('Bill now');
  await phone.sees('3 charges created');
  await phone.seesNo('First dues');

  const b = person.in((await person.get('/buildings')).items[0]);
  expect(await unitsOf(b, 'balance')).toEqual(['1 -55000', '2 -60000', 'Shop 1 0']);
  expect((await b.get('/units')).items[0].since).toMatch(/^2026-11/);
  expect((await b.get('/fee-plan')).types).toMatchObject([{ name: 'Shop', factor: 2 }]);
});

test('a grid of half-years makes a half-yearly plan, from after the half that it holds', async ({
  open,
  server,
}) => {
  const person = await server.signIn('Hala');
  const phone = await open({ person }, { at: '/app/building-setup' });
  await phone.type('Building name', 'Olaya Court');
  await tapAll(phone, 'Next', 'Paste or import a list');
  await phone.type('Paste the rows here', 'Flat,Fee,Jul 2026,Jan 2027\n1,1500,paid,\n2,1500,,');
  await phone.tap('Add 2 units');
  await phone.sees('Opening debts EGP 4,500', 'from July.');
  await phone.tap('Create building');
  await phone.sees('Left to set up');
  const b = person.in((await person.get('/buildings')).items[0]);
  expect(await b.get('/fee-plan')).toMatchObject({ from: '2027-07', cycleMonths: 6 });
});

test('a typed fee and its cycle become the plan, and keep their sum in another currency', async ({
  open,
  server,
}) => {
  const phone = await open({ person: await server.signIn('Hala') }, { at: '/app/building-setup' });
  await phone.type('Building name', 'Salmiya Tower');
  await phone.type('Fee for a flat,', '30');
  await phone.tap('Not monthly?');
  await phone.choose('a quarter');
  await phone.pick('Currency', 'Kuwaiti Dinar');
  await tapAll(phone, 'Next', 'Number them', 'Add 12 units');
  await phone.sees('Flat 1');
  await phone.page.reload();
  await phone.sees('What you had typed is back');
  await tapAll(phone, 'Next', 'Create building');
  await phone.sees('First dues: May, June and July', '12 units · KWD 360');
  expect(await phone.page.evaluate(() => Object.keys(localStorage).join())).not.toMatch('draft');
});

test('offline, a pasted list is asked about, mended and remapped before it is saved', async ({
  open,
  server,
}) => {
  const b = await server.building({ units: [] });
  const phone = await open(b, { at: '/app/units' });
  await tapAll(phone, 'Add units', 'Paste or import a list');
  await phone.setOffline(true);
  await phone.attach('Choose an Excel or CSV file', 'old.csv', Buffer.from([0xd4, 0xde, 0xc9]));
  await phone.sees('not UTF-8', 'Pick the Excel workbook itself');
  await phone.attach('Choose an Excel or CSV file', 'dues.xlsx', workbookOf(GRID));
  await phone.sees('Opening a workbook needs a connection');

  await phone.type('Paste the rows here', 'Flat\tLeft over\n1\t1.500\n2\t20\n3\tsome');
  await phone.sees('Figures left out: Left over.');
  await phone.tap('Change');
  await phone.page.getByLabel('Left over').selectOption('balance');
  await phone.sees('Does Flat 2 owe 20, or have 20 in credit?');
  await expect(phone.control('Add units')).toBeDisabled();
  await phone.choose('Owes 20');
  await phone.type('Line 2', '1500');
  await phone.tap('Correct it');
  await phone.sees('3 units · Opening debts EGP 1,520');
  await phone.tap('Add 3 units');
  await phone.sees('such cells count for nothing');
  await tapAll(phone, 'Continue', 'Save');
  await phone.setOffline(false);
  await expect.poll(() => unitsOf(b, 'balance')).toEqual(['1 -150000', '2 -2000', '3 0']);
});

test('a second import shows each change, and a new unit goes where its label belongs', async ({
  open,
  server,
}) => {
  const units = [{ label: '23', ownerName: 'Mona', openingBalance: -5000 }, { label: '24' }];
  const b = await server.building({ units });
  const phone = await open(b, { at: '/app/units' });
  await tapAll(phone, 'Add units', 'Paste or import a list');
  await phone.type('Paste the rows here', 'Flat,Owner,Debt\n23,,80\n24,Sami,\n23A,Rania,');
  await phone.sees('Balance: Owes 80 (before: Owes 50)', 'Owner: Sami');
  await phone.setOffline(true);
  await tapAll(phone, 'Add 1 unit · Update 2 units', 'Save');
  await phone.giveReason('From the old notebook', 'Save');
  // The list reuses its rows, so only their places on screen give their order.
  const topOf = async (label) => (await phone.control(label).boundingBox()).y;
  await expect(async () => {
    expect(await topOf('23A')).toBeGreaterThan(await topOf('23'));
    expect(await topOf('23A')).toBeLessThan(await topOf('24'));
  }).toPass();
  await phone.setOffline(false);
  await expect
    .poll(() => unitsOf(b, 'ownerName', 'balance'))
    .toEqual(['23 Mona -8000', '23A Rania 0', '24 Sami 0']);
});

test('a paper list is typed straight down and outlives the app, with a debt as its first unpaid month', async ({
  open,
  server,
}) => {
  const units = Array.from({ length: 40 }, (_, i) => ({ label: String(i + 1) }));
  const b = await server.building({ units, country: 'EG' });
  const phone = await open(b, { at: '/app/units' });
  await tapAll(phone, 'Add units', 'Copy from paper');
  await phone.field('Flat 1 · Owner').click();
  for (const { label } of units) {
    await expect(phone.field(`Flat ${label} · Owner`)).toBeFocused();
    await phone.page.keyboard.type(`N${label}\n`);
  }
  await phone.page.goto('/app/units');
  await tapAll(phone, 'Add units', 'Copy from paper');
  await expect(phone.field('Flat 1 · Owner')).toHaveValue('N1');
  await phone.tab('Phones');
  await phone.type('Flat 1 · Phone', '0111000007');
  await phone.tab('Debts');
  await phone.type('Flat 1 · Debt', '120');
  await phone.tap('Flat 2: unpaid since');
  await phone.type('Fee', '300');
  await phone.tap('November 2026');
  await phone.tap('Done');
  await expect(phone.field('Flat 1 · Phone')).toHaveAttribute('aria-invalid', 'true');
  await phone.type('Flat 1 · Phone', '01110000007');
  await tapAll(phone, 'Done', 'Save');

  await expect
    .poll(async () => (await unitsOf(b, 'phone', 'balance')).slice(0, 2))
    .toEqual(['1 +201110000007 -12000', '2  -180000']);
  expect(await unitsOf(b, 'ownerName')).toEqual(units.map(({ label }) => `${label} N${label}`));
  expect((await b.get(`/units/${b.ids[2]}`)).open[0].period).toBe('2026-11');
});

test('signing out drops a typed list that was never saved', async ({ open, server }) => {
  const phone = await open(await server.building(), { at: '/app/add-units' });
  const kept = () => phone.page.evaluate(() => Object.values(localStorage).join());
  await phone.tap('Copy from paper');
  await phone.type('Unit A · Owner', 'Zainab');
  await expect.poll(kept).toMatch('Zainab');
  await phone.page.goto('/app/account');
  await tapAll(phone, 'Sign out', 'Sign out');
  await expect.poll(kept).not.toMatch('Zainab');
});

test('Home lists what is left to set up, until it is done or dismissed', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const [first, second] = [await open(b), await open(b)];
  await first.sees('Set the fee', 'Say how to pay', 'Bring in the neighbours');
  await first.tap('Set the fee');
  await first.sees('Save, from May');
  await tapAll(first, 'Back', 'Dismiss');
  await first.seesNo('Left to set up');

  await second.sees('Left to set up');
  await b.bill('2027-05', 500);
  await b.invite('owner', ['A']);
  await b.patch('', { howToPay: 'At the door' });
  await second.seesNo('Left to set up');
});
