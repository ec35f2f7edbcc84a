import { TOPIC_OF, addDays, netOf } from '@sullam/ledger';
import { groupBy, partition } from 'es-toolkit';
import { WORDING, moneyText } from '../../wording/index.js';
import { allUnits, checkUnitIds } from '../units/lookup.js';
import { standingsOf } from '../units/standings.js';
import { REMINDER_OFFSETS } from './schedule.js';

// After downtime, a reminder is still worth sending until the next one would replace it.
const STALE_AFTER_DAYS = 6;

async function sendMails({ mailer, logger }, mails) {
  for (const mail of mails) {
    await mailer
      .send(mail)
      .catch((error) => logger.warn({ cause: error.code }, 'reminder mail not delivered'));
  }
}

async function remind(ctx, units, isDue = () => true) {
  const { building, settings } = ctx;
  const standings = await standingsOf(ctx, units);
  const owing = new Map();
  units.forEach(({ id, label }, i) => {
    const { balance, pending } = standings[i];
    if (balance + pending < 0 && isDue(id, standings[i]))
      owing.set(id, { unitId: id, label, amount: -balance });
  });
  const members = await ctx.recipients([...owing.keys()]);
  const listening = members.filter(
    ({ userId, mutedTopics }) =>
      userId !== ctx.user?.id && !mutedTopics.includes(TOPIC_OF.reminder),
  );

  for (const details of owing.values()) ctx.notify('reminder', { unitId: details.unitId, details });
  const mailFor = ({ email, locale }, { label, amount }) => ({
    to: email,
    ...WORDING[locale].reminder({
      building: building.name,
      label,
      amount: moneyText(amount, building),
      howToPay: building.howToPay,
      link: settings.publicUrl,
    }),
  });
  const mails = listening
    .filter(({ email }) => email)
    .flatMap((member) =>
      member.unitIds.filter((id) => owing.has(id)).map((id) => mailFor(member, owing.get(id))),
    );
  ctx.afterCommit(() => sendMails(ctx, mails));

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
