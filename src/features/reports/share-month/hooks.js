import { addMonths, dayOfMonth } from '@sullam/ledger';
import { useMarking, useSending } from '../../../entities/sending/hooks';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';

// After this day, last month is no longer news.
const LAST_DAY = 15;

export function useSummaryChore({ fundTrend }) {
  const f = useFormat();
  const today = useToday();
  const marks = useSending().data?.marks;
  const mark = useMarking('summary');
  const period = addMonths(today, -1);
  const isNews =
    dayOfMonth(today) <= LAST_DAY && fundTrend?.some((month) => month.period === period);
  return (
    isNews &&
    marks &&
    !marks[period] && {
      icon: 'bullhorn-outline',
      tone: 'purple',
      title: f.t('sending.group.ready', { month: f.monthName(period) }),
      caption: f.t('sending.group.title'),
      opens: ['GroupPost', { period }],
      putOff: {
        label: f.t('sending.group.skip'),
        onPress: () => mark([period], { skipped: true }),
      },
    }
  );
}
