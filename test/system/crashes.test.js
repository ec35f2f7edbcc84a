import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { setUpBuilding } from '../../dev/harness/building.js';
import { apiClient } from '../../dev/harness/client.js';
import { seeded } from '../../dev/harness/seeded.js';
import { siteFor, until } from './support.js';

const KILLS = 50;
const CUTS = 20;
const CLIENTS = 6;

test('50 kills and 20 cut connections lose and double nothing', async (t) => {
  const below = seeded(41);
  const site = await siteFor(t);
  let server = await site.start();
  const b = await setUpBuilding(server);
  const acknowledged = { payments: [], expenses: [] };
  let storming = true;

  // No id is sent, so only the idempotency key stands between a retry and a second row.
  async function keepWriting() {
    while (storming) {
      const table = below(4) > 0 ? 'payments' : 'expenses';
      const write = [
        'POST',
        `/${table}`,
        b.payment('ABCD'[below(4)], 1 + below(900), { category: 'water', splitMode: 'equal' }),
        { 'Idempotency-Key': randomUUID() },
      ];
      await until(async () => {
        const { status, body } = await apiClient(server.url, b.token)
          .in(b)
          .call(...write)
          .catch(() => ({ status: 503 }));
        assert.ok([201, 503].includes(status), JSON.stringify(body));
        return status === 201 && acknowledged[table].push(body.id);
      });
    }
  }

  async function storm() {
    for (const round of range(KILLS)) {
      const before = acknowledged.payments.length;
      await until(() => acknowledged.payments.length > before);
      if (round < CUTS) {
        await site.sql(
          'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()',
        );
        await until(async () => (await server.visitor.call('GET', '/health')).status === 200);
      }
      await sleep(below(60));
      assert.equal(await server.stop('SIGKILL'), null, 'the server ended by itself');
      server = await site.start();
    }
  }

  await Promise.all([
    storm().finally(() => (storming = false)),
    ...range(CLIENTS).map(keepWriting),
  ]);

  for (const [table, ids] of Object.entries(acknowledged)) {
    assert.deepEqual(
      (await site.sql(`SELECT id FROM ${table} ORDER BY id`)).map(({ id }) => id),
      ids.sort(),
    );
  }
  const numbers = await site.sql(
    "SELECT split_part(receipt_no, '-', 3)::int AS number FROM payments ORDER BY 1",
  );
  assert.deepEqual(
    numbers.map(({ number }) => number),
    range(1, numbers.length + 1),
  );
  assert.equal(await site.admin('recount'), 'Recounted 1, mended 0');
  t.diagnostic(`${numbers.length} payments and ${acknowledged.expenses.length} expenses`);
});
