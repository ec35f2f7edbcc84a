import { send } from '../../../shared/api/client';
import { paths } from '../../../shared/api/paths';
import { refreshBuilding } from '../../../shared/api/query-client';

export const previewInvite = (code) => send('post', paths.previewInvite, { code });

export async function redeemInvite(body) {
  const joined = await send('post', paths.redeemInvite, body);
  refreshBuilding(joined.building);
  return joined;
}
