import { WORDING, moneyText } from '../../wording/index.js';

async function sendMail({ mailer, logger, building, settings }, store, { member, debt, day }) {
  const words = WORDING[member.locale].reminder({
    building: building.name,
    label: debt.label,
    amount: moneyText(debt.amount, building),
    howToPay: building.howToPay,
    link: settings.publicUrl,
  });
  try {
    await mailer.send({ to: member.email, ...words });
  } catch (error) {
    logger.warn({ cause: error.code }, 'reminder mail not delivered');
    // In SMTP, a reply of 500 or more is final.
    if (error.responseCode >= 500) return;
    const row = { buildingId: building.id, unitId: debt.unitId, userId: member.userId, day };
    await store.undeliveredReminders.insertIfNew(row);
  }
}

/** One `{ member, debt }` for each unit in `owing` of each member who has an email. */
export const mailsFor = (members, owing) =>
  members
    .filter(({ email }) => email)
    .flatMap((member) =>
      member.unitIds.filter((id) => owing.has(id)).map((id) => ({ member, debt: owing.get(id) })),
    );

/** Sends these once the write has committed. One that fails is noted, with its `day`, for later. */
export const mailAfterCommit = (ctx, mails) =>
  ctx.afterCommit(async (store) => {
    for (const mail of mails) await sendMail(ctx, store, mail);
  });
