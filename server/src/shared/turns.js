import { Semaphore, withTimeout } from 'async-mutex';
import { Unavailable } from './unavailable.js';

/**
 * Gives `takeTurn(work, key)`. For each key, this process runs at most `atOnce` pieces of work. The
 * rest wait in order, and are given up after `waitSeconds`.
 */
export function turnsAt(task, { atOnce, waitSeconds }) {
  const tooLong = new Unavailable(`No turn at ${task} came in ${waitSeconds} seconds`);
  const queues = new Map();
  return async (work, key) => {
    if (!queues.has(key))
      queues.set(key, withTimeout(new Semaphore(atOnce), waitSeconds * 1000, tooLong));
    const queue = queues.get(key);
    try {
      return await queue.runExclusive(() => work());
    } finally {
      if (queue.getValue() === atOnce) queues.delete(key);
    }
  };
}
