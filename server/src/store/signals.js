import { chunk, delay } from 'es-toolkit';
import pg from 'pg';
import { limitedConnection } from './connection.js';

const CHANNEL = 'sullam';
const GATHER_MS = 20;
const RECONNECT_MS = 500;
const HEARTBEAT_MS = 5000;
// A payload holds 8,000 bytes, and a topic is a UUID.
const TOPICS_A_SIGNAL = 200;

/**
 * Tells every server process that a user's or a building's data has changed. `hear` gets a list
 * of topics, or null when signals may have been missed.
 */
export function signalsOn(db, databaseUrl) {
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
      await db
        .rows('SELECT pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads])
        .catch(() => {});
      await delay(GATHER_MS);
    }
    sending = false;
  }

  /** Listens until the connection fails. A quiet one is asked, since a lost one is quiet too. */
  async function listenOnce(hear, stopping) {
    const client = new pg.Client({
      ...limitedConnection(databaseUrl),
      query_timeout: HEARTBEAT_MS,
    });
    const lost = new AbortController();
    client.on('error', () => lost.abort());
    client.on('notification', ({ payload }) => hear(payload.split(',')));
    const signal = AbortSignal.any([stopping, lost.signal]);
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      hear(null);
      for (;;) {
        await delay(HEARTBEAT_MS, { signal });
        await client.query('SELECT 1');
      }
    } finally {
      client.end();
    }
  }

  async function listen(hear, stopping) {
    while (!stopping.aborted) {
      await listenOnce(hear, stopping).catch(() => delay(stopping.aborted ? 0 : RECONNECT_MS));
    }
  }

  return { send, listen };
}
