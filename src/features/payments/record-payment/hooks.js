import {
  accountOf,
  accountsOf,
  amountAhead,
  amountToSettle,
  askThrough,
  isInSaleOf,
  isTenancy,
  lessPending,
  nextInstalments,
  othersOwe,
  payerThrough,
  payingOrder,
  paymentSchema,
  purposeOf,
  reasonSchema,
  usualPayerOf,
} from '@sullam/ledger';
import { uniqBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { confirmDespiteRefund } from '../../../entities/payment/hooks';
import { useUnit, useUnitsById } from '../../../entities/unit/hooks';
import { newId } from '../../../shared/api/new-id';
import { useItems } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { useKeptState } from '../../../shared/session/kept-state';
import { useToday } from '../../../shared/session/today';
import { useLedgerForm } from '../../../shared/ui';
import { recordPayment, reissuePayment } from './api';
import { confirmAmount, useDuplicateCheck, withProof } from './checks';

const sentInSchema = withProof(paymentSchema);
const replacementSchema = paymentSchema.extend(reasonSchema.shape);

const suggestFor = (account) =>
  (account && (lessPending(amountToSettle(account, account.onItsWay), account) || account.usual)) ||
  null;

/**
 * Those whom a payment can belong to. Sellers, buyers and tenants who left settled need the network.
 * With no tenant, only a payment that was started for a seller or a buyer is asked about.
 */
function usePayers(unit, start) {
  const today = useToday();
  const asks = Boolean(unit && (unit.tenants || isInSaleOf(unit, start.householdId)));
  const enabled = useViewer().can('readBooks') && asks;
  const households = useItems(usePaths().units(unit?.id, 'households'), {}, { enabled }).data ?? [];
  const all = households.map((one) => ({ ...one, householdId: one.id, isTenant: isTenancy(one) }));
  const atHand = unit?.tenants ? accountsOf(unit, today) : [];
  return asks ? uniqBy([...atHand, ...all], (one) => one.householdId) : [];
}

/**
 * `start` may hold any of a payment's fields. The amount defaults to all that is owed, or to what
 * pays `through` a month of the notebook. `replaces` is a payment that this one is issued in place of.
 */
export function usePaymentForm(start, { through, replaces } = {}) {
  const f = useFormat();
  const paths = usePaths();
  const today = useToday();
  const takesMoney = useViewer().can('takeMoney');
  const units = useUnitsById();
  const firstUnit = useUnit(start.unitId).data;

  function askOf(unit, householdId) {
    const account = unit && accountOf(unit, householdId, today);
    const asked = through && askThrough(account, through, today);
    return asked?.amount > 0
      ? { ...asked, amount: lessPending(asked.amount, account) }
      : { amount: suggestFor(account) };
  }

  const firstPayer =
    start.householdId ??
    (firstUnit && (through ? payerThrough(firstUnit, through, today) : usualPayerOf(firstUnit)));
  // What the payment is for, with the `amount` that was asked for it.
  const [purpose, setPurpose] = useKeptState('purpose', () =>
    start.amount ? start : askOf(firstUnit, firstPayer),
  );
  const [typed, setTyped] = useKeptState('typedAmount', start.isAsked ? null : start.amount);
  const schema = replaces ? replacementSchema : takesMoney ? paymentSchema : sentInSchema;
  const form = useLedgerForm(schema, () => ({
    id: newId(),
    date: today,
    method: takesMoney ? 'cash' : 'transfer',
    payerName: null,
    note: null,
    proofFileId: null,
    ...(replaces && { reason: f.t('payments.reissue.reason') }),
    ...start,
    householdId: firstPayer,
    amount: purpose.amount,
  }));
  const [unitId, householdId, amount, date] = useWatch({
    control: form.control,
    name: ['unitId', 'householdId', 'amount', 'date'],
  });
  const unit = useUnit(unitId).data;
  const account = unit && accountOf(unit, householdId, today);
  const payers = usePayers(unit, start);
  const check = useDuplicateCheck(date, replaces?.id);

  async function record(values) {
    // A year ahead, chosen by its pill, is no slip of the finger.
    if (values.amount !== purpose.amount && !(await confirmAmount(f, values.amount, unit)))
      return false;
    const checked = await check([{ ...values, ...purposeOf(purpose) }], () => unit.label);
    if (!checked) return false;
    if (!replaces) return recordPayment(paths, checked[0], unit);
    return (
      (await confirmDespiteRefund(f, replaces)) && reissuePayment(paths, replaces, checked[0], unit)
    );
  }

  // A typed amount is the cash in hand, whatever it turns out to be for.
  function choose(next, keepsTyped = Boolean(typed) && amount === typed) {
    const value = keepsTyped ? typed : next.amount;
    setPurpose(next.paysAhead && value !== next.amount ? {} : next);
    form.setValue('amount', value, { shouldValidate: value > 0 });
  }
  const aheadBy = (months) =>
    amountAhead(account, months, account.onItsWay + (account.pending ?? 0));

  return {
    form,
    unit,
    account,
    payers,
    payer: payers.find((one) => one.householdId === householdId) ?? account,
    othersOwe: takesMoney && account?.isTenant ? othersOwe(unit, account, today) : 0,
    amount,
    purpose,
    start: unitId === start.unitId ? start : {},
    record,
    // Until the old payment is voided, what it covers does not show as open.
    isReplacing: Boolean(replaces) && replaces.unitId === unitId,
    open: account?.open && payingOrder(account.open, purpose, today),
    aheadBy,
    onType(value) {
      setTyped(value);
      if (purpose.paysAhead && value !== purpose.amount) setPurpose({});
    },
    onUnit(id) {
      const isBack = id === replaces?.unitId;
      const payer = (isBack ? replaces.householdId : usualPayerOf(units[id])) ?? null;
      form.setValue('householdId', payer);
      if (!replaces) return choose(askOf(units[id], payer));
      // A moved payment is the same money for the same thing, less its old unit's own charges.
      return choose({
        ...purposeOf(replaces),
        ...(!isBack && { chargeIds: null }),
        amount: replaces.amount,
      });
    },
    onPayer: (id) => choose(askOf(unit, id)),
    onOldest: () => choose({ amount: suggestFor(account) }),
    onStart: () => choose(start),
    onCollection: (id) =>
      choose({ collectionId: id, amount: nextInstalments(account.open, id, today) }),
    onAhead: (months) => choose({ paysAhead: true, months, amount: aheadBy(months) }, false),
  };
}
