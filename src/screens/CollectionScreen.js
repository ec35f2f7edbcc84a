import { usePaths } from '../entities/building/hooks';
import { VoidButton } from '../entities/correction/VoidButton';
import { DebtorList } from '../entities/unit/DebtorList';
import { useRead } from '../shared/api/reads';
import { useFormat } from '../shared/i18n';
import { Footer, Loaded, Screen, WaitingChip } from '../shared/ui';

export function CollectionScreen({ route }) {
  const { t, text } = useFormat();
  const path = usePaths().collections(route.params.collectionId);
  const query = useRead(path);
  const { name, voidReason, locked } = query.data ?? {};
  return (
    <Screen title={text(name) || t('outbox.kind.collection')}>
      <Loaded query={query}>{(collection) => <DebtorList billing={collection} />}</Loaded>
      {name && !voidReason && (
        <Footer>
          {locked ? <WaitingChip /> : <VoidButton what="collection" path={path} about={{ name }} />}
        </Footer>
      )}
    </Screen>
  );
}
