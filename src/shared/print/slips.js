import { chunk } from 'es-toolkit';
import { whole } from './blocks';
import { qrCode } from './drawings';
import { markup } from './html';
import { DENSE_TEXT, SLIP_FIGURE, TEXT, linesOf } from './measure';

const [PADDING, QR, WIDTH] = [4, 20, 77];

const heightOf = (text, width, { size, line }) =>
  line * text.split('\n').reduce((sum, part) => sum + linesOf(part, width, size), 0);

async function draw({ title, figure, caption, facts, qr }) {
  const beside = qr ? WIDTH - QR - 3 : WIDTH;
  const head =
    heightOf(title, beside, TEXT) +
    heightOf(figure, beside, SLIP_FIGURE) +
    heightOf(caption, beside, DENSE_TEXT);
  const body = facts.reduce((sum, fact) => sum + heightOf(fact.join(': '), WIDTH, DENSE_TEXT), 0);
  const lines = facts.map(
    ([name, value]) => markup`<p><span class="muted">${name}:</span> ${value}</p>`,
  );
  return {
    height: 2 * PADDING + 3 + Math.max(head, QR) + body,
    html: markup`<div class="slip"><div class="head"><div><b>${title}</b><strong>${figure}</strong><p class="muted">${caption}</p></div>${qr && (await qrCode(qr))}</div>${lines}</div>`,
  };
}

/** Blocks of slips to cut apart, two abreast. Each is `{ title, figure, caption, facts, qr }`. */
export const slips = async (items) =>
  chunk(await Promise.all(items.map(draw)), 2).map((pair) =>
    whole(
      Math.max(...pair.map(({ height }) => height)),
      markup`<div class="pair">${pair.map(({ html }) => html)}</div>`,
    ),
  );
