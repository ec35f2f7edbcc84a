import { periodOf } from '@sullam/ledger';
import { useState } from 'react';
import { useBuilding, useViewer } from '../entities/building/hooks';
import { useCashAccountsQuery } from '../entities/cash/hooks';
import { accountTitle } from '../entities/cash/wording';
import { DocumentSheet } from '../entities/document/DocumentSheet';
import { CashBook } from '../features/cash/keep-cash-book/CashBook';
import { cashBookDocument } from '../features/cash/keep-cash-book/document';
import { useFormat } from '../shared/i18n';
import { useToday } from '../shared/session/today';
import { Loaded, Screen, Text, useSheet } from '../shared/ui';

export function CashBookScreen({ navigation, route }) {
  const f = useFormat();
  const ownId = useBuilding().cashAccountId;
  const { cashAccountId = ownId } = route.params ?? {};
  const query = useCashAccountsQuery();
  const account = query.data?.find(({ id }) => id === cashAccountId);
  const thisMonth = periodOf(useToday());
  const [period, setPeriod] = useState(route.params?.period ?? thisMonth);
  const [sheet, show] = useSheet();
  const title = account ? accountTitle(f, account) : f.t('cash.book');
  const edit = useViewer().can('keepBooks') &&
    account && {
      writes: true,
      icon: 'pencil-outline',
      label: f.t('cash.editAccount'),
      onPress: () => navigation.navigate('EditCashAccount', { cashAccountId }),
    };
  const print = {
    icon: 'printer-outline',
    label: f.t('reports.exportPdf'),
    onPress: () =>
      show(DocumentSheet, {
        title,
        document: cashBookDocument(period, account),
        children: <Text tone="muted">{f.t('cash.printHint', { month: f.month(period) })}</Text>,
      }),
  };
  return (
    <Screen title={title} actions={[edit, print]}>
      <Loaded query={query}>
        {(accounts) => (
          <CashBook accounts={accounts} account={account} period={period} onPeriod={setPeriod} />
        )}
      </Loaded>
      {sheet}
    </Screen>
  );
}
