import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Processes that start together take turns: the library holds an advisory lock. */
export async function migrate(pool) {
  const dbClient = await pool.connect();
  try {
    await runner({
      dbClient,
      dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    dbClient.release();
  }
}
