import { cpSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { setUpBuilding } from '../dev/harness/building.js';
import { gatewayTo } from '../dev/harness/gateway.js';
import { startTestServer } from '../dev/harness/server.js';
import { WEB_DIR, finishWebApp } from '../dev/harness/web-build.js';
import { goOffline } from './support/offline.js';
import { expect, signInAs, signUp, test as base } from './support/test.js';

const test = base.extend({
  /** Behind a proxy, with a copy of the build that the test may replace. */
  async server({}, use, testInfo) {
    const webDir = testInfo.outputPath('web');
    cpSync(WEB_DIR, webDir, { recursive: true });
    const server = await startTestServer({ settings: { webDir } });
    const gateway = await gatewayTo(server.url);
    await use({
      ...server,
      url: gateway.url,
      gateway,
      webDir,
      building: () => setUpBuilding(server),
    });
    gateway.close();
    await server.stop();
  },
});

/** Every script gets a new name, and the old ones are gone. */
function deployAnew(webDir) {
  const renamed = (text) => text.replace(/-[\da-f]{32}\.js/g, '-new$&');
  const paths = readdirSync(webDir, { recursive: true }).filter((path) =>
    /\.(js|html)$/.test(path),
  );
  for (const path of paths) {
    const content = readFileSync(`${webDir}/${path}`, 'utf8');
    rmSync(`${webDir}/${path}`);
    writeFileSync(`${webDir}/${renamed(path)}`, renamed(content));
  }
  finishWebApp(webDir, '--uncompressed');
}

const newScripts = ({ page }) => page.locator('script[src*="index-new"]');

test('after only its sign-in screen, the whole app starts behind a 502 and with no network', async ({
  open,
  server,
}) => {
  const b = await server.building();
  const phone = await open();
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  rmSync(server.webDir, { recursive: true });
  const devtools = await phone.page.context().newCDPSession(phone.page);
  await devtools.send('Network.clearBrowserCache');
  await phone.page.reload();
  server.clock.moveTo('2027-05-11');
  await signInAs(phone, server, b.person.user.email);
  await phone.tap('Jasmine House');
  await phone.sees('Fund balance');
  await goOffline(phone);
  await phone.setOffline(false);

  for (const state of ['failing', 'unreachable']) {
    server.gateway.state = state;
    await phone.page.goto('/app/units');
    await phone.sees('Amal', 'Offline');
  }
  const fonts = await phone.page.evaluate(() =>
    Promise.all([...document.fonts].map(async (font) => (await font.load()).status)),
  );
  expect(fonts).toEqual(Array(3).fill('loaded'));

  await phone.tab('Home');
  await phone.tap('New expense');
  await phone.attachPhoto();
  await phone.tap('View photo');
  await expect(async () => {
    await phone.page.mouse.dblclick(200, 400, { delay: 30 });
    await expect
      .poll(async () => (await phone.page.locator('img').last().boundingBox()).width, {
        timeout: 2000,
      })
      .toBeGreaterThan(900);
  }).toPass({ timeout: 30_000 });
});

test('a new deployment leaves an open app working, and is taken up at a restart', async ({
  open,
  server,
}) => {
  const phone = await open(await server.building());
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  deployAnew(server.webDir);
  await phone.page.reload();
  await phone.sees('Fund balance');
  await expect(newScripts(phone)).toHaveCount(0);

  await phone.tap('Restart');
  await expect(newScripts(phone)).toHaveCount(1);
  await phone.sees('Fund balance');
  server.gateway.state = 'unreachable';
  await phone.page.reload();
  await phone.sees('Fund balance');
  await phone.seesNo('Restart');
  await expect(newScripts(phone)).toHaveCount(1);
});

test('a sign-in whose next screens did not arrive offers to try again, and keeps its invite', async ({
  open,
  server,
}) => {
  const { code } = await (await server.building()).invite('owner', ['A']);
  const phone = await open({}, { at: '/health', device: { serviceWorkers: 'block' } });
  await phone.page.route(/SignedIn/, (route) => route.abort());
  await phone.page.goto(`/join/${code}`);
  await signInAs(phone, server, 'sami@example.com');
  await phone.control('Try again').waitFor();
  await phone.page.unrouteAll();
  await phone.tap('Try again');
  await phone.type('Your name', 'Sami');
  await phone.tap('Continue');
  await expect(phone.field('Invite code')).toHaveValue(code);
});

test('lasting storage is asked for once there is a session to keep', async ({ open, server }) => {
  const phone = await open({}, { at: '/health' });
  await phone.page.addInitScript(() => {
    window.asked = 0;
    navigator.storage.persist = async () => (window.asked += 1);
  });
  await phone.page.goto('/');
  await phone.settled();
  expect(await phone.page.evaluate(() => window.asked)).toBe(0);
  await signUp(phone, server, 'Sami');
  expect(await phone.page.evaluate(() => window.asked)).toBe(1);
});

test('a sheet comes back from a short drag, and closes on a long one', async ({ open, server }) => {
  const phone = await open(await server.building(), { at: '/app/record-expense' });
  await phone.tap('Date');
  const sheet = phone.page.getByRole('dialog');
  for (const [distance, left] of [
    [40, 1],
    [150, 0],
  ]) {
    await sheet.hover();
    const { y } = await sheet.boundingBox();
    await phone.page.mouse.move(195, y - 10);
    await phone.page.mouse.down();
    await phone.page.mouse.move(195, y - 10 + distance, { steps: 4 });
    await expect.poll(async () => (await sheet.boundingBox()).y).toBeCloseTo(y + distance, 0);
    await phone.page.mouse.up();
    await expect(sheet).toHaveCount(left);
  }
});

test("the launch screen shows Home's latest figures before the app runs, and none after sign-out", async ({
  open,
  server,
}) => {
  const b = await server.building();
  await b.patch('', { name: '<i>Nile</i>' });
  const phone = await open(b, { device: { serviceWorkers: 'block' } });
  async function launchScreen() {
    const page = await phone.page.context().newPage();
    await page.route(/_expo/, (route) => route.abort());
    await page.goto(server.url);
    return (await page.locator('body').innerText()).replace(/\p{Cf}/gu, '').replace(/\s+/g, ' ');
  }
  await b.pay('A', 70000);
  await phone.sees('EGP 700');
  expect(await launchScreen()).toBe(
    '<i>Nile</i> Fund balance EGP 700 Arrears EGP 0 Paid in advance EGP 700',
  );

  await phone.page.reload();
  await phone.tab('Settings');
  await phone.tap('Sign out');
  await phone.sees('Saved figures and photos are cleared');
  await phone.tap('Sign out');
  await phone.field('Email or phone').waitFor();
  expect(await launchScreen()).toBe('سُلَّم Sullam');
});
