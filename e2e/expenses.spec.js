import sharp from 'sharp';
import { slipPhoto } from '../dev/harness/photo.js';
import { expect, test } from './support/test.js';

test('an expense is added with its photo and a split, edited, repeated and voided', async ({
  open,
  server,
}) => {
  const b = await server.building({ openingFund: 500_000 });
  const phone = await open(b, { at: '/app/expenses' });
  await phone.tap('Add expense');
  await phone.type('Amount', '600');
  await phone.choose('Repairs');
  await phone.type('Vendor', 'The plumber');
  await phone.attach('Library', 'notes.jpg', Buffer.from('just text'));
  await phone.sees('That file is not a photo');
  await phone.attachPhoto();
  await phone.tap('Charge it to the units', 'switch');
  await phone.choose('By area');
  await phone.tap('Save expense');
  await phone.sees('Spent in May');
  await phone.seesNo('Waiting to sync');
  const [{ receiptFileId }] = (await b.get('/expenses')).items;
  expect(await sharp(await b.person.get(`/files/${receiptFileId}`)).metadata()).toMatchObject({
    format: 'jpeg',
    height: 2000,
  });

  await phone.tap('The plumber');
  await phone.tap('Edit');
  await phone.type('Amount', '900');
  await phone.sees('Shares', '200', '300');
  await phone.tap('Save expense');
  await phone.tap('Repeat');
  await expect(phone.control('By area', 'radio')).toBeChecked();
  await phone.tap('Save expense');
  await phone.sees('EGP 1,800');
  expect(await b.balances()).toEqual({ A: -60000, B: -60000, C: -30000, D: -30000 });

  await phone.tap('The plumber');
  await phone.tap('Void expense');
  await phone.giveReason('Paid twice', 'Void');
  await phone.sees('Voided: Paid twice');
  expect((await b.balances()).A).toBe(-30000);
});

test('the book filters by category, searches every month, and takes other income', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await Promise.all([
    b.spend(1000, { vendor: 'Old plumber', date: '2026-02-01' }),
    b.spend(2000, { category: 'water' }),
    b.spend(4000),
  ]);
  const phone = await open(b, { at: '/app/expenses' });
  await phone.sees('EGP 60');
  await phone.choose('Water');
  await phone.seesNo('EGP 40');
  await phone.choose('All');
  await phone.tap('Search');
  await phone.type('Vendor, note, category or amount', 'PLUMB');
  await phone.sees('1 February 2026');
  await phone.tap('Close search');
  await phone.choose('Other income');
  await phone.tap('Add income');
  await phone.type('Amount', '3000');
  await phone.type('Source', 'Roof rent');
  await phone.tap('Save');
  await phone.reads('Roof rent', 'EGP 3,000');
  await phone.seesNo('Waiting to sync');
  await phone.tap('Roof rent');
  await phone.type('Amount', '3500');
  await phone.tap('Save');
  await phone.choose('All');
  await phone.tap('Search');
  await phone.type('Vendor, note, category or amount', '3500');
  await phone.reads('Roof rent', 'EGP 3,500');
});

test('a save waits for a photo that is still being converted', async ({ open, server }) => {
  const b = await server.building({ openingFund: 500_000 });
  const phone = await open(b, { at: '/app/record-expense' });
  await phone.type('Amount', '600');
  await phone.choose('Repairs');
  await phone.page.evaluate(() => {
    const { toBlob } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.toBlob = function held(...given) {
      HTMLCanvasElement.prototype.toBlob = toBlob;
      window.goOn = () => toBlob.apply(this, given);
    };
  });
  await phone.attach('Library', 'slip.jpg', await slipPhoto(400));
  await phone.page.waitForFunction(() => window.goOn);
  await phone.tap('Save expense');
  await phone.page.evaluate(() => window.goOn());
  await expect
    .poll(async () => (await b.get('/expenses')).items)
    .toMatchObject([{ receiptFileId: expect.any(String) }]);
});

test('a long screenshot stays legible, and a transparent picture stays white', async ({
  open,
  server,
}) => {
  const b = await server.building({ openingFund: 500_000 });
  const phone = await open(b, { at: '/app/record-expense' });
  const png = (width, height) =>
    sharp({ create: { width, height, channels: 4, background: '#0000' } })
      .png()
      .toBuffer();
  await phone.type('Amount', '600');
  await phone.choose('New category');
  await phone.tap('Fuel');
  await phone.tap('Save');
  await phone.attach('Library', 'long.png', await png(720, 6000));
  await phone.tap('View photo');
  await expect
    .poll(async () => (await phone.page.locator('img').last().boundingBox()).height)
    .toBeGreaterThan(3000);
  await phone.tap('Close');
  await phone.attach('Library', 'clear.png', await png(300, 200));
  await phone.tap('Save expense');
  await phone.reads('Fuel', 'EGP 600');
  await phone.seesNo('Waiting to sync');

  const [{ receiptFileId, moreFileIds }] = (await b.get('/expenses')).items;
  const photo = async (id) => sharp(await b.person.get(`/files/${id}`));
  expect((await (await photo(receiptFileId)).metadata()).width).toBe(720);
  expect((await (await photo(moreFileIds[0])).stats()).channels[0].min).toBe(255);
});

test('raising a split warns of archived units, Edit changes who shares, and Repeat has new units', async ({
  open,
  server,
}) => {
  const b = await server.building({ openingFund: 500_000 });
  const { id } = await b.spend(30_000, {
    splitMode: 'equal',
    unitIds: [b.ids.A, b.ids.B, b.ids.C],
  });
  await b.patch(`/units/${b.ids.C}`, { archived: true });
  await b.post('/units', { label: 'E' });
  const phone = await open(b, { at: `/app/expense?expenseId=${id}` });
  await phone.reads('Unit C', '100');
  await phone.tap('Edit');
  await phone.type('Amount', '600');
  await phone.sees('raises the share of archived units: Unit C');
  await phone.tap('Leave out');
  await phone.tap('Save expense');
  await phone.reads('Unit A', '300');
  await phone.tap('Repeat');
  await phone.tap('Save expense');
  await expect.poll(b.balances).toEqual({ A: -50_000, B: -50_000, C: 0, D: 0, E: -20_000 });
});
