import { TOPIC_OF, addDays, netOf } from '@sullam/ledger';
import { groupBy, partition } from 'es-toolkit';
import { allUnits, checkUnitIds } from '../units/lookup.js';
import { standingsOf } from '../units/standings.js';
import { mailAfterCommit, mailsFor } from './mails.js';
import { REMINDER_OFFSETS } from './schedule.js';

// After downtime, a reminder is still worth sending until the next one would replace it.
const STALE_AFTER_DAYS = 6;

/** What each of these units owes beyond its pending payments, and the members who would hear of it. */
async function debtsOf(ctx, units, isDue = () => true) {
  const standings = await standingsOf(ctx, units);
  const owing = new Map();
  units.forEach(({ id, label }, i) => {
    const { balance, pending } = standings[i];
    if (balance + pending < 0 && isDue(id, standings[i]))
      owing.set(id, { unitId: id, label, amount: -balance });
  });
  const listening = (await ctx.recipients([...owing.keys()])).filter(
    ({ userId, mutedTopics }) =>
      userId !== ctx.user?.id && !mutedTopics.includes(TOPIC_OF.reminder),
  );
  return { owing, listening };
}

async function remind(ctx, units, isDue) {
  const { store, building, today } = ctx;
  const { owing, listening } = await debtsOf(ctx, units, isDue);
  for (const details of owing.values()) ctx.notify('reminder', { unitId: details.unitId, details });
  await store.undeliveredReminders.remove({ buildingId: building.id, unitId: [...owing.keys()] });
  mailAfterCommit(
    ctx,
    mailsFor(listening, owing).map((mail) => ({ ...mail, day: today })),
  );

  const reached = new Set(listening.flatMap(({ unitIds }) => unitIds));
  const [reminded, unreached] = partition([...owing.keys()], (id) => reached.has(id));
  return { reminded, unreached };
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

/** Sends again the mails that failed, to those who still hold a unit that still owes. */
export async function resendReminders(ctx, { silently }) {
  const { store, building, today } = ctx;
  const where = { buildingId: building.id };
  const rows = await store.undeliveredReminders.find({
    ...where,
    day: { gte: addDays(today, -STALE_AFTER_DAYS) },
  });
  await store.undeliveredReminders.remove(where);
  if (silently) return;

  const byUnit = groupBy(rows, ({ unitId }) => unitId);
  const { owing, listening } = await debtsOf(
    ctx,
    await store.units.find({ id: Object.keys(byUnit) }),
  );
  const mails = mailsFor(listening, owing).flatMap(({ member, debt }) =>
    byUnit[debt.unitId]
      .filter(({ userId }) => userId === member.userId)
      .map(({ day }) => ({ member, debt, day })),
  );
  mailAfterCommit(ctx, mails);
}
