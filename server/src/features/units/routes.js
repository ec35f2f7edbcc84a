import { unitChangeSchema, unitListSchema, unitOrderSchema, unitSchema } from '@sullam/ledger';
import { addUnit, addUnits } from './adding.js';
import { changeUnit } from './changing.js';
import { reorderUnits } from './order.js';
import { listUnits, showUnit } from './reading.js';

export const unitRoutes = [
  {
    on: 'GET B/units',
    summary:
      "Lists the units that the caller may see, whole and in the building's order. For a neighbour, `captions` marks those that are not billed or are waived.",
    access: 'member',
    run: listUnits,
  },
  {
    on: 'POST B/units',
    summary: 'Adds a unit, and gives it.',
    access: 'keepBooks',
    body: unitSchema,
    status: 201,
    run: addUnit,
  },
  {
    on: 'POST B/units/batch',
    summary:
      'Adds several units, and lists them. With them, all or none, come any types, `changes` to other units and fee plan.',
    access: 'keepBooks',
    body: unitListSchema,
    status: 201,
    run: addUnits,
  },
  {
    on: 'PUT B/units/order',
    summary:
      'Puts the units in this order. Those not named go last. `seen.version` is the same ids in their old order.',
    access: 'keepBooks',
    body: unitOrderSchema,
    run: reorderUnits,
  },
  {
    on: 'GET B/units/:unitId',
    summary: 'Gives the unit. `open` lists its unpaid charges, oldest first.',
    access: 'unit',
    run: showUnit,
  },
  {
    on: 'PATCH B/units/:unitId',
    summary:
      'Changes or archives a unit, and gives it. Archiving with `voidAhead` voids its dues for later months.',
    access: 'keepBooks',
    body: unitChangeSchema,
    run: changeUnit,
  },
];
