import { promisify } from 'node:util';
import express from 'express';
import { turnsAt } from './turns.js';

const SMALL_BYTES = 20 * 1024;

// A body is read whatever type it claims, so that a script's forgotten header never empties it.
const jsonReader = (limit) => promisify(express.json({ limit, type: () => true }));
// 2,000 units with the longest Arabic names fit in a large one.
const [readSmall, readLarge] = [jsonReader(SMALL_BYTES), jsonReader('3mb')];

// A body that waits its turn stays in the network, where it costs no memory.
const usersTurn = turnsAt("a user's large body", { atOnce: 2, waitSeconds: 8 });
const serversTurn = turnsAt('reading a large body', { atOnce: 24, waitSeconds: 8 });

/** A visitor has only a contact and a code to send, so theirs is always small. */
export function readBody(req, res) {
  const { user } = res.locals.ctx;
  const isSmall = !req.get('content-encoding') && req.get('content-length') <= SMALL_BYTES;
  if (!user || isSmall) return readSmall(req, res);
  return usersTurn(() => serversTurn(() => readLarge(req, res)), user.id);
}
