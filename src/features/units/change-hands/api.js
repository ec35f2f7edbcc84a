import { sendNow } from '../../../entities/building/send-now';
import { pathsIn } from '../../../shared/api/paths';

export const changeHands = (building, unit, newcomer) =>
  sendNow(building, 'post', pathsIn(building).units(unit.id, 'households'), newcomer);

export const changeHousehold = (building, { id }, edit) =>
  sendNow(building, 'patch', pathsIn(building).households(id), edit);

export const takeBackHousehold = (building, { id }) =>
  sendNow(building, 'delete', pathsIn(building).households(id));
