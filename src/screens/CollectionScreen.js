import { usePaths } from '../entities/building/hooks';
import { useVoid } from '../entities/correction/hooks';
import { DebtorList } from '../entities/unit/DebtorList';
import { useRead } from '../shared/api/reads';
import { useFormat } from '../shared/i18n';
import { Button, Footer, Loaded, Screen } from '../shared/ui';

export function CollectionScreen({ route }) {
  const { t, text } = useFormat();
  const path = usePaths().collections(route.params.collectionId);
  const query = useRead(path);
  const voidIt = useVoid();
  const { name, voidReason } = query.data ?? {};
  return (
    <Screen title={text(name) || t('outbox.kind.collection')}>
      <Loaded query={query}>{(collection) => <DebtorList billing={collection} />}</Loaded>
      {name && !voidReason && (
        <Footer>
          <Button
            writes
            look="danger"
            icon="cancel"
            title={t('corrections.void.collection')}
            onPress={() => voidIt('collection', path, { name })}
          />
        </Footer>
      )}
    </Screen>
  );
}
