import { FIRST_DAY, MONTHS_APART, lastPeriodOf, periodOf, splitAmong } from '@sullam/ledger';
import { attempt, groupBy } from 'es-toolkit';
import { allUnits } from '../features/units/lookup.js';

/** By unit id, what each will go on being billed. A split that has become impossible bills nothing. */
export async function billsByUnit(ctx) {
  const { store, building } = ctx;
  const where = { buildingId: building.id };
  const [units, run, rules] = await Promise.all([
    allUnits(ctx),
    store.duesRuns.findOne(
      { ...where, voidReason: null, choices: { isSet: true } },
      { order: ['period', 'seq'], descending: true },
    ),
    store.recurringCharges.find({ ...where, state: 'active' }, { order: ['seq'] }),
  ]);
  const billsOf = (split, terms) =>
    (attempt(() => splitAmong(units, split))[1] ?? [])
      .filter(({ amount }) => amount > 0)
      .map(({ unitId, amount }) => ({ unitId, bill: { ...terms, amount } }));

  const all = [
    ...(run ? billsOf(run.choices, { kind: 'dues', from: periodOf(FIRST_DAY), every: 1 }) : []),
    ...rules.flatMap((rule) =>
      billsOf(rule, {
        kind: 'recurring',
        sourceId: rule.id,
        from: periodOf(rule.nextDate),
        until: lastPeriodOf(rule),
        every: MONTHS_APART[rule.frequency],
      }),
    ),
  ];
  const byUnit = groupBy(all, ({ unitId }) => unitId);
  return new Map(units.map(({ id }) => [id, (byUnit[id] ?? []).map(({ bill }) => bill)]));
}
