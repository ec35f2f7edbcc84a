import { useBilling, useBuilding } from '../../../entities/building/hooks';

export function useFirstDues() {
  const { billed, waiting } = useBilling();
  const hasBilled = billed.length + waiting.length > 0;
  return { hasBilled, mayBill: Boolean(useBuilding().hasFeePlan) && !hasBilled };
}
