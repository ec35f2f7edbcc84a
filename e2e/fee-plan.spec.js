import { countedLabels } from '@sullam/ledger';
import { sum } from 'es-toolkit';
import { billedIn, withPlan } from './support/billing.js';
import { goOffline } from './support/offline.js';
import { tapAll, turnTo } from './support/routines.js';
import { expect, test } from './support/test.js';

const THIRTY_SIX = { units: countedLabels(36).map((label) => ({ label })) };

test('shops and closed flats follow a fee that rises from 300 to 400', async ({ open, server }) => {
  const b = await withPlan(server, { amountPerUnit: 30000 }, THIRTY_SIX);
  await b.post('/unit-types', {
    name: 'Closed',
    factor: 0.5,
    unitIds: Object.values(b.ids).slice(4, 8),
  });
  const phone = await open(b);
  await tapAll(phone, 'Fee plan', 'Add a type');
  await phone.type('Name of the type', 'Shop');
  for (const label of '1234') await phone.tap(`${label} Flat`, 'checkbox');
  await phone.tap('Save');
  await phone.reads('Shop', '4 units · Double', '600');
  await phone.sees('EGP 11,400');
  await phone.tap('Change the fee');
  await phone.type('Amount per unit', '400');
  await phone.tap('Save, from June');
  await phone.sees('From June: 400', 'Next: June, for 36 units, due 1 June');
  await tapAll(phone, 'Bill June now', 'Generate June dues');
  await phone.sees('36 charges created');
  expect(sum(await billedIn(b, '2027-06'))).toBe(15_200);

  await phone.page.goto(`/app/edit-unit?unitId=${b.ids[9]}`);
  await phone.choose('Closed');
  await phone.tap('Save');
  await phone.tap('July dues');
  await phone.sees('EGP 15,000');
});

test('a change of fee lists the fixed fees and asks, and one still to come can be cancelled', async ({
  open,
  server,
}) => {
  const b = await server.building(THIRTY_SIX);
  const own = Object.values(b.ids)
    .slice(0, 8)
    .map((id, i) => [id, i < 4 ? 60000 : 15000]);
  await b.bill('2027-05', 30000, { overrides: Object.fromEntries(own) });
  const phone = await open(b, { at: '/app/fee-plan' });
  await phone.tap('Change the fee');
  await phone.type('Amount per unit', '400');
  await phone.sees('Flat 1 (600 to 800)', 'and 3 others');
  await expect(phone.control('Save, from June')).toBeDisabled();
  await phone.choose('Keep them');
  await phone.sees('EGP 14,200');
  await phone.choose('In proportion');
  await phone.sees('EGP 15,200');
  await tapAll(phone, 'The usual fee for Flat 1', 'Save, from June');
  await expect.poll(async () => (await b.get('/fee-plan')).next.total).toBe(1_480_000);

  await tapAll(phone, 'Fee history', 'Cancel this change');
  await phone.sees('The fee before it carries on.');
  await phone.tap('Cancel this change');
  await expect.poll(async () => (await b.get('/fee-plan')).next.total).toBe(1_140_000);
});

test('quarterly dues are named for their months on Home, in the picker, the ledger and the log', async ({
  open,
  server,
}) => {
  server.clock.moveTo('2027-01-05');
  const b = await server.building();
  await b.subscribe();
  const phone = await open(b, { at: '/app/fee-plan' });
  await phone.tap('Set the fee');
  await phone.choose('Quarterly');
  await phone.choose('Equally');
  await phone.type('Total', '30000');
  await tapAll(phone, 'Save, from January', 'Bill the next dues', 'Generate January to March dues');
  await phone.sees('4 charges created');
  await b.pay('A', 100_000);

  await turnTo('2027-02', server, phone);
  await phone.reads('January to March dues', '1,000 of EGP 30,000');
  await phone.seesNo('not billed yet');
  await phone.page.goto(`/app/unit?unitId=${b.ids.A}`);
  await phone.sees('The rest of January to March', 'January to March dues');
  await phone.page.goto('/app/activity');
  await phone.sees('generated January to March dues');

  await turnTo('2027-04', server, phone);
  await phone.tap('Jasmine House: switch');
  await phone.reads('Jasmine House', 'April to June not billed yet');
  await tapAll(phone, 'Back', 'April to June dues Ready', 'Generate April to June dues');
  await expect.poll(() => billedIn(b, '2027-04')).toEqual([7500, 7500, 7500, 7500]);
});

