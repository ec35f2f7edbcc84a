import { test as base, expect } from '@playwright/test';
import { PHONE, signedInState } from '../../dev/harness/browser.js';
import { setUpBuilding } from '../../dev/harness/building.js';
import { codeIn } from '../../dev/harness/client.js';
import { startTestServer } from '../../dev/harness/server.js';
import { WEB_DIR } from '../../dev/harness/web-build.js';
import { phoneOn } from './phone.js';

export { expect };

export const test = base.extend({
  /** A server and database of the test's own, on 10 May 2027. */
  async server({}, use) {
    const server = await startTestServer({ settings: { webDir: WEB_DIR } });
    await use({ ...server, building: (details) => setUpBuilding(server, details) });
    await server.stop();
  },

  /** Opens the app on a new phone, as a member, a bare `person` or nobody. Any error fails the test. */
  async open({ browser, server }, use) {
    const contexts = [];
    const errors = [];
    await use(async ({ person, building } = {}, { at = '/', device, ...preferences } = {}) => {
      const storageState = await signedInState(server, {
        person,
        building,
        language: 'en',
        ...preferences,
      });
      const context = await browser.newContext({
        ...PHONE,
        baseURL: server.url,
        storageState,
        ...device,
      });
      contexts.push(context);
      context.on('weberror', (failure) => errors.push(failure.error().stack));
      context.on('console', (message) => {
        // The browser also reports each refusal and dropped request, which tests cause on purpose.
        if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
          errors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(at);
      return phoneOn(page);
    });
    for (const context of contexts) await context.close();
    expect(errors).toEqual([]);
  },
});

export async function signInAs(phone, server, email) {
  await phone.type('Email or phone', email);
  await phone.tap('Send code');
  await phone.sees('The code went to');
  await phone.type('Code', codeIn(server.sent.at(-1)));
}

export async function signUp(phone, server, name) {
  await signInAs(phone, server, `${name}@example.com`);
  await phone.type('Your name', name);
  await phone.tap('Continue');
}
