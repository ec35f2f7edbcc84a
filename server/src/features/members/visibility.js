import { editOf } from '../../shared/changes.js';
import { refuse } from '../../shared/refusals.js';
import { isExpired } from '../../shared/write.js';
import { saveBuilding } from '../buildings/service.js';

export function setVisibility(ctx) {
  const {
    building,
    params: { role },
    body,
  } = ctx;
  const changes = editOf(building.visibility[role], body);
  const switches = { ...building.visibility[role], ...changes?.after };
  // A read-only building may still hide more.
  if (changes && isExpired(ctx) && Object.values(changes.after).includes(true))
    refuse('building_read_only');
  saveBuilding(
    ctx,
    { visibility: { ...building.visibility, [role]: switches } },
    'visibility.changed',
    { role, ...changes },
  );
  return switches;
}
