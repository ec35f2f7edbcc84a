import { roleCan } from '@sullam/ledger';
import { useQuery } from '@tanstack/react-query';
import { get, send } from '../../../shared/api/client';
import { paths, pathsIn } from '../../../shared/api/paths';
import { emptyOutbox } from '../../../shared/outbox';
import { endSession } from '../../../shared/session';

const isAdmin = ({ role }) => roleCan(role, 'manageMembers');

async function dependenceOf(building) {
  const at = pathsIn(building);
  const [members, invites, units] = await Promise.all(
    [at.members(), at.invites(), at.units()].map(async (path) => (await get(path)).items),
  );
  const others = members.filter(({ id }) => id !== building.membershipId);
  return { building, others, invites, units, isOnlyAdmin: !others.some(isAdmin) };
}

const findDependents = async () =>
  Promise.all((await get(paths.buildings)).items.filter(isAdmin).map(dependenceOf));

/** The buildings that this user is an admin of, each with its `others` and open `invites`. Never shown stale. */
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
