import { deviceSchema, inboxQuerySchema, readMarkSchema } from '@sullam/ledger';
import { noteHangUp } from '../../shared/hang-up.js';
import { markRead, readInbox, registerDevice } from './service.js';

export const notificationRoutes = [
  {
    on: 'GET /notifications',
    summary:
      'Lists notifications with a `cursor`: the newest, with the `unread` count, or oldest first those after `since`. `wait` holds the request up to 55 seconds for one, or for the building in `watch` to leave `revision`.',
    access: 'user',
    query: inboxQuerySchema,
    before: () => noteHangUp,
    seconds: 75,
    run: readInbox,
  },
  {
    on: 'POST /notifications/read',
    summary: 'Marks everything up to a cursor as read.',
    access: 'user',
    body: readMarkSchema,
    run: markRead,
  },
  {
    on: 'PUT /devices',
    summary: "Stores this device's push token, until its session ends.",
    access: 'user',
    body: deviceSchema,
    run: registerDevice,
  },
];
