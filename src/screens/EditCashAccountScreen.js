import { useCashAccountsQuery } from '../entities/cash/hooks';
import { EditAccountForm, NewAccountForm } from '../features/cash/keep-cash-book/AccountForms';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

export function EditCashAccountScreen({ route }) {
  const { cashAccountId, entryId } = route.params ?? {};
  const entry = useEntryToEdit(entryId);
  function formFor(accounts) {
    const account = accounts.find(({ id }) => id === cashAccountId);
    return account ? (
      <EditAccountForm account={account} entry={entry} />
    ) : (
      <NewAccountForm start={entry?.body} />
    );
  }
  return (
    <Screen title={useFormat().t(cashAccountId ? 'cash.editAccount' : 'cash.newAccount')}>
      <Loaded query={useCashAccountsQuery()}>{formFor}</Loaded>
    </Screen>
  );
}
