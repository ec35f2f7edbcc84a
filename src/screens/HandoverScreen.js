import { usePaths } from '../entities/building/hooks';
import { Handovers } from '../features/year/hand-over/Handovers';
import { useItems } from '../shared/api/reads';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen } from '../shared/ui';

export const HandoverScreen = () => (
  <Screen title={useFormat().t('handover.record')}>
    <Loaded query={useItems(usePaths().handovers())}>
      {(records) => <Handovers key={records.length} records={records} />}
    </Loaded>
  </Screen>
);
