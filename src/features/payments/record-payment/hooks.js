import {
  amountAhead,
  amountToSettle,
  isUnusuallyLarge,
  likelyDuplicate,
  nextInstalments,
  payingOrder,
  paymentSchema,
} from '@sullam/ledger';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { useNearbyPayments } from '../../../entities/payment/hooks';
import { useUnit, useUnits } from '../../../entities/unit/hooks';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { confirm, useLedgerForm } from '../../../shared/ui';
import { recordPayment } from './api';

const TWINS_NAMED = 50;
const NO_PURPOSE = { collectionId: null, chargeIds: null, paysAhead: false };

const withProof = paymentSchema.refine((payment) => payment.proofFileId, {
  path: ['proofFileId'],
  error: 'proof_required',
});

/**
 * Gives a check that asks before recording payments like ones already made around `date`. It gives
 * the payments as they are to be sent, or false.
 */
export function useDuplicateCheck(date) {
  const f = useFormat();
  const nearby = useNearbyPayments(date);
  // So that the server never takes a former treasurer's cash for a transfer to review.
  const confirmed = useViewer().can('takeMoney') || undefined;
  const twinsOf = (payment) => nearby.filter((other) => likelyDuplicate(payment, [other]));
  return async (payments, labelOf) => {
    const twins = payments.map((payment) => twinsOf(payment)[0]).filter(Boolean);
    const describe = (twin) =>
      f.t('payments.twin', {
        unit: f.unit(labelOf(twin.unitId)),
        amount: f.money(twin.amount),
        day: f.day(twin.date),
      });
    const question = {
      title: f.t('payments.twinTitle'),
      message: twins.map(describe).join('\n'),
      action: f.t('payments.recordAnyway'),
    };
    if (twins.length > 0 && !(await confirm(question))) return false;
    return payments.map((payment) => ({
      ...payment,
      confirmed,
      notTwinOf: [...new Set(twinsOf(payment).map(({ id }) => id))].slice(0, TWINS_NAMED),
    }));
  };
}

/** `start` may hold any of a payment's fields. The amount defaults to `owed`, or to all it owes. */
export function usePaymentForm(start, owed = 0) {
  const { t, money } = useFormat();
  const paths = usePaths();
  const today = useToday();
  const { can } = useViewer();
  const units = useUnits();
  const listed = (unitId) => units.data.find(({ id }) => id === unitId);
  const waitingFor = (unitId) => listed(unitId)?.waitingAmount ?? 0;
  const owedBy = (unit) => amountToSettle(unit, unit.waitingAmount);
  const suggestFor = (unit) => (unit && (owedBy(unit) || unit.usual)) || null;

  const form = useLedgerForm(can('takeMoney') ? paymentSchema : withProof, () => ({
    id: newId(),
    date: today,
    method: can('takeMoney') ? 'cash' : 'transfer',
    payerName: null,
    note: null,
    proofFileId: null,
    ...NO_PURPOSE,
    ...start,
    amount: start.amount || owed || suggestFor(listed(start.unitId)),
  }));
  const [unitId, amount, date, collectionId, chargeIds, paysAhead] = useWatch({
    control: form.control,
    name: ['unitId', 'amount', 'date', ...Object.keys(NO_PURPOSE)],
  });
  const unit = useUnit(unitId).data;
  const check = useDuplicateCheck(date);
  const [chosen, setChosen] = useState(null);
  const [typed, setTyped] = useState(start.amount);

  async function record(payment) {
    const doubt = {
      title: t('payments.largeTitle', { amount: money(payment.amount) }),
      message: t('payments.large', { usual: money(unit.usual) }),
      action: t('payments.recordAnyway'),
    };
    // A year ahead, chosen by its pill, is no slip of the finger.
    if (
      payment.amount !== chosen &&
      isUnusuallyLarge(payment.amount, unit) &&
      !(await confirm(doubt))
    )
      return false;
    const checked = await check([payment], () => unit.label);
    return checked && recordPayment(paths, checked[0], unit);
  }

  function suggest(value, purpose) {
    for (const [name, given] of Object.entries({ ...NO_PURPOSE, ...purpose }))
      form.setValue(name, given);
    setChosen(value === typed ? null : value);
    form.setValue('amount', value, { shouldValidate: value > 0 });
  }
  // A typed amount is the cash in hand, whatever it turns out to be for.
  const unlessTyped = (value) => (typed && amount === typed ? typed : value);

  return {
    form,
    unit,
    amount,
    record,
    collectionId,
    open: unit?.open && payingOrder(unit.open, { collectionId, chargeIds, paysAhead }, today),
    waiting: waitingFor(unitId),
    onType: setTyped,
    onUnit: (id) => suggest(unlessTyped(suggestFor(listed(id)))),
    onCollection: (id) =>
      suggest(unlessTyped(id ? nextInstalments(unit.open, id, today) : suggestFor(unit)), {
        collectionId: id,
      }),
    aheadBy: (months) => amountAhead(unit, months, unit.waitingAmount),
    onAhead: (value) => suggest(value, { paysAhead: true }),
  };
}
