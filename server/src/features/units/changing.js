import { SHARE_REASONS, periodOf } from '@sullam/ledger';
import { keyBy } from 'es-toolkit';
import { checkOpen, openingFigures } from '../../books/closed.js';
import { settleTouched } from '../../books/settling.js';
import { editOf } from '../../shared/changes.js';
import { found } from '../../shared/refusals.js';
import { liveCharges, voidCharges } from '../corrections/charges.js';
import { endLinkOfOldPhone } from '../links/service.js';
import { checkSaved, storedPhone } from './checks.js';
import { presentUnits } from './reading.js';

// One unit's weight changes every unit's share of what is to come.
const WEIGHED = ['areaM2', 'shares', 'archived', 'typeId'];

export async function presentChanged(ctx, units) {
  await settleTouched(ctx);
  const shown = await presentUnits(ctx, { id: units.map(({ id }) => id) });
  return shown.map((unit) => ({ ...unit, buildingId: ctx.building.id }));
}

async function changeOne(ctx, unit, { id, reason, voidAhead, ...patch }) {
  const changes = editOf(unit, {
    ...patch,
    phone: storedPhone({ label: unit.label, ...patch }, ctx.building),
  });
  if (!changes) return {};
  const openingWith = (fields) => openingFigures([{ ...unit, ...fields }], ctx.building);
  checkOpen(ctx, openingWith(changes.before), openingWith(changes.after));
  await ctx.store.units.update({ id }, changes.after);
  await endLinkOfOldPhone(ctx, changes, id);
  if (voidAhead && changes.after.archived) {
    const ahead = await liveCharges(ctx, {
      unitId: id,
      kind: 'dues',
      period: { gt: periodOf(ctx.today) },
    });
    await voidCharges(ctx, ahead, SHARE_REASONS.unitArchived);
  }
  if (WEIGHED.some((name) => name in changes.after)) ctx.touchAll();
  ctx.touch([id]);
  ctx.log('unit.changed', { unitId: id, label: unit.label, reason, ...changes });
  return changes.after;
}

export async function changeUnits(ctx, edits) {
  const where = { id: edits.map(({ id }) => id), buildingId: ctx.building.id };
  const units = keyBy(await ctx.store.units.find(where), ({ id }) => id);
  const saved = [];
  for (const edit of edits) saved.push(await changeOne(ctx, found(units[edit.id]), edit));
  await checkSaved(ctx, saved);
}

export async function changeUnit(ctx) {
  const edit = { ...ctx.body, id: ctx.params.unitId };
  await changeUnits(ctx, [edit]);
  return (await presentChanged(ctx, [edit]))[0];
}
