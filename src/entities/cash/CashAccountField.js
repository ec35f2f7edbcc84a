import { useFormat } from '../../shared/i18n';
import { Choices } from '../../shared/ui';
import { useCashAccounts, useUsualAccounts } from './hooks';
import { accountLook, accountTitle } from './wording';

export const accountOptions = (f, accounts) =>
  accounts.map((one) => ({
    value: one.id,
    title: accountTitle(f, one),
    icon: accountLook(one).icon,
  }));

/** The accounts that a form offers: those in use, and the one that it names already. */
export const useOfferedAccounts = (chosen) =>
  useCashAccounts().filter(({ id, wasPutAway }) => !wasPutAway || id === chosen);

/** With no value it shows the usual account for its `use`. A building with one account sees nothing. */
export function CashAccountField({ use, value, except, ...props }) {
  const f = useFormat();
  const { usualFor } = useUsualAccounts();
  const options = accountOptions(
    f,
    useOfferedAccounts(value).filter(({ id }) => id !== except),
  );
  const label = f.t(['expense', 'refund'].includes(use) ? 'cash.paidFrom' : 'cash.paidInto');
  return (
    options.length > 1 && (
      <Choices label={label} options={options} value={value ?? usualFor(use)} {...props} />
    )
  );
}
