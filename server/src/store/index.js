import { memoize } from 'es-toolkit';
import { areasOn } from './areas.js';
import { migrate } from './migrate.js';
import { openPool } from './pool.js';
import { queriesOn } from './queries.js';
import { signalsOn } from './signals.js';

/** The PostgreSQL store: every area's storage, and the transactions that services ask for. */
export function openStore(databaseUrl, logger) {
  const pool = openPool(databaseUrl, logger);
  const queriesOf = memoize(queriesOn, { cache: new WeakMap() });
  const areasOf = memoize((connection) => areasOn(queriesOf(connection)), { cache: new WeakMap() });

  async function within(begin, work) {
    const client = await pool.connect();
    const last = [];
    let broken;
    try {
      // BEGIN travels with the first statements. Both must settle before the client is reused.
      const outcomes = await Promise.allSettled([
        client.query(begin),
        work(areasOf(client), (statement) => last.push(statement)),
      ]);
      const failed = outcomes.find(({ status }) => status === 'rejected');
      if (failed) throw failed.reason;
      // If one of these fails, PostgreSQL turns the COMMIT behind it into a rollback.
      await Promise.all([queriesOf(client).together(last), client.query('COMMIT')]);
      return outcomes[1].value;
    } catch (error) {
      await client.query('ROLLBACK').catch((lost) => (broken = lost));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    ...areasOf(pool),
    /** `work(store, withCommit)`. Single statements handed to `withCommit` are combined, and sent with COMMIT. */
    transaction: (work) => within('BEGIN', work),
    /** Several reads that must agree with each other. */
    snapshot: (work) => within('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY', work),
    signals: signalsOn(pool, databaseUrl),
    ping: () => pool.query('SELECT 1'),
    migrate: () => migrate(pool),
    close: () => pool.end(),
  };
}
