import { randomUUID } from 'node:crypto';
import { LIMITS } from '@sullam/ledger';
import { checkOpen, openingFigures } from '../../books/closed.js';
import { wholeList } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';
import { setFeePlan } from '../fee-plan/service.js';
import { addUnitType } from '../fee-plan/unit-types.js';
import { changeUnits, presentChanged } from './changing.js';
import { checkSaved, storedPhone } from './checks.js';
import { rearrange } from './order.js';

const BLANK = {
  areaM2: null,
  shares: null,
  ownerName: null,
  openingBalance: 0,
  openingMonths: null,
  typeId: null,
};

function placed(ids, { id, beforeId }) {
  const others = ids.filter((other) => other !== id);
  return others.includes(beforeId)
    ? others.flatMap((other) => (other === beforeId ? [id, other] : other))
    : ids;
}

/** Adds units, with the types, the changes to other units and the plan that an import brings along. */
export async function bringUnits(ctx, { units: given, unitTypes = [], changes = [], feePlan }) {
  const { store, building } = ctx;
  const count = await store.units.count({ buildingId: building.id });
  if (count + given.length > LIMITS.units) refuse('too_many_units');
  for (const type of unitTypes) await addUnitType(ctx, type);

  const units = given.map(({ id = randomUUID(), ...unit }) => ({ id, ...BLANK, ...unit }));
  checkOpen(ctx, [], openingFigures(units, building));
  await store.units.insertMany(
    units.map(({ beforeId, ...unit }, index) => ({
      ...unit,
      buildingId: building.id,
      position: count + index,
      phone: storedPhone(unit, building) ?? null,
      archived: false,
    })),
  );
  await changeUnits(ctx, changes);
  await checkSaved(ctx, units);
  await rearrange(ctx, (ids) => units.filter(({ beforeId }) => beforeId).reduce(placed, ids));
  if (feePlan) await setFeePlan(ctx, feePlan);
  return units;
}

async function add(ctx, brought) {
  const units = await bringUnits(ctx, brought);
  if (units.length === 1) ctx.log('unit.added', { unitId: units[0].id, label: units[0].label });
  if (units.length > 1) ctx.log('units.added', { count: units.length });
  return presentChanged(ctx, units);
}

export const addUnit = async (ctx) => (await add(ctx, { units: [ctx.body] }))[0];

export const addUnits = async (ctx) => wholeList(await add(ctx, ctx.body));
