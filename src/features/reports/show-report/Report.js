import { useNavigation } from '@react-navigation/native';
import { useViewer } from '../../../entities/building/hooks';
import { AccountLine } from '../../../entities/cash/AccountLine';
import { CategoryBars } from '../../../entities/expense/parts';
import { UnitLine } from '../../../entities/unit/parts';
import { useFormat } from '../../../shared/i18n';
import {
  Caption,
  Card,
  CardSlice,
  Fact,
  Heading,
  IconDisc,
  Line,
  List,
  Loaded,
  Money,
  RowsCard,
} from '../../../shared/ui';
import { TERMS, isYear } from './terms';
import { YearChart } from './YearChart';

function WhereItIs({ report: { cashAccounts, owedToPeople, asOf } }) {
  const { t, day, money } = useFormat();
  return (
    <RowsCard title={t('cash.whereOn', { day: day(asOf) })}>
      {cashAccounts.map((account) => (
        <AccountLine key={account.id} account={account} />
      ))}
      {owedToPeople > 0 && <Fact name={t('cash.owedNow')}>{money(owedToPeople)}</Fact>}
    </RowsCard>
  );
}

function Summary({ report }) {
  const { t, day, money } = useFormat();
  const { period, byCategory, totalArrears, totalCredit, arrears } = report;
  return (
    <>
      <RowsCard>
        {TERMS.map(({ name, icon, tone }) => (
          <Line
            key={name}
            dense
            lead={<IconDisc name={icon} tone={tone} size={28} />}
            title={t(`reports.term.${name}`)}
            end={<Money bare value={report[name]} />}
          />
        ))}
        <Line
          lead={<IconDisc name="equal" size={28} />}
          title={t('reports.term.closingBalance')}
          end={<Money value={report.closingBalance} variant="title" tone="primary" />}
        />
      </RowsCard>
      {report.cashAccounts?.length > 1 && <WhereItIs report={report} />}
      {isYear(period) && <YearChart key={period} report={report} />}
      {byCategory.length > 0 && (
        <Card title={t('reports.byCategory')}>
          <CategoryBars categories={byCategory} />
        </Card>
      )}
      {(totalArrears !== null || arrears.length > 0) && (
        <Heading>{t('reports.arrearsOn', { day: day(report.asOf) })}</Heading>
      )}
      {totalArrears !== null && (
        <RowsCard>
          <Fact name={t('home.arrears')}>{money(totalArrears)}</Fact>
          <Fact name={t('home.credit')}>{money(totalCredit)}</Fact>
        </RowsCard>
      )}
      {totalArrears === 0 && <Caption>{t('reports.noArrears')}</Caption>}
    </>
  );
}

/** The children choose the period, and stay in place while its figures load. */
export function Report({ query, children }) {
  const { navigate } = useNavigation();
  const { opens } = useViewer();
  const header = (
    <>
      {children}
      <Loaded query={query}>{(report) => <Summary report={report} />}</Loaded>
    </>
  );
  const line = ({ unitId, ...unit }, place) => (
    <CardSlice {...place}>
      <UnitLine
        unit={unit}
        end={<Money bare value={unit.amount} tone="red" />}
        onPress={opens(unitId) ? () => navigate('Unit', { unitId }) : undefined}
      />
    </CardSlice>
  );
  return (
    <List
      header={header}
      items={query.data?.arrears ?? []}
      keyOf={(unit) => unit.unitId}
      renderItem={line}
    />
  );
}
