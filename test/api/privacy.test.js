import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { startTestServer } from '../../dev/harness/server.js';

const wordsOf = (language, area) =>
  JSON.parse(readFileSync(`src/shared/i18n/${language}/${area}.json`));

test("anyone can read the privacy page, which names the app's own way to delete an account", async (t) => {
  const server = await startTestServer({ settings: { mailFrom: 'Sullam <mail@example.org>' } });
  t.after(server.stop);
  const pageAt = async (query) => (await fetch(`${server.url}/privacy${query}`)).text();

  for (const [language, query] of Object.entries({ ar: '', en: '?locale=en' })) {
    const page = await pageAt(query);
    const account = wordsOf(language, 'account');
    for (const words of [
      `<html lang="${language}"`,
      wordsOf(language, 'preferences').title,
      account.title,
      account.delete,
      '"mailto:mail@example.org"',
    ])
      assert.ok(page.includes(words), words);
  }
  server.parts.settings.privacyContact = 'privacy@example.org';
  assert.match(await pageAt(''), /"mailto:privacy@example.org"/);
});
