import { addDays, netOf } from '@sullam/ledger';
import { groupBy, partition } from 'es-toolkit';
import { queueMessages } from '../messages/service.js';
import { allUnits, checkUnitIds } from '../units/lookup.js';
import { standingsOf } from '../units/standings.js';
import { amountToRemindOf, wantsReminders } from './mail.js';
import { REMINDER_OFFSETS } from './schedule.js';

// After downtime, a reminder is still worth sending until the next one would replace it.
const STALE_AFTER_DAYS = 6;

async function debtsOf(ctx, units, isDue) {
  const standings = await standingsOf(ctx, units);
  return units
    .map((unit, i) => ({ ...unit, amount: amountToRemindOf(standings[i]) }))
    .filter(({ id, amount }, i) => amount > 0 && isDue(id, standings[i]));
}

const idsOf = (units) => units.map(({ id }) => id);

/** Reminds the members of those units that owe, each unit at most once a day. */
async function remind(ctx, units, isDue = () => true) {
  const { store, building, user, today } = ctx;
  const owing = await debtsOf(ctx, units, isDue);
  const listeners = (await store.recipients(building.id, idsOf(owing), false))
    .filter((member) => member.userId !== user?.id && wantsReminders(member))
    .flatMap(({ userId, email, unitIds }) => unitIds.map((unitId) => ({ userId, email, unitId })));
  const listenersOf = groupBy(listeners, ({ unitId }) => unitId);
  const [reached, unreached] = partition(owing, ({ id }) => listenersOf[id]);
  const [already, due] = partition(reached, ({ remindedOn }) => remindedOn >= today);

  for (const { id: unitId, label, amount } of due)
    ctx.notify('reminder', { unitId, details: { unitId, label, amount } });
  const mails = due.flatMap(({ id }) => listenersOf[id]).filter(({ email }) => email);
  await store.units.update({ id: idsOf(due) }, { remindedOn: today });
  await store.messages.remove({ kind: 'reminder', unitId: idsOf(due) });
  await queueMessages(
    ctx,
    'reminder',
    mails.map(({ userId, unitId }) => ({ userId, unitId })),
  );
  return { reminded: idsOf(due), alreadyReminded: idsOf(already), unreached: idsOf(unreached) };
}

export async function remindNow(ctx) {
  const units = await allUnits(ctx);
  checkUnitIds(units, ctx.body);
  const chosen = ctx.body.unitIds && new Set(ctx.body.unitIds);
  const result = await remind(
    ctx,
    units.filter(({ id }) => !chosen || chosen.has(id)),
  );
  if (result.reminded.length > 0) ctx.log('reminder.sent', { count: result.reminded.length });
  return result;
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
  const charged = await store.charges.sums(
    { buildingId: building.id, dueDate, voidReason: null },
    { by: ['unitId', 'dueDate'], of: ['amount', 'waived'] },
  );
  const byUnit = groupBy(charged.filter(netOf), ({ unitId }) => unitId);
  // Payments go to the oldest charge, so all those from the first unpaid one on are unpaid.
  const isUnpaid = (id, { since }) => byUnit[id].some((charge) => charge.dueDate >= since);
  await remind(ctx, await store.units.find({ id: Object.keys(byUnit) }), isUnpaid);
}
