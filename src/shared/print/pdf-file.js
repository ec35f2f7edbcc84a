import { Asset } from 'expo-asset';
import init, { render } from 'takumi-pdf/no-init';
import wasm from 'takumi-pdf/takumi_pdf_wasm_bg.wasm';

const bytesOf = (base64) => Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));

/** Fetches the renderer, which is 4 MB, the first time only. */
export const prepare = () => init({ module_or_path: Asset.fromModule(wasm).uri });

/** The bytes of a PDF of the page that a phone would print. */
export function pdfOf({ html, fonts, landscape }) {
  const page = new DOMParser().parseFromString(html, 'text/html');
  const { lang, dir } = page.documentElement;
  page.body.style.direction = dir;
  // The renderer takes a column's width from its first cell, and not from its `col`.
  for (const table of page.querySelectorAll('table'))
    table.querySelectorAll('col').forEach(({ style }, index) => {
      const cell = table.rows[0].cells[index];
      if (cell?.colSpan === 1) Object.assign(cell.style, { width: style.width, minWidth: '100%' });
    });
  return render(page.body.outerHTML, {
    css: page.querySelector('style').textContent.replace(/@(font-face|page) {[^}]*}/g, ''),
    fonts: Object.entries(fonts).map(([weight, base64]) => ({
      name: 'Plex',
      weight: Number(weight),
      data: bytesOf(base64),
    })),
    size: 'a4',
    landscape: Boolean(landscape),
    margin: 0,
    lang,
    metadata: { title: page.title },
    // An emoji in a note must not cost the whole document.
    uncoveredText: 'blank',
  });
}
