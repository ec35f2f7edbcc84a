import { cashCountSchema, isPerson } from '@sullam/ledger';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { usePaths } from '../../../entities/building/hooks';
import { accountOptions } from '../../../entities/cash/CashAccountField';
import { CountOutcome } from '../../../entities/cash/CountOutcome';
import { expectedIn, useCashAccounts } from '../../../entities/cash/hooks';
import { accountTitle } from '../../../entities/cash/wording';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  AmountField,
  Bound,
  Choices,
  Fact,
  FormSheet,
  TextField,
  useLedgerForm,
} from '../../../shared/ui';
import { countCash } from './api';

export function CountSheet({ account: given, onClose }) {
  const f = useFormat();
  const { t } = f;
  const paths = usePaths();
  const today = useToday();
  const offered = useCashAccounts().filter((one) =>
    given ? one.id === given.id : !one.archived && !isPerson(one),
  );
  const [accountId, setAccountId] = useState(offered[0].id);
  const account = offered.find(({ id }) => id === accountId) ?? offered[0];
  const balance = expectedIn(account);
  const form = useLedgerForm(cashCountSchema, () => ({
    id: newId(),
    counted: null,
    date: today,
    note: null,
  }));
  const counted = useWatch({ control: form.control, name: 'counted' });
  const label = t(['bank', 'wallet'].includes(account.kind) ? 'cash.itShows' : 'cash.youCounted');
  return (
    <FormSheet
      writes
      title={t('cash.countOf', { account: accountTitle(f, account) })}
      action={t('cash.saveCount')}
      form={form}
      onSave={(count) => countCash(paths, account, { ...count, seen: { balance } })}
      onClose={onClose}
    >
      {offered.length > 1 && (
        <Choices
          label={t('cash.account')}
          options={accountOptions(f, offered)}
          value={account.id}
          onChange={setAccountId}
        />
      )}
      <Fact name={t('cash.booksSay')}>{f.money(balance)}</Fact>
      <Bound form={form} name="counted" as={AmountField} size="large" label={label} />
      {Number.isFinite(counted) && <CountOutcome counted={counted} balance={balance} />}
      {Number.isFinite(counted) && counted !== balance && (
        <Bound form={form} name="note" as={TextField} label={t('common.note')} />
      )}
    </FormSheet>
  );
}
