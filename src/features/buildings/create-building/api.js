import { enterBuilding } from '../../../entities/building/hooks';
import { get, send } from '../../../shared/api/client';
import { paths, pathsIn } from '../../../shared/api/paths';
import { toast } from '../../../shared/ui';

export async function createBuilding(building) {
  try {
    enterBuilding(await send('post', paths.buildings, building));
  } catch (failure) {
    if (failure.code !== 'already_exists') throw failure;
    // An earlier try made it, and its answer was lost. What was typed since then is not in it.
    enterBuilding(await get(pathsIn(building).building));
    toast((f) => f.t('outbox.alreadyCreated'), { tone: 'blue' });
  }
}
