import { WithUnits } from '../entities/unit/WithUnits';
import { CollectionForm } from '../features/dues/schedule-charges/CollectionForm';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Screen } from '../shared/ui';

export function NewCollectionScreen({ route }) {
  const entry = useEntryToEdit(route.params?.entryId);
  return (
    <Screen title={useFormat().t('outbox.kind.collection')}>
      <WithUnits>{(units) => <CollectionForm units={units} start={entry?.body} />}</WithUnits>
    </Screen>
  );
}
