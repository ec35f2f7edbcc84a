import { Loaded } from '../../shared/ui';
import { WithUnits } from '../unit/WithUnits';
import { useFeePlan, useTypedUnits } from './hooks';

const Typed = ({ feePlan, units, children }) =>
  children({ feePlan, units: useTypedUnits(units, feePlan.types) });

/** Draws `children({ feePlan, units })` once it has all that dues are worked out from. */
export function WithFeePlan({ children }) {
  const query = useFeePlan();
  return (
    <WithUnits>
      {(units) => (
        <Loaded query={query}>
          {(feePlan) => (
            <Typed feePlan={feePlan} units={units}>
              {children}
            </Typed>
          )}
        </Loaded>
      )}
    </WithUnits>
  );
}
