import { randomUUID } from 'node:crypto';
import { LIMITS, labelKey, normalisePhone } from '@sullam/ledger';
import { settleTouched } from '../../books/settling.js';
import { changesTo } from '../../shared/changes.js';
import { wholeList } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';
import { checkOpeningFits } from '../buildings/opening.js';
import { allUnits, findUnit } from './lookup.js';
import { presentUnits } from './reading.js';

function storedPhone({ phone, label }, { country }) {
  return (
    phone && (normalisePhone(phone, country) ?? refuse('phone_invalid', { field: 'phone', label }))
  );
}

function checkLabels(units) {
  const seen = new Set();
  for (const { label } of units) {
    if (seen.has(labelKey(label))) refuse('label_taken', { field: 'label', label });
    seen.add(labelKey(label));
  }
}

export async function insertUnits(ctx, given) {
  const { store, building } = ctx;
  const existing = await allUnits(ctx, ['label']);
  if (existing.length + given.length > LIMITS.units) refuse('too_many_units');
  checkLabels([...existing, ...given]);

  const units = given.map(({ id = randomUUID(), openingBalance = 0, ...unit }, index) => ({
    id,
    buildingId: building.id,
    position: existing.length + index,
    label: unit.label,
    areaM2: unit.areaM2 ?? null,
    shares: unit.shares ?? null,
    ownerName: unit.ownerName ?? null,
    phone: storedPhone(unit, building) ?? null,
    openingBalance,
    archived: false,
  }));
  ctx.touchAll();
  await store.units.insertMany(units);
  if (units.some((unit) => unit.openingBalance)) await checkOpeningFits(ctx, 'openingBalance');
  return units;
}

async function presentChanged(ctx, units) {
  await settleTouched(ctx);
  const shown = await presentUnits(ctx, { id: units.map(({ id }) => id) });
  return shown.map((unit) => ({ ...unit, buildingId: ctx.building.id }));
}

async function add(ctx, given) {
  const units = await insertUnits(ctx, given);
  if (units.length === 1) ctx.log('unit.added', { label: units[0].label });
  if (units.length > 1) ctx.log('units.added', { count: units.length });
  return presentChanged(ctx, units);
}

export const addUnit = async (ctx) => (await add(ctx, [ctx.body]))[0];

export const addUnits = async (ctx) => wholeList(await add(ctx, ctx.body.units));

export async function changeUnit(ctx) {
  const { reason, ...patch } = ctx.body;
  const { id, ...unit } = await findUnit(ctx, ctx.params.unitId);
  const changes = changesTo(unit, { ...patch, phone: storedPhone(patch, ctx.building) });
  if (changes) {
    const { label, openingBalance } = changes.after;
    await ctx.store.units.update({ id }, changes.after);
    if (label) checkLabels(await allUnits(ctx, ['label']));
    if (openingBalance) await checkOpeningFits(ctx, 'openingBalance');
    // One unit's weight changes every unit's share of what is to come.
    if (['areaM2', 'shares', 'archived'].some((name) => name in changes.after)) ctx.touchAll();
    ctx.touch([id]);
    ctx.log('unit.changed', { unitId: id, label: unit.label, reason, ...changes });
  }
  return (await presentChanged(ctx, [{ id }]))[0];
}
