import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 240_000;

export async function until(isSo) {
  for (const deadline = Date.now() + PATIENCE_MS; !(await isSo()); await sleep(20)) {
    if (Date.now() > deadline) throw new Error(`Never came true: ${isSo}`);
  }
}
