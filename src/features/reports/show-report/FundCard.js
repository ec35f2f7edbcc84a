import { isClosedOn, isYear, periodAway, spanIn, yearOf } from '@sullam/ledger';
import { StyleSheet } from 'react-native';
import { useBuilding } from '../../../entities/building/hooks';
import { useReport } from '../../../entities/report/hooks';
import { periodName, signedAmount, yearMonths } from '../../../entities/report/wording';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { Caption, Card, Chip, Heading, IconButton, Money, Row, Stack } from '../../../shared/ui';
import { isQuiet } from './terms';
import { ChartKey, YearChart } from './YearChart';

const wayOf = (change) => ['fell', 'level', 'grew'][Math.sign(change) + 1];

function Movement({ report, isRunning }) {
  const f = useFormat();
  const { period, openingBalance, closingBalance, before } = report;
  const change = closingBalance - openingBalance;
  const now = isQuiet(report)
    ? f.t('reports.quiet', { period: periodName(f, period) })
    : f.t('reports.fromTo', {
        from: signedAmount(f, openingBalance),
        to: signedAmount(f, closingBalance),
      });
  const then =
    before &&
    f.t(`reports.before.${wayOf(before.change)}`, {
      period: periodName(f, before.period),
      amount: f.amount(before.change),
    });
  return (
    <Stack gap="none">
      <Caption>{f.t(`reports.moved.${isRunning ? 'soFar' : 'inAll'}.${wayOf(change)}`)}</Caption>
      <Money variant="display" value={Math.abs(change) || closingBalance} />
      <Caption>{f.language === 'ar' ? f.facts(now, then) : [now, then].join(' ')}</Caption>
    </Stack>
  );
}

function Chart({ report }) {
  const year = useReport(yearOf(useBuilding(), report.asOf)).data;
  if (!year || isQuiet(year)) return null;
  return (
    <>
      <YearChart report={year} chosen={report.period} />
      {!isQuiet(report) && <ChartKey report={report} />}
    </>
  );
}

/** How the fund moved in a period. Its arrows stay in place while the `report` loads. */
export function FundCard({ period, report, onPeriod }) {
  const f = useFormat();
  const building = useBuilding();
  const [first, last] = spanIn(building, period);
  const isRunning = last >= useToday();
  const title = isYear(period) ? f.yearName(period) : f.date(first, 'LLLL y');
  const months = yearMonths(f, building, period);
  return (
    <Card gap="sm">
      <Row spread wrap gap="none">
        <Row gap="none" style={styles.stepper}>
          <IconButton
            icon="chevron-left"
            label={f.t('common.before', { title })}
            disabled={first <= (report?.beganOn ?? building.openedOn)}
            onPress={() => onPeriod(periodAway(period, -1))}
          />
          <Heading aria-live="polite">{title}</Heading>
          <IconButton
            icon="chevron-right"
            label={f.t('common.after', { title })}
            disabled={isRunning}
            onPress={() => onPeriod(periodAway(period, 1))}
          />
        </Row>
        {isClosedOn(building, last) && (
          <Chip tone="blue" icon="lock-outline" title={f.t('closing.closed')} />
        )}
      </Row>
      {months && <Caption>{months}</Caption>}
      {report && <Movement report={report} isRunning={isRunning} />}
      {report && <Chart report={report} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: { flexShrink: 1, marginStart: -12, marginVertical: -6 },
});
