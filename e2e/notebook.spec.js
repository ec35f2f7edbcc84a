import { countedLabels } from '@sullam/ledger';
import { expect, test } from './support/test.js';

const NOTEBOOK = { at: '/app/units', unitsView: 'notebook' };
const flats = (count) => countedLabels(count).map((label) => ({ label }));

test('one payment from the grid takes 2 taps, and the grid keeps its place', async ({
  open,
  server,
}) => {
  const b = await server.building({ units: flats(60) });
  await b.bill('2027-03', 50000, { through: '2027-05' });
  const phone = await open(b, NOTEBOOK);
  await phone.control('Flat 1 May').hover();
  await phone.page.mouse.wheel(0, 1600);
  await phone.tap('Flat 40 Apr');
  await phone.sees('Covers: March and April dues');
  await phone.tap('Save payment');
  await phone.reads('Flat 40 Mar', 'Paid');
  await phone.reads('Flat 40 May', 'Left to pay 500');
  await expect(phone.control('Flat 40 May')).toBeInViewport();
  expect([phone.taps, (await b.balances())[40]]).toEqual([2, -50000]);
});

test('20 full payments take at most 24 taps, and each gets its receipt', async ({
  open,
  server,
}) => {
  const b = await server.building({ units: flats(24) });
  await b.bill('2027-05', 50000);
  const phone = await open(b, NOTEBOOK);
  for (const { label } of flats(20)) await phone.tap(`Flat ${label}`, 'checkbox');
  await phone.tap('Collect from 20 units');
  await phone.tap('Record 20 payments');
  await phone.sees('Payments recorded');
  expect(phone.taps).toBeLessThanOrEqual(24);
  expect(new Set((await b.get('/payments')).items.map(({ receiptNo }) => receiptNo)).size).toBe(20);
});

test("an ordinary month's dues take 2 taps, and remember the shop and who is left out", async ({
  open,
  server,
}) => {
  const b = await server.building();
  const phone = await open(b, { at: '/app/dues' });
  await phone.type('Amount per unit', '500');
  await phone.type('Amount for Unit C', '800');
  await phone.tap('Unit D', 'checkbox');
  await phone.tap('Generate May dues');
  await phone.sees('0 of EGP 1,800');

  phone.taps = 0;
  await phone.tap('June dues');
  await phone.tap('Generate June dues');
  await phone.sees('July dues');
  expect([
    phone.taps,
    (await b.get('/charges?period=2027-06')).items.map(({ amount }) => amount),
  ]).toEqual([2, [50000, 50000, 80000]]);
});

test('missed months are billed in one go', async ({ open, server }) => {
  const b = await server.building();
  await b.bill('2027-02', 50000);
  const phone = await open(b);
  await phone.tap('March dues');
  await phone.tap('Bill every missed month', 'switch');
  await phone.tap('Generate 3 months');
  await phone.sees('12 charges created');
});

test('a repeat and a tenfold amount ask first, and a year ahead does not', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  await b.pay('A', 50000, { date: '2027-05-08' });
  const phone = await open(b, NOTEBOOK);
  await phone.tap('After');
  await phone.tap('Unit A Jun');
  await phone.tap('Save payment');
  await phone.sees('Unit A paid EGP 500 on 8 May.');
  await phone.tap('Cancel');
  await phone.type('Amount', '5000');
  await phone.tap('Save payment');
  await phone.sees('Is EGP 5,000 right?');
  await phone.tap('Cancel');
  await phone.choose('12 mo');
  await phone.tap('Save payment');
  await phone.reads('Unit A Jun', 'Paid ahead');
  expect((await b.balances()).A).toBe(600000);
});

test("the grid follows a quarter's dues, and an opening debt by its months", async ({
  open,
  server,
}) => {
  const openingMonths = ['2027-02', '2027-03'].map((period) => ({ period, amount: 30000 }));
  const b = await server.building({
    units: [
      { label: 'Apartment 101', ownerName: 'Amal', openingBalance: -60000, openingMonths },
      { label: '115' },
    ],
  });
  await b.put('/fee-plan', { from: '2027-05', cycleMonths: 3, amountPerUnit: 150000 });
  await b.post('/dues', { period: '2027-05' });
  server.clock.moveTo('2027-06-10');
  const phone = await open(b, { ...NOTEBOOK, device: { viewport: { width: 768, height: 700 } } });
  await phone.reads('Apartment 101 Feb', 'Left to pay 300');
  await phone.reads('Apartment 101 May', 'Left to pay 1,500');
  await phone.tap('Apartment 101 Jun');
  await expect(phone.field('Amount')).toHaveValue('2100');
  await phone.tap('Save payment');
  await phone.reads('Apartment 101 Jun', 'Paid');
  await phone.page.setViewportSize({ width: 390, height: 700 });
  await phone.reads('Flat 115 May to Jul', 'Left to pay 1,500');
  await phone.tap('Search');
  await phone.type('Unit, owner or phone', 'شقة ١١٥');
  await phone.seesNo('Amal');
  await phone.sees('Flat 115');
});

for (const [dues, year] of [
  [50000, '7800'],
  [0, '1300'],
])
  test(`a year ahead counts a monthly charge ${dues ? 'and the dues' : 'alone'}`, async ({
    open,
    server,
  }) => {
    const b = await server.building();
    if (dues) await b.bill('2027-05', dues);
    await b.post('/recurring-charges', {
      name: 'Lift',
      total: 40000,
      splitMode: 'equal',
      frequency: 'monthly',
      startDate: '2027-05-01',
    });
    const phone = await open(b, NOTEBOOK);
    await phone.tap('Unit A May');
    await phone.choose('12 mo');
    await expect(phone.field('Amount')).toHaveValue(year);
    await phone.tap('Save payment');
    await phone.sees('Payment recorded');
    await phone.page.reload();
    await phone.tap('After');
    await phone.reads('Unit A Aug', 'Paid ahead');
    await phone.tab('List');
    await phone.sees('Covers 12 months');
  });

test('the age chart filters those who are behind', async ({ open, server }) => {
  const b = await server.building();
  await b.bill('2027-01', 50000, { through: '2027-05' });
  await Promise.all([b.pay('A', 250000), b.pay('B', 200000), b.pay('C', 200000)]);
  const phone = await open(b);
  await phone.tap('Arrears');
  await phone.tap('3–6 months', 'checkbox');
  await phone.sees('5 months, since January');
  await phone.seesNo('Basem');
});

test('2,000 units draw only the rows on screen', async ({ open, server }) => {
  const phone = await open(await server.building({ units: flats(2000) }), { at: '/app/units' });
  await phone.sees('All 2,000', 'Flat 8');
  expect(await phone.page.getByText('Nothing billed yet').count()).toBeLessThan(30);
  await phone.tab('Notebook');
  await phone.control('Flat 8', 'checkbox').waitFor();
  expect(await phone.page.getByRole('checkbox').count()).toBeLessThan(30);
});
