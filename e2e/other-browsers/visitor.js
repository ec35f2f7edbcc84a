import { setTimeout as sleep } from 'node:timers/promises';
import { retry } from 'es-toolkit';

// Longer than the app ignores a second tap for.
const BETWEEN_TAPS_MS = 600;

/** Runs in the page: the last such element within reach whose name starts with `name`. */
function find(selector, name) {
  const found = [...document.querySelectorAll(selector)].findLast(
    (element) =>
      !element.closest('[aria-hidden=true], [aria-disabled=true]') &&
      (element.ariaLabel ?? element.innerText)
        .replace(/\p{Cf}/gu, '')
        .replace(/\s+/g, ' ')
        .trim()
        .startsWith(name),
  );
  if (!found) throw new Error(`No "${name}" among: ${document.body.innerText}`);
  found.scrollIntoView({ block: 'nearest' });
  return found;
}

const patiently = (attempt) => retry(attempt, { retries: 120, delay: 250 });

/** Drives either browser by what its user sees and does. */
export function visitorOf(browser) {
  const until = (...script) =>
    patiently(
      async () => (await browser.run(...script)) || Promise.reject(new Error(`Never: ${script}`)),
    );
  return {
    ...browser,
    until,
    async tap(name, role = 'button') {
      await patiently(() => browser.run(find, `[role=${role}]`, name));
      await sleep(BETWEEN_TAPS_MS);
      await patiently(() => browser.click(find, `[role=${role}]`, name));
    },
    async type(label, text) {
      await patiently(() => browser.run(find, 'input', label));
      await browser.type(text, find, 'input', label);
    },
    upload: (path) => patiently(() => browser.upload(path, find, 'input[type=file]', '')),
    sees: (...texts) =>
      patiently(async () => {
        const shown = await browser.run(() =>
          document.body.innerText.replace(/\p{Cf}/gu, '').replace(/\s+/g, ' '),
        );
        const missing = texts.filter((text) => !shown.includes(text));
        if (missing.length > 0) throw new Error(`No "${missing}" in: ${shown}`);
      }),
  };
}
