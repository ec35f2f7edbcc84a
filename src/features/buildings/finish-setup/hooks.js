import { useEffect } from 'react';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { sendNow } from '../../../entities/building/send-now';
import { useInvites, useMembers } from '../../../entities/member/hooks';
import { useUnits } from '../../../entities/unit/hooks';
import { pathsIn } from '../../../shared/api/paths';
import { useRead } from '../../../shared/api/reads';
import { usePreferences } from '../../../shared/session/preferences';
import { toast } from '../../../shared/ui';
import { useFirstDues } from './first-dues';

export const putAway = ({ id }) =>
  usePreferences.setState(({ setUpBuildingIds }) => ({
    setUpBuildingIds: [...setUpBuildingIds, id],
  }));

export function useIsPutAway() {
  const { id } = useBuilding();
  return usePreferences(({ setUpBuildingIds }) => setUpBuildingIds.includes(id));
}

/** The steps `left`, and the `plan` while its first dues wait. With none, it ends for good. */
export function useSetupSteps() {
  const building = useBuilding();
  const paths = usePaths();
  const { hasBilled, mayBill } = useFirstDues();
  const [units, members, invites] = [useUnits().data, useMembers().data, useInvites().data];
  const plan = useRead(paths.feePlan, {}, { enabled: mayBill }).data;

  const isKnown = Boolean(units && members && invites);
  const left = [
    isKnown && units.length === 0 && 'units',
    isKnown && !building.hasFeePlan && !hasBilled && 'fee',
    isKnown && !building.howToPay && 'howToPay',
    isKnown && members.length + invites.length === 1 && 'invites',
  ].filter(Boolean);
  const isDone = isKnown && hasBilled && left.length === 0;
  useEffect(() => {
    if (isDone) putAway(building);
  }, [isDone, building]);

  return { left, plan: mayBill && plan?.next.count > 0 && plan };
}

export async function billFirstDues(building, period) {
  const { created } = await sendNow(building, 'post', pathsIn(building).dues(), { period });
  toast(({ t }) => t('dues.created', { count: created }));
}
