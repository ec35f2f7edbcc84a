import { unitChangeSchema, unitListSchema, unitSchema } from '@sullam/ledger';
import { addUnit, addUnits, changeUnit } from './service.js';
import { listUnits, showUnit } from './reading.js';

export const unitRoutes = [
  {
    on: 'GET B/units',
    summary: "Lists the units that the caller may see, whole and in the building's order.",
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
    summary: 'Adds several units, all or none, and lists them.',
    access: 'keepBooks',
    body: unitListSchema,
    status: 201,
    run: addUnits,
  },
  {
    on: 'GET B/units/:unitId',
    summary: 'Gives the unit. `open` lists its unpaid charges, oldest first.',
    access: 'unit',
    run: showUnit,
  },
  {
    on: 'PATCH B/units/:unitId',
    summary: 'Changes or archives a unit, and gives it.',
    access: 'keepBooks',
    body: unitChangeSchema,
    run: changeUnit,
  },
];
