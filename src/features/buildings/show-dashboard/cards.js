import { useNavigation } from '@react-navigation/native';
import { periodOf, standingFor } from '@sullam/ledger';
import { useViewer } from '../../../entities/building/hooks';
import { newestFirst } from '../../../entities/expense/hooks';
import { CategoryBars, ExpenseLine } from '../../../entities/expense/parts';
import { useReport } from '../../../entities/report/hooks';
import { BalanceWords, StatusChip, UnitLine } from '../../../entities/unit/parts';
import { captionOf } from '../../../entities/unit/status';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  Button,
  Caption,
  Card,
  Fact,
  Line,
  LinksCard,
  Money,
  RowsCard,
  Stack,
} from '../../../shared/ui';

const LATEST = 5;

/** The building's figures for an owner or resident, as far as they may see them. */
export function FundCard({ dashboard: { fundBalance, totalArrears, totalCredit } }) {
  const { t, money, month } = useFormat();
  const { can } = useViewer();
  const period = periodOf(useToday());
  const report = useReport(period, { enabled: can('seeReports') }).data;
  const categories = (can('seeReports') && can('seeExpenses') && report?.byCategory) || [];
  return (
    <Card
      gap="sm"
      title={t('home.buildingFund')}
      aside={<Money value={fundBalance} variant="heading" />}
    >
      {categories.length > 0 && (
        <Caption>{t('expenses.totalOf.expense', { month: month(period) })}</Caption>
      )}
      <CategoryBars categories={categories} />
      {totalArrears !== null && (
        <Stack gap="none">
          <Fact name={t('home.arrears')}>{money(totalArrears)}</Fact>
          <Fact name={t('home.credit')}>{money(totalCredit)}</Fact>
        </Stack>
      )}
    </Card>
  );
}

export function LatestExpenses({ dashboard }) {
  const { t } = useFormat();
  const { navigate } = useNavigation();
  const expenses = newestFirst(dashboard.latestExpenses).slice(0, LATEST);
  return (
    <RowsCard
      title={t('home.latestExpenses')}
      aside={
        <Button look="plain" title={t('common.showAll')} onPress={() => navigate('Expenses')} />
      }
    >
      {expenses.map((expense) => (
        <ExpenseLine key={expense.id} expense={expense} />
      ))}
      {expenses.length === 0 && (
        <Line
          icon="receipt-text-outline"
          tone="grey"
          title={t('reports.noExpenses')}
          caption={t('expenses.noneHint.expense')}
        />
      )}
    </RowsCard>
  );
}

/** The units that an admin holds. Of one that they rent, it shows their own part. */
export function OwnUnits({ units }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const { tenancyIn } = useViewer();
  function asOwn(unit) {
    const own = standingFor(unit, tenancyIn(unit.id));
    return { ...own, id: unit.id, label: unit.label };
  }
  const end = (unit) =>
    unit.balance === 0 ? <StatusChip unit={unit} /> : <BalanceWords unit={unit} />;
  return (
    units.length > 0 && (
      <RowsCard title={f.t('home.myAccount')}>
        {units.map(asOwn).map((unit) => (
          <UnitLine
            key={unit.id}
            unit={unit}
            caption={captionOf(f, unit)}
            end={end(unit)}
            onPress={() => navigate('Unit', { unitId: unit.id })}
          />
        ))}
      </RowsCard>
    )
  );
}

export function Shortcuts({ first }) {
  const { t } = useFormat();
  const links = [
    first,
    { opens: 'PaymentBook', icon: 'cash-multiple', tone: 'green', title: t('payments.book') },
    {
      opens: 'FeePlan',
      icon: 'tune-variant',
      tone: 'orange',
      title: t('feePlan.title'),
      caption: t('feePlan.hint'),
    },
    { opens: 'DuesHistory', icon: 'history', tone: 'blue', title: t('dues.history') },
    {
      opens: 'Recurring',
      icon: 'calendar-sync-outline',
      tone: 'purple',
      title: t('recurring.title'),
      caption: t('recurring.hint'),
    },
    {
      opens: 'Members',
      icon: 'account-multiple-outline',
      tone: 'teal',
      title: t('members.andInvites'),
    },
    { opens: 'CheckReceipt', icon: 'qrcode-scan', tone: 'grey', title: t('receipts.check') },
  ];
  return <LinksCard links={links} />;
}
