import { EventEmitter } from 'node:events';
import { LIMITS } from '@sullam/ledger';
import { compact, once } from 'es-toolkit';
import { refuse } from '../../shared/refusals.js';

const EVERYONE = 'everyone';

/** Where held requests wait. They share one listening connection, and hold none from the pool. */
export function waitingRoom(store, stopping) {
  const bell = new EventEmitter().setMaxListeners(0);
  const ring = (topics) => (topics ?? [EVERYONE]).forEach((topic) => bell.emit(topic));
  const startListening = once(() => store.signals.listen(ring, stopping));
  stopping.addEventListener('abort', () => ring());

  /** Calls `look` now and on each signal, until it finds news or the time is up. */
  return async function waitFor({ userId, buildingId, seconds, hungUp }, look) {
    startListening();
    if (seconds === 0) return (await look()).answer;
    const seat = `held by ${userId}`;
    if (bell.listenerCount(seat) >= LIMITS.heldRequests) refuse('too_many_requests');

    let wake;
    let isTimeUp = false;
    const nudge = () => wake();
    const timer = setTimeout(() => {
      isTimeUp = true;
      nudge();
    }, seconds * 1000);
    const topics = compact([EVERYONE, seat, userId, buildingId]);
    hungUp.addEventListener('abort', nudge);
    for (const topic of topics) bell.on(topic, nudge);
    try {
      for (;;) {
        // Set before looking, so that a signal during the look is not lost.
        const woken = new Promise((resolve) => (wake = resolve));
        const { isNews, answer } = await look();
        if (isNews || isTimeUp || hungUp.aborted || stopping.aborted) return answer;
        await woken;
      }
    } finally {
      clearTimeout(timer);
      for (const topic of topics) bell.off(topic, nudge);
    }
  };
}
