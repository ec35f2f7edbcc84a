import { buildingChangeSchema, buildingSchema, closeBuildingSchema } from '@sullam/ledger';
import { shortList } from '../../shared/paging.js';
import { closeOwnBuilding } from './closing-down.js';
import { listPortfolio } from './portfolio.js';
import { presentBuilding } from './present.js';
import { changeBuilding, createBuilding, listBuildings } from './service.js';

export const buildingRoutes = [
  {
    on: 'GET /buildings',
    summary: "Lists the caller's buildings.",
    access: 'user',
    ...shortList(listBuildings),
  },
  {
    on: 'GET /portfolio',
    summary:
      "Lists `id, totalArrears, totalCredit`, and this month's `expected` and `collected`, for each building whose books the caller reads.",
    access: 'user',
    ...shortList(listPortfolio),
  },
  {
    on: 'POST /buildings',
    summary:
      'Creates a building with its units, starts its trial, and gives it. A debt is negative.',
    access: 'user',
    body: buildingSchema,
    status: 201,
    run: createBuilding,
  },
  { on: 'GET B', summary: 'Gives the building.', access: 'member', run: presentBuilding },
  {
    on: 'PATCH B',
    summary: 'Changes the building or its opening figures, and gives it.',
    access: 'manageBuilding',
    body: buildingChangeSchema,
    run: changeBuilding,
  },
  {
    on: 'POST B/close',
    summary:
      'Closes a building whose only member is the caller, who types its `name`. The operator can restore it for 30 days.',
    access: 'manageBuilding',
    body: closeBuildingSchema,
    whenExpired: true,
    run: closeOwnBuilding,
  },
];
