import { signUp, test } from './support/test.js';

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
