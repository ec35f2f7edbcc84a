import { holdUpQr } from './support/qr.js';
import { expect, signUp, test } from './support/test.js';

test("check 6: a resident invited for unit B joins by the link, and sees only B's balance", async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.bill('2027-05', 50000, { overrides: { [b.ids.B]: 32100 } });
  await b.patch('', { howToPay: 'Wallet 0100' });
  const admin = await open(b, { at: '/app/members' });
  await admin.tap('Invite someone');
  await admin.choose('Resident');
  await admin.tap('B Basem', 'checkbox');
  await admin.tap('Make the code');
  const [link] = /http:\S+\/join\/\w{8}/.exec(await admin.whatsAppFrom('WhatsApp'));

  const resident = await open({}, { at: link });
  await resident.sees('Sign in or sign up');
  await resident.page.reload();
  await signUp(resident, server, 'Sami');
  await resident.sees('Enter your code', 'Jasmine House', 'Resident', 'Unit B');
  await resident.tap('Join');
  await resident.sees('Jasmine House', 'Your role: Resident');
  await resident.tap('Open the building');
  await resident.reads('Unit B', 'You owe', 'EGP 321');
  await resident.sees('Wallet 0100', 'May dues');
  for (const hidden of ['Amal', 'Unit A', 'Record payment', 'New expense', 'Members'])
    await resident.seesNo(hidden);
  await expect(resident.control('Units', 'tab')).toHaveCount(0);
});

test('invalid, expired and used codes each have their message, and a QR joins', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const expired = await b.invite('owner', ['A']);
  server.clock.moveTo('2027-05-20');
  const [used, good] = [await b.invite('owner', ['A']), await b.invite('owner', ['C'])];
  await (await server.signIn('First')).post('/invites/redeem', used);

  const phone = await open({ person: await server.signIn('Nour') });
  await phone.tap('Join with code');
  for (const [code, message] of [
    ['aaaa-aaaa', 'There is no such code'],
    [expired.code, 'This code has expired'],
    [used.code, 'already been used'],
  ]) {
    await phone.type('Invite code', code);
    await phone.tap('Join');
    await phone.sees(message);
  }
  await holdUpQr(phone.page, good.link);
  await phone.tap('Scan a QR');
  await phone.sees('Jasmine House', 'Unit C');
  expect((await b.get('/invites')).items.map(({ code }) => code)).toContain(good.code);
  await phone.tap('Join');
  await phone.sees('Your role: Owner');

  await phone.page.goto(good.link);
  await phone.reads('Unit C', 'You owe nothing');
});

test("visibility and removal reach a member's open app, and its cache", async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.spend(100, { vendor: 'Secret vendor' });
  const [admin, member] = [
    await open(b, { at: '/app/members' }),
    await open(await b.admit('resident', ['B'])),
  ];
  const cached = () => member.page.evaluate(() => JSON.stringify(localStorage));
  await member.sees('Secret vendor');

  await admin.tap('What members see');
  await admin.tap('All expenses', 'switch');
  await admin.tap("Other units' balances", 'switch');
  await member.tab('Units');
  await member.sees('Unit A');
  await member.seesNo('Amal');
  await expect(member.control('Expenses', 'tab')).toHaveCount(0);
  await expect.poll(cached).not.toContain('Secret vendor');

  await admin.tap('Back');
  await admin.tap('Sami');
  await admin.tap('Remove');
  await admin.sees('Remove Sami?');
  await admin.tap('Remove');
  await member.sees('You are no longer a member', 'Start with your building');
  await expect.poll(cached).not.toContain(b.id);
});

test('the last treasurer hands over before leaving', async ({ open, server }) => {
  const b = await server.building();
  await b.admit('owner', ['A']);
  const phone = await open(b, { at: '/app/preferences' });
  async function leave() {
    await phone.tap('Leave building');
    await phone.sees('You will need a new code');
    await phone.tap('Leave building');
  }
  await leave();
  await phone.sees('Make another member a treasurer first.');
  await phone.tap('Members and invites');
  await phone.tap('Sami');
  await phone.choose('Treasurer');
  await phone.tap('Save');
  await phone.sees('Treasurer · Unit A');
  await phone.tap('Back');
  await leave();
  await phone.sees('Start with your building');
});

test('stepping down asks first and names the codes that end, as deleting the account does', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const owner = await b.admit('owner', ['A'], { email: 'sami@example.com' });
  const { code } = await b.invite('admin');
  const ending = `will stop working: ${code.slice(0, 4)}-${code.slice(4)}`;
  const phone = await open(b, { at: '/app/delete-account' });
  await phone.sees(ending);
  await phone.tap('Next treasurer');
  await phone.sees('Owner · Unit A · sami@example.com');

  await b.patch(`/members/${owner.building.membershipId}`, { role: 'admin' });
  await phone.page.goto(`/app/member?membershipId=${b.building.membershipId}`);
  await phone.choose('Resident');
  await phone.tap('Save');
  await phone.sees('Choose at least one unit.');
  await phone.tap('B Basem', 'checkbox');
  await phone.tap('Save');
  await phone.sees('Step down as treasurer?', ending, 'private links');
  await phone.tap('Step down');
  await expect.poll(async () => (await b.get('')).role).toBe('resident');
});

test('a sole member closes a building by typing its name', async ({ open, server }) => {
  const phone = await open(await server.building(), { at: '/app/preferences' });
  await phone.tap('Close building');
  await phone.type("Type the building's name", 'Jasmine');
  await phone.tap('Close building');
  await phone.sees("This is not the building's name.");
  await phone.type("Type the building's name", 'Jasmine House');
  await phone.tap('Close building');
  await phone.sees('Start with your building');
});

test("a resident is not shown the treasurers' switches", async ({ open, server }) => {
  const b = await server.building();
  const at = '/app/notice-preferences';
  await (await open(b, { at })).sees('Payments to review', 'Automatic billing');
  const resident = await open(await b.admit('resident', ['B']), { at });
  await resident.sees('My payments');
  await resident.seesNo('For treasurers');
});
