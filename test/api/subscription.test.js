import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '@sullam/ledger';
import { fakeProof } from '../../dev/stand-ins/store-catalogue.js';
import { runJobs } from '../../server/src/jobs/index.js';
import { testServer, times } from './support.js';

const server = testServer();

test('buying early keeps the trial days, and a purchase counts once, for one building', async () => {
  const [b, other] = [await server.building(), await server.building()];
  const purchase = { planId: 'monthly', proof: fakeProof('monthly', 'p1') };
  await times(3, () => b.post('/subscription', purchase));
  const { subscriptionStatus, trialEndsAt, subscriptionExpiresAt } = await b.get('');
  assert.deepEqual(
    [subscriptionStatus, trialEndsAt, subscriptionExpiresAt],
    ['active', '2027-07-08', '2027-08-08'],
  );
  assert.equal(await other.refusal('POST', '/subscription', purchase), '409 purchase_used');
  assert.equal(
    await other.refusal('POST', '/subscription', { ...purchase, planId: 'yearly' }),
    '400 purchase_invalid',
  );
});

test('a read-only building can still be read, exported, left, and made to show less', async () => {
  const b = await server.building();
  const [owner, resident] = [await b.admit('owner', ['A']), await b.admit('resident', ['B'])];
  server.clock.moveTo('2027-07-09');
  const hidden = { showAllExpenses: false, showOtherUnits: false, showReports: false };
  const member = `/members/${owner.building.membershipId}`;
  for (const request of [
    ['GET', '/export'],
    ['PUT', '/visibility/owner', hidden],
    ['PATCH', member, { role: 'admin' }],
    ['DELETE', member],
  ]) {
    assert.equal((await b.call(...request)).status, 200);
  }
  assert.equal((await resident.call('POST', '/leave')).status, 200);
  assert.equal(
    await b.refusal('PUT', '/visibility/owner', { ...hidden, showReports: true }),
    '402 building_read_only',
  );
});

test('recurring charges wait for the renewal, then catch up on their own dates', async () => {
  const b = await server.building({ units: [{ label: 'A' }] });
  await b.post('/recurring-charges', {
    name: 'Lift',
    total: 100,
    splitMode: 'equal',
    frequency: 'monthly',
    startDate: '2027-08-03',
  });
  server.clock.moveTo('2027-09-20');
  await runJobs(server.parts);
  assert.deepEqual(await b.balances(), { A: 0 });
  assert.equal((await b.subscribe('monthly')).subscriptionExpiresAt, '2027-10-19');
  assert.deepEqual(
    (await b.get('/charges')).items.map(({ dueDate }) => dueDate),
    ['2027-08-03', '2027-09-03'],
  );
});

test('admins are warned 14, 7 and 1 days ahead', async () => {
  const b = await server.building();
  for (let day = '2027-06-20'; day < '2027-07-12'; day = addDays(day, 1)) {
    server.clock.moveTo(day);
    await runJobs(server.parts);
  }
  assert.deepEqual(
    (await b.inbox()).map(({ details }) => details.count),
    [1, 7, 14],
  );
});
