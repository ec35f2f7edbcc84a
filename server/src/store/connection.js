import { userInfo } from 'node:os';
import { minor } from '@sullam/ledger';
import { attempt } from 'es-toolkit';
import pg from 'pg';

const { INT8, NUMERIC, DATE } = pg.types.builtins;

pg.types.setTypeParser(INT8, (text) => minor(Number(text)));
pg.types.setTypeParser(NUMERIC, Number);
// A day stays text: as a Date it would shift with the zone of the process.
pg.types.setTypeParser(DATE, (text) => text);
// Like psql, sign in as the system user when the address names nobody. A container may have none.
pg.defaults.user ??= attempt(userInfo)[1]?.username;

const CONNECT_MS = 5000;

// With these, PostgreSQL frees whatever a lost connection was holding. They are set by statement,
// since a pooler refuses them as start-up options.
const DATABASE_LIMITS = `
  SET jit = off;
  SET lock_timeout = '4s';
  SET statement_timeout = '12s';
  SET idle_in_transaction_session_timeout = '15s';
  SET idle_session_timeout = '90s';
  SET tcp_keepalives_idle = 10;
  SET tcp_keepalives_interval = 5;
  SET tcp_user_timeout = '20s'`;

/** And with these, this side gives up on a database that has gone quiet. */
export const limitedConnection = (connectionString) => ({
  connectionString,
  connectionTimeoutMillis: CONNECT_MS,
  query_timeout: 14_000,
  keepAlive: true,
  pipeline: true,
});

export function openPool(databaseUrl, logger) {
  const note = (error) => logger.warn({ cause: error.message }, 'database connection lost');
  const pool = new pg.Pool({
    ...limitedConnection(databaseUrl),
    // Without a listener, a dropped connection would end the process.
    onConnect: (client) => client.on('error', note).query(DATABASE_LIMITS),
  });
  return pool.on('error', () => {});
}

/** A connection of its own for work that may rightly take long, such as a migration. */
export async function withPatientClient(connectionString, work) {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: 3 * CONNECT_MS,
    keepAlive: true,
  });
  await client.on('error', () => {}).connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
