import { test } from './support/test.js';

test('a neighbour sees a unit that was never billed as such', async ({ open, server }) => {
  const b = await server.building();
  const shown = { showAllExpenses: true, showOtherUnits: true, showReports: true };
  await b.put('/visibility/owner', shown);
  await b.bill('2027-05', 50000, { unitIds: [b.ids.A] });
  const phone = await open(await b.admit('owner', ['A']), { at: '/app/units' });
  await phone.sees('Not billed 3');
  await phone.seesNo('Paid');
});

test('the log opens a meter bill and the fee plan', async ({ open, server }) => {
  const b = await server.building();
  await b.put('/fee-plan', { from: '2027-05', amountPerUnit: 50000 });
  await b.post('/meter-bills', {
    name: 'Water',
    period: '2027-05',
    dueDate: '2027-05-10',
    rate: 250,
    readings: [{ unitId: b.ids.A, previous: 0, current: 10 }],
  });
  const phone = await open(b, { at: '/app/activity' });
  await phone.tap('Hala billed Water');
  await phone.sees('Void these readings');
  await phone.tap('Back');
  await phone.tap('Hala set the fee plan from May');
  await phone.sees('Who pays what');
});
