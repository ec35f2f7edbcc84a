import { AxeBuilder } from '@axe-core/playwright';
import { seedDemo } from '../dev/demo/index.js';
import { flawsOnScreen } from './support/flaws.js';
import { expect, test } from './support/test.js';
import { tourOf, wordsIn } from './support/tour.js';

// `SHOTS=1` walks every combination and saves the pictures in e2e/.shots, to look through.
// `ONLY` is a pattern for the names of the screens to walk.
const LOOKS = process.env.SHOTS
  ? ['ar', 'en'].flatMap((language) =>
      ['light', 'dark'].flatMap((theme) => [390, 320].map((width) => [language, theme, width])),
    )
  : [
      ['ar', 'light', 390],
      ['en', 'dark', 320],
    ];

const SLIPS = [
  ' ',
  '\u200f',
  '.',
  '0',
  '-1',
  '0.001',
  '1,000',
  '9'.repeat(11),
  '9'.repeat(30),
  '😀',
  '',
];

/** What a thumb or a paste can leave in a field must never stop its screen from drawing. */
async function typeSlips(page) {
  const fields = page.getByRole('textbox').or(page.getByRole('searchbox'));
  for (let place = 0; place < Math.min(6, await fields.count()); place += 1) {
    for (const slip of SLIPS) await fields.nth(place).fill(slip);
  }
}

for (const [language, theme, width] of LOOKS) {
  test(`every screen is sound in ${language}, ${theme}, ${width} wide`, async ({
    open,
    server,
  }) => {
    test.setTimeout(1_800_000);
    const phones = new Map();
    for (const [name, who, address, steps] of await tourOf(
      await seedDemo(server),
      await server.signIn('Nour'),
    )) {
      if (!name.match(process.env.ONLY)) continue;
      if (!phones.has(who))
        phones.set(
          who,
          await open(who, {
            language,
            theme,
            push: 'fake',
            device: { viewport: { width, height: width > 320 ? 844 : 640 } },
          }),
        );
      const { page } = phones.get(who);
      await page.goto(`/app/${address}`);

      await steps?.(phones.get(who), wordsIn(language));
      await phones.get(who).settled();
      if (process.env.SHOTS) {
        // For sheets to slide in, and photos to load.
        await page.waitForTimeout(500);
        await page.screenshot({ path: `e2e/.shots/${language}-${theme}-${width}/${name}.png` });
      }

      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const serious = violations
        .filter(({ impact }) => ['serious', 'critical'].includes(impact))
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
      expect.soft([...serious, ...(await page.evaluate(flawsOnScreen))], name).toEqual([]);
      await typeSlips(page);
      // Or the slips would come back on the next screen of the same form.
      await page.evaluate(() => {
        for (const key of Object.keys(localStorage))
          if (key.startsWith('draft ')) localStorage.removeItem(key);
      });
    }
  });
}
