import { isJump, readingSchema, usageOf } from '@sullam/ledger';
import { attempt, keyBy, median } from 'es-toolkit';

const FEWEST_TO_COMPARE = 3;

function outcomeOf(values) {
  if (values.current === null) return {};
  if (values.previous === null) return { fault: 'no_last_reading' };
  const { data: reading, error } = readingSchema.safeParse(values);
  if (error) return { fault: error.issues[0].message };
  const [refusal, usage] = attempt(() => usageOf(reading));
  return refusal ? { fault: refusal.code } : { reading, usage };
}

/**
 * Each unit's line: the `values` in its fields, and their `reading` and `usage` or their `fault`.
 * A unit that `isBilled` has been read for this month already.
 */
export function rowsOf(units, lastReadings, typed, { period, fixedFee }) {
  const lastOf = keyBy(lastReadings, ({ unitId }) => unitId);
  const rows = units.map((unit) => {
    const last = lastOf[unit.id];
    const isBilled = last?.period >= period;
    const usual = { unitId: unit.id, previous: last?.current ?? null, current: null, fixedFee };
    const values = { ...usual, ...typed[unit.id] };
    return { id: unit.id, unit, last, isBilled, values, ...(!isBilled && outcomeOf(values)) };
  });
  // A meter with no past of its own is held against its neighbours'.
  const usages = rows.filter(({ reading }) => reading).map(({ usage }) => usage);
  const typical = usages.length >= FEWEST_TO_COMPARE ? median(usages) : 0;
  return rows.map((row) => ({ ...row, hasJumped: isJump(row.usage, row.last?.usage || typical) }));
}
