import {
  SHARE_REASONS,
  addMonths,
  duesDrafts,
  feesUnder,
  firstDayOf,
  lastMonthOf,
} from '@sullam/ledger';
import { partition } from 'es-toolkit';
import { digest } from '../../shared/hash.js';

const CHARGE = [
  'id',
  'unitId',
  'sourceId',
  'kind',
  'name',
  'period',
  'months',
  'dueDate',
  'amount',
  'waived',
  'covered',
  'voidReason',
];

/** Stands for these charges, so that a correction can name the month as its author saw it. */
const versionOf = (charges) =>
  charges.length > 0
    ? digest(String(charges.map(({ id, amount, dueDate }) => id + amount + dueDate).sort())).slice(
        0,
        12,
      )
    : null;

/** An `anyOf` for the rows of these months, and the longer cycles that may run into them. */
export const mayReach = (first, last) => [
  { period: { gte: first, lte: last } },
  { period: { gte: addMonths(first, -11), lt: first }, months: { gt: 1 } },
];

/** A cycle's `runs`, its live `charges`, and the units that an admin has `excused` from it. */
export async function readMonth({ store, building }, cycle) {
  const anyOf = mayReach(cycle.period, lastMonthOf(cycle));
  const reaching = async (table, where, options) =>
    (
      await store[table].find(
        { buildingId: building.id, anyOf, ...where },
        { order: ['seq'], ...options },
      )
    ).filter((row) => lastMonthOf(row) >= cycle.period);
  const [runs, all] = await Promise.all([
    reaching('duesRuns'),
    reaching('charges', { kind: 'dues' }, { fields: CHARGE }),
  ]);

  const [voided, charges] = partition(all, ({ voidReason }) => voidReason);
  const live = runs.filter(({ voidReason }) => !voidReason);
  // Dues that went when their unit was archived are owed again if it comes back.
  const voidedAlone = voided.filter(
    ({ sourceId, voidReason }) =>
      voidReason !== SHARE_REASONS.unitArchived && live.some(({ id }) => id === sourceId),
  );
  return {
    cycle,
    runs,
    charges,
    excused: new Set([
      ...live.flatMap((run) => run.excused),
      ...voidedAlone.map(({ unitId }) => unitId),
    ]),
    dueDate: live.find(({ period }) => period === cycle.period)?.dueDate ?? null,
    version: versionOf(charges),
    lastVoided: voided.filter(({ voidReason }) => voidReason === runs.at(-1)?.voidReason),
  };
}

/** What the plan would still bill in a cycle, to the units that nobody has billed or excused. */
export function stillToBill({ units }, { cycle, charges, excused }) {
  if (!cycle.plan) return [];
  const fees = feesUnder(units, cycle.plan).filter(
    ({ unitId, amount }) => amount > 0 && !excused.has(unitId),
  );
  return duesDrafts(fees, cycle, charges);
}

/** What automatic dues bill as `period` begins: a new cycle, or what is left of one from there on. */
export function dueToBill(billing, month, period) {
  // A month that an admin has voided since it began is theirs to bill again.
  if (month.runs.some(({ voidedOn }) => voidedOn >= firstDayOf(period))) return [];
  return stillToBill(billing, month).filter((draft) =>
    [month.cycle.period, draft.period].includes(period),
  );
}
