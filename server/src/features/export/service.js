import { createWriteStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { noop } from 'es-toolkit';
import { atOneMoment } from '../../shared/read.js';
import { turnsAt } from '../../shared/turns.js';
import { Unavailable } from '../../shared/unavailable.js';
import { workbookOf } from './workbook.js';
import { writeXlsx } from './xlsx.js';

// Each holds a connection for as long as it takes, and one building must leave room for the others.
const buildingsTurn = turnsAt("a building's export", { atOnce: 1, waitSeconds: 9 });
const serversTurn = turnsAt('exporting', { atOnce: 2, waitSeconds: 9 });

/** The file waits on disk, so that a slow reader holds neither memory nor the database. */
async function workbookStream(ctx) {
  const workbook = await workbookOf(ctx);
  return ctx.files.withDraft(async (path) => {
    const file = createWriteStream(path, { mode: 0o600 });
    await writeXlsx(file, workbook).catch((error) => {
      throw error === file.errored ? new Unavailable(`FILES_DIR failed: ${error.code}`) : error;
    });
    // An open file outlives its name, until it has been read or its reader has gone.
    return (await open(path)).createReadStream({ signal: ctx.hungUp }).on('error', noop);
  });
}

export function exportBooks(ctx) {
  const write = () => atOneMoment(ctx, workbookStream);
  return buildingsTurn(() => serversTurn(write), ctx.building.id);
}
