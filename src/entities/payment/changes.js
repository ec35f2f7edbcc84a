import { sumOf } from '@sullam/ledger';
import { groupBy, mapKeys, mapValues } from 'es-toolkit';
import { inRows } from '../../shared/outbox/changes.js';

/** Money on its way shows as `waitingAmount` wherever its unit does. It changes no balance. */
export function moneyOnItsWay(payments, at) {
  const byUnit = mapValues(
    groupBy(payments, ({ unitId }) => unitId),
    (own) => (unit) => ({ ...unit, waitingAmount: (unit.waitingAmount ?? 0) + sumOf(own) }),
  );
  return {
    ...mapKeys(byUnit, (_, unitId) => at.units(unitId)),
    [at.units()]: inRows(byUnit),
    [at.notebook('*')]: inRows(byUnit, { list: 'rows', key: 'unitId' }),
    [at.dashboard]: inRows(byUnit, { list: 'myUnits' }),
  };
}

/** Takes the pairs that a payment belongs to off the dashboard. */
export const withoutTwinsOf = (paymentId) => (dashboard) => ({
  ...dashboard,
  twins: dashboard.twins?.filter(({ payments }) => payments.every(({ id }) => id !== paymentId)),
});
