import { openedSchema, reminderSchema } from '@sullam/ledger';
import { noteOpened, remindNow } from './service.js';

export const reminderRoutes = [
  {
    on: 'POST B/reminders',
    summary:
      'Reminds these units, or all that owe, less what is pending or `onItsWay`. A unit is reminded at most once a day. Gives the ids of those `reminded`, of those `alreadyReminded` today, and of those `unreached` because no member would hear.',
    access: 'keepBooks',
    body: reminderSchema,
    run: remindNow,
  },
  {
    on: 'POST B/reminders/opened',
    summary:
      "Notes that a reminder for these units was opened in WhatsApp today. Its mark is under the `tenantId`, or under the unit's id for its owner.",
    access: 'keepBooks',
    body: openedSchema,
    whenExpired: true,
    run: noteOpened,
  },
];
