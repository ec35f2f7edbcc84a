import { addDays, amountToRemindOf, viewerOf } from '@sullam/ledger';
import { groupBy, keyBy, partition } from 'es-toolkit';
import { settleTouched } from '../../books/settling.js';
import { findRow } from '../../shared/rows.js';
import { queueMessages } from '../messages/service.js';
import { saveMarks } from '../sending/service.js';
import { allUnits, checkUnitIds } from '../units/lookup.js';
import { amountAskedOf, wantsReminders } from './mail.js';
import { REMINDER_OFFSETS } from './schedule.js';

// After downtime, a reminder is still worth sending until the next one would replace it.
const STALE_AFTER_DAYS = 6;

const FOR_REMINDING = ['id', 'label', 'standing', 'remindedOn'];

const idsOf = (units) => units.map(({ id }) => id);

/** Reminds the members of those units that owe, each unit at most once a day. */
async function remind(ctx, units, onItsWay = {}) {
  const { store, building, user, today } = ctx;
  const owes = ({ id, standing }) =>
    [standing, ...(standing.tenants ?? [])].some((one) => amountToRemindOf(one, onItsWay[id]) > 0);
  const owing = units.filter(owes);
  const unitOf = keyBy(owing, ({ id }) => id);
  const members = (await store.recipients(building.id, idsOf(owing), [])).filter(
    (member) => member.userId !== user?.id && wantsReminders(member),
  );
  const asks = members.flatMap((member) =>
    member.unitIds
      .filter((id) => unitOf[id])
      .map((id) => ({
        member,
        unitId: id,
        amount: amountAskedOf(viewerOf(member, building), unitOf[id], onItsWay[id]),
      })),
  );
  const asksOf = groupBy(
    asks.filter(({ amount }) => amount > 0),
    ({ unitId }) => unitId,
  );
  const [reached, unreached] = partition(owing, ({ id }) => asksOf[id]);
  const [already, due] = partition(reached, ({ remindedOn }) => remindedOn >= today);

  for (const { id: unitId, label } of due) {
    const detailsFor = (_, userId) => {
      const ask = asksOf[unitId].find(({ member }) => member.userId === userId);
      return ask && { unitId, label, amount: ask.amount };
    };
    ctx.notify('reminder', { unitId, detailsFor });
  }
  const mails = due
    .flatMap(({ id }) => asksOf[id])
    .filter(({ member }) => member.email)
    .map(({ member, unitId, amount }) => ({
      userId: member.userId,
      unitId,
      details: onItsWay[unitId] ? { atMost: amount } : null,
    }));
  await store.units.update({ id: idsOf(due) }, { remindedOn: today });
  await store.messages.remove({ kind: 'reminder', unitId: idsOf(due) });
  await queueMessages(ctx, 'reminder', mails);
  return { reminded: idsOf(due), alreadyReminded: idsOf(already), unreached: idsOf(unreached) };
}

export async function remindNow(ctx) {
  const units = await allUnits(ctx, FOR_REMINDING);
  checkUnitIds(units, ctx.body);
  const chosen = ctx.body.unitIds && new Set(ctx.body.unitIds);
  const result = await remind(
    ctx,
    units.filter(({ id }) => !chosen || chosen.has(id)),
    ctx.body.onItsWay,
  );
  if (result.reminded.length > 0) ctx.log('reminder.sent', { count: result.reminded.length });
  return result;
}

export async function noteOpened(ctx) {
  const { unitIds, tenantId } = ctx.body;
  checkUnitIds(await allUnits(ctx, ['id']), ctx.body);
  const refs = tenantId ? [(await findRow(ctx, 'households', tenantId)).id] : unitIds;
  await saveMarks(ctx, 'reminder', refs);
  await ctx.store.units.update({ id: unitIds }, { reminderOpenedOn: ctx.today });
  ctx.log('reminder.opened', { count: unitIds.length });
  return {};
}

/** Marks the days that have come as done, under the building's lock, so that each goes out once. */
export async function sendScheduledReminders(ctx, { silently }) {
  const { store, building, today } = ctx;
  const unsent = { buildingId: building.id, sent: false, day: { lte: today } };
  const days = (await store.reminders.find(unsent))
    .map(({ day }) => day)
    .filter((day) => day >= addDays(today, -STALE_AFTER_DAYS));
  await store.reminders.update(unsent, { sent: true });
  if (silently || days.length === 0) return;

  const dueDate = days.flatMap((day) => REMINDER_OFFSETS.map((offset) => addDays(day, -offset)));
  await settleTouched(ctx);
  const unpaid = await store.openCharges.find({ buildingId: building.id, dueDate });
  await remind(
    ctx,
    await store.units.find({ id: unpaid.map(({ unitId }) => unitId) }, { fields: FOR_REMINDING }),
  );
}
