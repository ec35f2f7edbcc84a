import { withFactors } from '@sullam/ledger';
import { useMemo } from 'react';
import { useRead } from '../../shared/api/reads';
import { usePaths } from '../building/hooks';

export const useFeePlan = () => useRead(usePaths().feePlan);

/** A billed or voided cycle, by any of its months. */
export const useDuesMonth = (period) => useRead(usePaths().dues(period));

/** The units as dues see them: each with its type's `factor` and `typeName`. */
export const useTypedUnits = (units, types) =>
  useMemo(
    () =>
      withFactors(units, types).map((unit) => ({
        ...unit,
        typeName: types.find(({ id }) => id === unit.typeId)?.name,
      })),
    [units, types],
  );
