// The outbox retries for as long as the app lives. A phone ends that with the process, and so must
// each test file, or its timers would keep Jest from exiting.
const startTimer = setTimeout;
const timers = [];

globalThis.setTimeout = (...args) => {
  timers.push(startTimer(...args));
  return timers.at(-1);
};

afterAll(() => {
  globalThis.setTimeout = () => {};
  for (const timer of timers) clearTimeout(timer);
});
