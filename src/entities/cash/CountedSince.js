import { useWatch } from 'react-hook-form';
import { useFormat } from '../../shared/i18n';
import { Notice } from '../../shared/ui';
import { useViewer } from '../building/hooks';
import { useCashAccounts, useUsualAccounts } from './hooks';
import { accountTitle } from './wording';

/**
 * A late entry may be the very difference that a count recorded, and would then count twice. With
 * a `use`, a form that names no account means the usual one.
 */
export function CountedSince({ form, use }) {
  const f = useFormat();
  const { can } = useViewer();
  const { usualFor } = useUsualAccounts();
  const [chosen, date] = useWatch({ control: form.control, name: ['cashAccountId', 'date'] });
  const accountId = chosen ?? (use && usualFor(use));
  const account = useCashAccounts().find(({ id }) => id === accountId);
  if (!can('keepBooks') || !account?.countedOn || date >= account.countedOn) return null;
  return (
    <Notice tone="orange">
      {f.t('cash.countedSince', {
        account: accountTitle(f, account),
        day: f.day(account.countedOn),
      })}
    </Notice>
  );
}
