import { periodOf } from '@sullam/ledger';
import { StyleSheet } from 'react-native';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { cashBookParams, expectedIn } from '../../../entities/cash/hooks';
import { useUnitsById } from '../../../entities/unit/hooks';
import { asOneAnswer, usePages } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { space } from '../../../shared/theme';
import {
  Blank,
  Button,
  CardSlice,
  Columns,
  Footer,
  Heading,
  List,
  Loaded,
  MonthRail,
  useSheet,
} from '../../../shared/ui';
import { AccountsCard, MonthTotals, OneAccountCard, settlingTitle } from './cards';
import { CountSheet } from './CountSheet';
import { MovementLine } from './MovementLine';
import { TransferSheet } from './TransferSheet';

/** The whole fund's book, or one `account`'s. */
export function CashBook({ accounts, account, period, onPeriod }) {
  const f = useFormat();
  const { t } = f;
  const today = useToday();
  const units = useUnitsById();
  const [sheet, show] = useSheet();
  const query = usePages(usePaths().cashBook, cashBookParams(period, account?.id), {
    select: asOneAnswer,
  });
  const lines = (query.data?.items ?? []).map((line, i, all) => ({
    label: units[line.unitId]?.label,
    ...line,
    first: line.day !== all[i - 1]?.day,
    last: line.day !== all[i + 1]?.day,
  }));
  const move = (about) => show(TransferSheet, { about });

  const header = (
    <>
      {account ? (
        <OneAccountCard account={account} />
      ) : (
        <AccountsCard accounts={accounts} onSettle={move} />
      )}
      <MonthRail value={period} max={periodOf(today)} onChange={onPeriod} />
      {query.data && <MonthTotals book={query.data} account={account} />}
    </>
  );
  const none = () => (
    <Blank
      icon="book-open-outline"
      tone="grey"
      title={t('cash.none', { month: f.month(period) })}
      message={t('cash.noneHint')}
    />
  );
  const row = ({ first, last, ...line }) => (
    <>
      {first && (
        <Heading variant="label" tone="muted" style={styles.day}>
          {line.day === today ? t('common.today') : f.day(line.day)}
        </Heading>
      )}
      <CardSlice first={first} last={last}>
        <MovementLine line={line} accounts={accounts} account={account} />
      </CardSlice>
    </>
  );
  return (
    <>
      <List
        header={header}
        items={lines}
        keyOf={({ sourceId, fromId, toId }) => `${sourceId} ${fromId} ${toId}`}
        pages={query}
        empty={<Loaded query={query}>{none}</Loaded>}
        renderItem={row}
      />
      {useViewer().can('keepBooks') && (
        <Footer>
          <Columns least={120} gap="sm">
            {!(account?.kind === 'person' && expectedIn(account) < 0) && (
              <Button
                writes
                look="tinted"
                title={t('cash.count')}
                onPress={() => show(CountSheet, { account })}
              />
            )}
            {accounts.filter((one) => !one.archived || one === account).length > 1 && (
              <Button
                writes
                title={(account && settlingTitle(f, account)) || t('cash.move')}
                onPress={() => move(account)}
              />
            )}
          </Columns>
        </Footer>
      )}
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.sm, paddingBottom: space.xs } });
