import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient, codeIn } from '../../dev/harness/client.js';
import { serveLocally } from '../../dev/harness/server.js';
import { testServer, times } from './support.js';

const MINUTE = 60_000;
const server = testServer();

async function askForCode(identifier, country) {
  const { status } = await server.visitor.call('POST', '/auth/request', { identifier, country });
  assert.equal(status, 202);
  return codeIn(server.sent.at(-1));
}
const verify = (identifier, code) =>
  server.visitor.refusal('POST', '/auth/verify', { identifier, code });

test('a code signs in once, and the same email in another case is the same user', async () => {
  const first = await server.signIn('Mona', 'mona@example.com');
  const code = await askForCode(' MONA@example.com');
  const { user } = await server.visitor.post('/auth/verify', {
    identifier: 'Mona@Example.com',
    code,
  });
  assert.deepEqual([user.id, user.displayName], [first.user.id, 'Mona']);
  assert.equal(await verify('mona@example.com', code), '400 code_wrong');
});

test('a local phone number in Arabic digits is stored as E.164', async () => {
  const code = await askForCode('٠١٠٠٠٠٠٠٠٠٩', 'EG');
  const { user } = await server.visitor.post('/auth/verify', { identifier: '+201000000009', code });
  assert.equal(user.phone, '+201000000009');
});

test('a code expires after ten minutes', async () => {
  const code = await askForCode('late@example.com');
  server.clock.advance(10 * MINUTE);
  assert.equal(await verify('late@example.com', code), '400 code_expired');
});

test('five wrong codes lock for 15 minutes, and a new code does not reset the count', async () => {
  const identifier = 'locked@example.com';
  let code;
  for (let guess = 0; guess < 5; guess += 1) {
    code = await askForCode(identifier);
    assert.equal(await verify(identifier, 'xxxxxx'), '400 code_wrong');
  }
  assert.equal(await verify(identifier, code), '429 locked_out');
  assert.equal(
    await server.visitor.refusal('POST', '/auth/request', { identifier }),
    '429 locked_out',
  );
  server.clock.advance(15 * MINUTE);
  assert.equal(await verify(identifier, await askForCode(identifier)), '200 undefined');
});

test('simultaneous guesses get five tries between them', async () => {
  await askForCode('rush@example.com');
  const answers = await times(20, () => verify('rush@example.com', 'xxxxxx'));
  assert.equal(answers.filter((answer) => answer === '400 code_wrong').length, 5);
});

test('requests for one identifier are limited', async () => {
  const ask = () =>
    server.visitor.refusal('POST', '/auth/request', { identifier: 'many@example.com' });
  await times(10, ask);
  assert.equal(await ask(), '429 too_many_requests');
});

test('neither codes nor tokens are stored', async () => {
  const { token } = await server.signIn('Sami');
  const code = await askForCode('hashed@example.com');
  const stored = JSON.stringify(
    await Promise.all(
      ['sessions', 'sign_in_codes', 'rate_limits'].map((table) =>
        server.sql(`SELECT * FROM ${table}`),
      ),
    ),
  );
  for (const secret of [token, code, 'hashed@']) assert.equal(stored.includes(secret), false);
});

test('signing out ends one session, or all of them', async () => {
  const signIn = () => server.signIn('Omar', 'omar@example.com');
  const [phone, tablet, laptop] = [await signIn(), await signIn(), await signIn()];
  await phone.post('/auth/sign-out');
  assert.equal(await phone.refusal('GET', '/me'), '401 signed_out');
  await tablet.post('/auth/sign-out-all');
  assert.equal(await laptop.refusal('GET', '/me'), '401 signed_out');
  assert.equal(await apiClient(server.url, 'made-up').refusal('GET', '/me'), '401 signed_out');
});

test("a code adds a phone to an account, unless it is someone else's", async () => {
  const link = async (client, identifier) =>
    client.call('POST', '/auth/link', { identifier, code: await askForCode(identifier) });
  const [first, second] = [await server.signIn('A'), await server.signIn('B')];
  assert.equal((await link(first, '+201000000011')).body.phone, '+201000000011');
  assert.equal((await link(second, '+201000000011')).body.error.code, 'contact_taken');
});

test('with no gateway, the server offers email only', async (t) => {
  const { visitor, stop } = await serveLocally({ ...server.parts, sms: null });
  t.after(stop);
  assert.deepEqual(await visitor.get('/auth/methods'), { email: true, phone: false });
  assert.equal(
    await visitor.refusal('POST', '/auth/request', { identifier: '+201000000001' }),
    '400 phone_unavailable',
  );
});
