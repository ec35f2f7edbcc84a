import { CAPABILITIES, dayIn, field, viewerOf } from '@sullam/ledger';
import { mapValues } from 'es-toolkit';
import { findCaller } from '../features/auth/sessions.js';
import { found, refuse } from './refusals.js';

/** What each `access` name asks of a member of the building in the path. */
const MEMBER_RULES = {
  member: () => true,
  ...mapValues(CAPABILITIES, (_, capability) => (viewer) => viewer.can(capability)),
  unit: (viewer, params) => found(viewer.opens(params.unitId)),
};

export const ACCESS_RULES = ['public', 'user', ...Object.keys(MEMBER_RULES)];

/** Ids in the path, in lower case. One that is no UUID becomes null. */
function readParams(params) {
  const read = ([name, value]) => [
    name,
    /^id$|Id$/.test(name) ? (field.id.safeParse(value).data ?? null) : value,
  ];
  return Object.fromEntries(Object.entries(params).map(read));
}

/** Decides whether the request may use the route, and gives what is known about its caller. */
export async function admit({ access }, req, ctx) {
  const params = readParams(req.params);
  const caller =
    access === 'public'
      ? {}
      : await findCaller(ctx, req.get('authorization'), MEMBER_RULES[access] && params.id);
  found(!Object.values(params).includes(null));
  if (!MEMBER_RULES[access]) return { ...caller, params };

  const building = found(caller.building);
  const viewer = viewerOf(caller.membership, building);
  if (!MEMBER_RULES[access](viewer, params)) refuse('forbidden');
  return { ...caller, params, viewer, today: dayIn(building.timeZone, ctx.now) };
}
