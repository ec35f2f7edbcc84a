import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The program that `variable` names, or else the first on PATH with one of these names. */
export function programNamed(names, variable) {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    names.map((name) => join(folder, name)),
  );
  const program = process.env[variable] ?? onPath.find((path) => existsSync(path));
  if (!program) throw new Error(`${names[0]} was not found. Install it, or set ${variable}.`);
  return program;
}

/** How Playwright starts Chromium. */
export const launchOptions = () => ({
  executablePath: programNamed(['chromium', 'chromium-browser', 'google-chrome'], 'CHROMIUM_PATH'),
});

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
