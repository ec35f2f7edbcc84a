import { householdChangeSchema, householdSchema } from '@sullam/ledger';
import { changeHousehold, changeUnitsHands, listHouseholds, removeHousehold } from './service.js';

export const householdRoutes = [
  {
    on: 'GET B/units/:unitId/households',
    summary:
      "Lists the unit's owners and tenants, each with its `state` (`coming`, `present` or `former`), and a tenant's own `balance`, `toPay` and `spare`.",
    access: 'readBooks',
    run: listHouseholds,
  },
  {
    on: 'POST B/units/:unitId/households',
    summary:
      "Changes the owner or the tenant from `firstDay`, and gives the new one. On that day the old members' access and open codes end. `seen.version` is the id of the one before.",
    access: 'manageMembers',
    body: householdSchema,
    status: 201,
    run: changeUnitsHands,
  },
  {
    on: 'PATCH B/households/:householdId',
    summary:
      "Renames one, sets the `lastDay` of a tenant whom nobody follows, or makes their spare money the unit's (`leftSpare`). A first owner is renamed on the unit.",
    access: 'manageMembers',
    body: householdChangeSchema,
    run: changeHousehold,
  },
  {
    on: 'DELETE B/households/:householdId',
    summary:
      'Takes back the last change of owner or tenant, while the newcomer has no entry and no member.',
    access: 'manageMembers',
    run: removeHousehold,
  },
];
