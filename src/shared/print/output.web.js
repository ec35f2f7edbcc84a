import { shareBytes } from '../share/file';

export async function base64Of(asset) {
  const reader = new FileReader();
  reader.readAsDataURL(await (await fetch(asset.uri)).blob());
  await new Promise((resolve) => (reader.onloadend = resolve));
  return reader.result.split(',')[1];
}

let frame;

/** Prints from a hidden frame, which stays until the next document needs one. */
export async function printPage({ html }) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), {
    srcdoc: html,
    ariaHidden: 'true',
    tabIndex: -1,
  });
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) =>
    document.body.appendChild(frame).addEventListener('load', resolve),
  );
  await Promise.all([...frame.contentDocument.fonts].map((font) => font.load()));

  // The browser names the saved PDF after the tab.
  const { title } = document;
  document.title = frame.contentDocument.title;
  frame.contentWindow.print();
  document.title = title;
}

async function loadRenderer() {
  const renderer = await import('./pdf-file');
  await renderer.prepare();
  return renderer;
}

/** Gives a PDF file. With no signal to fetch the renderer, the print dialog can still make one. */
export async function sharePage(page) {
  const renderer = await loadRenderer().catch(() => null);
  if (!renderer) return printPage(page);
  return shareBytes(page.fileName, { mimeType: 'application/pdf' }, await renderer.pdfOf(page));
}
