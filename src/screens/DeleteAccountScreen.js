import { DeletionSteps } from '../features/account/delete-account/DeletionSteps';
import { useDependentBuildings } from '../features/account/delete-account/hooks';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen } from '../shared/ui';

export function DeleteAccountScreen() {
  return (
    <Screen personal title={useFormat().t('account.delete')}>
      <Loaded query={useDependentBuildings()}>
        {(dependents) => <DeletionSteps dependents={dependents} />}
      </Loaded>
    </Screen>
  );
}
