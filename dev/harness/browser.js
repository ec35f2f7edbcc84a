import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** How Playwright starts the Chromium on PATH, or the one named by CHROMIUM_PATH. */
export function launchOptions() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  return { executablePath };
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'ar-EG',
  timezoneId: 'Africa/Cairo',
};

/** A browser's storage as it is after this person has signed in and opened the building. */
export async function signedInState(
  { url, clock },
  { person, building: opened, push = 'shipped', ...preferences },
) {
  const stored = (state) => JSON.stringify({ version: 1, state });
  const building = opened ? await person.in(opened).get('') : null;
  const values = {
    clock: stored({ skew: clock.now() - Date.now() }),
    push,
    preferences: stored(preferences),
    ...(person && {
      'sullam.token': person.token,
      session: stored({ user: person.user, building }),
    }),
  };
  const localStorage = Object.entries(values).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: url, localStorage }] };
}
