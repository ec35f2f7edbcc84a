import { IncomeForm } from '../features/expenses/record-income/IncomeForm';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Screen } from '../shared/ui';

export function RecordIncomeScreen({ route }) {
  return (
    <Screen title={useFormat().t('reports.term.otherIncome')}>
      <IncomeForm start={useEntryToEdit(route.params?.entryId)?.body} />
    </Screen>
  );
}
