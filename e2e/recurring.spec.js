import { expect, test } from './support/test.js';

async function newRule(open, b) {
  const phone = await open(b, {
    at: '/app/recurring',
    device: { viewport: { width: 390, height: 1100 } },
  });
  await phone.tap('New charge');
  await phone.type('Name', 'Lift');
  await phone.type('Total', '300');
  return phone;
}

test('check 2: 300 by area previews 100, 100, 50 and 50, and a past start is billed', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-06', 100);
  const phone = await newRule(open, b);
  await phone.choose('By area');
  for (const [unit, amount] of Object.entries({ A: 100, B: 100, C: 50, D: 50 })) {
    await expect(phone.control(`Unit ${unit}`, 'checkbox')).toHaveAccessibleName(
      new RegExp(`m² ${amount}$`),
    );
  }
  await phone.tap('Start date');
  await phone.tap('Before June');
  await phone.tap('1 May 2027');
  await phone.sees('Saving also bills May now', 'This comes on top of the monthly dues.');
  await phone.tap('Save');
  await phone.reads('Lift', 'Next on 1 June');
  await phone.tap('Lift');
  await phone.tap('Edit');
  await phone.type('Total', '600');
  await phone.tap('Save');
  await phone.tap('Pause');
  await phone.sees('Paused', 'EGP 600');
  await phone.page.goto(`/app/unit?unitId=${b.ids.C}`);
  await phone.reads('Lift, May', 'Owes 50');
});

test('check 3: a custom recurring split of 290 out of 300 keeps Save disabled', async ({
  open,
  server,
}) => {
  const phone = await newRule(open, await server.building());
  await phone.choose('Custom');
  await phone.type('Amount for Unit A', '65');
  await phone.sees('The amounts add up to 290 of 300: EGP 10 short.');
  await expect(phone.control('Save')).toBeDisabled();
  await phone.choose('By shares');
  await phone.tap('Edit units');
  await phone.sees('Unit details');
});

test('automatic dues take one switch, and a repair is collected in instalments', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 50000);
  const phone = await open(b, { at: '/app/recurring' });
  await phone.tap('Automatic dues', 'switch');
  await phone.sees('Next: June.');
  await phone.tap('Collect for a repair');
  await phone.type('Name', 'Roof');
  await phone.type('Total', '1200');
  await phone.type('Instalments', '3');
  await phone.sees('from 10 May to 10 July');
  await phone.tap('Save');
  await phone.reads('Roof', '10 May');
  await phone.tap('Roof');
  await phone.sees('Agreed', 'EGP 1,200', '100 late');

  await phone.page.goto('/app/units');
  // The kept figures are drawn first, and a form starts from what is on screen.
  await phone.sees('Owes 600');
  await phone.tab('Notebook');
  await phone.reads('Unit A May', '600');
  await phone.tap('Unit A May');
  await phone.sees('Covers: May dues · Roof, May');
});
