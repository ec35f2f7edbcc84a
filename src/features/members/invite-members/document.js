import { roleCan } from '@sullam/ledger';
import { chunk } from 'es-toolkit';
import { codeWords, roleWords } from '../../../entities/member/wording';
import { readOf } from '../../../shared/api/reads';
import { whole } from '../../../shared/print/blocks';
import { qrCode } from '../../../shared/print/drawings';
import { markup } from '../../../shared/print/html';
import { TEXT, linesOf } from '../../../shared/print/measure';
import { expiryWords } from './hooks';

const TEXT_WIDTH = 48;
const FRAME_HEIGHT = 22;

/** An admin's code is never put on a slip that is left under a door. */
export const hasSlip = (invite) => !invite.expired && roleCan(invite.role, 'sendMoney');

/** A slip to cut out for each open invite. */
export async function slipsDocument({ f, building, paths, load }) {
  const [invites, units] = await Promise.all([
    load(readOf(paths.invites())),
    load(readOf(paths.units())),
  ]);

  async function slipOf(invite) {
    const whom = f.facts(roleWords(f, units.items, invite), f.text(building.name));
    const notes = [f.t('invites.slipSteps'), expiryWords(f, building, invite)];
    return {
      height:
        FRAME_HEIGHT +
        TEXT.line *
          [whom, ...notes].reduce((sum, text) => sum + linesOf(text, TEXT_WIDTH, TEXT.size), 0),
      html: markup`<div class="ticket"><div><b>${whom}</b><strong>${codeWords(f, invite)}</strong>${notes.map((note) => markup`<p class="muted">${note}</p>`)}</div>${await qrCode(invite.link)}</div>`,
    };
  }

  const slips = await Promise.all(invites.items.filter(hasSlip).map(slipOf));
  const rowOf = (pair) =>
    whole(
      Math.max(...pair.map(({ height }) => height)),
      markup`<div class="pair">${pair.map(({ html }) => html)}</div>`,
    );
  return { title: f.t('invites.slips'), blocks: chunk(slips, 2).map(rowOf) };
}
