import { nileTower } from '../dev/demo/nile.js';
import { goOffline } from './support/offline.js';
import { printed } from './support/pdf.js';
import { expect, test } from './support/test.js';
import { wordsIn } from './support/tour.js';

test('a plumber paid from her own pocket is repaid in two taps, and the box is counted and printed', async ({
  open,
  server,
}) => {
  const b = await server.building({ openingFund: 1_000_000 });
  const phone = await open(b);
  await phone.tap('New expense');
  await phone.type('Amount', '85000');
  await phone.choose('Repairs');
  await phone.seesNo('Paid from');
  await phone.tap('Save expense');
  await phone.sees('Take Cash box below zero?');
  await phone.tap('Cancel');
  await phone.type('Amount', '850');
  await phone.tap('Not paid from the cash box?');
  await phone.choose("Someone's own pocket");
  await phone.tap('Save expense');

  await phone.tap('Fund balance');
  await phone.reads('Hala', 'Is owed 850');
  await phone.tap('Export PDF');
  expect((await printed(phone, 'cash-book-en')).text).toContain('9,150');
  await phone.tap('Close');
  await phone.tap('Repay');
  await phone.tap('Repay');
  await phone.seesNo('Is owed 850');
  await phone.seesNo('Move money');
  await phone.tap('Count it');
  await phone.type('You counted', '9130');
  await phone.sees('EGP 20 short');
  await phone.tap('Save count');
  await phone.reads('Cash shortage', 'Balance 9,130');
  expect(await b.cash()).toEqual([913_000, 0]);

  await phone.tap('Back');
  await phone.tap('New expense');
  await phone.seesNo('was counted later');
  await phone.pickDay('Date', '8 May 2027');
  await phone.sees('Cash box was counted later, on 10 May');

  await b.spend(1_000_000);
  await phone.page.goto('/app/cash-book');
  await phone.tap('Count it');
  await phone.type('You counted', '0');
  await phone.sees('EGP 870 over', 'If someone paid from their own pocket');
});

test('bulbs that a unit bought are not asked of it again while they wait to sync', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 50_000);
  const phone = await open(b);
  await goOffline(phone);
  await phone.tap('New expense');
  await phone.type('Amount', '120');
  await phone.choose('Electricity');
  await phone.tap('Not paid from the cash box?');
  await phone.choose('A unit');
  await phone.pick('Which unit paid?', 'Unit A');
  await phone.tap('Save expense');
  await phone.tap('Record payment');
  await phone.choose('Unit A');
  await expect(phone.field('Amount')).toHaveValue('380');
});

test('a wallet opens with part of the fund, takes the transfers, and moves money for a fee', async ({
  open,
  server,
}) => {
  const b = await server.building({ openingFund: 1_000_000 });
  await (await b.admit('owner', ['A'])).transfer('A', 50_000);
  const phone = await open(b, { at: '/app/cash-book' });
  await phone.tap('New account');
  await phone.type('Name', 'Vodafone');
  await phone.type('Balance on 1 May, if any', '12000');
  await phone.tap('Save');
  await phone.sees('Take Cash box below zero?', 'EGP 2,000 short');
  await phone.tap('Cancel');
  await phone.type('Balance on 1 May, if any', '2000');
  await phone.tap('Save');
  await phone.tap('Move money');
  await phone.type('Amount', '1000');
  await phone.type('Fee, if any', '5');
  await phone.tap('Move money');
  await phone.reads('Transfer fees', 'Balance 9,995');
  await phone.page.goto('/app/payment-review');
  await expect(phone.control('Vodafone', 'radio')).toBeChecked();
  await phone.tap('Confirm');
  await expect.poll(b.cash).toEqual([699_500, 350_000]);
});

test('the collector takes cash with no signal, and the treasurer takes it in', async ({
  open,
  server,
}) => {
  const b = await server.building({ openingFund: 777_700 });
  await b.bill('2027-05', 50_000);
  const sayed = await open(await b.admit('collector', [], { name: 'Sayed' }));
  await sayed.sees('EGP 2,000 to collect at 4 doors', 'You hold');
  await sayed.setOffline(true);
  await sayed.tap('A');
  await sayed.tap('Save payment');
  await sayed.reads('You hold', 'EGP 500', '500 of it is waiting');
  await sayed.sees('EGP 1,500 to collect at 3 doors');
  await sayed.setOffline(false);
  await sayed.seesNo('waiting to sync');
  await sayed.tap('You hold');
  await sayed.tap('Unit A');
  await sayed.sees('B-2027-');
  await sayed.seesNo('Void payment');

  const hala = await open(b, { at: '/app/cash-book' });
  await hala.reads('Sayed', 'Holds 500');
  await hala.tap('Take in');
  await hala.tap('Take in');
  await hala.sees('Settled');
  expect(await b.cash()).toEqual([827_700, 0]);
});

