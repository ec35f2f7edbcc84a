import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { pick, sortBy } from 'es-toolkit';
import { query, scratchDatabase } from '../../dev/harness/database.js';
import { deviceStorage } from '../../dev/harness/device-storage.js';
import { formWith, slipPhoto } from '../../dev/harness/photo.js';
import { COMMANDS } from '../../server/src/admin/commands.js';
import { runJobs } from '../../server/src/jobs/index.js';
import { migrate } from '../../server/src/store/migrate.js';
import { createQueue } from '../../src/shared/outbox/queue.js';
import { entryStorageOf } from '../../src/shared/outbox/entry-storage.js';
import { PAID_EARLY, comparable, expectedNow, forTenantNow } from './on-purpose.js';
import {
  differences,
  dump,
  facts,
  phone,
  reads,
  replays,
  storedFile,
  upgradedServer,
} from './released.js';

const { cairo, kuwait } = facts.buildings;
const itemsAt = (ending) =>
  reads
    .filter(({ who, path }) => who === 'treasurer' && path.includes(ending))
    .flatMap(({ answer }) => answer.items);

test('old sessions read the same balances, ledgers, reports and receipts', async (t) => {
  const { server, ...people } = await upgradedServer(t);
  for (const { who, path, answer } of reads) {
    const [then, now] = [
      expectedNow(path, who === 'resident' ? forTenantNow(answer) : answer),
      await people[who].get(path),
    ].map((one) => comparable(path, one));
    assert.deepEqual(differences(then, now, `${who} ${path} `), []);
  }
  assert.deepEqual(await COMMANDS.recount.run(server.parts), ['Recounted 4, mended 0']);
});

test('old QR codes, photos and invite codes work, and receipt numbers run on', async (t) => {
  const { server, treasurer } = await upgradedServer(t);
  for (const { verifyUrl, status, amount } of itemsAt('/payments?').filter(
    (one) => one.receiptNo,
  )) {
    const { pathname, search } = new URL(verifyUrl);
    const check = await server.visitor.get(pathname + search);
    assert.deepEqual(
      [check.result, check.amount],
      [status === 'voided' ? 'voided' : 'valid', amount],
    );
  }
  const { receiptFileId } = itemsAt('/expenses?').find((expense) => expense.receiptFileId);
  assert.deepEqual(
    await treasurer.get(`/files/${receiptFileId}`),
    storedFile(`${receiptFileId}.jpeg`),
  );

  const newcomer = await server.signIn('Sami');
  const { building } = await newcomer.post('/invites/redeem', { code: facts.openInvite });
  assert.deepEqual(building.unitIds, [cairo.ids[3]]);

  const issued = itemsAt(`${cairo.id}/payments?`).filter(({ receiptNo }) => receiptNo).length;
  const payment = { unitId: cairo.ids[2], amount: 5, date: facts.today, method: 'cash' };
  const { receiptNo } = await treasurer.in(cairo).post('/payments', payment);
  assert.equal(receiptNo, `B-2027-00${issued + 1}`);
});

test('an old key gives its first answer, and changes nothing', async (t) => {
  const { treasurer } = await upgradedServer(t);
  const before = await treasurer.get('/buildings');
  for (const { method, path, body, key, status, answer } of replays) {
    const again = await treasurer.call(method, path, body, { 'Idempotency-Key': key });
    assert.deepEqual([again.status, again.body], [status, answer], path);
  }
  assert.deepEqual(await treasurer.get('/buildings'), before);
});

test('next month is billed as the release would have billed it', async (t) => {
  const { server, treasurer } = await upgradedServer(t);
  server.clock.moveTo('2027-06-30');
  await COMMANDS.grant.run(server.parts, kuwait.id, '12');
  await runJobs(server.parts);
  const inOrder = (charges) => sortBy(charges, ['kind', 'unitId']);
  for (const building of [cairo, kuwait]) {
    const expected = facts.nextMonth[building.id];
    const { items } = await treasurer.in(building).get('/charges?period=2027-06');
    const billed = items.map((charge) => pick(charge, Object.keys(expected[0])));
    assert.deepEqual(inOrder(billed), inOrder(expected));
  }
});

test("a phone's waiting entries go out, and so do its refused ones when tried again", async (t) => {
  const { server, treasurer } = await upgradedServer(t);
  const stored = entryStorageOf(deviceStorage(phone), JSON.parse(phone.session).state.user.id);
  async function deliver({ method, path, body, key, photoId }) {
    if (photoId) await treasurer.post('/files', formWith(await slipPhoto(), { id: photoId }));
    const answer = await treasurer.call(method.toUpperCase(), path, body, {
      'Idempotency-Key': key,
    });
    if (answer.status >= 300) throw { status: answer.status, ...answer.body.error };
  }
  const on = { change() {}, sent: stored.remove, refused() {}, paused() {} };
  const queue = createQueue({ storage: stored, deliver, on });
  t.after(queue.stop);

  await queue.flush();
  const refused = await stored.read();
  assert.deepEqual(
    refused.map(({ refusal }) => refusal.code),
    Array(20).fill('building_read_only'),
  );

  await COMMANDS.grant.run(server.parts, kuwait.id, '12');
  for (const entry of refused) await stored.put({ ...entry, key: randomUUID(), refusal: null });
  await queue.flush();
  assert.deepEqual(await stored.read(), []);

  for (const building of [cairo, kuwait]) {
    const { fundBalance } = await treasurer.in(building).get('');
    const { items } = await treasurer.in(building).get('/units');
    const balances = Object.fromEntries(items.map(({ label, balance }) => [label, balance]));
    if (building === cairo) balances[3] += PAID_EARLY;
    assert.deepEqual({ fund: fundBalance, balances }, facts.drained[building.id]);
  }
});

test('the upgrade stops, and changes nothing, if a fund differs from its entries', async (t) => {
  const { url, drop } = await scratchDatabase();
  t.after(drop);
  await query(url, dump);
  await query(url, 'UPDATE buildings SET fund_balance = fund_balance + 1 WHERE id = $1', [
    kuwait.id,
  ]);
  await assert.rejects(
    migrate(url),
    new RegExp(`The fund differs from its entries in ${kuwait.id}`),
  );
  assert.equal((await query(url, 'SELECT FROM migrations')).length, 12);
});
