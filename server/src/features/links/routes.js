import { linkPageSchema, linkSchema, linksSwitchSchema } from '@sullam/ledger';
import { sendUnitPage } from './page.js';
import { showLinkedUnit } from './reading.js';
import { giveLink, listContacts, revokeLink, switchLinks } from './service.js';

const forAdmins = { access: 'manageMembers', whenExpired: true };

export const linkRoutes = [
  {
    on: 'GET B/contacts',
    summary:
      "Lists every unit's owners and tenants, each with a `name`, a `phone` and, while they are there and `linksOn`, the `url` of their page.",
    access: 'manageMembers',
    run: listContacts,
  },
  {
    ...forAdmins,
    on: 'POST B/units/:unitId/link',
    summary:
      "Gives the `url` of the occupant's page, or of this household's. It stays the same until [something ends it](money.md#a-units-link).",
    body: linkSchema,
    status: 201,
    run: giveLink,
  },
  {
    ...forAdmins,
    on: 'DELETE B/units/:unitId/link',
    summary: "Revokes the unit's links, its owner's and its tenant's.",
    run: revokeLink,
  },
  {
    ...forAdmins,
    on: 'DELETE B/units/:unitId/link/:householdId',
    summary: "Revokes one household's link.",
    run: revokeLink,
  },
  {
    ...forAdmins,
    on: 'PUT B/links',
    summary: "Turns the building's links on or off. Turning them off ends every link for good.",
    body: linksSwitchSchema,
    run: switchLinks,
  },
  {
    on: 'GET /u/:secret',
    summary:
      "A unit's link: a page with no script, which shows what a member of that household would see in the app, less names, phones, notes and photos. One that has ended is 404.",
    access: 'public',
    query: linkPageSchema,
    run: showLinkedUnit,
    send: sendUnitPage,
  },
];
