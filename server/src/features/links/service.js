import { randomUUID } from 'node:crypto';
import { householdOn, householdsOf, occupantOn } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { wholeList } from '../../shared/paging.js';
import { found, refuse } from '../../shared/refusals.js';
import { isExpired } from '../../shared/write.js';
import { householdsByUnit } from '../households/lookup.js';
import { allUnits, findUnit } from '../units/lookup.js';
import { linkOf } from './secret.js';

export async function listContacts(ctx) {
  const { building } = ctx;
  const [units, rowsOf] = await Promise.all([
    allUnits(ctx, ['id', 'ownerName', 'phone', 'linkKeys']),
    householdsByUnit(ctx, { buildingId: building.id }),
  ]);
  const contacts = units.flatMap((unit) =>
    householdsOf(unit, rowsOf[unit.id]).map((one, _, households) => ({
      ...pick(one, ['id', 'unitId', 'role', 'state', 'name', 'phone']),
      url: linkOf(ctx, { unit, households }, one),
    })),
  );
  return { ...wholeList(contacts), linksOn: !building.linksOff };
}

async function findPlace(ctx, unitId = ctx.params.unitId) {
  const unit = await findUnit(ctx, unitId);
  const rows = await ctx.store.households.find({ unitId: unit.id }, { order: ['seq'] });
  return { unit, households: householdsOf(unit, rows) };
}

const named = ({ households }, id) => found(households.find((one) => one.id === id));

export async function giveLink(ctx) {
  const place = await findPlace(ctx);
  if (ctx.building.linksOff) refuse('links_off');
  const { householdId } = ctx.body;
  const household = householdId
    ? named(place, householdId)
    : occupantOn(place.households, ctx.today);
  return { householdId: household.id, url: found(linkOf(ctx, place, household)) };
}

function endLinksOf({ store }, unit, households) {
  const renewed = Object.fromEntries(households.map(({ id }) => [id, randomUUID()]));
  return store.units.update({ id: unit.id }, { linkKeys: { ...unit.linkKeys, ...renewed } });
}

/**
 * A household's link went to the phone that it had `before` an edit, which may be a stranger's or a
 * seller's, so it ends with that number. With no household named, it is the owner's.
 */
export async function endLinkOfOldPhone(ctx, { before }, unitId, householdId) {
  if (!before.phone) return;
  const { unit, households } = await findPlace(ctx, unitId);
  await endLinksOf(ctx, unit, [
    { id: householdId ?? householdOn(households, 'owner', ctx.today).id },
  ]);
}

export async function revokeLink(ctx) {
  const place = await findPlace(ctx);
  const { unit } = place;
  const { householdId } = ctx.params;
  await endLinksOf(ctx, unit, householdId ? [named(place, householdId)] : place.households);
  ctx.log('link.revoked', { unitId: unit.id, label: unit.label });
  return {};
}

/** Ends every link of the locked building for good. */
export const endLinks = (ctx) => ctx.change({ linkKey: randomUUID() });

export function switchLinks(ctx) {
  const { linksOn } = ctx.body;
  if (linksOn === !ctx.building.linksOff) return { linksOn };
  if (linksOn && isExpired(ctx)) refuse('building_read_only');
  ctx.change({ linksOff: !linksOn });
  endLinks(ctx);
  ctx.log(linksOn ? 'link.allowed' : 'link.stopped');
  return { linksOn };
}
