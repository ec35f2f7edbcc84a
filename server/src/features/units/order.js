import { intersection, union } from 'es-toolkit';
import { checkSeen } from '../../shared/changes.js';
import { allUnits, checkUnitIds } from './lookup.js';

/** Saves `arrange(ids)` as the building's order. It decides who pays a split's odd minor units. */
export async function rearrange(ctx, arrange) {
  const units = await allUnits(ctx, ['id']);
  const moved = arrange(
    units.map(({ id }) => id),
    units,
  )
    .map((id, position) => ({ id, position }))
    .filter(({ id, position }) => units[position].id !== id);
  await ctx.store.units.updateEach(moved);
  ctx.touchAll();
}

/** Units that the request does not name, such as those added meanwhile, go last. */
export async function reorderUnits(ctx) {
  await rearrange(ctx, (ids, units) => {
    checkUnitIds(units, ctx.body);
    checkSeen({ version: intersection(ids, ctx.body.unitIds) }, ctx.body);
    return union(ctx.body.unitIds, ids);
  });
  ctx.log('units.reordered');
  return {};
}
