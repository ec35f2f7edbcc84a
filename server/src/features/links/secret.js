import { timingSafeEqual } from 'node:crypto';
import { householdsOf } from '@sullam/ledger';
import { keyedDigest } from '../../shared/hash.js';

// A secret is a household's id and then its seal: 22 characters each, which is 128 bits or more.
const HALF = 22;

/**
 * No secret is stored. Its seal is made from all that ends a link: a revocation, the building's
 * switch, and each owner or tenant who has come or gone.
 */
function secretOf({ settings, building }, { unit, households }, { id }) {
  const people = households
    .filter(({ state }) => state !== 'coming')
    .map((one) => `${one.id} ${one.state}`)
    .sort();
  const terms = ['unit link', id, building.linkKey, unit.linkKeys?.[id], people];
  // A chat takes a closing dash for punctuation, and leaves it out of the link.
  const seal = keyedDigest(settings.authSecret, JSON.stringify(terms))
    .replace(/[-_]/g, '')
    .slice(0, HALF);
  return Buffer.from(id.replaceAll('-', ''), 'hex').toString('base64url') + seal;
}

const hasLink = (building, household) =>
  !building.linksOff && !building.closedAt && household?.state === 'present';

/** A household's link, or null. Its `place` is `{ unit, households }`. */
export const linkOf = (ctx, place, household) =>
  hasLink(ctx.building, household)
    ? `${ctx.settings.publicUrl}/u/${secretOf(ctx, place, household)}`
    : null;

/** The `{ building, unit, household }` that a secret opens, or null. */
export async function openedBy({ store, settings }, secret) {
  if (!/^[\w-]{44}$/.test(secret)) return null;
  const id = Buffer.from(secret.slice(0, HALF), 'base64url')
    .toString('hex')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  // A unit's first owner has the unit's id, and no row until it is sold.
  const unitId = (await store.households.findOne({ id }))?.unitId ?? id;
  const unit = await store.units.findOne({ id: unitId });
  if (!unit) return null;
  const building = await store.buildings.findOne({ id: unit.buildingId });
  const households = householdsOf(unit, await store.households.find({ unitId }));
  const household = households.find((one) => one.id === id);
  if (!hasLink(building, household)) return null;
  const real = secretOf({ settings, building }, { unit, households }, household);
  return timingSafeEqual(Buffer.from(real), Buffer.from(secret))
    ? { building, unit, household }
    : null;
}
