import { periodOf } from '@sullam/ledger';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { useUsualBills } from './hooks';

const NAMED = 3;

/** Leads to the checklist while some of this month's usual bills are not recorded. */
export function useBillsChore() {
  const f = useFormat();
  const left = (useUsualBills(periodOf(useToday())).data ?? []).filter(({ expense }) => !expense);
  return (
    left.length > 0 && {
      writes: true,
      icon: 'calendar-check-outline',
      title: f.t('bills.left', { count: left.length }),
      caption: f.facts(...left.slice(0, NAMED).map(({ name }) => f.text(name))),
      opens: ['UsualBills'],
    }
  );
}
