import { seedDemo } from '../dev/demo/index.js';
import { printed } from './support/pdf.js';
import { expect, test } from './support/test.js';

async function placesIn(b) {
  const first = async (path) => (await b.get(path)).items[0].id;
  const unit = (label) => `unit?unitId=${b.ids[label]}`;
  const rule = { name: 'Guard', total: 800, splitMode: 'equal', frequency: 'monthly' };
  const { id: ruleId } = await b.post('/recurring-charges', { ...rule, startDate: b.today() });
  const pending = await (await b.admit('owner', ['6'])).transfer('6', 500);
  const lists =
    'dashboard units expenses reports preferences activity budget budget?year=2028 cash-book dues-history dues-month?period=2027-05 fee-plan handover meter-bills payment-book recurring report-entries?term=otherIncome&period=2026';
  return [
    ...lists.split(' ').map((address) => [address]),
    ['units', (phone) => phone.tab('Notebook')],
    ['units?filter=owing', (phone) => phone.tab('List')],
    ['reports', (phone) => phone.tap('Annual meeting')],
    [unit(1)],
    [unit(6)],
    [`unit?view=people&unitId=${b.ids[2]}`],
    [`unit?view=people&unitId=${b.ids[3]}`],
    [`rule?ruleId=${ruleId}`],
    [`receipt?paymentId=${pending.id}`],
    [`receipt?paymentId=${await first('/payments?status=confirmed')}`],
    [`expense?expenseId=${await first('/expenses')}`],
    [`collection?collectionId=${await first('/collections')}`],
    [`meter-bill?billId=${await first('/meter-bills')}`],
    [`cash-book?cashAccountId=${(await b.get('/cash-accounts')).items.at(-1).id}`],
  ];
}

test('an auditor joins by code, reads and exports, and sees no button that writes', async ({
  open,
  server,
}) => {
  test.setTimeout(900_000);
  const { nile: b } = await seedDemo(server);
  const places = await placesIn(b);
  const phone = await open({ person: await server.signIn('Nour') });
  await phone.tap('Join with');
  await phone.page.getByRole('textbox').fill((await b.invite('auditor')).code);
  await phone.tap('Join');
  await phone.tap('Open the building');
  await phone.tab('Reports');
  const saving = phone.page.waitForEvent('download');
  await phone.tap('All to Excel');
  await saving;
  await phone.tap('Annual meeting');
  expect((await printed(phone, 'auditor-meeting')).text).toContain('The accounts of 2027');

  // Once the plan has run out, every control that writes is drawn disabled, which gives it away.
  await server.parts.store.buildings.update({ id: b.id }, { subscriptionExpiresAt: '2027-05-01' });
  const refused = [];
  phone.page.on('response', (answer) => answer.status() === 403 && refused.push(answer.url()));
  for (const [address, step] of places) {
    await phone.page.goto(`/app/${address}`);
    await phone.sees('read-only');
    await expect(phone.page).toHaveURL(new RegExp(address.split('?')[0]));
    await step?.(phone);
    await phone.settled();
    const disabled = await phone.page
      .locator('[aria-disabled=true]:not([aria-label^=Before], [aria-label^=After])')
      .evaluateAll((all) => all.map((one) => one.ariaLabel ?? one.textContent));
    expect.soft(disabled, address).toEqual([]);
  }
  expect(refused).toEqual([]);
});
