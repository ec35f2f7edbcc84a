import { sumOf } from '@sullam/ledger';
import { groupBy, mapKeys, mapValues } from 'es-toolkit';
import { dropRow, inRows } from '../../shared/outbox/changes.js';

const lessDecided = (account, decided) => ({
  ...account,
  pending: Math.max(0, account.pending - sumOf(decided)),
});

function withoutPending(unit, decided) {
  if (decided.length === 0) return unit;
  const { pending } = lessDecided(unit, decided);
  const tenants = unit.tenants?.map((tenant) =>
    lessDecided(
      tenant,
      decided.filter(({ householdId }) => householdId === tenant.householdId),
    ),
  );
  const caption = pending > 0 ? { kind: 'pending', amount: pending } : null;
  return { ...unit, pending, tenants, ...(unit.caption?.kind === 'pending' && { caption }) };
}

function withWaiting(unit, payments) {
  if (payments.length === 0) return unit;
  const waitingPayments = [...(unit.waitingPayments ?? []), ...payments];
  return { ...unit, waitingPayments, waitingAmount: sumOf(waitingPayments) };
}

/**
 * Money on its way shows wherever its unit does, as `waitingPayments` and their `waitingAmount`.
 * Transfers that are `decided` stop being pending, or a confirmed one would count twice.
 */
export function moneyOnItsWay(payments, at, decided = []) {
  const [coming, gone] = [payments, decided].map((all) => groupBy(all, ({ unitId }) => unitId));
  const byUnit = mapValues(
    { ...coming, ...gone },
    (_, id) => (unit) => withWaiting(withoutPending(unit, gone[id] ?? []), coming[id] ?? []),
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
