import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient, codeIn } from '../../dev/harness/client.js';
import { serveLocally } from '../../dev/harness/server.js';
import { runJobs } from '../../server/src/jobs/index.js';
import { testServer, times } from './support.js';

const MINUTE = 60_000;
const server = testServer();

async function askForCode(identifier, country) {
  const { status, body } = await server.visitor.call('POST', '/auth/request', {
    identifier,
    country,
  });
  assert.equal(status, 202);
  return codeIn(server.sent.findLast(({ to }) => to === body.sentTo));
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

test('guesses lock nobody who has no live code', async () => {
  const identifier = 'unaware@example.com';
  await times(6, () => verify(identifier, '000000'));
  await askForCode(identifier);
  server.clock.advance(10 * MINUTE);
  await times(6, () => verify(identifier, 'xxxxxx'));
  assert.equal(await verify(identifier, await askForCode(identifier)), '200 undefined');
  assert.deepEqual(
    await times(6, () => verify(identifier, 'xxxxxx')),
    Array(6).fill('400 code_wrong'),
  );
});

test('requests for one mailbox are limited, whatever their tags', async () => {
  const ask = (tag) =>
    server.visitor.refusal('POST', '/auth/request', { identifier: `many+${tag}@example.com` });
  await times(10, ask);
  assert.equal(await ask('more'), '429 too_many_requests');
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

const proofFor = async (identifier) => ({ identifier, code: await askForCode(identifier) });

async function toldOf(contact) {
  await runJobs(server.parts);
  return server.sent.filter(({ text }) => text.includes(contact)).map(({ to }) => to);
}

test('replacing an email takes a code sent to the old one, and the old one is told', async () => {
  const user = await server.signIn('A', 'old@example.com');
  const fresh = await proofFor('new@example.com');
  const link = (current) => user.refusal('POST', '/auth/link', { ...fresh, current });
  assert.equal(
    await user.refusal('POST', '/auth/link', { ...fresh, code: 'xxxxxx' }),
    '400 code_wrong',
  );
  assert.equal(await link(), '400 current_code_required');
  assert.equal(await link(await proofFor('stranger@example.com')), '400 current_code_required');
  const current = await proofFor('old@example.com');
  assert.equal(await link({ ...current, code: 'xxxxxx' }), '400 code_wrong');
  assert.equal((await user.get('/me')).email, 'old@example.com');
  assert.equal(await link(current), '200 undefined');
  assert.deepEqual(await toldOf('new@example.com'), ['old@example.com']);
});

test('a phone that was just added is told of, and vouches for a new email only after a week', async () => {
  const user = await server.signIn('A', 'kept@example.com');
  const phone = '+201000000012';
  await user.post('/auth/link', await proofFor(phone));
  assert.deepEqual(await toldOf(phone), ['kept@example.com']);
  const replace = async () =>
    user.refusal('POST', '/auth/link', {
      ...(await proofFor('other@example.com')),
      current: await proofFor(phone),
    });
  assert.equal(await replace(), '400 current_code_required');
  server.clock.moveTo('2027-05-18');
  assert.equal(await replace(), '200 undefined');
  assert.deepEqual(await toldOf('other@example.com'), ['kept@example.com', phone]);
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
