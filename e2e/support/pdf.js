import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { extractText } from 'unpdf';

/** Taps a button that saves a file, and gives its `name` and `bytes`. */
export async function downloaded(phone, button, keptAs) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  if (process.env.SHOTS && keptAs) await file.saveAs(`e2e/.shots/${keptAs}`);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** Taps Share, and gives the name, text and page count of the PDF file that the app made. */
export async function shared(phone, keptAs, button = 'Share PDF') {
  const { name, bytes } = await downloaded(phone, button, `pdf/${keptAs}-file.pdf`);
  const { text, totalPages } = await extractText(new Uint8Array(bytes), { mergePages: true });
  return { name, text, pages: totalPages };
}

/** Taps Print, has Chromium print the app's HTML, and gives the PDF's text, size and page count. */
export async function printed(phone, name, button = 'Print') {
  const frame = phone.page.locator('iframe');
  await frame.evaluateAll((frames) => frames.forEach((old) => old.remove()));
  await phone.tap(button);
  const paper = await phone.page.context().newPage();
  await paper.setContent(await frame.getAttribute('srcdoc'));
  const bytes = await paper.pdf({
    preferCSSPageSize: true,
    path: process.env.SHOTS && `e2e/.shots/pdf/${name}.pdf`,
  });
  const { text, totalPages } = await extractText(new Uint8Array(bytes), { mergePages: true });

  // A page that grew past its height would push rows onto a sheet with no heading.
  await expect(paper.locator('.page'), `pages of ${name}`).toHaveCount(totalPages);
  await expect(paper.locator('img, script')).toHaveCount(0);
  return { text, paper, pages: totalPages, size: bytes.length, title: await paper.title() };
}
