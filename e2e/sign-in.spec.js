import { expect, signInAs, test } from './support/test.js';

test('a wrong code, a dead network and an ended session each say what to do', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const phone = await open();
  await phone.type('Email or phone', 'not an address');
  await phone.tap('Send code');
  await phone.sees('Check the email address or phone number.');

  await phone.setOffline(true);
  await phone.type('Email or phone', b.person.user.email);
  await phone.tap('Send code');
  await phone.sees('the server cannot be reached');
  await phone.setOffline(false);
  await phone.tap('Try again');
  await phone.type('Code', 'abcdef');
  await phone.sees('That code is not right.');

  await phone.tap('Change');
  await signInAs(phone, server, b.person.user.email);
  await phone.tap('Jasmine House');
  await phone.sees('Arrears');
  await phone.tab('Units');
  await phone.tab('Notebook');
  await phone.tap('Unit A May');
  const colleague = await b.admit('admin');
  await b.person.post('/auth/sign-out-all');
  await colleague.spend(5);
  await expect(phone.control('Send code')).toBeVisible();
});
