import { printed } from './support/pdf.js';
import { expect, signUp, test } from './support/test.js';

test('check 1: a new user creates a building of 4 units, with a balance of 0 and 60 trial days', async ({
  open,
  server,
}) => {
  const phone = await open({}, { language: undefined });
  await phone.sees('حسابات العمارة');
  await phone.tap('English');
  await signUp(phone, server, 'Hala');
  await phone.tap('Create building');
  await phone.tap('Next');
  await phone.sees('This is required.');
  await phone.type('Building name', 'Jasmine House');
  await expect(phone.field('Cash in the fund')).toBeInViewport({ ratio: 1 });
  await phone.tap('Next');
  await phone.tap('Number them');
  await phone.type('Number of units', '٤');
  await phone.tap('Add 4 units');
  await phone.tap('Create building');
  await phone.reads('Fund balance', 'EGP 0');
  await phone.sees('Trial: 60 days left');
  await phone.tab('Units');
  await phone.sees('All 4', 'Nothing billed yet');
});

test("a plain building's month: dues in 2 taps, and a payment, an expense and the PDF in 3 each", async ({
  open,
  server,
}) => {
  const phone = await open(await server.building());
  await phone.tap('May dues Ready');
  await phone.type('Amount per unit', '200');
  await phone.tap('Generate May dues');
  await phone.sees('0 of EGP 800');

  await phone.tap('Record payment');
  await phone.choose('Unit A');
  await phone.tap('Save payment');
  await phone.sees('Receipt B-2027-0001');
  expect(await phone.page.getByText('It will sync').count()).toBe(0);
  await phone.tap('Skip the rest');
  await phone.seesNo('Waiting for you');

  await phone.tap('New expense');
  await phone.type('Amount', '150');
  await phone.choose('Cleaning');
  await phone.tap('Save expense');

  await phone.tab('Reports');
  await phone.tap('Export PDF');
  const { title, text } = await printed(phone, 'plain-month');
  expect(title).toContain('Monthly report');
  expect(text).toContain('Income from units EGP 200 + Other income');
});

test('a unit is edited and archived, and typed text is not dropped without asking', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const phone = await open(b, { at: `/app/unit?unitId=${b.ids.A}` });
  await phone.tap('Edit unit');
  await phone.type('Unit label', 'B');
  await phone.tap('Back');
  await phone.tap('Keep editing');
  await phone.tap('Save');
  await phone.sees('Another unit has this label.');
  await phone.type('Unit label', 'A1');
  await phone.tap('Archive unit');
  await phone.sees('It gets no new charges');
  await phone.tap('Archive unit');
  await phone.sees('Unit A1', 'Archived');
});

test('switching building is one tap from the dashboard, and each has its own currency', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await server.building({
    admin: b.person,
    name: 'Salmiya Tower',
    currency: 'KWD',
    openingFund: 1250,
  });
  const phone = await open(b);
  await phone.tap('Jasmine House');
  await phone.tap('Salmiya Tower');
  await phone.reads('Fund balance', 'KWD 1.250');
});
