import { sumOf } from '@sullam/ledger';
import { groupBy, mapKeys, mapValues } from 'es-toolkit';
import { dropRow, inRows } from '../../shared/outbox/changes.js';

/** Money on its way shows wherever its unit does, as `waitingPayments` and their `waitingAmount`. */
export function moneyOnItsWay(payments, at) {
  const byUnit = mapValues(
    groupBy(payments, ({ unitId }) => unitId),
    (own) => (unit) => {
      const waitingPayments = [...(unit.waitingPayments ?? []), ...own];
      return { ...unit, waitingPayments, waitingAmount: sumOf(waitingPayments) };
    },
  );
  return {
    ...mapKeys(byUnit, (_, unitId) => at.units(unitId)),
    [at.units()]: inRows(byUnit),
    [at.dashboard]: inRows(byUnit, { list: 'myUnits' }),
  };
}

/** Takes a payment that is being voided off the receipts to pass on. */
export const noReceiptFor = (paymentId, at) => ({
  [at.sending()]: dropRow(paymentId, { list: 'receipts' }),
  [at.sending('receipts')]: dropRow(paymentId),
});

/** Takes the pairs that a payment belongs to off the dashboard. */
export const withoutTwinsOf = (paymentId) => (dashboard) => ({
  ...dashboard,
  twins: dashboard.twins?.filter(({ payments }) => payments.every(({ id }) => id !== paymentId)),
});
