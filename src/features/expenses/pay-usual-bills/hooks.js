import { periodOf } from '@sullam/ledger';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import {
  expectedIn,
  useCashAccounts,
  useOverdraftCheck,
  useUsualAccounts,
} from '../../../entities/cash/hooks';
import { recordExpense } from '../../../entities/expense/api';
import { newId } from '../../../shared/api/new-id';
import { useItems } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';

export const useUsualBills = (period) => useItems(usePaths().usualBills(), { period });

/** Pays a month's bills from the chosen account, each net of what its person holds. */
export function useBillPaying(period, chosenAccountId) {
  const f = useFormat();
  const building = useBuilding();
  const today = useToday();
  const accounts = useCashAccounts();
  const mayTake = useOverdraftCheck();
  const { settleOn } = useUsualAccounts();

  function advanceOn({ advanceAccountId, amount }) {
    const account = accounts.find(({ id }) => id === advanceAccountId);
    return account ? Math.max(0, Math.min(expectedIn(account), amount || Infinity)) : 0;
  }
  async function pay(bill, receiptFileId) {
    const { amount, category, name, advanceAccountId } = bill;
    const advanceAmount = advanceOn(bill);
    const cashAccountId = settleOn('expense', chosenAccountId);
    if (!(await mayTake(cashAccountId, amount - advanceAmount))) return false;
    return recordExpense(building, {
      id: newId(),
      amount,
      date: today,
      category,
      vendor: name,
      note:
        period === periodOf(today)
          ? null
          : f.t('bills.forMonth', { month: f.with({ year: null }).month(period) }),
      receiptFileId,
      cashAccountId,
      usualBillId: bill.id,
      usualPeriod: period,
      ...(advanceAmount > 0 && { advanceAccountId, advanceAmount }),
    });
  }
  return { advanceOn, pay };
}
