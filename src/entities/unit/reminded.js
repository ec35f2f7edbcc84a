/** When a unit was last reminded. Of WhatsApp, the app knows only that it was opened. */
export function remindedWords(f, { remindedOn, reminderOpenedOn }) {
  if (reminderOpenedOn > (remindedOn ?? ''))
    return f.t('reminders.lastOpened', { day: f.day(reminderOpenedOn) });
  return remindedOn && f.t('reminders.last', { day: f.day(remindedOn) });
}
