import { inviteAllSchema, inviteSchema, redeemSchema } from '@sullam/ledger';
import { shortList } from '../../shared/paging.js';
import { byAddress, byUser, limiter } from '../../shared/rate-limit.js';
import { redeemInvite } from './redeem.js';
import {
  createInvite,
  inviteEveryUnit,
  listInvites,
  renewInvite,
  revokeInvite,
} from './service.js';

export const inviteRoutes = [
  {
    on: 'GET B/invites',
    summary: 'Lists the unused invites.',
    access: 'manageMembers',
    ...shortList(listInvites),
  },
  {
    on: 'POST B/invites',
    summary:
      'Gives a new invite, with its `code`, `link` and `expiresAt`. A null `movedInOn` means "all along".',
    access: 'manageMembers',
    body: inviteSchema,
    status: 201,
    run: createInvite,
  },
  {
    on: 'POST B/invites/all',
    summary: 'Makes an invite for every unit with no member and no open invite, and lists them.',
    access: 'manageMembers',
    body: inviteAllSchema,
    status: 201,
    run: inviteEveryUnit,
  },
  {
    on: 'POST B/invites/:inviteId/renew',
    summary: 'Gives the same code seven more days from now.',
    access: 'manageMembers',
    run: renewInvite,
  },
  {
    on: 'DELETE B/invites/:inviteId',
    summary: 'Revokes an unused invite.',
    access: 'manageMembers',
    whenExpired: true,
    run: revokeInvite,
  },
  {
    on: 'POST /invites/redeem',
    summary:
      'Joins by code, in any case and with any spaces or dashes. Gives `{ building, role }`.',
    access: 'user',
    body: redeemSchema,
    before: (parts) => [
      limiter(parts, { name: 'redeem', limit: 15, by: byUser, failuresOnly: true }),
      limiter(parts, { name: 'redeem-from', limit: 300, by: byAddress, failuresOnly: true }),
    ],
    run: redeemInvite,
  },
];
