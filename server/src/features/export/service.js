import { atOneMoment } from '../../shared/read.js';
import { turnsAt } from '../../shared/turns.js';
import { writeWorkbook } from './workbook.js';

// Each holds a connection for as long as it takes, and one building must leave room for the others.
const buildingsTurn = turnsAt("a building's export", { atOnce: 1, waitSeconds: 9 });
const serversTurn = turnsAt('exporting', { atOnce: 2, waitSeconds: 9 });

export function exportBooks(ctx) {
  const write = () => atOneMoment(ctx, writeWorkbook);
  return buildingsTurn(() => serversTurn(write), ctx.building.id);
}
