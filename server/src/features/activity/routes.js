import { pageQuerySchema } from '@sullam/ledger';
import { listActivity } from './service.js';

export const activityRoutes = [
  {
    on: 'GET B/activity',
    summary:
      'Lists who did what, when and why, newest first. The server itself has a null `actorId`.',
    access: 'readBooks',
    query: pageQuerySchema,
    run: listActivity,
  },
];
