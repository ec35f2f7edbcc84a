import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toArabicDigits } from '@sullam/ledger';
import { testServer, times } from './support.js';

const server = testServer();
const redeem = (person, code) => person.refusal('POST', '/invites/redeem', { code });
const OK = '200 undefined';

test('a code is read in any case, spacing and digits, or from its link', async () => {
  const b = await server.building();
  const [first, second] = [await b.invite('owner', ['A']), await b.invite('owner', ['C'])];
  const person = await server.signIn('Amal');
  assert.match(first.code, /^[A-HJKMNP-Z2-9]{8}$/);
  assert.equal(
    await redeem(
      person,
      toArabicDigits(` ${first.code.slice(0, 4)} - ${first.code.slice(4)}`).toLowerCase(),
    ),
    OK,
  );
  assert.equal(await redeem(person, `Join us: ${second.link} today`), OK);
  assert.deepEqual((await person.in(b).get('')).unitIds, [b.ids.A, b.ids.C]);
});

test('a code for another role is refused, and stays usable', async () => {
  const b = await server.building();
  const { code } = await b.invite('resident', ['A']);
  assert.equal(await redeem(b.person, code), '409 invite_other_role');
  assert.equal(await redeem(await server.signIn('Sami'), code), OK);
});

test('a code expires after 7 days, and can be renewed or revoked', async () => {
  const b = await server.building();
  const [late, revoked] = [await b.invite('admin'), await b.invite('admin')];
  const person = await server.signIn('Sami');
  await b.delete(`/invites/${revoked.id}`);
  assert.equal(await redeem(person, revoked.code), '404 invite_invalid');
  server.clock.moveTo('2027-05-17T09:01:00Z');
  assert.equal(await redeem(person, late.code), '410 invite_expired');
  await b.post(`/invites/${late.id}/renew`);
  assert.equal(await redeem(person, late.code), OK);
});

test('ten people redeeming one code at once yield one member', async () => {
  const b = await server.building();
  const [{ code }, people] = [
    await b.invite('owner', ['A']),
    await times(10, () => server.signIn('Sami')),
  ];
  const answers = await Promise.all(people.map((person) => redeem(person, code)));
  assert.deepEqual(answers.sort(), [OK, ...Array(9).fill('409 invite_used')]);
  assert.equal((await b.get('/members')).items.length, 2);
});

test('wrong guesses are limited', async () => {
  const person = await server.signIn('Sami');
  await times(15, () => redeem(person, 'AAAAAAAA'));
  assert.equal(await redeem(person, 'AAAAAAAA'), '429 too_many_requests');
});

test('inviting the whole building skips units with a member or an open code', async () => {
  const b = await server.building();
  await Promise.all([b.admit('owner', ['A']), b.invite('owner', ['B'])]);
  assert.deepEqual(
    (await b.post('/invites/all', { role: 'owner' })).items.map(({ unitIds }) => unitIds),
    [[b.ids.C], [b.ids.D]],
  );
});

test('the last admin needs a successor, and cannot come back by an open code', async () => {
  const b = await server.building();
  assert.equal(await b.refusal('POST', '/leave'), '409 last_admin');
  assert.equal(
    await b.refusal('PATCH', `/members/${b.building.membershipId}`, { role: 'owner' }),
    '409 last_admin',
  );
  const [successor, spare] = [await b.admit('admin'), await b.invite('admin')];
  assert.deepEqual(
    (await Promise.all([b, successor].map((admin) => admin.refusal('POST', '/leave')))).sort(),
    [OK, '409 last_admin'],
  );
  assert.equal(await redeem(b.person, spare.code), '404 invite_invalid');
});

test("a removed admin's write that was already on its way is refused, and so are the codes they saw", async () => {
  const b = await server.building();
  const [removed, { code }] = [await b.admit('admin'), await b.invite('owner', ['A'])];
  for (const role of ['auditor', 'collector']) await removed.invite(role);
  // The first write holds the building while the other two are admitted behind it.
  await Promise.all([
    b.bill('2027-05', 5, { through: '2029-04' }),
    b.delete(`/members/${removed.building.membershipId}`),
    removed.call('POST', '/invites', { role: 'admin' }),
  ]);
  assert.deepEqual(
    (await b.get('/invites')).items.map(({ role }) => role),
    ['owner'],
  );
  assert.equal(await redeem(removed.person, code), '409 invite_seen_as_admin');
  assert.equal(await redeem(removed.person, (await b.invite('owner', ['A'])).code), OK);
});

test('a short list comes whole, or in pages when asked', async () => {
  const b = await server.building();
  await b.admit('admin');
  const first = await b.get('/members?limit=1');
  const second = await b.get(`/members?limit=1&after=${first.next}`);
  assert.deepEqual(
    { items: [...first.items, ...second.items], next: second.next },
    await b.get('/members'),
  );
});
