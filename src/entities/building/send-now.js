import { send } from '../../shared/api/client';
import { refreshBuilding } from '../../shared/api/query-client';

/** A change that is no use later, such as to a role: it needs the network, and is never queued. */
export async function sendNow(building, ...request) {
  const answer = await send(...request);
  await refreshBuilding(building);
  return answer;
}
