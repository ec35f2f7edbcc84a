import { isEqual, keyBy, partition } from 'es-toolkit';
import { changeEntries } from '../../books/entries.js';
import { refuse } from '../../shared/refusals.js';
import { voidCharges } from '../corrections/charges.js';
import { waiverDate } from '../corrections/waivers.js';
import { scheduleReminders } from '../reminders/schedule.js';
import { announceCharges, checkCharges, raiseCharges } from './service.js';

async function redateWaivers(ctx, charges) {
  const chargeOf = keyBy(charges, ({ id }) => id);
  const waivers = await ctx.store.waivers.find({
    chargeId: Object.keys(chargeOf),
    voidReason: null,
  });
  await changeEntries(ctx, 'waivers', waivers, ({ chargeId, givenOn }) => ({
    date: waiverDate(chargeOf[chargeId], givenOn),
  }));
}

/**
 * Turns a source's live `charges`, one for each unit, into these `drafts`. A charge is changed in
 * place, so that it keeps its payments and its waivers, which must still fit.
 */
export async function rebill(ctx, units, source, { charges, drafts, voidReason }) {
  const wanted = keyBy(
    drafts.filter(({ amount }) => amount > 0),
    ({ unitId }) => unitId,
  );
  const tooSmall = charges.find(({ unitId, waived }) => waived > (wanted[unitId]?.amount ?? 0));
  if (tooSmall) {
    const { label } = units.find(({ id }) => id === tooSmall.unitId);
    refuse('waiver_exceeds_share', { field: 'amount', label });
  }
  const [kept, dropped] = partition(charges, ({ unitId }) => wanted[unitId]);
  const termsOf = ({ amount, dueDate }) => ({ amount, dueDate });
  const differing = kept.filter(
    (charge) => !isEqual(termsOf(charge), termsOf(wanted[charge.unitId])),
  );
  const billed = new Set(charges.map(({ unitId }) => unitId));

  await voidCharges(ctx, dropped, voidReason);
  const changed = await changeEntries(ctx, 'charges', differing, ({ unitId }) =>
    termsOf(wanted[unitId]),
  );
  await checkCharges(ctx, changed);
  await redateWaivers(ctx, changed);
  await scheduleReminders(ctx, changed);
  await announceCharges(ctx, 'charge_changed', units, changed);
  await raiseCharges(
    ctx,
    units,
    source,
    drafts.filter(({ unitId }) => !billed.has(unitId)),
  );
}
