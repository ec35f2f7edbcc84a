import { field, paymentSchema, sumOf, usualPayerOf } from '@sullam/ledger';
import { keyBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { toast, useLedgerForm } from '../../../shared/ui';
import { recordPayments } from './api';
import { confirmAmount, useDuplicateCheck, withProof } from './checks';

const togetherSchema = paymentSchema
  .omit({ unitId: true, amount: true })
  .extend({ amounts: field.amountsByUnit });
const sentInSchema = withProof(togetherSchema);

/** One payment and one receipt for each of the `chosen` (`{ unit, amount, paysAhead }`), all or none. */
export function useSeveralPayments(chosen) {
  const f = useFormat();
  const paths = usePaths();
  const today = useToday();
  const takesMoney = useViewer().can('takeMoney');
  const form = useLedgerForm(takesMoney ? togetherSchema : sentInSchema, () => ({
    id: newId(),
    date: today,
    ...(takesMoney ? { method: 'cash' } : { method: 'transfer', proofFileId: null, note: null }),
    amounts: Object.fromEntries(chosen.map(({ unit, amount }) => [unit.id, amount])),
  }));
  const [date, typed] = useWatch({ control: form.control, name: ['date', 'amounts'] });
  const check = useDuplicateCheck(date);
  const units = chosen.map(({ unit }) => unit);
  const paying = units.filter(({ id }) => typed[id] > 0);

  async function record({ id, amounts, ...shared }) {
    if (paying.length === 0) {
      toast(f.t('payments.noAmounts'), { tone: 'red' });
      return false;
    }
    const asked = keyBy(chosen, ({ unit }) => unit.id);
    for (const unit of paying.filter((one) => amounts[one.id] !== asked[one.id].amount))
      if (!(await confirmAmount(f, amounts[unit.id], unit))) return false;
    const labelOf = (unitId) => asked[unitId].unit.label;
    const payments = paying.map((unit) => ({
      id: newId(),
      unitId: unit.id,
      householdId: usualPayerOf(unit),
      amount: amounts[unit.id],
      paysAhead: asked[unit.id].paysAhead && amounts[unit.id] <= asked[unit.id].amount,
      ...shared,
    }));
    const checked = await check(payments, labelOf);
    return checked && recordPayments(paths, id, checked, labelOf);
  }

  return { form, units, record, count: paying.length, total: sumOf(paying, ({ id }) => typed[id]) };
}
