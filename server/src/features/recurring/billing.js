import { datesDue, openDayFrom, periodOf, splitAmong, sumOf } from '@sullam/ledger';
import { refusalIn } from '../../shared/write.js';
import { raiseCharges } from '../charges/service.js';
import { billAutoDues } from '../dues/automatic.js';
import { allUnits } from '../units/lookup.js';

export async function saveRule(ctx, { id }, patch) {
  await ctx.store.recurringCharges.update({ id }, patch);
  ctx.touchAll();
}

/** Bills each date that has come. The next date moves on in the same transaction, and never back. */
export async function billRule(ctx, rule) {
  const { due, next } = datesDue(rule, rule.nextDate, ctx.today);
  if (due.length > 0) {
    const units = await allUnits(ctx);
    const shares = splitAmong(units, rule);
    const drafts = due.flatMap((day) => {
      const when = { period: periodOf(day), dueDate: openDayFrom(ctx.building, day) };
      return shares.map(({ unitId, amount }) => ({ unitId, amount, ...when }));
    });
    const charges = await raiseCharges(
      ctx,
      units,
      { kind: 'recurring', sourceId: rule.id, name: rule.name, ownersPay: rule.ownersPay },
      drafts,
    );
    ctx.log('rule.billed', { ruleId: rule.id, name: rule.name, amount: sumOf(charges) });
  }
  await saveRule(ctx, rule, {
    nextDate: next,
    state: next ? 'active' : 'stopped',
    pauseCause: null,
  });
}

/** Bills all that the building's rules and automatic dues have come to by today. */
export async function billWhatIsDue(ctx) {
  const { store, building, today } = ctx;
  await billAutoDues(ctx);
  const rules = await store.recurringCharges.find(
    { buildingId: building.id, state: 'active', nextDate: { lte: today } },
    { order: ['seq'] },
  );
  for (const rule of rules) {
    const cause = await refusalIn(ctx, () => billRule(ctx, rule));
    if (!cause) continue;
    const details = { ruleId: rule.id, name: rule.name, cause };
    await saveRule(ctx, rule, { state: 'paused', pauseCause: cause });
    ctx.log('rule.paused', details);
    ctx.notify('rule_paused', { to: 'keepBooks', details });
  }
}
