import { useNavigation } from '@react-navigation/native';
import { periodOf } from '@sullam/ledger';
import { StyleSheet, View } from 'react-native';
import { useViewer } from '../../../entities/building/hooks';
import { AccountLine } from '../../../entities/cash/AccountLine';
import { useReport } from '../../../entities/report/hooks';
import { periodName } from '../../../entities/report/wording';
import { UnitLine } from '../../../entities/unit/parts';
import { useFormat } from '../../../shared/i18n';
import { space } from '../../../shared/theme';
import {
  Button,
  Caption,
  CardSlice,
  Fact,
  Heading,
  Line,
  List,
  Loaded,
  Money,
  RowsCard,
  useColumn,
} from '../../../shared/ui';
import { AccountsCard } from './AccountsCard';
import { FundCard } from './FundCard';
import { SpendingCards } from './SpendingCards';
import { isQuiet } from './terms';

function WhereItIs({ report: { cashAccounts, owedToPeople, asOf } }) {
  const { t, day, money } = useFormat();
  const { navigate } = useNavigation();
  const open = ({ id }) => navigate('CashBook', { cashAccountId: id, period: periodOf(asOf) });
  return (
    <RowsCard title={t('cash.whereOn', { day: day(asOf) })}>
      {cashAccounts.map((account) => (
        <AccountLine key={account.id} account={account} onPress={() => open(account)} />
      ))}
      {owedToPeople > 0 && <Fact name={t('cash.owedNow')}>{money(owedToPeople)}</Fact>}
    </RowsCard>
  );
}

/** What to do about a period in which nothing happened. */
function NextStep({ report: { before }, onPeriod }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const { can } = useViewer();
  const step = before
    ? {
        title: f.t('reports.see', { period: periodName(f, before.period) }),
        onPress: () => onPeriod(before.period),
      }
    : can('keepBooks') && {
        writes: true,
        title: f.t('payments.record'),
        onPress: () => navigate('RecordPayment'),
      };
  return step && <Button look="tinted" {...step} />;
}

function Summary({ report, onPeriod, children }) {
  const { t, day } = useFormat();
  const { totalArrears, arrears } = report;
  return (
    <>
      {isQuiet(report) && <NextStep report={report} onPeriod={onPeriod} />}
      <SpendingCards report={report} onPeriod={onPeriod} />
      {!isQuiet(report) && <AccountsCard report={report} />}
      {children}
      {report.cashAccounts?.length > 1 && <WhereItIs report={report} />}
      {(totalArrears !== null || arrears.length > 0) && (
        <Heading>{t('reports.arrearsOn', { day: day(report.asOf) })}</Heading>
      )}
      {totalArrears === 0 && <Caption>{t('reports.noArrears')}</Caption>}
    </>
  );
}

/** The units behind a total, under it, as the slices of one card. */
function balanceRows(total, units = [], tone) {
  const rows = total.amount > 0 ? [total, ...units] : units;
  return rows.map((row, i) => ({ ...row, tone, first: i === 0, last: i === rows.length - 1 }));
}

/** A month or a year. The children stand under its figures. */
export function Report({ period, onPeriod, children }) {
  const { t } = useFormat();
  const { navigate } = useNavigation();
  const { opens } = useViewer();
  const query = useReport(period);
  const { totalArrears, totalCredit, arrears, credits } = query.data ?? {};
  const rows = [
    ...balanceRows({ title: t('home.arrears'), amount: totalArrears }, arrears, 'red'),
    ...balanceRows({ title: t('home.credit'), amount: totalCredit }, credits, 'blue'),
  ];
  const column = useColumn(rows.map(({ amount }) => amount));
  const header = (
    <>
      <FundCard period={period} report={query.data} onPeriod={onPeriod} />
      <Loaded query={query}>
        {(report) => (
          <Summary report={report} onPeriod={onPeriod}>
            {children}
          </Summary>
        )}
      </Loaded>
    </>
  );
  function line({ unitId, title, tone, first, last, ...unit }) {
    const end = <Money bare value={unit.amount} column={column} tone={title ? 'text' : tone} />;
    const open = opens(unitId) ? () => navigate('Unit', { unitId }) : undefined;
    return (
      <CardSlice first={first} last={last}>
        {title ? (
          <Line title={title} end={end} />
        ) : (
          <UnitLine unit={unit} end={end} onPress={open} />
        )}
      </CardSlice>
    );
  }
  return (
    <List
      header={header}
      items={rows}
      keyOf={(row) => row.unitId ?? row.tone}
      renderItem={(row) => <View style={row.last && styles.last}>{line(row)}</View>}
    />
  );
}

const styles = StyleSheet.create({ last: { paddingBottom: space.md } });
