import { membershipChangeSchema, unitRoleSchema, visibilitySchema } from '@sullam/ledger';
import { shortList } from '../../shared/paging.js';
import { changeMember, leaveBuilding, listMembers, removeMember } from './service.js';
import { setVisibility } from './visibility.js';

export const memberRoutes = [
  {
    on: 'GET B/members',
    summary: 'Lists the members, with their contact details.',
    access: 'manageMembers',
    ...shortList(listMembers),
  },
  {
    on: 'PATCH B/members/:membershipId',
    summary: "Changes a member's role, units or move-in days, and gives the membership.",
    access: 'manageMembers',
    body: membershipChangeSchema,
    whenExpired: true,
    run: changeMember,
  },
  {
    on: 'DELETE B/members/:membershipId',
    summary: 'Removes a member. The last admin needs a successor first.',
    access: 'manageMembers',
    whenExpired: true,
    run: removeMember,
  },
  {
    on: 'POST B/leave',
    summary: 'Removes the caller from the building.',
    access: 'member',
    whenExpired: true,
    run: leaveBuilding,
  },
  {
    on: 'PUT B/visibility/:role',
    summary: 'Sets what owners or residents see, and gives it back.',
    access: 'manageMembers',
    params: unitRoleSchema,
    body: visibilitySchema,
    whenExpired: true,
    run: setVisibility,
  },
];
