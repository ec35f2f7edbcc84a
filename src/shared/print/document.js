import { MARK } from './drawings';
import { markup, trusted } from './html';
import { TEXT, linesOf } from './measure';
import { styleOf } from './style';

// Shorter than A4, since iOS draws a millimetre a little larger than other systems do.
const PORTRAIT = { width: 174, height: 277, margin: 11, gap: 5 };
const LANDSCAPE = { width: 256, height: 195, margin: 10, gap: 4 };
const FOOTER_HEIGHT = 13;

const heightOf = (rows) => rows.reduce((sum, row) => sum + row.height, 0);

/** The height of those at the start of these blocks that are attached to what comes before. */
const attachedHeight = ([next, ...rest], gap) =>
  next?.isAttached ? gap + (next.head ?? 0) + heightOf(next.rows) + attachedHeight(rest, gap) : 0;

/** Deals the blocks' rows onto pages. iOS would not repeat a table's head by itself. */
function paginate(blocks, room, { width, gap }) {
  const pages = [[]];
  let left = room;
  const laidOut = blocks.filter(Boolean).map((block) => block(width));
  for (const [index, { rows, head = 0, wrap = (html) => html }] of laidOut.entries()) {
    const tail = attachedHeight(laidOut.slice(index + 1), gap);
    // A short table is not begun where it cannot be finished.
    const whole = heightOf(rows) + tail;
    let part = null;
    for (const row of rows) {
      const least = row.height + (row === rows.at(-1) ? tail : 0);
      const needed = part ? least : head + gap + (whole - tail < room / 2 ? whole : least);
      if (needed > left && pages.at(-1).length > 0) {
        pages.push([]);
        left = room;
        part = null;
      }
      if (!part) {
        part = { wrap, rows: [] };
        pages.at(-1).push(part);
        left -= head + gap;
      }
      part.rows.push(row.html);
      left -= row.height;
    }
  }
  return pages.map((parts) =>
    parts.map(({ wrap, rows }) => markup`<section>${wrap(rows)}</section>`),
  );
}

/** The one A4 design of every PDF, as a whole HTML page. `stamp` says when it was made. */
export function renderDocument(
  { f, fonts, building, stamp },
  { title, period, landscape = false, blocks },
  fileName,
) {
  const page = landscape ? LANDSCAPE : PORTRAIT;
  const linesAt = (size) =>
    Math.max(...[building.name, title].map((text) => linesOf(text, (page.width - 21) / 2, size)));
  const isLong = linesAt(5) > 2;
  const headHeight = 9 + (isLong ? TEXT.line * linesAt(TEXT.size) : 8 * linesAt(5));
  const room = page.height - page.margin - headHeight - FOOTER_HEIGHT;
  const header = markup`<header class="${isLong && 'long'}">${MARK}
    <div><b>${f.text(building.name)}</b><span class="muted">${f.facts(f.t('common.appName'), f.t('common.tagline'))}</span></div>
    <div class="end"><b>${title}</b>${period}</div></header>`;
  const pages = paginate(blocks, room, page).map(
    (sections, index, all) => markup`<div class="page">${header}<main>${sections}</main>
      <footer><span>${stamp}</span><span>${f.t('documents.page', { number: index + 1, total: all.length })}</span></footer></div>`,
  );
  return String(markup`<!doctype html><html lang="${f.language}" dir="${f.direction}"><head><meta charset="utf-8">
    <title>${fileName.replace(/\.pdf$/, '')}</title><style>${trusted(styleOf({ fonts, landscape, page }))}</style></head><body>${pages}</body></html>`);
}
