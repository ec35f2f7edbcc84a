import { viewerOf } from '@sullam/ledger';
import { useBuilding, useBuildings } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { kindOf } from '../../../shared/outbox/kinds';

/** Why this user cannot make the entry now, however it is worded. Null when they can. */
export function useBar(entry) {
  const f = useFormat();
  const open = useBuilding();
  const all = useBuildings().data;
  const name = f.text(entry.building.name);
  const building = [open, ...(all ?? [])].find((one) => one?.id === entry.building.id);
  if (!building) return all ? f.t('building.noLongerMember', { name }) : null;
  if (!kindOf(entry).allowed(viewerOf(building, building), entry))
    return f.t('outbox.demoted', { name, role: f.t(`members.role.${building.role}`) });
  const isReadOnly =
    entry.refusal?.code === 'building_read_only' || building.subscriptionStatus === 'expired';
  if (!isReadOnly) return null;
  const goesByItself = !entry.refusal || entry.refusal.code === 'building_read_only';
  return [f.error({ code: 'building_read_only' }), goesByItself && f.t('outbox.afterRenewal')]
    .filter(Boolean)
    .join(' ');
}
