import { profileSchema } from '@sullam/ledger';
import { deleteAccount } from './deletion.js';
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
  {
    on: 'DELETE /me',
    summary:
      'Erases the account and keeps the ledgers. A building with no other member is closed; in any other, a last admin needs a successor first.',
    access: 'user',
    run: deleteAccount,
  },
];
