import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countBy } from 'es-toolkit';
import { uploadPhoto } from '../../dev/harness/photo.js';
import { testServer, times } from './support.js';

const server = testServer();

/** Sends two more than `limit` at once: exactly those two must be refused. */
async function checkLimit(limit, code, client, path, body) {
  const answers = await times(limit + 2, () => client.refusal('POST', path, body));
  assert.deepEqual(countBy(answers, String), { '201 undefined': limit, [`400 ${code}`]: 2 });
}

test('buildings, invites, rules and pending payments each have a limit', async () => {
  const b = await server.building();
  const owner = await b.admit('owner', ['A']);
  const transfer = owner.payment('A', 5, { proofFileId: await uploadPhoto(owner.person) });
  const rule = {
    name: 'Lift',
    total: 4,
    splitMode: 'equal',
    frequency: 'yearly',
    startDate: '2028-01-01',
  };
  const building = { name: 'One', currency: 'EGP', timeZone: 'UTC', units: [] };
  await checkLimit(20, 'too_many_pending', owner, '/payments', transfer);
  await checkLimit(50, 'too_many_rules', b, '/recurring-charges', rule);
  await checkLimit(116, 'too_many_invites', b, '/invites', { role: 'admin' });
  for (let made = 0; made < 190; made += 1) await owner.person.post('/buildings', building);
  await checkLimit(10, 'too_many_buildings', owner.person, '/buildings', building);
});

test('one user holds at most 50 requests, and can hold again once they are answered', async () => {
  const b = await server.building();
  const { person } = await b.admit('owner', ['A']);
  const hold = () => person.refusal('GET', '/notifications?since=0&wait=50');
  const held = Array.from({ length: 51 }, hold);
  assert.equal(await Promise.race(held), '429 too_many_requests');
  await b.pay('A', 5);
  assert.equal(countBy(await Promise.all(held), String)['200 undefined'], 50);
  assert.equal(await hold(), '200 undefined');
});
