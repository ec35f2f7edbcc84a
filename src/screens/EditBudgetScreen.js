import { useBudget, useThisYear } from '../entities/report/hooks';
import { BudgetForm } from '../features/year/keep-budget/BudgetForm';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

export function EditBudgetScreen({ route }) {
  const { t, yearName } = useFormat();
  const { year, entryId } = { year: useThisYear(), ...route.params };
  const entry = useEntryToEdit(entryId);
  return (
    <Screen title={t('budget.for', { year: yearName(year) })}>
      <Loaded query={useBudget(year)}>
        {(budget) => <BudgetForm budget={budget} entry={entry} />}
      </Loaded>
    </Screen>
  );
}
