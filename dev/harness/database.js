import { randomBytes } from 'node:crypto';
import { withPatientClient } from '../../server/src/store/connection.js';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost/sullam_dev';

const NO_SUCH_DATABASE = '3D000';

const nameIn = (url) => decodeURIComponent(new URL(url).pathname.slice(1));
const quoted = (url) => `"${nameIn(url).replaceAll('"', '""')}"`;
const sibling = (name) => Object.assign(new URL(DATABASE_URL), { pathname: `/${name}` }).href;

export const query = (url, text, values) =>
  withPatientClient(url, async (client) => (await client.query(text, values)).rows);

function explain(error) {
  const { host } = new URL(DATABASE_URL);
  const example = 'DATABASE_URL=postgres://user:password@localhost/sullam_dev';
  const refused = /^(28|42501)/.test(error.code) || /password/.test(error.message);
  throw new Error(
    refused
      ? `PostgreSQL refused the login (${error.message}). Name a user who may create databases: ${example}`
      : `PostgreSQL does not answer at ${host}. Start it, or say where it is: ${example}`,
  );
}

const create = (url) =>
  query(
    sibling('postgres'),
    `CREATE DATABASE ${quoted(url)} ENCODING 'UTF8' TEMPLATE template0`,
  ).catch(explain);

export const ensureDevDatabase = () =>
  query(DATABASE_URL, 'SELECT 1').catch((error) =>
    error.code === NO_SUCH_DATABASE ? create(DATABASE_URL) : explain(error),
  );

/** An empty database on the same server, for one test file or benchmark run. */
export async function scratchDatabase() {
  const url = sibling(`sullam_scratch_${randomBytes(6).toString('hex')}`);
  await create(url);
  return {
    url,
    drop: () => query(sibling('postgres'), `DROP DATABASE ${quoted(url)} WITH (FORCE)`),
  };
}
