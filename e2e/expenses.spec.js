import sharp from 'sharp';
import { slipPhoto } from '../dev/harness/photo.js';
import { expect, test } from './support/test.js';

test('an expense is added with its photo and a split, edited, repeated and voided', async ({
  open,
  server,
}) => {
  const b = await server.building();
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
  await phone.sees('Was 200', '300');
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
  await phone.type('Vendor or note', 'PLUMB');
  await phone.sees('1 February 2026');
  await phone.tap('Close search');
  await phone.choose('Other income');
  await phone.tap('Add income');
  await phone.type('Amount', '3000');
  await phone.type('Source', 'Roof rent');
  await phone.tap('Save');
  await phone.reads('Roof rent', 'EGP 3,000');
});

test('a save waits for a photo that is still being converted', async ({ open, server }) => {
  const b = await server.building();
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
