import { turnsAt } from '../../shared/turns.js';
import { WORDING } from '../../wording/index.js';
import { reminderMail } from '../reminders/mail.js';
import { senderFor } from './sender.js';

// After this many, a message is tried hourly and at the start, not every minute.
const QUICK_TRIES = 5;
// This many failures in a row are the relay's, and the rest wait for the next round.
const MOST_FAILURES = 3;

/** Each gives `{ to, subject, text }`, with `notNow` if it must wait, or null if it is moot. */
const COMPOSERS = {
  reminder: reminderMail,
  contactChanged: (_, { details }) => ({
    to: details.to,
    ...WORDING[details.locale].contactChanged(details),
  }),
};

const takeTurn = turnsAt('sending messages', { atOnce: 1, waitSeconds: 30 });

/** Says whether the relay answered for it. It stays stored until then. */
async function send(parts, { seq }) {
  const { store, logger } = parts;
  // A newer message may have replaced it while those before it were going.
  const message = await store.messages.findOne({ seq });
  const words = message && (await COMPOSERS[message.kind](parts, message));
  if (words?.notNow) return true;
  try {
    if (words) await senderFor(parts, words.to)?.send(words);
  } catch (error) {
    logger.warn({ kind: message.kind, cause: error.message }, 'message not delivered');
    if (!error.recipientRefused) {
      await store.messages.update({ seq }, { tries: message.tries + 1 });
      return false;
    }
  }
  await store.messages.remove({ seq });
  return true;
}

async function sendRound(parts, where) {
  let failures = 0;
  for (const message of await parts.store.messages.find(where, {
    order: ['tries', 'seq'],
    fields: ['seq'],
  })) {
    if (failures === MOST_FAILURES || parts.stopping?.aborted) return;
    failures = (await send(parts, message)) ? 0 : failures + 1;
  }
}

// One process sends at a time, so that no message goes twice.
const sendStored = (parts, where) =>
  takeTurn(() => parts.store.alone('messages', (store) => sendRound({ ...parts, store }, where)));

export const sendNewMessages = (parts) => sendStored(parts, { tries: { lt: QUICK_TRIES } });

export const sendAllMessages = (parts) => sendStored(parts, {});

/** Stores messages in the write's transaction, and starts to send them once it has committed. */
export async function queueMessages({ store, now, afterCommit }, kind, messages) {
  if (messages.length === 0) return;
  await store.messages.insertMany(
    messages.map((one) => ({ ...one, kind, createdAt: now, tries: 0 })),
  );
  afterCommit(sendNewMessages);
}
