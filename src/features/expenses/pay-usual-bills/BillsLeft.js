import { periodOf } from '@sullam/ledger';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { LinksCard } from '../../../shared/ui';
import { useUsualBills } from './hooks';

const NAMED = 3;

/** Leads to the checklist while some of this month's usual bills are not recorded. */
export function BillsLeft() {
  const f = useFormat();
  const left = (useUsualBills(periodOf(useToday())).data ?? []).filter(({ expense }) => !expense);
  const link = {
    opens: 'UsualBills',
    icon: 'calendar-check-outline',
    title: f.t('bills.left', { count: left.length }),
    caption: f.facts(...left.slice(0, NAMED).map(({ name }) => f.text(name))),
  };
  return left.length > 0 && <LinksCard links={[link]} />;
}
