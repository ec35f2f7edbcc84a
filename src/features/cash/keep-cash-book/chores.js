import { isPerson, periodOf, sumOf } from '@sullam/ledger';
import { usePaths } from '../../../entities/building/hooks';
import { expectedIn, useCashAccounts } from '../../../entities/cash/hooks';
import { accountTitle } from '../../../entities/cash/wording';
import { useItems } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';

/** Cash that people hold for the building. An advance on wages is not asked back. */
export function useCashChore() {
  const f = useFormat();
  const bills = useItems(usePaths().usualBills(), { period: periodOf(useToday()) }).data ?? [];
  const isAdvance = ({ id, isCollectors }) =>
    !isCollectors && bills.some((bill) => bill.advanceAccountId === id);
  const held = useCashAccounts().filter(
    (one) => isPerson(one) && expectedIn(one) > 0 && !isAdvance(one),
  );
  return (
    held.length > 0 && {
      writes: true,
      icon: 'hand-coin-outline',
      tone: 'teal',
      title: f.t('home.cashToTakeIn', { amount: f.money(sumOf(held, expectedIn)) }),
      caption: f.facts(...held.map((one) => accountTitle(f, one))),
      opens: ['CashBook'],
    }
  );
}
