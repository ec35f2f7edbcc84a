import { profileSchema } from '@sullam/ledger';
import { changeProfile, showProfile } from './service.js';

export const accountRoutes = [
  { on: 'GET /me', summary: 'Gives the user.', access: 'user', run: showProfile },
  {
    on: 'PATCH /me',
    summary: 'Changes the profile, and gives the user.',
    access: 'user',
    body: profileSchema,
    run: changeProfile,
  },
];
