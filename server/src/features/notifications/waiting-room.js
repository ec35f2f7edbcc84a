import { EventEmitter } from 'node:events';
import { once } from 'es-toolkit';

const EVERYONE = 'everyone';

/** Where held requests wait. They share one listening connection, and hold none from the pool. */
export function waitingRoom(store, stopping) {
  const bell = new EventEmitter().setMaxListeners(0);
  const ring = (topics) => (topics ?? [EVERYONE]).forEach((topic) => bell.emit(topic));
  const startListening = once(() => store.signals.listen(ring, stopping));
  stopping.addEventListener('abort', () => ring());

  /** Calls `look` now and on each signal, until it finds news or the time is up. */
  return async function waitFor({ topics, seconds, onHangUp }, look) {
    startListening();
    let wake;
    let isOver = seconds === 0;
    const nudge = () => wake?.();
    const end = () => {
      isOver = true;
      nudge();
    };
    const timer = setTimeout(end, seconds * 1000);
    const all = [EVERYONE, ...topics];
    onHangUp(end);
    for (const topic of all) bell.on(topic, nudge);
    try {
      for (;;) {
        // Set before looking, so that a signal during the look is not lost.
        const woken = new Promise((resolve) => (wake = resolve));
        const { isNews, answer } = await look();
        if (isNews || isOver || stopping.aborted) return answer;
        await woken;
      }
    } finally {
      clearTimeout(timer);
      for (const topic of all) bell.off(topic, nudge);
    }
  };
}
