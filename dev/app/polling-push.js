import { deviceToken, fetchNews } from '../../src/shared/push/news';

const EVERY_MS = 15_000;

/** The fake `Push`: it asks for new records every 15 seconds. */
export const pollingPush = {
  register: async () => `polling-fake-${await deviceToken()}`,
  onMessage(deliver) {
    const poll = () => fetchNews().then(deliver, () => {});
    const timer = setInterval(poll, EVERY_MS);
    poll();
    return () => clearInterval(timer);
  },
};
