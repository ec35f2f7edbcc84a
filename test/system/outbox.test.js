import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { addMonths } from '@sullam/ledger';
import axios from 'axios';
import { pick, range } from 'es-toolkit';
import { setUpBuilding } from '../../dev/harness/building.js';
import { deviceStorage } from '../../dev/harness/device-storage.js';
import { seeded } from '../../dev/harness/seeded.js';
import { failureOf } from '../../src/shared/api/failure.js';
import { createQueue } from '../../src/shared/outbox/queue.js';
import { entryStorageOf } from '../../src/shared/outbox/entry-storage.js';
import { portOf, siteFor, until } from './support.js';

const WRITES = 500;
const quiet = { change() {}, sent() {}, refused() {}, paused() {} };

/** Drops requests, drops answers after the commit, and answers 5xx, a tenth of the time each. */
async function badNetwork(t, below, targetUrl) {
  const proxy = createServer(async (req, res) => {
    const fate = below(10);
    try {
      const body = await buffer(req);
      if (fate === 0) return res.destroy();
      if (fate === 1) return res.writeHead(502).end('Bad gateway');
      const answer = await fetch(targetUrl() + req.url, {
        method: req.method,
        body,
        headers: pick(req.headers, ['authorization', 'content-type', 'idempotency-key']),
      });
      const bytes = await buffer(answer.body);
      return fate === 2 ? res.destroy() : res.writeHead(answer.status).end(bytes);
    } catch {
      return res.destroy();
    }
  });
  return `http://127.0.0.1:${await portOf(t, proxy)}`;
}

/** Each write, with the line that it must leave in the activity log. */
function mixedWrites(b, below) {
  const voidable = [];
  return range(WRITES).map((i) => {
    const [id, amount, kind] = [randomUUID(), 1000 + i, below(8)];
    if (kind === 0)
      return [
        '/dues',
        { period: addMonths('2000-01', i), total: amount, splitMode: 'area' },
        `dues.generated ${amount}`,
      ];
    if (kind < 3)
      return [
        '/expenses',
        { id, amount, date: b.today(), category: 'water' },
        `expense.recorded ${amount}`,
      ];
    const undone = kind === 3 && voidable.pop();
    if (undone)
      return [`/payments/${undone.id}/void`, { reason: 'Slip' }, `payment.voided ${undone.amount}`];
    voidable.push({ id, amount });
    return ['/payments', b.payment('ABCD'[below(4)], amount, { id }), `payment.recorded ${amount}`];
  });
}

test('500 writes land once and in order, through a bad network and restarts of both ends', async (t) => {
  const below = seeded(81);
  const site = await siteFor(t);
  let server = await site.start();
  const b = await setUpBuilding(server);
  const baseURL = `${await badNetwork(t, seeded(82), () => server.url)}/buildings/${b.id}`;
  const storage = entryStorageOf(deviceStorage(), b.person.user.id);

  const deliver = ({ path, body, key }) =>
    axios
      .post(path, body, {
        baseURL,
        proxy: false,
        headers: { Authorization: `Bearer ${b.token}`, 'Idempotency-Key': key },
      })
      .catch((error) => Promise.reject(failureOf(error)));
  const launch = () =>
    createQueue({ storage, deliver, retryAfter: () => 3, on: { ...quiet, sent: storage.remove } });
  let queue = launch();
  t.after(() => queue.stop());

  const writes = mixedWrites(b, below);
  for (const [path, body] of writes) {
    await queue.add({ id: randomUUID(), key: randomUUID(), method: 'post', path, body });
    await sleep(below(15));
    if (below(15) === 0) {
      queue.stop();
      queue = launch();
      queue.flush();
    }
    if (below(70) === 0) {
      await server.stop('SIGKILL');
      server = await site.start();
    }
  }
  await until(async () => (await storage.read()).every(({ refusal }) => refusal));

  const logged = await site.sql(
    "SELECT action || ' ' || (details->>'amount') AS line FROM activity WHERE action <> 'building.created' ORDER BY seq",
  );
  assert.deepEqual(
    logged.map(({ line }) => line),
    writes.map((write) => write[2]),
  );
});

test('a refused entry holds back only those that depend on it', async () => {
  const sent = [];
  const storage = entryStorageOf(deviceStorage(), 'user');
  const deliver = async ({ id, key }) =>
    key === 'bad' ? Promise.reject({ status: 409, code: 'label_taken' }) : sent.push(id);
  const queue = createQueue({ storage, deliver, on: quiet });
  const units = { id: 'units', key: 'bad', method: 'post', path: '/units', creates: ['unit-7'] };
  await queue.add(units);
  await queue.add({
    id: 'payment',
    key: 'k2',
    method: 'post',
    path: '/payments',
    body: { unitId: 'unit-7' },
  });
  await queue.add({ id: 'expense', key: 'k3', method: 'post', path: '/other' });
  await until(() => sent.length === 1);
  await queue.add({ ...units, key: 'mended' });
  await until(() => sent.length === 3);
  assert.deepEqual(sent, ['expense', 'units', 'payment']);
});
