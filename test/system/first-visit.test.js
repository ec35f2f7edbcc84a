import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { chromium } from '@playwright/test';
import { MARK_PATH } from '@sullam/ledger';
import { sumBy } from 'es-toolkit';
import sharp from 'sharp';
import { PHONE, launchOptions } from '../../dev/harness/browser.js';
import { productionSite } from '../../dev/harness/production.js';
import { serveWebRelease } from '../../dev/harness/web-release.js';
import { light } from '../../src/shared/theme/tokens.js';

const LINK = '/join/ABCD2345';
let site;
let server;
let browser;

before(async () => {
  site = await productionSite();
  server = await serveWebRelease(site);
  browser = await chromium.launch(launchOptions());
});
after(async () => {
  await Promise.all([browser?.close(), server?.stop()]);
  await site.remove();
});

const get = (path, headers) => fetch(server.url + path, { headers });

test("an invite link's sign-in can be typed into after at most 700 KB", async (t) => {
  const page = await browser.newPage(PHONE);
  const requests = [];
  // These never arrive, which shows that sign-in does not wait for them. All the rest is counted.
  const LATER = /IBMPlex|SignedIn/;
  await page.route(LATER, () => {});
  page.on('request', (request) => LATER.test(request.url()) || requests.push(request));
  await page.goto(server.url + LINK, { waitUntil: 'commit' });
  await page.getByRole('textbox').pressSequentially('sami');
  assert.equal(await page.getByRole('textbox').inputValue(), 'sami');

  const sizes = await Promise.all(requests.map((request) => request.sizes()));
  const bytes = sumBy(sizes, (size) => size.responseHeadersSize + size.responseBodySize);
  t.diagnostic(`${bytes} bytes in ${sizes.length} requests`);
  assert.ok(bytes > 100_000 && bytes <= 700_000, `${bytes} bytes`);
});

test('the first response alone paints the name and the mark', async () => {
  const page = await browser.newPage(PHONE);
  await page.route(
    ({ pathname }) => pathname !== LINK,
    (route) => route.abort(),
  );
  await page.goto(server.url + LINK);
  await page.getByText('سُلَّم').waitFor();
  await page.locator(`path[d="${MARK_PATH}"]`).waitFor();
  const corner = await sharp(await page.screenshot())
    .raw()
    .toBuffer();
  assert.equal(`#${corner.toString('hex', 0, 3)}`, light.brand);
});

test('hashed files come compressed and are cached for good, and the others are asked for anew', async () => {
  const [, script] = /<script src="([^"]*index-[^"]*)"/.exec(await (await get('/')).text());
  const plain = await (await get(script, { 'Accept-Encoding': 'identity' })).text();
  const [, font] = /"(\/assets\/[^"]*\.ttf)"/.exec(plain);
  for (const [accepted, encoding] of [
    ['gzip, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ]) {
    const answers = await Promise.all(
      [script, font].map((path) => get(path, { 'Accept-Encoding': accepted })),
    );
    for (const { headers } of answers) {
      assert.equal(headers.get('content-encoding'), encoding);
      assert.equal(headers.get('cache-control'), 'public, max-age=31536000, immutable');
      assert.match(headers.get('vary'), /Accept-Encoding/);
    }
    assert.ok((await answers[0].text()) === plain);
  }
  for (const path of ['/', LINK, '/index.html', '/offline.js', '/manifest.json'])
    assert.match((await get(path)).headers.get('cache-control'), /no-cache|no-store|max-age=0/);
  const gone = await get(script.replace(/[\da-f]{32}/, '0'.repeat(32)));
  assert.equal(gone.status, 404);
  assert.doesNotMatch(String(gone.headers.get('cache-control')), /immutable/);
});

test('it can be added to the home screen', async (t) => {
  // Nothing can be installed from a private window, which is what the other pages are.
  const profile = await chromium.launchPersistentContext('', launchOptions());
  t.after(() => profile.close());
  const page = await profile.newPage();
  await page.goto(server.url + LINK);
  const devtools = await profile.newCDPSession(page);
  assert.deepEqual(await devtools.send('Page.getInstallabilityErrors'), {
    installabilityErrors: [],
  });

  const { icons } = JSON.parse((await devtools.send('Page.getAppManifest')).data);
  for (const { src, sizes } of icons) {
    const { width, height } = await sharp(await (await get(src)).arrayBuffer()).metadata();
    assert.equal(`${width}x${height}`, sizes);
  }
  assert.ok((await get(await page.getAttribute('[rel=apple-touch-icon]', 'href'))).ok);
});
