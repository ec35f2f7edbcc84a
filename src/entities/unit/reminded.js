/** When a unit was last reminded. Of WhatsApp, the app knows only that it was opened. */
export function remindedWords(f, { remindedOn, reminderOpenedOn }) {
  if (reminderOpenedOn > (remindedOn ?? ''))
    return f.t('reminders.lastOpened', { day: f.day(reminderOpenedOn) });
  return remindedOn && f.t('reminders.last', { day: f.day(remindedOn) });
}

/** Whether a unit has been reminded of what it owes now. */
export const isRemindedOfDebt = ({ balance, since, remindedOn, reminderOpenedOn }) =>
  balance < 0 && [remindedOn, reminderOpenedOn].some((day) => day >= since);
