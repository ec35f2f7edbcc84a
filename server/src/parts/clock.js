/** The only place where the server reads the time. */
export const systemClock = { now: () => Date.now() };
