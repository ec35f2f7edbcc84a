import { useDuesMonth } from '../../../entities/fee-plan/hooks';
import { Loaded } from '../../../shared/ui';
import { DuesForm } from './DuesForm';

/** Bills a voided month again, starting from its own units, amounts and due date. */
export function VoidedMonth({ period, ...billing }) {
  return (
    <Loaded query={useDuesMonth(period)}>
      {({ voidedAmounts, dueDate }) => {
        const own = Object.keys(voidedAmounts).length > 0 && { voidedAmounts, dueDate };
        return <DuesForm {...billing} start={{ period, ...own }} />;
      }}
    </Loaded>
  );
}
