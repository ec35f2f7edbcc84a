import { inviteAllSchema, inviteSchema, redeemSchema } from '@sullam/ledger';
import { shortList } from '../../shared/paging.js';
import { byAddress, byUser, limiter } from '../../shared/rate-limit.js';
import { previewInvite, redeemInvite } from './redeem.js';
import {
  createInvite,
  inviteEveryUnit,
  listInvites,
  renewInvite,
  revokeInvite,
} from './service.js';

const guessLimits = (parts) => [
  limiter(parts, { name: 'redeem', limit: 15, by: byUser, failuresOnly: true }),
  limiter(parts, { name: 'redeem-from', limit: 300, by: byAddress, failuresOnly: true }),
];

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
      'Gives a new invite, with its `code`, `link` and `expiresAt`. A null `movedInOn` means "all along". A day, which may be ahead, starts a tenancy in a unit with no resident. Any other invite joins the household that is there, or the one in `householdId`. A resident\'s invite for one unit that `replaces` changes its tenant from that day.',
    access: 'manageMembers',
    body: inviteSchema,
    status: 201,
    run: createInvite,
  },
  {
    on: 'POST B/invites/all',
    summary:
      'Makes an invite for every unit with no member and no open invite of this role, and lists them.',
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
      'Joins by code, in any case and with any spaces or dashes. Gives `{ building, role }`, also to the member who has already used it.',
    access: 'user',
    body: redeemSchema,
    before: guessLimits,
    run: redeemInvite,
  },
  {
    on: 'POST /invites/preview',
    summary:
      'Refuses as joining would, or gives `{ buildingId, buildingName, role, labels, expiresAt, isJoined }` without spending the code.',
    access: 'user',
    body: redeemSchema,
    before: guessLimits,
    run: previewInvite,
  },
];
