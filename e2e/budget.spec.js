import { printed } from './support/pdf.js';
import { expect, test } from './support/test.js';

test("an association that bills by area keeps its split, and last year's repair does not raise the fee", async ({
  open,
  server,
}) => {
  const b = await server.building({ currency: 'SAR', country: 'SA', openedOn: '2026-03-01' });
  for (const from of ['2026-03', '2027-01'])
    await b.put('/fee-plan', { from, total: 300_000, splitMode: 'area' });
  const lift = { name: 'Lift', total: 6_000_000, splitMode: 'area', dueDate: '2026-03-01' };
  const { id: collectionId } = await b.post('/collections', lift);
  await b.pay('A', 2_000_000, { date: '2026-03-02' });
  await b.spend(5_400_000, { date: '2026-04-01', category: 'elevator', collectionId });
  await b.spend(6_000_000, { date: '2026-06-01', category: 'security' });
  await b.post(`/collections/${collectionId}/finish`, { surplus: 'credit' });

  const phone = await open(b, { at: '/app/reports' });
  await phone.tap('Budget');
  await phone.tap('Draft it');
  await phone.sees('The total, each month', 'SAR 9,500', "only 10 months' spending");
  await phone.tap('Scale to a year');
  await phone.sees('SAR 10,500', 'SAR 54,000 of this was billed');
  await phone.tap('Leave it out');
  await phone.sees('SAR 6,000');
  await phone.tap('Save');
  await phone.tap('Make it the fee');
  await phone.tap('Change the fee');
  await expect.poll(() => b.get('/fee-plan')).toMatchObject({ total: 600_000, splitMode: 'area' });
  await phone.seesNo('Make it the fee');

  await phone.tap('Back');
  await phone.tap('Annual meeting');
  expect((await printed(phone, 'meeting-by-area')).text).toMatch(/To collect[^]*36,000/);
});
