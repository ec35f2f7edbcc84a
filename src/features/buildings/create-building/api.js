import { enterBuilding } from '../../../entities/building/hooks';
import { send } from '../../../shared/api/client';
import { paths } from '../../../shared/api/paths';

export const createBuilding = async (building) =>
  enterBuilding(await send('post', paths.buildings, building));
