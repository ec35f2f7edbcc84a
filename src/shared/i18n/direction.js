import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { durable } from '../storage/durable';

const MARKER = 'direction';

/** A phone changes direction only on a reload. The marker stops a loop where that has no effect. */
export async function applyDirection({ direction }) {
  const isRtl = direction === 'rtl';
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  const tried = await durable.getItem(MARKER);
  await durable.setItem(MARKER, direction);
  if (I18nManager.isRTL !== isRtl && tried !== direction) await reloadAppAsync();
}
