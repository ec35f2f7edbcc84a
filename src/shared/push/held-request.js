import { delay } from 'es-toolkit';
import { AppState } from 'react-native';
import { useConnection } from '../api/connection';
import { useSession } from '../session';
import { deviceToken, fetchNews } from './news';

const HOLD_SECONDS = 50;
const LONGEST_PAUSE_MS = 30_000;

/** The shipped `Push`: one request held open to our own server, with no vendor in between. */
export const heldRequestPush = {
  register: deviceToken,

  onMessage(deliver) {
    let listening = true;
    let round;
    const startOver = () => round.abort();

    async function listen() {
      for (let failures = 0; listening;) {
        round = new AbortController();
        const { signal } = round;
        try {
          deliver(await fetchNews({ wait: failures > 0 ? 0 : HOLD_SECONDS, signal }));
          failures = 0;
        } catch {
          await delay(Math.min(LONGEST_PAUSE_MS, 500 * 2 ** (failures += 1)), { signal }).catch(
            () => {},
          );
        }
      }
    }
    listen();

    // A request made before the phone slept, lost its network or changed building is of no use.
    const resumed = AppState.addEventListener(
      'change',
      (state) => state === 'active' && startOver(),
    );
    const unsubscribes = [
      useSession.subscribe(
        (now, before) => now.building?.id !== before.building?.id && startOver(),
      ),
      useConnection.subscribe((now, before) => now.online && !before.online && startOver()),
    ];
    return () => {
      listening = false;
      startOver();
      resumed.remove();
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    };
  },
};
