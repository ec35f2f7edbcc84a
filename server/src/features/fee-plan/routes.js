import {
  feePlanSchema,
  unitGroupChangeSchema,
  unitGroupSchema,
  unitTypeChangeSchema,
  unitTypeSchema,
} from '@sullam/ledger';
import { shortList } from '../../shared/paging.js';
import { showFeePlan } from './reading.js';
import { cancelFeePlan, changeFeePlan } from './service.js';
import { addUnitGroup, changeUnitGroup, listUnitGroups, removeUnitGroup } from './unit-groups.js';
import { addUnitType, changeUnitType, listUnitTypes, removeUnitType } from './unit-types.js';

export const feePlanRoutes = [
  {
    on: 'GET B/fee-plan',
    summary:
      "Gives the newest plan (its `id` is null if there is none), every plan as `history`, the unit `types`, what is left to bill of `thisCycle`, of the `next` and of the `nextAutomatic`, and the last year's unbilled `gaps`.",
    access: 'readBooks',
    run: (ctx) => showFeePlan(ctx),
  },
  {
    on: 'PUT B/fee-plan',
    summary:
      'Starts a plan from a month, and gives it. It keeps the cycle and the `fixedFees` unless it names them. Nothing that is billed changes. `seen.version` is the ids of the plans in `history`, joined by commas.',
    access: 'keepBooks',
    body: feePlanSchema,
    run: changeFeePlan,
  },
  {
    on: 'DELETE B/fee-plan/:planId',
    summary: 'Cancels a change of plan, and gives the newest that is left.',
    access: 'keepBooks',
    run: cancelFeePlan,
  },
  {
    on: 'GET B/unit-types',
    summary: 'Lists the unit types, each with its `unitIds`.',
    access: 'readBooks',
    ...shortList(listUnitTypes),
  },
  {
    on: 'POST B/unit-types',
    summary: "Adds a type, whose factor multiplies its units' dues, and gives it.",
    access: 'keepBooks',
    body: unitTypeSchema,
    status: 201,
    run: (ctx) => addUnitType(ctx, ctx.body),
  },
  {
    on: 'PATCH B/unit-types/:typeId',
    summary: 'Changes a type or its units, and gives it.',
    access: 'keepBooks',
    body: unitTypeChangeSchema,
    run: changeUnitType,
  },
  {
    on: 'DELETE B/unit-types/:typeId',
    summary: 'Removes a type. Its units go back to the plain fee.',
    access: 'keepBooks',
    run: removeUnitType,
  },
  {
    on: 'GET B/unit-groups',
    summary: 'Lists the saved groups of units.',
    access: 'readBooks',
    ...shortList(listUnitGroups),
  },
  {
    on: 'POST B/unit-groups',
    summary: 'Saves a group of units, and gives it.',
    access: 'keepBooks',
    body: unitGroupSchema,
    status: 201,
    run: addUnitGroup,
  },
  {
    on: 'PATCH B/unit-groups/:groupId',
    summary: 'Changes a group, and the recurring charges that have its `groupId`, and gives it.',
    access: 'keepBooks',
    body: unitGroupChangeSchema,
    run: changeUnitGroup,
  },
  {
    on: 'DELETE B/unit-groups/:groupId',
    summary: 'Removes a group. Its recurring charges keep their units.',
    access: 'keepBooks',
    run: removeUnitGroup,
  },
];
