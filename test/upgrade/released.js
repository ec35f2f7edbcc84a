import { readFileSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { mapValues } from 'es-toolkit';
import { apiClient } from '../../dev/harness/client.js';
import { startTestServer } from '../../dev/harness/server.js';

const at = (name) => new URL(`1.0.0/${name}`, import.meta.url);
const unzipped = (name) => String(gunzipSync(readFileSync(at(name))));

export const dump = unzipped('database.sql.gz');
export const facts = JSON.parse(readFileSync(at('facts.json')));
export const phone = JSON.parse(readFileSync(at('phone.json')));
export const { reads, replays } = JSON.parse(unzipped('answers.json.gz'));
export const storedFile = (name) => readFileSync(at(`files/${name}`));

/** Today's server on what the release stored, with a client for each session that it opened. */
export async function upgradedServer(t) {
  const server = await startTestServer({
    today: facts.today,
    dump,
    settings: { publicUrl: 'https://sullam.example.org' },
  });
  t.after(server.stop);
  await cp(at('files'), server.parts.settings.filesDir, { recursive: true });
  return { server, ...mapValues(facts.tokens, (token) => apiClient(server.url, token)) };
}

/** Each place where `now` no longer says what `then` said. A field added since is no difference. */
export function differences(then, now, place = '') {
  const isNested = (value) => typeof value === 'object' && value !== null;
  if (!isNested(then) || !isNested(now)) return then === now ? [] : [{ place, then, now }];
  const keys = [...Object.keys(then), ...(Array.isArray(then) ? ['length'] : [])];
  return keys.flatMap((key) => differences(then[key], now[key], `${place}.${key}`));
}
