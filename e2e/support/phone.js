import { expect } from '@playwright/test';
import { withoutMarks } from '@sullam/ledger';
import { escapeRegExp } from 'es-toolkit';
import { slipPhoto } from '../../dev/harness/photo.js';

const MARKS = '[\\u2066-\\u2069]*';
const pattern = (text) =>
  [...text].map((letter) => (letter === ' ' ? '\\s' : escapeRegExp(letter))).join(MARKS);

/** Matches the text as a reader sees it, through invisible direction marks. */
const loosely = (text) => new RegExp(pattern(text));
const startingWith = (text) => new RegExp(`^${MARKS}${pattern(text)}${MARKS}($|[\\s:])`);

/** A page, driven by what its user sees and does. `taps` counts their taps. */
export function phoneOn(page) {
  const shown = (locator) =>
    locator.filter({ visible: true }).and(page.locator(':not([aria-hidden=true] *)'));
  const text = (words) => shown(page.getByText(loosely(words)));
  // A sheet is drawn last, so the last match is the one within reach.
  const control = (name, role = 'button') =>
    page.getByRole(role, { name: startingWith(name) }).last();

  const phone = {
    page,
    control,
    taps: 0,
    async tap(name, role) {
      await control(name, role).click();
      phone.taps += 1;
    },
    choose: (name) => phone.tap(name, 'radio'),
    tab: (name) => phone.tap(name, 'tab'),
    field: (label) => control(label, 'textbox').or(control(label, 'searchbox')),
    type: (label, value) => phone.field(label).fill(value),
    async pick(label, option) {
      await phone.tap(label);
      await phone.type('Search', option);
      await phone.choose(option);
    },
    async pickDay(label, day) {
      await phone.tap(label);
      await phone.tap(day);
    },
    async attach(button, name, buffer) {
      const choosing = page.waitForEvent('filechooser');
      await phone.tap(button);
      await (
        await choosing
      ).setFiles({ name, buffer, mimeType: name.endsWith('csv') ? 'text/csv' : 'image/jpeg' });
    },
    attachPhoto: async () =>
      phone
        .attach('Library', 'slip.jpg', await slipPhoto(2400))
        .then(() => control('View photo').waitFor()),
    async newTab() {
      const tab = await page.context().newPage();
      await tab.goto('/');
      return phoneOn(tab);
    },
    setOffline: (offline) => page.context().setOffline(offline),
    /** Taps a button that opens WhatsApp, and gives the address without going there. */
    async whatsAppFrom(name) {
      await page.evaluate(() => {
        delete window.opened;
        // As strict as Safari, which blocks a window that is not opened in the tap itself.
        window.open = (address) =>
          (window.opened = window.event?.type === 'click' ? address : 'blocked');
      });
      await phone.tap(name);
      const address = await (await page.waitForFunction(() => window.opened)).jsonValue();
      return withoutMarks(decodeURIComponent(address)).replaceAll('\u00a0', ' ');
    },
    async giveReason(reason, action) {
      await phone.type('Reason', reason);
      await phone.tap(action);
    },
    async sees(...texts) {
      for (const words of texts) await expect(text(words).first()).toBeVisible();
    },
    /** Waits until the screen is drawn and nothing on it is loading. */
    async settled() {
      await page.getByRole('heading').first().waitFor();
      await expect(page.getByRole('progressbar')).toHaveCount(0);
    },
    seesNo: (words) => expect(text(words)).toHaveCount(0),
    /** The button that starts with `name` also says all of these. */
    async reads(name, ...texts) {
      for (const words of texts) await expect(control(name)).toHaveAccessibleName(loosely(words));
    },
  };
  return phone;
}