test('the collector asks a tenant only for his own, and can take money for a repair', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.admit('resident', ['A'], { name: 'Tarek', movedInOn: '2027-05-01' });
  await b.bill('2027-04', 50_000, { through: '2027-05' });
  const lift = { name: 'Lift', total: 1_200_000, splitMode: 'equal', dueDate: b.today() };
  const { id } = await b.post('/collections', { ...lift, ownersPay: true });
  const sayed = await open(await b.admit('collector', [], { name: 'Sayed' }));
  await sayed.reads('A', 'Tarek', 'former tenant 500', '3,500 is owed by the owner');
  await sayed.setOffline(true);
  await sayed.tap('B');
  await sayed.choose('Lift');
  await expect(sayed.field('Amount')).toHaveValue('3000');
  await sayed.tap('Save payment');
  await sayed.setOffline(false);
  await expect.poll(async () => (await b.get(`/collections/${id}`)).collected).toBe(300_000);
});

test('wages are one tap, net of an advance', async ({ open, server }) => {
  const b = await server.building({ openingFund: 1_000_000 });
  const phone = await open(b, { at: '/app/usual-bills' });
  await phone.tap('Add a usual bill');
  await phone.type('Bill', 'Doorman');
  await phone.type('Amount, if it is fixed', '3000');
  await phone.choose('Security');
  await phone.tap('Save');
  await phone.tap('Doorman');
  await phone.tap('Give an advance');
  await phone.type('Amount', '500');
  await phone.tap('Save');
  await phone.tap('Pay 2,500');
  await phone.sees('1 of 1 recorded');
  await expect.poll(b.cash).toEqual([700_000, 0]);
});

test('a repair is collected, spent, finished with its surplus credited back, and printed', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const { id: collectionId } = await b.post('/collections', {
    name: 'Lift',
    total: 400_000,
    splitMode: 'equal',
    dueDate: b.today(),
  });
  await b.bill('2027-05', 50_000);
  for (const label of 'AB') await b.pay(label, 100_000, { collectionId });
  const phone = await open(b, { at: `/app/collection?collectionId=${collectionId}` });
  await phone.sees('Remind 2 late');
  await phone.tap('Collect');
  await phone.tap('C');
  await phone.tap('Save payment');
  await phone.sees('Remind 1 late');
  await phone.tap('Add expense');
  await phone.type('Amount', '2800');
  await phone.tap('Save expense');
  await phone.reads('Repairs', '2,800');
  await phone.seesNo('Waiting to sync');
  await phone.tap('More');
  await phone.tap('Finish the repair');
  await phone.choose('Credit it back');
  await phone.tap('Finish and print');
  await phone.tap('List each unit', 'switch');
  expect((await printed(phone, 'repair-en')).text).toMatch(/credited back\s*EGP\s1,200/);
  expect(await b.balances()).toEqual({ A: -20_000, B: -20_000, C: -20_000, D: -120_000 });
});

test('the cash book, a repair and the report print in Arabic, and the lobby copy names no person', async ({
  open,
  server,
}) => {
  const { nile: b } = await nileTower(server, await server.signIn('Sami Haddad'), {
    today: '2027-05-10',
    goTo: (day) => server.clock.moveTo(day),
  });
  const t = wordsIn('ar');
  const phone = await open(b, { language: 'ar', digits: 'latin' });
  async function print(address, button, name) {
    await phone.page.goto(`/app/${address}`);
    await phone.tap(t(button));
    return (await printed(phone, name, t('documents.print'))).text;
  }
  const [repair] = (await b.get('/collections')).items;
  expect(await print('cash-book', 'reports.exportPdf', 'cash-book-ar')).toMatch(
    /Sami Haddad[^]*15,520/,
  );
  expect(
    await print(`collection?collectionId=${repair.id}`, 'repairs.account', 'repair-ar'),
  ).toContain('9,000');
  const report = await print('reports', 'reports.exportPdf', 'cash-report-ar');
  expect([report.includes('10,900'), report.includes('Sami')]).toEqual([true, false]);
});
