import { flawsOnScreen } from './support/flaws.js';
import { expect, test } from './support/test.js';
import { wordsIn } from './support/tour.js';

const device = { viewport: { width: 320, height: 900 } };
const NAMES = {
  ar: 'Alexandra Montgomery Featherstonehaugh',
  en: 'عبد الرحمن محمد عبد اللطيف الشرقاوي الإسكندراني',
};

for (const language of ['ar', 'en']) {
  const t = wordsIn(language);

  test(`in ${language} at 320, ten-digit amounts stay whole, in the largest text too`, async ({
    open,
    server,
  }) => {
    test.setTimeout(300_000);
    const b = await server.building();
    await b.bill('2027-05', 1_234_567_890_50);
    const { id } = await b.pay('A', 1_123_456_780_85);
    await b.spend(1_098_765_430_35);
    const phone = await open(b, { language, device, push: 'fake' });
    const { page } = phone;
    for (const [size, points] of [
      ['normal', 14],
      ['largest', 20.3],
    ]) {
      await page.goto('/app/preferences');
      await phone.choose(t(`preferences.look.textSize.${size}`));
      await expect(page.getByText(t('preferences.look.textSize.title'))).toHaveCSS(
        'font-size',
        `${points}px`,
      );
      for (const address of [
        'dashboard',
        'units',
        `unit?unitId=${b.ids.A}`,
        `receipt?paymentId=${id}`,
        'expenses',
        'reports',
        'cash-book',
        'payment-book',
        'dues-history',
        'dues-month?period=2027-05',
        'dues',
      ]) {
        await page.goto(`/app/${address}`);
        await phone.settled();
        const name = `${language}-${size}-${address.split('?')[0]}`;
        if (process.env.SHOTS) await page.screenshot({ path: `e2e/.shots/legibility/${name}.png` });
        expect.soft(await page.evaluate(flawsOnScreen), name).toEqual([]);
      }
    }
    await page.goto('/app/units');
    await phone.tab(t('notebook.title'));
    const name = await page.getByRole('checkbox').first().boundingBox();
    expect(name.width, 'the room for a name in the notebook').toBeGreaterThan(140);
    expect(await page.evaluate(flawsOnScreen)).toEqual([]);
  });

  test(`in ${language}, a long name in the other script loses its end, not its beginning`, async ({
    open,
    server,
  }) => {
    const b = await server.building({ units: [{ label: '1', ownerName: NAMES[language] }] });
    const { page } = await open(b, { language, device, at: '/app/units' });
    const isShown = await page
      .getByText(NAMES[language])
      .first()
      .evaluate((line) => {
        const { left, right } = line.getBoundingClientRect();
        // The name stands between two invisible marks.
        return [1, line.textContent.length - 2].map((at) => {
          const letter = new Range();
          letter.setStart(line.firstChild, at);
          letter.setEnd(line.firstChild, at + 1);
          const box = letter.getBoundingClientRect();
          return box.left >= left - 1 && box.right <= right + 1;
        });
      });
    expect(isShown).toEqual([true, false]);
  });

  test(`in ${language}, a dropdown has the app's arrow and not the browser's`, async ({
    open,
    server,
  }) => {
    const phone = await open(await server.building(), { language, device, at: '/app/add-units' });
    await phone.tap(t('unitList.import'));
    await phone.type(t('unitList.pasteHere'), 'Flat\tName\n1\tMona');
    await phone.page.getByText(t('unitList.columns')).click();
    await expect(phone.page.getByRole('combobox').first()).toHaveCSS('appearance', 'none');
    if (process.env.SHOTS)
      await phone.page.screenshot({ path: `e2e/.shots/legibility/${language}-dropdown.png` });
  });
}
