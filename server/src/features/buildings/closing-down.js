import { labelKey } from '@sullam/ledger';
import { refuse } from '../../shared/refusals.js';
import { endLinks } from '../links/service.js';
import { saveBuilding } from './service.js';

/** The operator can restore a closed building until it is purged. */
export async function closeBuilding(ctx) {
  const { store, building, now } = ctx;
  const where = { buildingId: building.id };
  await Promise.all([store.memberships.remove(where), store.invites.remove(where)]);
  endLinks(ctx);
  saveBuilding(ctx, { closedAt: now }, 'building.closed');
  return {};
}

export async function closeOwnBuilding(ctx) {
  const { store, building, body } = ctx;
  if (labelKey(body.name) !== labelKey(building.name)) refuse('name_mismatch', { field: 'name' });
  if ((await store.memberships.count({ buildingId: building.id })) > 1) refuse('not_sole_member');
  return closeBuilding(ctx);
}
