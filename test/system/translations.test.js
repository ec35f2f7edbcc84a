import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { TOPIC_OF } from '@sullam/ledger';
import { difference, escapeRegExp, flattenObject, uniq } from 'es-toolkit';
import { REFUSALS } from '../../server/src/shared/refusals.js';

const PLURAL = /_(zero|one|two|few|many|other)$/;
// Only a program can cause these, and the app shows its general message for them.
const FOR_PROGRAMS = ['invalid_json', 'idempotency_key_required', 'idempotency_conflict'];

const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true }).filter(
    (name) => pattern.test(name) && !/node_modules|\.test\./.test(name),
  );
const codeIn = (folder) =>
  filesIn(folder, /\.js$/)
    .map((name) => readFileSync(`${folder}/${name}`, 'utf8'))
    .join('\n');
const found = (code, pattern) => uniq([...code.matchAll(pattern)].map((match) => match[1]));

function wordsOf(language) {
  const folder = `src/shared/i18n/${language}`;
  return flattenObject(
    Object.fromEntries(
      filesIn(folder, /\.json$/).map((name) => [
        name.replace('.json', ''),
        JSON.parse(readFileSync(`${folder}/${name}`)),
      ]),
    ),
  );
}

const [ar, en] = [wordsOf('ar'), wordsOf('en')];
const keysOf = (words) => uniq(Object.keys(words).map((key) => key.replace(PLURAL, ''))).sort();
const keys = keysOf(en);
const areas = uniq(keys.map((key) => key.split('.')[0])).join('|');
const [app, rules] = [codeIn('src'), codeIn('server/src') + codeIn('packages')];
const named = found(app, new RegExp(`'((?:${areas})\\.[\\w.]+)'`, 'g'));
const actions = found(
  rules,
  /'((?!meta|app\.|sheet\.|index|current)[a-z][A-Za-z]+\.(?!com')[a-z]+)'/g,
).map((action) => `activity.did.${action}`);

test('Arabic and English have the same keys and values to fill in, and Arabic has six plural forms', () => {
  assert.deepEqual(keysOf(ar), keys);
  for (const key of Object.keys(en).filter((name) => !name.endsWith('_one'))) {
    assert.deepEqual(found(ar[key], /{{(\w+)}}/g).sort(), found(en[key], /{{(\w+)}}/g).sort(), key);
    if (PLURAL.test(key))
      assert.ok(
        ['zero', 'one', 'two', 'few', 'many'].every((form) => ar[key.replace(PLURAL, `_${form}`)]),
        key,
      );
  }
});

test('no key is missing: for the screens, or for what the server refuses, logs and announces', () => {
  const refusals = difference(Object.keys(REFUSALS), FOR_PROGRAMS).map((code) => `errors.${code}`);
  const notices = Object.keys(TOPIC_OF).map((kind) => `notices.kind.${kind}`);
  assert.deepEqual(difference([...named, ...refusals, ...actions, ...notices], keys), []);
});

test('no key is unused', () => {
  const templates = found(app, new RegExp(`\`((?:${areas})\\.[^\`]+)\``, 'g'));
  const built = templates.map(
    (template) =>
      new RegExp(
        `^${template
          .split(/\${[^}]+}/)
          .map(escapeRegExp)
          .join('.+')}$`,
      ),
  );
  const isUsed = (key) =>
    named.includes(key) ||
    (key.startsWith('errors.')
      ? (app + rules).includes(key.slice('errors.'.length))
      : built.some((pattern) => pattern.test(key)));
  assert.deepEqual(
    keys.filter((key) => !isUsed(key)),
    [],
  );
});
