import {
  accountOf,
  addDays,
  coverage,
  debtorsOf,
  lessCovered,
  leftOf,
  sumOf,
  withNumbersInOrder,
} from '@sullam/ledger';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { sendNow } from '../../../entities/building/send-now';
import { coverageWords } from '../../../entities/charge/wording';
import { markReminder } from '../../../entities/sending/api';
import { isComing, useContacts, useSending } from '../../../entities/sending/hooks';
import { linkWords, paragraphs } from '../../../entities/sending/wording';
import { useUnitsById } from '../../../entities/unit/hooks';
import { useItems } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';

// A round of reminders may take an evening or two. After that, each debtor is up for another.
const ROUND_DAYS = 2;

/** Gives a function that reminds these units, or all that owe, in the app and by email. */
export function useRemind() {
  const paths = usePaths();
  const building = useBuilding();
  const units = useUnitsById();
  return (unitIds) => {
    const waiting = Object.values(units).filter(({ waitingAmount }) => waitingAmount > 0);
    const onItsWay = Object.fromEntries(waiting.map((unit) => [unit.id, unit.waitingAmount]));
    return sendNow(building, 'post', paths.reminders, { unitIds, onItsWay });
  };
}

/** Gives `messageTo(unit, debtor)`, and whether what the messages say is still `coming`. */
export function useReminderMessages() {
  const f = useFormat();
  const paths = usePaths();
  const building = useBuilding();
  const today = useToday();
  const debts = useItems(paths.sending('debts'));
  const marks = useSending().data?.marks;
  const { contactOf, coming } = useContacts();

  /** The months are named when they can be had, and still explain the balance. */
  function monthsOwedBy(unit, { householdId, amount }) {
    const known = unit.open ? unit : debts.data?.find(({ unitId }) => unitId === unit.id);
    if (known?.balance !== unit.balance) return null;
    const { open, pending } = accountOf({ ...unit, open: known.open }, householdId, today);
    return coverageWords(f, coverage(lessCovered(open, pending).filter(leftOf), amount));
  }

  function textFor(unit, debtor, contact) {
    const what = monthsOwedBy(unit, debtor);
    const ofTenants = sumOf(debtorsOf(unit, today).filter(({ isTenant }) => isTenant));
    return paragraphs(
      f.t('reminders.message', {
        unit: what ? `${f.unit(unit.label)} (${what})` : f.unit(unit.label),
        building: f.text(building.name),
        amount: f.money(debtor.amount),
      }),
      !debtor.isTenant &&
        ofTenants > 0 &&
        f.t('reminders.ofTenants', { amount: f.money(Math.min(ofTenants, debtor.amount)) }),
      building.howToPay && `${f.t('building.howToPay')}:\n${withNumbersInOrder(building.howToPay)}`,
      linkWords(f, contact),
      f.t('reminders.thanks'),
    );
  }

  function messageTo(unit, debtor) {
    const contact = contactOf(unit.id, debtor.householdId);
    const tenantId = debtor.isTenant ? debtor.householdId : null;
    const id = tenantId ?? unit.id;
    const openedOn = marks?.[id]?.day;
    return {
      id,
      openedOn: openedOn >= addDays(today, -ROUND_DAYS) && openedOn,
      contact,
      phone: debtor.phone,
      label: unit.label,
      name: debtor.name,
      text: () => textFor(unit, debtor, contact),
      onOpened: () => markReminder(paths, unit, tenantId, today),
    };
  }
  return { messageTo, coming: coming || isComing(debts) };
}
