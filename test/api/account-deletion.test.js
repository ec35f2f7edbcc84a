import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { uploadPhoto } from '../../dev/harness/photo.js';
import { COMMANDS } from '../../server/src/admin/commands.js';
import { runJobs } from '../../server/src/jobs/index.js';
import { TABLES } from '../../server/src/store/areas.js';
import { testServer } from './support.js';

const server = testServer();
const everythingStored = async () =>
  JSON.stringify(
    await server.sql(
      Object.values(TABLES)
        .map((table) => `SELECT t::text FROM ${table} t`)
        .join(' UNION ALL '),
    ),
  );

test('a building with no other member is closed, restorable for 30 days, then purged', async () => {
  const kept = await server.building();
  const lost = await server.building({ admin: kept.person, name: 'Purged House' });
  await kept.pay('A', 500);
  await lost.bill('2027-05', 500);
  await lost.spend(5, { receiptFileId: await uploadPhoto(lost.person) });
  const link = new URL((await kept.post(`/units/${kept.ids.A}/link`)).url).pathname;
  const linkStatus = async () => (await fetch(server.url + link)).status;
  assert.equal(await linkStatus(), 200);
  await kept.person.delete('/me');

  const heir = await server.signIn('Heir');
  server.clock.moveTo('2027-06-08');
  await runJobs(server.parts);
  await COMMANDS.restore.run(server.parts, kept.id, heir.user.email);
  server.clock.moveTo('2027-06-10');
  await runJobs(server.parts);
  assert.equal((await heir.in(kept).get('')).fundBalance, 500);
  assert.equal(await linkStatus(), 404);
  assert.equal((await everythingStored()).includes(lost.id), false);
  assert.deepEqual(await readdir(server.parts.settings.filesDir), []);
});

test('deleting an account erases its contact details and keeps the ledger', async () => {
  const b = await server.building();
  const resident = await b.admit('resident', ['B'], { email: 'leaver@example.com' });
  await resident.person.put('/devices', { token: 'leaver-phone', platform: 'android' });
  await b.post(`/payments/${(await resident.transfer('B', 500)).id}/confirm`);
  assert.equal(await b.person.refusal('DELETE', '/me'), '409 last_admin');

  await resident.person.delete('/me');
  assert.equal(await resident.person.refusal('GET', '/me'), '401 signed_out');
  assert.doesNotMatch(await everythingStored(), /leaver/);
  assert.deepEqual([(await b.balances()).B, (await b.get('/members')).items.length], [500, 1]);
});

test('a resident who leaves, or is removed, while deleting their account closes nothing', async () => {
  for (let round = 0; round < 10; round += 1) {
    const b = await server.building();
    const resident = await b.admit('resident', ['B']);
    await Promise.all([
      round % 2
        ? resident.call('POST', '/leave')
        : b.call('DELETE', `/members/${resident.building.membershipId}`),
      resident.person.delete('/me'),
    ]);
    assert.deepEqual(
      (await b.get('/members')).items.map(({ role }) => role),
      ['admin'],
    );
  }
});
