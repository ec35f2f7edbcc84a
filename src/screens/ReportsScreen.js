import { closedThrough, isYear, periodOf, spanIn, yearOf } from '@sullam/ledger';
import { exportLedger } from '../entities/building/export-ledger';
import { useBuilding, useViewer } from '../entities/building/hooks';
import { useMeetingYear } from '../entities/report/hooks';
import { Report } from '../features/reports/show-report/Report';
import { MeetingSheet, ReportSheet } from '../features/reports/show-report/ReportSheet';
import { useFormat } from '../shared/i18n';
import { useToday } from '../shared/session/today';
import { LinksCard, Screen, Segments, useSheet } from '../shared/ui';

export function ReportsScreen({ navigation, route }) {
  const f = useFormat();
  const { t } = f;
  const building = useBuilding();
  const today = useToday();
  const readsBooks = useViewer().can('readBooks');
  const [sheet, show] = useSheet();
  const { period = periodOf(today) } = route.params ?? {};
  const choose = (next) => navigation.setParams({ period: next });
  const lastDay = [spanIn(building, period)[1], today].sort()[0];
  const spans = { month: periodOf(lastDay), year: yearOf(building, lastDay) };
  const meeting = { year: useMeetingYear(spans.year) };
  const through = closedThrough(building);

  const actions = [
    {
      icon: 'file-pdf-box',
      label: t('reports.exportPdf'),
      onPress: () => show(ReportSheet, { period }),
    },
    readsBooks && {
      icon: 'table-large',
      label: t('reports.exportSheets'),
      onPress: () => exportLedger(f, building),
    },
  ];
  const links = [
    {
      opens: 'GroupPost',
      icon: 'bullhorn-outline',
      tone: 'green',
      title: t('sending.group.title'),
      caption: t('sending.group.hint'),
      onPress: () => navigation.navigate('GroupPost', { period: spans.month }),
    },
    {
      icon: 'account-group-outline',
      title: t('meeting.title'),
      caption: t('meeting.hint', { year: f.yearName(meeting.year) }),
      onPress: () => show(MeetingSheet, meeting),
    },
    {
      opens: 'Budget',
      icon: 'calculator-variant-outline',
      tone: 'teal',
      title: t('budget.title'),
      caption: t('budget.linkHint'),
    },
    {
      opens: 'CloseBooks',
      icon: 'lock-outline',
      tone: 'purple',
      title: t('closing.close'),
      caption: through
        ? t('closing.closedThrough', { day: f.day(through) })
        : t('closing.linkHint'),
    },
  ];
  const segments = (
    <Segments
      options={Object.keys(spans).map((value) => ({ value, title: t(`reports.span.${value}`) }))}
      value={isYear(period) ? 'year' : 'month'}
      onChange={(span) => choose(spans[span])}
    />
  );
  return (
    <Screen tab title={t('reports.title')} actions={actions} below={segments}>
      <Report period={period} onPeriod={choose}>
        {readsBooks && <LinksCard links={links} />}
      </Report>
      {sheet}
    </Screen>
  );
}
