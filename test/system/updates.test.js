import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { generateKeyPairSync, hash, verify } from 'node:crypto';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { after, before, test } from 'node:test';
import { productionSite } from '../../dev/harness/production.js';

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
let site;
let folder;

before(async () => {
  site = await productionSite();
  folder = `.expo/release-${process.pid}`;
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://sullam.example.org',
  };
  // Hermes has no compiler for Arm Linux.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
  execSync(
    `npx expo export --source-maps ${bytecode} --output-dir ${folder} && npx expo config --type public --json > ${folder}/app.json`,
    { env, stdio: 'pipe' },
  );
});
after(() => Promise.all([site.remove(), rm(folder, { recursive: true, force: true })]));

test('the iOS, Android and web bundles hold nothing from dev/', () => {
  for (const platform of ['ios', 'android', 'web']) {
    const at = `${folder}/_expo/static/js/${platform}`;
    const sources = readdirSync(at)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(readFileSync(`${at}/${name}`)).sources);
    const own = sources.filter((source) => !source.includes('node_modules'));
    assert.ok(own.includes('/src/shared/push/held-request.js'));
    assert.deepEqual(
      own.filter((source) => /^\/(dev|server|test|e2e)\//.test(source)),
      [],
    );
  }
});

test('a release build needs the address of its server', () => {
  assert.throws(
    () =>
      execSync('npx expo config', {
        env: { ...process.env, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_API_URL: '' },
        stdio: 'pipe',
      }),
    /Set EXPO_PUBLIC_API_URL/,
  );
});

test('a published export is served signed, once, to its own runtime, and can be taken back', async () => {
  const { visitor } = await site.start();
  const { runtimeVersion } = JSON.parse(readFileSync(`${folder}/app.json`));
  const keyFile = `${site.env.FILES_DIR}/key.pem`;
  writeFileSync(keyFile, privateKey.export({ type: 'pkcs1', format: 'pem' }));

  async function check(headers) {
    const answer = await visitor.call('GET', '/updates/manifest', undefined, {
      'expo-protocol-version': '1',
      'expo-platform': 'ios',
      'expo-runtime-version': runtimeVersion,
      ...headers,
    });
    assert.deepEqual(
      [answer.headers.get('expo-protocol-version'), answer.headers.get('expo-sfv-version')],
      ['1', '0'],
    );
    if (answer.status === 204) return null;
    const [, boundary] = /^multipart\/mixed; boundary=([\w-]+)/.exec(
      answer.headers.get('content-type'),
    );
    const [, name, signature, body] =
      /name="(\w+)"[^]*expo-signature: sig="(.+?)".*\r\n\r\n(.*)\r\n$/.exec(
        String(answer.body).split(`--${boundary}`)[1],
      );
    assert.ok(verify('sha256', Buffer.from(body), publicKey, Buffer.from(signature, 'base64')));
    return { name, ...JSON.parse(body) };
  }

  await site.admin('publish', folder, keyFile);
  const first = await check();
  for (const { launchAsset, assets, extra } of [
    first,
    await check({ 'expo-platform': 'android' }),
  ]) {
    assert.deepEqual([extra.expoClient.name, assets.length > 3], ['Sullam', true]);
    for (const asset of [launchAsset, ...assets]) {
      const bytes = await visitor.get(new URL(asset.url).pathname);
      assert.deepEqual(
        [hash('sha256', bytes, 'base64url'), hash('md5', bytes)],
        [asset.hash, asset.key],
      );
    }
  }
  assert.equal(await check({ 'expo-current-update-id': first.id.toUpperCase() }), null);
  const nextBuild = { 'expo-runtime-version': String(Number(runtimeVersion) + 1) };
  assert.equal(await check(nextBuild), null);

  await site.admin('publish', folder, keyFile);
  const second = await check();
  await site.admin('roll-back', runtimeVersion, keyFile);
  assert.equal(await check(nextBuild), null);
  const again = await check({ 'expo-current-update-id': second.id });
  assert.deepEqual(
    [again.launchAsset, again.createdAt > second.createdAt],
    [first.launchAsset, true],
  );
  await site.admin('roll-back', runtimeVersion, keyFile);
  assert.deepEqual(
    [(await check()).name, (await check()).type],
    ['directive', 'rollBackToEmbedded'],
  );
});
