import { WithUnits } from '../entities/unit/WithUnits';
import { CollectionForm } from '../features/dues/schedule-charges/CollectionForm';
import { useFormat } from '../shared/i18n';
import { useRefusedEntry } from '../shared/outbox/hooks';
import { Screen } from '../shared/ui';

export function NewCollectionScreen({ route }) {
  const refused = useRefusedEntry(route.params?.entryId);
  return (
    <Screen title={useFormat().t('outbox.kind.collection')}>
      <WithUnits>{(units) => <CollectionForm units={units} start={refused?.body} />}</WithUnits>
    </Screen>
  );
}
