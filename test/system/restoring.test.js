import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp } from 'node:fs/promises';
import { test } from 'node:test';
import { setUpBuilding } from '../../dev/harness/building.js';
import { apiClient } from '../../dev/harness/client.js';
import { uploadPhoto } from '../../dev/harness/photo.js';
import { siteFor } from './support.js';

const countIn = ({ receiptNo }) => Number(receiptNo.split('-')[2]);

/** A building in use, and a function that restores this moment's backup as the manual says. */
async function backedUp(t) {
  const site = await siteFor(t);
  const b = await setUpBuilding(await site.start({ at: '2027-05-10T09:00:00Z' }));
  const owner = await b.admit('owner', ['A']);
  const invite = await b.invite('admin');
  await Promise.all([b.bill('2027-05', 500), b.pay('A', 700)]);
  const expense = await b.spend(120, {
    splitMode: 'area',
    receiptFileId: await uploadPhoto(b.person),
  });
  const input = execFileSync('pg_dump', ['--format=custom', site.env.DATABASE_URL]);

  async function restore() {
    const copy = await siteFor(t);
    execFileSync(
      'pg_restore',
      ['--no-owner', '--exit-on-error', '--dbname', copy.env.DATABASE_URL],
      { input },
    );
    await cp(site.env.FILES_DIR, copy.env.FILES_DIR, { recursive: true });
    return copy;
  }
  return { b, owner, invite, expense, restore };
}

test('a restored backup ends sessions, reuses no number or cursor, and tells the admins once', async (t) => {
  const { b, owner, invite, restore } = await backedUp(t);
  const lost = await b.pay('A', 5);
  await b.delete(`/invites/${invite.id}`);
  const { cursor } = await owner.person.get('/notifications');

  const copy = await restore();
  await assert.rejects(copy.admin('grant', b.id, '1'), /restored copy/);
  const at = '2027-05-11T09:00:00Z';
  const [server] = await Promise.all([copy.start({ at }), copy.start({ at })]);
  assert.equal(await apiClient(server.url, b.token).refusal('GET', '/me'), '401 signed_out');
  const again = (on, { person }) => on.signIn(null, person.user.email);
  const [admin, member] = [await again(server, b), await again(server, owner)];
  const next = await admin.in(b).post('/payments', b.payment('A', 1));
  assert.ok(countIn(next) > countIn(lost) + 1000);
  assert.equal(
    (await member.get(`/notifications?since=${cursor}`)).items[0].details.receiptNo,
    next.receiptNo,
  );
  assert.equal(await member.refusal('POST', '/invites/redeem', invite), '410 invite_expired');

  const restarted = apiClient((await copy.start({ at })).url, admin.token);
  const { items } = await restarted.get('/notifications');
  assert.deepEqual(
    items.map(({ kind, details }) => [kind, details.day]),
    [['books_restored', '2027-05-10']],
  );

  const second = await (await restore()).start({ at: '2027-05-11T10:00:00Z' });
  const later = await (await again(second, b)).in(b).post('/payments', b.payment('A', 1));
  assert.ok(countIn(later) > countIn(next));
});

test('a planned move keeps sessions, receipt numbers, reports and photos', async (t) => {
  const { b, expense, restore } = await backedUp(t);
  const copy = await restore();
  assert.match(await copy.admin('moved'), /carry on/);
  const moved = apiClient((await copy.start({ at: '2027-05-10T10:00:00Z' })).url, b.token);
  for (const path of [
    `/buildings/${b.id}/reports/2027`,
    `/files/${expense.receiptFileId}`,
    '/notifications',
  ])
    assert.deepEqual(await moved.get(path), await b.person.get(path));
  assert.equal(countIn(await moved.in(b).post('/payments', b.payment('B', 1))), 2);
});
