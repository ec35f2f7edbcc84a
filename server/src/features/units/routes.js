import { unitChangeSchema, unitListSchema, unitSchema } from '@sullam/ledger';
import { addUnit, addUnits, changeUnit } from './service.js';
import { listUnits, showUnit } from './standings.js';

export const unitRoutes = [
  {
    on: 'GET B/units',
    summary: "Lists the units that the caller may see, whole and in the building's order.",
    access: 'member',
    run: listUnits,
    send: (res, items) => res.type('json').send(`{"items":${items},"next":null}`),
  },
  {
    on: 'POST B/units',
    summary: 'Adds a unit, and gives it.',
    access: 'admin',
    body: unitSchema,
    status: 201,
    run: addUnit,
  },
  {
    on: 'POST B/units/batch',
    summary: 'Adds several units, all or none, and lists them.',
    access: 'admin',
    body: unitListSchema,
    status: 201,
    run: addUnits,
  },
  {
    on: 'GET B/units/:unitId',
    summary: 'Gives the unit. `open` lists its unpaid charges, oldest first.',
    access: 'unit',
    snapshot: true,
    run: showUnit,
  },
  {
    on: 'PATCH B/units/:unitId',
    summary: 'Changes or archives a unit, and gives it.',
    access: 'admin',
    body: unitChangeSchema,
    run: changeUnit,
  },
];
