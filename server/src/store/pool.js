import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import { minor } from '@sullam/ledger';
import pg from 'pg';

const { INT8, NUMERIC, DATE } = pg.types.builtins;

pg.types.setTypeParser(INT8, (text) => minor(Number(text)));
pg.types.setTypeParser(NUMERIC, Number);
// A day stays text: as a Date it would shift with the zone of the process.
pg.types.setTypeParser(DATE, (text) => text);
// Like psql, sign in as the system user when the address names nobody.
pg.defaults.user ??= userInfo().username;

/** Sends the statements of one turn of the event loop in one write, where pg makes one for each. */
class BatchingSocket extends Socket {
  uncork() {
    process.nextTick(() => super.uncork());
  }
}

export function openPool(databaseUrl, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 15_000,
    pipeline: true,
    stream: () => new BatchingSocket(),
  });
  // Without a listener, a dropped connection would end the process.
  const note = (error) => logger.warn({ cause: error.message }, 'database connection lost');
  pool.on('connect', (client) => client.on('error', note));
  pool.on('error', () => {});
  return pool;
}
