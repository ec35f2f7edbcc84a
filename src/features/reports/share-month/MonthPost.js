import { netOf, periodOf, periodsIn } from '@sullam/ledger';
import { difference, uniq } from 'es-toolkit';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { categoryOf } from '../../../entities/expense/categories';
import { useReport } from '../../../entities/report/hooks';
import { useMarking } from '../../../entities/sending/hooks';
import { GroupPost } from '../../../entities/summary/GroupPost';
import { stillUnpaid } from '../../../entities/summary/wording';
import { useUnitsById } from '../../../entities/unit/hooks';
import { useRead } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Loaded } from '../../../shared/ui';

const UNBILLED = { data: { charges: [], unpaid: [] } };
const unitsOf = (rows) => rows.map(({ unitId }) => unitId);

export function MonthPost({ period }) {
  const f = useFormat().with({ year: null });
  const { t } = f;
  const building = useBuilding();
  const paths = usePaths();
  const units = useUnitsById();
  const mark = useMarking('summary');
  const hasEnded = period < periodOf(useToday());
  const isBilled = periodsIn(building.billedRuns).includes(period);
  const reportQuery = useReport(period);
  const duesQuery = useRead(paths.dues(period), {}, { enabled: isBilled });

  function summaryOf(report, { charges, unpaid }) {
    const charged = uniq(unitsOf([...charges.filter(netOf), ...unpaid]));
    return {
      subtitle: t('sending.group.accountsOf', { month: f.month(period) }),
      headline: {
        name: hasEnded
          ? t('sending.group.fundAtEnd')
          : t('sending.group.fundOn', { day: f.day(report.asOf) }),
        amount: report.closingBalance,
      },
      totals: [
        { name: t('sending.group.in'), amount: report.income + report.otherIncome, tone: 'green' },
        { name: t('sending.group.out'), amount: report.expenses + report.refunds, tone: 'orange' },
      ],
      bars: [
        ...report.byCategory.map(({ category, amount }) => {
          const { title, tone } = categoryOf(f, building, category);
          return { name: title, amount, tone };
        }),
        { name: t('ledger.type.refund'), amount: report.refunds, tone: 'grey' },
      ].filter(({ amount }) => amount > 0),
      paid: difference(charged, unitsOf(unpaid)).length,
      all: charged.length,
      unpaid: stillUnpaid(unpaid, units),
    };
  }
  return (
    <Loaded query={reportQuery}>
      {(report) => (
        <Loaded query={isBilled ? duesQuery : UNBILLED}>
          {(dues) => (
            <GroupPost
              summary={summaryOf(report, dues)}
              onShared={() => hasEnded && mark([period])}
            />
          )}
        </Loaded>
      )}
    </Loaded>
  );
}
