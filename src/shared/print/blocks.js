import { markup } from './html';
import { lineUp } from './line-up';
import { DENSE_TEXT, TEXT, linesOf } from './measure';

// A block takes the page's width and gives `{ rows, head?, wrap? }`. Each row has a `height` and
// its `html`, and is never cut. A block that runs over a page is wrapped, with its head, on each.

export const TITLE_HEIGHT = 7;

export const whole = (height, html) => () => ({ rows: [{ height, html }] });

/** The block, never on another page than the end of the one before it. */
export const attached = (block) => (width) => ({ ...block(width), isAttached: true });

export const paragraph = (text) => (width) =>
  whole(TEXT.line * linesOf(text, width, TEXT.size), markup`<p class="muted">${text}</p>`)();

/** Headline amounts side by side, each `{ name, value, tone }`. */
export const figures = (items) => (width) => {
  const lines = Math.max(
    ...items.map(({ value }) => linesOf(value, width / items.length - 10, 4.6)),
  );
  const cards = items.map(
    ({ name, value, tone }) =>
      markup`<div class="${tone}"><span>${name}</span><b>${value}</b></div>`,
  );
  return whole(11 + 7 * lines, markup`<div class="figures">${cards}</div>`)();
};

const asCells = (values) =>
  values.map((cell) => (typeof cell === 'string' ? { text: cell } : cell));

/**
 * A column is `{ title, width, align }`, in percent. Amounts align by their `end`, which is the right in
 * Arabic too; `far` is for text. A cell is text, or `{ text | html, tone }`.
 */
export const table =
  ({ title, columns, rows, totals = [], empty, dense }) =>
  (width) => {
    const type = dense ? DENSE_TEXT : TEXT;
    function row(cells, kind = '') {
      const lines = cells.map(({ text = '' }, i) =>
        linesOf(text, (width * columns[i].width) / 100 - 2 * type.gutter, type.size),
      );
      const html = cells.map(
        (cell, i) =>
          markup`<td class="${columns[i].align} ${cell.tone}">${cell.html ?? cell.text}</td>`,
      );
      return {
        height: Math.max(...lines) * type.line + 2 * type.padding + 0.35,
        html: markup`<tr class="${kind}">${html}</tr>`,
      };
    }

    const head =
      columns.some((column) => column.title) && row(asCells(columns.map((column) => column.title)));
    const body = lineUp(columns, [...rows, ...totals].map(asCells));
    const nothing = {
      height: 12,
      html: markup`<tr><td class="muted center" colspan="${columns.length}">${empty}</td></tr>`,
    };
    const widths = columns.map((column) => markup`<col style="width:${column.width}%">`);
    return {
      head: (title ? TITLE_HEIGHT * linesOf(title, width, 4) : 0) + (head ? head.height : 0),
      rows:
        rows.length > 0
          ? body.map((cells, i) => row(cells, i < rows.length ? '' : 'total'))
          : [nothing],
      isAttached: rows.length === 0,
      wrap: (html) =>
        markup`${title && markup`<h2>${title}</h2>`}<table class="${dense && 'dense'}">${widths}<thead>${head && head.html}</thead><tbody>${html}</tbody></table>`,
    };
  };
