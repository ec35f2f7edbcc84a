import { amountToSettle, paymentSchema } from '@sullam/ledger';
import { useWatch } from 'react-hook-form';
import { usePaths } from '../../../entities/building/hooks';
import { useWaitingPayments } from '../../../entities/payment/hooks';
import { useUnit, useUnits } from '../../../entities/unit/hooks';
import { newId } from '../../../shared/api/new-id';
import { useToday } from '../../../shared/session/today';
import { useLedgerForm } from '../../../shared/ui';
import { recordPayment } from './api';

/** `start` may hold any of a payment's fields. The amount defaults to what the unit owes. */
export function usePaymentForm(start) {
  const paths = usePaths();
  const today = useToday();
  const units = useUnits();
  const waiting = useWaitingPayments(units);

  function owedBy(unitId) {
    const unit = units.data.find(({ id }) => id === unitId);
    return unit
      ? Math.max(0, amountToSettle(unit) - (waiting.byUnit[unitId] ?? 0)) || unit.usual || null
      : null;
  }

  const form = useLedgerForm(paymentSchema, () => ({
    id: newId(),
    amount: owedBy(start.unitId),
    date: today,
    method: 'cash',
    payerName: null,
    note: null,
    proofFileId: null,
    ...start,
  }));
  const [unitId, amount] = useWatch({ control: form.control, name: ['unitId', 'amount'] });
  const unit = useUnit(unitId).data;

  return {
    form,
    unit,
    amount,
    waiting: waiting.byUnit[unitId] ?? 0,
    onUnit: (id) => form.setValue('amount', owedBy(id)),
    record: (payment) => recordPayment(paths, payment, unit),
  };
}
