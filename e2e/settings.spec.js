import { codeIn } from '../dev/harness/client.js';
import { expect, signInAs, test } from './support/test.js';

test('check 11: switching to English makes every screen English and left to right', async ({
  open,
  server,
}) => {
  const b = await server.building();
  await Promise.all([b.bill('2027-05', 50000), b.spend(100)]);
  const phone = await open(b, { language: 'ar', at: '/app/preferences' });
  const leftOf = async (name) => (await phone.control(name, 'tab').boundingBox()).x;
  expect(await leftOf('الرئيسية')).toBeGreaterThan(await leftOf('الإعدادات'));
  await phone.choose('English');
  expect(await leftOf('Home')).toBeLessThan(await leftOf('Settings'));
  await expect(phone.page.locator('html')).toHaveAttribute('dir', 'ltr');

  for (const screen of [
    'dashboard',
    'units',
    'expenses',
    'reports',
    'dues',
    'members',
    'activity',
    'recurring',
    'subscription',
    'account',
    `unit?unitId=${b.ids.A}`,
  ]) {
    await phone.page.goto(`/app/${screen}`);
    await phone.settled();
    await expect(phone.page.locator('#root')).not.toContainText(/\p{Script=Arabic}/u);
  }
  expect((await b.person.get('/me')).locale).toBe('en');
});

test('check 12: after the trial, adding an expense is disabled until the plan is renewed', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const member = await b.admit('resident', ['B']);
  server.clock.moveTo('2027-07-09');
  const [admin, resident] = [await open(b), await open(member)];
  await resident.sees('Ask the treasurer to renew');
  await expect(admin.control('New expense')).toBeDisabled();
  await admin.tab('Expenses');
  await expect(admin.control('Add expense')).toBeDisabled();

  await admin.tap('The plan has ended,');
  for (const [outcome, result] of [
    ['Be cancelled', 'Purchase cancelled'],
    ['Fail', 'The purchase failed'],
    ['Be expired', 'That plan has run out'],
    ['Succeed', 'The building is covered'],
  ]) {
    await admin.tap('Subscribe');
    await admin.tap(outcome);
    await admin.sees(result);
    await admin.tap('Done');
  }
  await admin.tap('Restore a purchase');
  await admin.tap('Done');
  await admin.sees('Active until 8 July 2028');
  await admin.tap('Back');
  await expect(admin.control('Add expense')).toBeEnabled();
  await expect(resident.control('I have paid')).toBeEnabled();
});

test('a phone is added to the account by code', async ({ open, server }) => {
  const phone = await open(await server.building(), { at: '/app/account' });
  await phone.tap('Phone');
  await phone.type('Email or phone', '01000000021');
  await phone.tap('Send code');
  await phone.sees('The code went to');
  await phone.type('Code', codeIn(server.sent.at(-1)));
  await phone.reads('Phone', '+201000000021');
});

test('replacing the email takes a code sent to the old one, which is told', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const phone = await open(b, { at: '/app/account' });
  await phone.tap('Email');
  await signInAs(phone, server, 'new@example.com');
  await phone.tap(b.person.user.email);
  await phone.sees(`The code went to ${b.person.user.email}`);
  await phone.type('Code', 'xxxxxx');
  await expect(phone.page.getByRole('alert')).toBeVisible();
  await phone.type('Code', codeIn(server.sent.at(-1)));
  await phone.reads('Email', 'new@example.com');
  await expect.poll(() => server.sent.at(-1).text).toContain('new@example.com');
});

test('deleting an account asks for a successor, and for the name of a building that will close', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const heir = await b.admit('owner', ['A']);
  await server.building({ admin: b.person, name: 'Empty House' });
  const phone = await open(b, { at: '/app/delete-account' });
  await phone.sees('What stays', 'it will be closed');
  await phone.pick('Next treasurer', 'Sami');
  await expect(phone.control('Delete account')).toBeDisabled();
  await phone.type("Type the building's name", 'empty house');
  await phone.tap('Delete account');
  await phone.tap('Delete for good');
  await phone.sees('Sign in or sign up');
  expect((await heir.get('')).role).toBe('admin');
});
