import { addMonths, monthsBetween } from './days.js';
import { minor, sumOf } from './money.js';
import { billableUnits, previewOf, splitAmong, timesFactor } from './split.js';

// A plan is `{ from, cycleMonths, fixedFees }` with `amountPerUnit`, or with `total`, `splitMode` and
// `customAmounts`. A building's plans are in the order of their first months.

export const CYCLE_MONTHS = [1, 3, 6, 12];

/** The last month of a charge, a run or a cycle. */
export const lastMonthOf = ({ period, months }) => addMonths(period, (months ?? 1) - 1);

/** The cycle that holds this month, and its `plan`. The next plan cuts it short. */
export function cycleOf(plans, period) {
  const plan = plans.findLast(({ from }) => from <= period);
  if (!plan) return { period, months: 1 };
  const first = addMonths(period, -(monthsBetween(plan.from, period) % plan.cycleMonths));
  const next = plans.find(({ from }) => from > period);
  return {
    plan,
    period: first,
    months: Math.min(plan.cycleMonths, next ? monthsBetween(first, next.from) : Infinity),
  };
}

/** Only the plans that start another run of cycles, as `{ from, cycleMonths }`. */
export function cyclesOf(plans) {
  const cycles = [];
  for (const { from, cycleMonths } of plans) {
    const before = cycleOf(cycles, from);
    if (before.plan?.cycleMonths !== cycleMonths || before.period !== from)
      cycles.push({ from, cycleMonths });
  }
  return cycles;
}

export const withFactors = (units, types) =>
  units.map((unit) => ({
    ...unit,
    factor: types.find(({ id }) => id === unit.typeId)?.factor ?? 1,
  }));

/** What each unit pays for a whole cycle, as `{ unitId, amount }`. `terms` may name its `unitIds`. */
export function feesUnder(units, terms) {
  const { fixedFees = {}, splitMode, customAmounts } = terms;
  const billed = billableUnits(units, terms.unitIds);
  const sharing = billed.filter(({ id }) => !(id in fixedFees));
  const shares =
    splitMode === 'custom' || sharing.length === 0
      ? customAmounts
      : previewOf(splitAmong(sharing, { ...terms, overrides: null }));
  return billed.map(({ id }) => ({ unitId: id, amount: fixedFees[id] ?? shares?.[id] ?? 0 }));
}

/**
 * The plan once these units pay these `amounts` from now on. Nobody else's fee moves: a total gives
 * up their shares, unless they are `newcomers`, who were billed after the others had shared it.
 */
export function withOwnFees(units, plan, amounts, newcomers = []) {
  if (plan.splitMode === 'custom') {
    const customAmounts = { ...plan.customAmounts, ...plan.fixedFees, ...amounts };
    return {
      ...plan,
      customAmounts,
      fixedFees: {},
      total: sumOf(Object.values(customAmounts), Number),
    };
  }
  const fixedFees = { ...plan.fixedFees, ...amounts };
  if (!plan.splitMode) {
    const isUsual = (unit) => amounts[unit.id] === timesFactor(plan.amountPerUnit, unit);
    for (const { id } of units.filter(isUsual)) delete fixedFees[id];
    return { ...plan, fixedFees };
  }
  const leaving = feesUnder(
    units.filter(({ id }) => !newcomers.includes(id)),
    plan,
  ).filter(({ unitId }) => unitId in amounts && !(unitId in plan.fixedFees));
  return { ...plan, fixedFees, total: plan.total - sumOf(leaving) };
}

/** What `amount` becomes when `from` becomes `to`, rounded down. */
export const inProportion = (amount, from, to) =>
  Number((BigInt(minor(amount)) * BigInt(to)) / BigInt(from));

export const eachInProportion = (amounts, from, to) =>
  Object.fromEntries(
    Object.entries(amounts).map(([id, amount]) => [id, inProportion(amount, from, to)]),
  );

/** The plan for cycles of another length, at the same cost for each month. */
export function overMonths(plan, cycleMonths) {
  const lengths = [plan.cycleMonths, cycleMonths];
  const scaled = (amount) => amount && inProportion(amount, ...lengths);
  const customAmounts = plan.customAmounts && eachInProportion(plan.customAmounts, ...lengths);
  return {
    ...plan,
    cycleMonths,
    customAmounts,
    amountPerUnit: scaled(plan.amountPerUnit),
    total: customAmounts ? sumOf(Object.values(customAmounts), Number) : scaled(plan.total),
    fixedFees: eachInProportion(plan.fixedFees, ...lengths),
  };
}

/** The plain fee at which these units raise `total`, rounded down. */
export function feeToRaise(total, units) {
  const hundredths = sumOf(units, (unit) => timesFactor(100, unit));
  return hundredths > 0 ? inProportion(total, hundredths, 100) : 0;
}

/** The first month of the cycle that is `steps` away from the one that holds `period`. */
export function cycleAway(plans, period, steps) {
  const cycle = cycleOf(plans, period);
  if (steps === 0) return cycle.period;
  const next = addMonths(cycle.period, steps > 0 ? cycle.months : -1);
  return cycleAway(plans, next, steps - Math.sign(steps));
}

/**
 * If the units that are `billed` shared the plan's total among fewer than there are now: the middle
 * one's share `before`, and what it would be `now`. The middle one, since any may have had an exception.
 */
export function shareBeforeNewcomers(units, plan, billed) {
  if (!plan.total || plan.splitMode === 'custom') return undefined;
  const shares = feesUnder(units, plan)
    .filter(({ unitId, amount }) => amount > 0 && billed[unitId] && !(unitId in plan.fixedFees))
    .map(({ unitId, amount }) => ({ now: amount, before: billed[unitId] }))
    .sort((a, b) => a.before / a.now - b.before / b.now);
  const middle = shares[Math.floor((shares.length - 1) / 2)];
  return middle?.before > middle?.now + 1 ? middle : undefined;
}

/** Each unit's fee for a cycle in which others are `billed`: a newcomer pays what its equals did. */
export function feesToJoin(units, plan, billed) {
  const share = shareBeforeNewcomers(units, plan, billed);
  return feesUnder(units, plan).map((fee) =>
    share && !(fee.unitId in plan.fixedFees)
      ? { ...fee, amount: inProportion(fee.amount, share.now, share.before) }
      : fee,
  );
}

/** Stands for all of a building's plans, since a change may replace any of them. */
export const versionOfPlans = (plans) => plans.map(({ id }) => id).join() || null;
