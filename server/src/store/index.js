import { areasOn } from './areas.js';
import { openPool } from './connection.js';
import { beginWriting, checkVersion, migrate } from './migrate.js';
import { explain, queriesOn } from './queries.js';
import { signalsOn } from './signals.js';

/** Runs one step of a transaction. If it fails, its rows are undone and the rest can go on. */
async function step(db, work) {
  await db.rows('SAVEPOINT step');
  try {
    return await work();
  } catch (error) {
    await db.rows('ROLLBACK TO step');
    throw error;
  } finally {
    await db.rows('RELEASE step');
  }
}

/** The PostgreSQL store: every area's storage, and the transactions that services ask for. */
export function openStore(databaseUrl, logger) {
  const pool = openPool(databaseUrl, logger);
  const anyConnection = queriesOn(pool);

  /** `tidy` runs if `work` fails. A connection that cannot be tidied is thrown away. */
  async function onOneConnection(work, tidy) {
    const client = await pool.connect().catch(explain);
    const db = queriesOn(client);
    let broken;
    try {
      return await work(db).finally(db.end);
    } catch (error) {
      await client.query(tidy).catch((lost) => (broken = lost));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  const within = (begin, work) =>
    onOneConnection(async (db) => {
      await begin(db);
      const result = await work({ ...areasOn(db), step: (part) => step(db, part) });
      await db.rows('COMMIT');
      return result;
    }, 'ROLLBACK');

  const UNLOCK = 'SELECT pg_advisory_unlock_all()';

  return {
    ...areasOn(anyConnection),
    transaction: (work, options) => within((db) => beginWriting(db, options), work),
    /** Several reads that must agree with each other. */
    snapshot: (work) =>
      within((db) => db.rows('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY'), work),
    /** Runs `work(store)`, unless some process is already doing the task of this name. */
    alone: (task, work) =>
      onOneConnection(async (db) => {
        await checkVersion(db);
        const { isOurs } = await db.row('SELECT pg_try_advisory_lock(hashtext($1)) AS is_ours', [
          task,
        ]);
        if (isOurs) await work(areasOn(db));
        await db.rows(UNLOCK);
      }, UNLOCK),
    signals: signalsOn(anyConnection, databaseUrl),
    ping: () => checkVersion(anyConnection),
    migrate: () => migrate(databaseUrl),
    close: () => pool.end(),
  };
}
