import { roleCan } from '@sullam/ledger';
import { useQuery } from '@tanstack/react-query';
import { get, send } from '../../../shared/api/client';
import { paths, pathsIn } from '../../../shared/api/paths';
import { emptyOutbox } from '../../../shared/outbox';
import { endSession } from '../../../shared/session';

async function findDependents() {
  const run = (await get(paths.buildings)).items.filter(({ role }) =>
    roleCan(role, 'manageMembers'),
  );
  const withOthers = async (building) => ({
    building,
    others: (await get(pathsIn(building).members())).items.filter(
      ({ id }) => id !== building.membershipId,
    ),
  });
  return (await Promise.all(run.map(withOthers))).filter(
    ({ others }) => !others.some(({ role }) => roleCan(role, 'manageMembers')),
  );
}

/** The buildings whose only admin this user is, each with its `others`. Never shown stale. */
export function useDependentBuildings() {
  const query = useQuery({
    queryKey: [paths.buildings, 'dependent'],
    queryFn: findDependents,
    staleTime: 0,
  });
  return {
    data: query.isFetchedAfterMount && query.isSuccess ? query.data : undefined,
    error: query.error,
    refetch: query.refetch,
  };
}

export async function deleteAccount() {
  await send('delete', paths.me);
  await emptyOutbox();
  await endSession();
}
