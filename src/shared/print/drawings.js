import { MARK_PATH } from '@sullam/ledger';
import { toString as drawQr } from 'qrcode';
import { light } from '../theme/tokens';
import { TITLE_HEIGHT, whole } from './blocks';
import { markup, trusted } from './html';

const solid = (tone) => light.tones[tone].solid;
const percent = (value, of) => (value > 0 ? Math.max(1, (100 * value) / of).toFixed(1) : 0);

export const MARK = markup`<svg viewBox="-5 -5 34 34"><rect x="-5" y="-5" width="34" height="34" rx="7" fill="${light.brand}"/><path d="${MARK_PATH}" fill="${light.paper}"/></svg>`;

/** One tick or two, drawn, since the font has none. */
export const tick = (count) =>
  markup`<svg class="tick" viewBox="0 0 24 16"><path fill="none" stroke="currentColor" stroke-width="2" d="${count === 1 ? 'm6 8 4 4 8-9' : 'm2 8 4 4 8-9m-2 8 1 1 8-9'}"/></svg>`;

export const bar = (value, of, tone) =>
  markup`<div class="bar"><i style="width:${percent(value, of)}%;background:${solid(tone)}"></i></div>`;

export const qrCode = async (text) => trusted(await drawQr(text, { type: 'svg', margin: 0 }));

const TICKET_HEIGHT = 48;

/** A framed block: this `html` beside the QR that checks the paper. */
export const ticket = async (html, url) =>
  whole(TICKET_HEIGHT, markup`<div class="ticket">${html}${await qrCode(url)}</div>`);

/** Bars side by side for each group. `series` is `{ name, tone }`, and a group `{ name, values }`. */
export function columnChart({ title, series, groups }) {
  const largest = Math.max(...groups.flatMap(({ values }) => values));
  const keys = series.map(
    ({ name, tone }) => markup`<i style="background:${solid(tone)}"></i><p>${name}</p>`,
  );
  const column = (value, i) =>
    markup`<i style="height:${percent(value, largest)}%;background:${solid(series[i].tone)}"></i>`;
  const columns = groups.map(
    ({ name, values }) => markup`<div><p>${values.map(column)}</p>${name}</div>`,
  );
  return whole(
    TITLE_HEIGHT + 36,
    markup`<div class="keys"><h2>${title}</h2>${keys}</div><div class="chart">${columns}</div>`,
  );
}
