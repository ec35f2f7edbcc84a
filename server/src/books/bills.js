import {
  MONTHS_APART,
  addMonths,
  feesUnder,
  lastPeriodOf,
  periodOf,
  splitAmong,
} from '@sullam/ledger';
import { attempt, groupBy, omit } from 'es-toolkit';
import { billingOf } from '../features/fee-plan/plans.js';

/** A split that has become impossible bills nothing. */
const billsOf = (split, terms) =>
  (attempt(split)[1] ?? [])
    .filter(({ amount }) => amount > 0)
    .map(({ unitId, amount }) => ({ unitId, bill: { ...terms, amount } }));

/** By unit id, what each will go on being billed. */
export async function billsByUnit(ctx) {
  const { store, building, today } = ctx;
  const [{ plans, units }, rules] = await Promise.all([
    billingOf(ctx),
    store.recurringCharges.find({ buildingId: building.id, state: 'active' }, { order: ['seq'] }),
  ]);
  const dues = plans.flatMap((plan, i) => {
    const until = plans[i + 1] ? addMonths(plans[i + 1].from, -1) : null;
    if (until && until < periodOf(today)) return [];
    return billsOf(() => feesUnder(units, plan), {
      kind: 'dues',
      from: plan.from,
      until,
      every: plan.cycleMonths,
    });
  });
  const untyped = units.map((unit) => omit(unit, ['factor']));
  const recurring = rules.flatMap((rule) =>
    billsOf(() => splitAmong(untyped, rule), {
      kind: 'recurring',
      sourceId: rule.id,
      ownersPay: rule.ownersPay,
      from: periodOf(rule.nextDate),
      until: lastPeriodOf(rule),
      every: MONTHS_APART[rule.frequency],
    }),
  );
  const byUnit = groupBy([...dues, ...recurring], ({ unitId }) => unitId);
  return new Map(units.map(({ id }) => [id, (byUnit[id] ?? []).map(({ bill }) => bill)]));
}
