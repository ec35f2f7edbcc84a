import { chunk, delay } from 'es-toolkit';
import pg from 'pg';

const CHANNEL = 'sullam';
const GATHER_MS = 20;
const RECONNECT_MS = 500;
// A payload holds 8,000 bytes, and a topic is a UUID.
const TOPICS_A_SIGNAL = 200;

/**
 * Tells every server process that a user's or a building's data has changed. `hear` gets a list
 * of topics, or null when signals may have been missed.
 */
export function signalsOn(pool, databaseUrl) {
  const unsent = new Set();
  let sending = false;

  // Sent after the commit and in batches: NOTIFY in a transaction makes all commits queue.
  async function send(topics) {
    for (const topic of topics) unsent.add(topic);
    if (sending) return;
    sending = true;
    while (unsent.size > 0) {
      const payloads = chunk([...unsent], TOPICS_A_SIGNAL).map(String);
      unsent.clear();
      // A lost signal only makes a listener wait for its next request.
      await pool
        .query('SELECT pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads])
        .catch(() => {});
      await delay(GATHER_MS);
    }
    sending = false;
  }

  function listen(hear, stopping) {
    if (stopping.aborted) return;
    const client = new pg.Client({ connectionString: databaseUrl, keepAlive: true });
    const hangUp = () => client.end();
    stopping.addEventListener('abort', hangUp);
    client.on('error', hangUp);
    client.on('notification', ({ payload }) => hear(payload.split(',')));
    client.once('end', () => {
      stopping.removeEventListener('abort', hangUp);
      setTimeout(listen, RECONNECT_MS, hear, stopping).unref();
    });
    client
      .connect()
      .then(() => client.query(`LISTEN ${CHANNEL}`))
      .then(() => hear(null), hangUp);
  }

  return { send, listen };
}
