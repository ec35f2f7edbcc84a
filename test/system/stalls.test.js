import assert from 'node:assert/strict';
import { connect, createServer } from 'node:net';
import { test } from 'node:test';
import { countedLabels } from '@sullam/ledger';
import { range } from 'es-toolkit';
import { setUpBuilding } from '../../dev/harness/building.js';
import { apiClient } from '../../dev/harness/client.js';
import { withPatientClient } from '../../server/src/store/connection.js';
import { portOf, siteFor, until } from './support.js';

const RULE = {
  name: 'Lift',
  total: 400,
  splitMode: 'equal',
  frequency: 'monthly',
  startDate: '2027-06-01',
};

test('a building that is stuck behind a lock answers 503, and holds up nothing else', async (t) => {
  const site = await siteFor(t);
  const first = await site.start({ at: '2027-05-10T09:00:00Z' });
  const [stuck, other] = [await setUpBuilding(first), await setUpBuilding(first)];
  for (const b of [stuck, other]) await b.post('/recurring-charges', RULE);

  await withPatientClient(site.env.DATABASE_URL, async (holder) => {
    await holder.query(`BEGIN; SELECT FROM buildings WHERE id = '${stuck.id}' FOR UPDATE`);
    const answers = Promise.all(
      range(15).map(() => stuck.refusal('POST', '/payments', stuck.payment('A', 5))),
    );
    assert.equal((await other.pay('A', 5)).status, 'confirmed');
    await site.start({ at: '2027-06-01T09:00:00Z' });
    await until(async () => (await site.sql('SELECT FROM charges')).length === 4);
    assert.deepEqual(await answers, Array(15).fill('503 server_busy'));
  });
  assert.match(first.output(), /lock timeout/);
  assert.equal((await stuck.pay('A', 5)).receiptNo, 'B-2027-0001');
});

/** Stands between a server and its database. Once `isLast(bytes)`, every open connection goes quiet. */
async function lossyLink(t, databaseUrl, isLast) {
  const url = new URL(databaseUrl);
  const [port, host] = [Number(url.port || 5432), url.hostname];
  const links = [];
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const link = { near, far: connect(port, host), isLost: false };
    links.push(link);
    link.far.on('data', (bytes) => link.isLost || near.write(bytes));
    near.on('end', () => link.isLost || (near.end(), link.far.end()));
    near.on('data', (bytes) => {
      if (link.isLost) return;
      link.far.write(bytes);
      // The rest of the statement is let through, so that PostgreSQL carries it out.
      if (isLast(bytes)) setImmediate(() => links.forEach((one) => (one.isLost = true)));
    });
    for (const socket of [near, link.far]) socket.on('error', () => {});
  });
  t.after(() => links.forEach(({ near, far }) => (near.destroy(), far.destroy())));
  return Object.assign(url, { hostname: '127.0.0.1', port: await portOf(t, relay) }).href;
}

test("a lost connection gives up its building's lock, and the listener comes back", async (t) => {
  const site = await siteFor(t);
  let cutsLeft = 0;
  const isLast = (bytes) => cutsLeft > 0 && bytes.includes('INSERT INTO payments') && cutsLeft--;
  const server = await site.start({
    DATABASE_URL: await lossyLink(t, site.env.DATABASE_URL, isLast),
  });
  const b = await setUpBuilding(server);
  const { person } = await b.admit('owner', ['A']);
  await person.get('/notifications');
  await until(
    async () =>
      (
        await site.sql(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND query ~ '^(LISTEN|SELECT 1$)'",
        )
      ).length,
  );

  cutsLeft = 1;
  assert.equal(await b.refusal('POST', '/payments', b.payment('A', 5)), '503 server_busy');
  const elsewhere = apiClient((await site.start()).url, b.token).in(b);
  await until(
    async () => (await elsewhere.call('POST', '/payments', b.payment('B', 7))).status === 201,
  );

  const held = person.get('/notifications?since=0&wait=55');
  await server.visitor.get('/health');
  await elsewhere.post('/payments', b.payment('A', 9));
  assert.equal((await held).items[0].details.receiptNo.slice(-4), '0002');
  await until(
    async () =>
      (
        await site.sql(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND query ~ '^(LISTEN|SELECT 1$)'",
        )
      ).length === 2,
  );
});

test('exports take turns, and those whose readers have gone are never written', async (t) => {
  const site = await siteFor(t);
  const server = await site.start({ at: '2027-05-10T09:00:00Z' });
  const b = await setUpBuilding(server, { units: countedLabels(50).map((label) => ({ label })) });
  await b.bill('2027-05', 500);
  const waiting = "SELECT FROM pg_locks WHERE relation = 'charges'::regclass AND NOT granted";

  await withPatientClient(site.env.DATABASE_URL, async (holder) => {
    await holder.query('BEGIN; LOCK charges');
    const gone = new AbortController();
    const request = { headers: { Authorization: `Bearer ${b.token}` }, signal: gone.signal };
    const exports = range(12).map(() => fetch(`${server.url}/buildings/${b.id}/export`, request));
    await until(async () => (await site.sql(waiting)).length > 0);
    assert.ok(await server.signIn('Nour'));
    assert.equal((await site.sql(waiting)).length, 1);
    gone.abort();
    await Promise.allSettled(exports);
    await server.visitor.get('/health');
  });
  await until(() => server.output().split('request not served').length > 12);
  assert.match(server.output(), /The caller has gone/);
  assert.equal((await b.call('GET', '/export')).status, 200);
});
