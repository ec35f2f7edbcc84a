import { attached, whole } from './blocks';
import { markup } from './html';
import { TEXT, linesOf } from './measure';

const ROOM_TO_SIGN = 17;

/** Lines to sign on, side by side. Each is the texts that stand under it, of which the first is bold. */
export const signatures = (signers) =>
  attached((width) => {
    const linesUnder = (texts) =>
      texts.reduce((sum, text) => sum + linesOf(text, width / signers.length - 10, TEXT.size), 0);
    const boxes = signers.map(
      ([role, ...rest]) =>
        markup`<div><b>${role}</b>${rest.map((text) => markup`<p>${text}</p>`)}</div>`,
    );
    return whole(
      ROOM_TO_SIGN + TEXT.line * Math.max(...signers.map(linesUnder)),
      markup`<div class="signatures">${boxes}</div>`,
    )();
  });