test('with no signal, a new type and a new fee are billed as they were previewed', async ({
  open,
  server,
}) => {
  const b = await withPlan(server);
  const phone = await open(b, { at: '/app/fee-plan' });
  await goOffline(phone);
  await phone.tap('Add a type');
  await phone.type('Name of the type', 'Shop');
  await phone.tap('A Amal', 'checkbox');
  await tapAll(phone, 'Save', 'Change the fee');
  await phone.type('Amount per unit', '600');
  await tapAll(phone, 'Save, from June', 'Bill June now');
  await phone.sees('EGP 3,000');
  await phone.tap('Generate June dues');
  await phone.sees('3 entries to sync');
  await phone.setOffline(false);
  await expect.poll(() => billedIn(b, '2027-06')).toEqual([1200, 600, 600, 600]);
});

test('automatic dues keep their word after an early few, a voided month and an archived unit', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.subscribe();
  const customAmounts = Object.fromEntries(
    Object.values(b.ids).map((id, i) => [id, 10000 * (i + 1)]),
  );
  await b.post('/dues', { period: '2027-05', total: 100_000, splitMode: 'custom', customAmounts });
  await b.post('/dues', { period: '2027-07' });
  await b.post('/dues/2027-07/void', { reason: 'Too early' });
  await b.patch(`/units/${b.ids.D}`, { archived: true });
  const phone = await open(b, { at: '/app/fee-plan' });
  await phone.tap('Automatic dues', 'switch');
  await phone.sees('Billed automatically');
  await phone.tap('Bill June now');
  await phone.tap('Unit C', 'checkbox');
  await phone.sees('billed automatically when the month begins', '2 of 3 units pay');
  await phone.tap('Generate June dues');
  await phone.sees('2 charges created', 'Next: June.');
  await turnTo('2027-07', server);
  for (const period of ['2027-06', '2027-07'])
    expect(await billedIn(b, period)).toEqual([100, 200, 300]);
});

test('a unit left out is named, and is back next month unless it is out from now on', async ({
  open,
  server,
}) => {
  const b = await withPlan(server);
  const phone = await open(b, { at: '/app/dues' });
  await phone.tap('Unit D', 'checkbox');
  await phone.type('Amount for Unit A', '900');
  await phone.sees(
    'Left out: Unit D.',
    'An amount of their own: Unit A (900).',
    '3 of 4 units pay',
  );
  await tapAll(phone, 'Generate June dues', 'July dues');
  await phone.sees('EGP 2,000');
  await phone.tap('Unit B', 'checkbox');
  await phone.choose('From now on');
  await tapAll(phone, 'Generate July dues', 'August dues');
  await phone.sees('Nothing to pay: Unit B.', '3 of 4 units pay');
  expect(await billedIn(b, '2027-06')).toEqual([900, 500, 500]);
});

test('a total stays the same money as a fee for each unit, and as custom amounts', async ({
  open,
  server,
}) => {
  const phone = await open(await server.building(), { at: '/app/dues' });
  await phone.choose('Equally');
  await phone.type('Total', '1000');
  await phone.choose('Per unit');
  await expect(phone.field('Amount per unit')).toHaveValue('250');
  await phone.choose('Custom');
  await expect(phone.field('Total')).toHaveValue('1000');
  await expect(phone.field('Amount for Unit D')).toHaveValue('250');
});

test('a typed fund of 850 is still 850 after the currency changes', async ({ open, server }) => {
  const b = await server.building();
  const phone = await open(b, { at: '/app/building-details' });
  await phone.type('Cash in the fund then', '850');
  await phone.pick('Currency', 'Kuwaiti');
  await phone.tap('Save');
  await phone.giveReason('Counted again', 'Save');
  await expect.poll(() => b.get('')).toMatchObject({ currency: 'KWD', openingFund: 850_000 });
});
