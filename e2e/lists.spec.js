import { range } from 'es-toolkit';
import { expect, test } from './support/test.js';

/** Flats 1 to `count`, all billed, of which the last three have paid. */
async function flats(server, count) {
  const b = await server.building({
    units: range(1, count + 1).map((n) => ({ label: String(n), ownerName: `Owner ${n}` })),
  });
  await b.bill('2027-05', 50000);
  for (const n of range(count - 2, count + 1)) await b.pay(String(n), 50000);
  return b;
}

const rowsOf = ({ page }) => page.getByRole('button', { name: /Owner \d+/ });

test('a list that is filtered while its rows are being measured goes on working', async ({
  open,
  server,
}) => {
  const phone = await open(await flats(server, 8), { at: '/app/units' });
  // A row reports its new size a moment after the browser does: the tap falls in between.
  await phone.control('8 Owner 8').evaluate(
    (row, pill) => {
      const width = row.clientWidth;
      new ResizeObserver(() => row.clientWidth < width && pill.click()).observe(row);
    },
    await phone.control('Paid', 'radio').elementHandle(),
  );
  await phone.page.setViewportSize({ width: 360, height: 844 });
  await expect(rowsOf(phone)).toHaveCount(3);
  await phone.reads('8 Owner 8', 'Paid through May');
});

test('a long list keeps its place, and draws few rows, under a screen that changes it', async ({
  open,
  server,
}) => {
  const phone = await open(await flats(server, 300), { at: '/app/units' });
  await phone.control('5 Owner 5').hover();
  await phone.page.mouse.wheel(0, 6000);
  const row = phone.control('85 Owner 85');
  await expect(row).toBeInViewport();
  await row.click();
  await phone.tap('Record payment');
  await phone.tap('Save payment');
  await phone.sees('Paid through May');
  await phone.tap('Back');
  await phone.reads('85 Owner 85', 'Paid through May');
  await expect(row).toBeInViewport();
  expect(await rowsOf(phone).count()).toBeLessThan(60);
});

test('the keyboard reaches nothing on a screen that is covered', async ({ open, server }) => {
  const phone = await open(await flats(server, 4));
  await phone.tab('Settings');
  await phone.tab('Units');
  for (const next of [() => phone.sees('Owner 1'), () => phone.tap('1 Owner 1')]) {
    await next();
    await phone.settled();
    for (const _ of range(25)) {
      await phone.page.keyboard.press('Tab');
      expect(await phone.page.locator('[aria-hidden=true] :focus').count()).toBe(0);
    }
  }
});
