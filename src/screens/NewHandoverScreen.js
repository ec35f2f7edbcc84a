import { isListed, isPerson } from '@sullam/ledger';
import { useCashAccountsQuery } from '../entities/cash/hooks';
import { HandoverSteps } from '../features/year/hand-over/HandoverSteps';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen } from '../shared/ui';

// If another treasurer opens an account meanwhile, the count starts again.
function stepsFor(all) {
  const accounts = all.filter((one) => isListed(one) && !isPerson(one));
  return <HandoverSteps key={accounts.map(({ id }) => id).join()} accounts={accounts} />;
}

export const NewHandoverScreen = () => (
  <Screen title={useFormat().t('handover.title')}>
    <Loaded query={useCashAccountsQuery()}>{stepsFor}</Loaded>
  </Screen>
);
