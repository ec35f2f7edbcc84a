import { isPerson } from '@sullam/ledger';
import { useItems } from '../../shared/api/reads';
import { useFormat } from '../../shared/i18n';
import { setPreference, usePreferences } from '../../shared/session/preferences';
import { confirm } from '../../shared/ui';
import { useBuilding, usePaths, useViewer } from '../building/hooks';
import { accountTitle } from './wording';

const NONE = [];

export const cashBookParams = (period, cashAccountId) => ({ period, cashAccountId, limit: 200 });

export function useCashAccountsQuery() {
  return useItems(usePaths().cashAccounts(), {}, { enabled: useViewer().seesCash });
}

export const useCashAccounts = () => useCashAccountsQuery().data ?? NONE;

/** What an account will hold once this device's entries are in the books. */
export const expectedIn = ({ balance, waitingAmount = 0 }) => balance + waitingAmount;

/**
 * The account that was last chosen on this device for each `use`: a payment's method, `expense`,
 * `income` or `refund`. A person's is never assumed.
 */
export function useUsualAccounts() {
  const building = useBuilding();
  const places = useCashAccounts().filter((one) => !one.wasPutAway && !isPerson(one));
  const remembered = usePreferences((state) => state.cashAccounts);
  const keyOf = (use) => `${building.id} ${use}`;

  function usualFor(use) {
    const usual =
      places.find(({ id }) => id === remembered[keyOf(use)]) ??
      places.find(({ kind }) => (kind === 'cash') !== (use === 'transfer'));
    return usual?.id ?? building.cashAccountId ?? building.id;
  }
  /** The account to save an entry with, which is then remembered. */
  function settleOn(use, chosen) {
    if (places.some(({ id }) => id === chosen))
      setPreference('cashAccounts', { ...remembered, [keyOf(use)]: chosen });
    return chosen ?? usualFor(use);
  }
  return { usualFor, settleOn };
}

/** Gives a check that asks before `amount` takes a box, bank or wallet below zero, and says whether to go on. */
export function useOverdraftCheck({ evenIfShort } = {}) {
  const f = useFormat();
  const accounts = useCashAccounts();
  return async (cashAccountId, amount, message = 'cash.overdraft.message') => {
    const account = accounts.find(({ id }) => id === cashAccountId);
    const holds = account && !isPerson(account) ? expectedIn(account) : Infinity;
    if ((holds < 0 && !evenIfShort) || amount <= holds) return true;
    return confirm({
      title: f.t('cash.overdraft.title', { account: accountTitle(f, account) }),
      message: f.t(message, {
        holds: f.money(holds),
        short: f.money(amount - holds),
      }),
      action: f.t('cash.overdraft.action'),
    });
  };
}
