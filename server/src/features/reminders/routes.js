import { reminderSchema } from '@sullam/ledger';
import { remindNow } from './service.js';

export const reminderRoutes = [
  {
    on: 'POST B/reminders',
    summary:
      'Reminds these units, or all that owe. A unit is reminded at most once a day. Gives the ids of those `reminded`, of those `alreadyReminded` today, and of those `unreached` because no member would hear.',
    access: 'keepBooks',
    body: reminderSchema,
    run: remindNow,
  },
];
