import { Unavailable } from './unavailable.js';

/** The answer, if it comes within this time. The work behind it goes on either way. */
export function within(seconds, answer) {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new Unavailable(`No answer in ${seconds} seconds`));
    const timer = setTimeout(giveUp, seconds * 1000);
    answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
