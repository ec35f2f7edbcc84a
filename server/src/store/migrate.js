import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';
import { restoreStore } from '../features/restores/store.js';
import { Unavailable } from '../shared/unavailable.js';
import { withPatientClient } from './connection.js';
import { queriesOn } from './queries.js';

const FOLDER = fileURLToPath(new URL('../../migrations', import.meta.url));
const NEWEST = parse(readdirSync(FOLDER).sort().at(-1)).name;

/** Gives the database's newest migration, unless that is one from a later version of Sullam. */
export async function checkVersion(db) {
  const { name } = await db.row('SELECT max(name) AS name FROM migrations');
  if (name > NEWEST)
    throw new Unavailable(`the database is newer than this server: it has the migration ${name}`);
  return name;
}

/** Until a restored copy has been recovered, it would hand out receipt numbers again. */
async function checkHome(db) {
  if (await restoreStore(db).isRestoredCopy())
    throw new Unavailable('the database is a restored copy, which a server must start on first');
}

/** Begins a transaction that writes: no migration starts until it ends, and none has passed it by. */
export const beginWriting = (db, { onRestoredCopy } = {}) =>
  Promise.all([
    db.rows('BEGIN'),
    db.rows('SELECT pg_advisory_xact_lock_shared($1)', [PG_MIGRATE_LOCK_ID]),
    checkVersion(db),
    onRestoredCopy || checkHome(db),
  ]);

/** Processes that start together take turns. With nothing to do, none waits for any lock. */
export const migrate = (databaseUrl) =>
  withPatientClient(databaseUrl, async (dbClient) => {
    const db = queriesOn(dbClient);
    const { isNew } = await db.row("SELECT to_regclass('migrations') IS NULL AS is_new");
    if (!isNew && (await checkVersion(db)) === NEWEST) return;
    await db.rows("SET lock_timeout = '10min'");
    await db.rows("SET idle_in_transaction_session_timeout = '1min'");
    await runner({
      dbClient,
      dir: FOLDER,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  });
