import {
  membershipChangeSchema,
  unitRoleSchema,
  visibilityEditSchema,
  visibilitySchema,
} from '@sullam/ledger';
import { shortList } from '../../shared/paging.js';
import { changeMember, leaveBuilding, listMembers, removeMember } from './service.js';
import { setVisibility } from './visibility.js';

const switching = {
  access: 'manageMembers',
  params: unitRoleSchema,
  whenExpired: true,
  run: setVisibility,
};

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
    ...switching,
    on: 'PUT B/visibility/:role',
    summary: 'Sets what owners or residents see, and gives it back.',
    body: visibilitySchema,
  },
  {
    ...switching,
    on: 'PATCH B/visibility/:role',
    summary: 'Sets some of those switches, and gives all three.',
    body: visibilityEditSchema,
  },
];
