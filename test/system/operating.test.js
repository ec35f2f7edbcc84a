import assert from 'node:assert/strict';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { setUpBuilding } from '../../dev/harness/building.js';
import { apiClient } from '../../dev/harness/client.js';
import { uploadPhoto } from '../../dev/harness/photo.js';
import { siteFor, until } from './support.js';

test('a missing or wrong setting stops the server with one line that names it', async (t) => {
  const site = await siteFor(t);
  const wrong = {
    AUTH_SECRET: '',
    PUBLIC_URL: 'example.org',
    PORT: 'eighty',
    SMTP_URL: 'http://127.0.0.1',
    DATABASE_URL: `${site.env.DATABASE_URL}_missing`,
    FILES_DIR: `${import.meta.filename}/files`,
  };
  for (const [name, value] of Object.entries(wrong)) {
    await assert.rejects(site.start({ [name]: value }), {
      message: new RegExp(`^exit 1: Sullam cannot start: ${name} .*\n$`),
    });
  }
});

test("it refuses the fake's proof, logs no secret, and lets the operator grant a plan", async (t) => {
  const site = await siteFor(t);
  const server = await site.start();
  const b = await setUpBuilding(server);
  await assert.rejects(b.subscribe(), /400.*billing_unavailable/);
  await site.admin('grant', b.id, '12');
  assert.match(await site.admin('buildings', 'jasmine'), /"Jasmine House" {2}active/);

  const [{ code }, { receiptNo, verifyToken }] = [await b.invite('admin'), await b.pay('A', 5)];
  await server.visitor.call('GET', `/join/${code}`);
  await server.visitor.get(`/receipts/verify?receiptNo=${receiptNo}&token=${verifyToken}`);
  const held = b.person.call('GET', '/notifications?since=0&wait=50');
  await b.get('/export');
  assert.deepEqual([await server.stop(), (await held).status], [0, 200]);
  assert.ok(
    server
      .output()
      .trim()
      .split('\n')
      .every((line) => JSON.parse(line).level),
  );
  for (const secret of [code, verifyToken, b.token, b.person.user.email])
    assert.equal(server.output().includes(secret), false);
});

test('a dead mail server and an unusable files folder give clear errors, and the rest goes on', async (t) => {
  const site = await siteFor(t);
  const server = await site.start();
  const b = await setUpBuilding(server);
  site.smtp.close();
  assert.equal(
    await server.visitor.refusal('POST', '/auth/request', { identifier: 'a@example.com' }),
    '503 delivery_failed',
  );

  // A file in the folder's place stops root too, which permissions would not.
  await rm(site.env.FILES_DIR, { recursive: true });
  await writeFile(site.env.FILES_DIR, '');
  await assert.rejects(uploadPhoto(b.person), /503.*storage_unavailable/);
  assert.equal(await b.refusal('GET', '/export'), '503 server_busy');
  assert.deepEqual(
    [await site.sql('SELECT 1 FROM files'), (await b.pay('A', 5)).status],
    [[], 'confirmed'],
  );
  await rm(site.env.FILES_DIR);
  await mkdir(site.env.FILES_DIR);
  await b.get('/export');
  assert.deepEqual(await readdir(site.env.FILES_DIR), []);
  assert.ok(await uploadPhoto(b.person));
});

test('two processes share migrations, jobs, limits and signals', async (t) => {
  const site = await siteFor(t);
  const both = (at) => Promise.all([site.start({ at }), site.start({ at })]);
  const [one, two] = await both('2027-01-31T09:00:00Z');
  const b = await setUpBuilding(one);
  await site.sql("UPDATE buildings SET subscription_expires_at = '2028-01-01'");
  const { person } = await b.admit('owner', ['A']);
  const listening = apiClient(two.url, person.token).get('/notifications?since=0&wait=50');
  await two.visitor.get('/health');
  await b.pay('A', 1);
  assert.equal((await listening).items[0].kind, 'payment_confirmed');

  const asks = await Promise.all(
    Array.from({ length: 12 }, (_, i) =>
      [one, two][i % 2].visitor.call('POST', '/auth/request', { identifier: 'a@example.com' }),
    ),
  );
  assert.equal(asks.filter(({ status }) => status === 429).length, 2);

  await b.post('/recurring-charges', {
    name: 'Lift',
    total: 400,
    splitMode: 'equal',
    frequency: 'monthly',
    startDate: '2027-01-31',
  });
  await Promise.all([one.stop(), two.stop()]);
  site.sent.length = 0;
  const restarted = await both('2027-04-30T09:00:00Z');
  await until(() => site.sent.length > 0);
  await Promise.all(restarted.map(({ stop }) => stop()));
  const count = async (rows) => (await site.sql(`SELECT count(*) FROM ${rows}`))[0].count;
  assert.deepEqual(
    [
      await count('charges'),
      await count("notifications WHERE kind = 'reminder'"),
      site.sent.length,
    ],
    [16, 1, 1],
  );
});

test('a server stops writing to a database that has moved past it, and will not start on one', async (t) => {
  const site = await siteFor(t);
  const server = await site.start();
  const b = await setUpBuilding(server);
  await site.sql("INSERT INTO migrations (name, run_on) VALUES ('1898761600001_later', now())");
  assert.deepEqual(
    [
      await b.refusal('POST', '/payments', b.payment('A', 5)),
      await b.person.refusal('PATCH', '/me', { locale: 'en' }),
      await b.person.refusal('POST', '/auth/sign-out'),
      await server.visitor.refusal('GET', '/health'),
    ],
    Array(4).fill('503 server_busy'),
  );
  assert.deepEqual(await site.sql('SELECT FROM payments'), []);
  await assert.rejects(site.start(), /exit 1: .*newer than this server.*1898761600001_later/);
});

test('it runs as a user with no passwd entry, behind a local proxy that keeps its connections', async (t) => {
  const site = await siteFor(t);
  const [{ name }] = await site.sql('SELECT current_user AS name');
  const noEntry = `import os from 'node:os'; import { syncBuiltinESMExports } from 'node:module';
    os.userInfo = () => { throw new Error('ENOENT'); }; syncBuiltinESMExports();`;
  const { visitor } = await site.start({
    USER: undefined,
    DATABASE_URL: Object.assign(new URL(site.env.DATABASE_URL), { username: name }).href,
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(noEntry)}`,
  });
  async function askFrom(address) {
    const guess = { identifier: 'a@example.com', code: '000000' };
    return (await visitor.call('POST', '/auth/verify', guess, { 'X-Forwarded-For': address }))
      .headers;
  }
  await askFrom('192.0.2.1');
  assert.equal((await askFrom('192.0.2.2')).get('keep-alive'), 'timeout=620');
  assert.deepEqual(await site.sql('SELECT hits FROM rate_limits'), [{ hits: 1 }, { hits: 1 }]);
});
