import { accountsOf, amountToRemindOf, coverage, lessCovered, leftOf } from '@sullam/ledger';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { sendNow } from '../../../entities/building/send-now';
import { coverageWords } from '../../../entities/charge/wording';
import { useUnitsById } from '../../../entities/unit/hooks';
import { loadNow, readOf } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { openWhatsApp } from '../../../shared/share/text';

/** The unit's households that owe more than the money that is coming, each with that `amount`. */
export const debtorsOf = (unit, today) =>
  accountsOf(unit, today)
    .map((account) => ({ ...account, amount: amountToRemindOf(account, account.onItsWay) }))
    .filter(({ amount }) => amount > 0);

export function useReminders() {
  const f = useFormat();
  const paths = usePaths();
  const building = useBuilding();
  const today = useToday();
  const units = useUnitsById();

  function remind(unitIds) {
    const waiting = Object.values(units).filter(({ waitingAmount }) => waitingAmount > 0);
    const onItsWay = Object.fromEntries(waiting.map((unit) => [unit.id, unit.waitingAmount]));
    return sendNow(building, 'post', paths.reminders, { unitIds, onItsWay });
  }

  /** The months are named when they can be had, and still explain the balance. */
  async function monthsOwedBy(unit, { householdId, amount }) {
    const { data } = await loadNow(readOf(paths.units(unit.id))).catch(() => ({}));
    if (data?.balance !== unit.balance) return null;
    const { open, pending } = accountsOf({ ...unit, open: data.open }, today).find(
      (account) => account.householdId === householdId,
    );
    return coverageWords(f, coverage(lessCovered(open, pending).filter(leftOf), amount));
  }

  async function writeTo(unit, debtor) {
    const what = await monthsOwedBy(unit, debtor);
    const message = f.t('reminders.message', {
      unit: what ? `${f.unit(unit.label)} (${what})` : f.unit(unit.label),
      building: f.text(building.name),
      amount: f.money(debtor.amount),
    });
    const howToPay = building.howToPay && `${f.t('building.howToPay')}:\n${building.howToPay}`;
    await openWhatsApp(
      [message, howToPay, f.t('reminders.thanks')].filter(Boolean).join('\n\n'),
      debtor.phone,
    );
    // Only a note of the day, which is not worth an error or a place in the outbox.
    sendNow(building, 'post', `${paths.reminders}/opened`, { unitIds: [unit.id] }).catch(() => {});
  }

  return { remind, writeTo };
}
