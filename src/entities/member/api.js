import { pathsIn } from '../../shared/api/paths';
import { sendNow } from '../building/send-now';

export const changeMember = (building, { id }, changes) =>
  sendNow(building, 'patch', pathsIn(building).members(id), changes);

export const removeMember = (building, { id }) =>
  sendNow(building, 'delete', pathsIn(building).members(id));
