import { useItems, useRead } from '../../shared/api/reads';
import { usePaths } from '../building/hooks';

/** Each meter's newest bill, with every unit's last reading. */
export const useMeters = (options) => useItems(usePaths().meters(), {}, options);

export const useMeterBill = (id) =>
  useRead(usePaths().meterBills(id), {}, { enabled: Boolean(id) });
