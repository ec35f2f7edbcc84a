import { accountOf, field, paymentSchema, sumOf, usualPayerOf } from '@sullam/ledger';
import { keyBy } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  AmountField,
  AmountSlice,
  Bound,
  Caption,
  Line,
  Money,
  Stack,
  toast,
  useLedgerForm,
} from '../../../shared/ui';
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

export function AmountLine({ form, unit, ...place }) {
  const f = useFormat();
  const title = f.unit(unit.label);
  const { name } = accountOf(unit, usualPayerOf(unit), useToday());
  const amount = useWatch({ control: form.control, name: `amounts.${unit.id}` });
  const input = (
    <Bound
      key={unit.id}
      form={form}
      name={`amounts.${unit.id}`}
      as={AmountField}
      size="compact"
      label={f.t('split.amountFor', { unit: title })}
      placeholder={f.digits(0)}
      blank={0}
    />
  );
  const pending = unit.pending > 0 && (
    <Caption tone="orange">
      {f.t('units.caption.pending', { amount: f.amount(unit.pending) })}
    </Caption>
  );
  return (
    <AmountSlice {...place} amount={amount} field={input}>
      <Line title={title} caption={f.text(name)} below={pending} />
    </AmountSlice>
  );
}

export function Total({ value }) {
  return (
    <Stack gap="none">
      <Caption>{useFormat().t('common.total')}</Caption>
      <Money value={value} variant="display" />
    </Stack>
  );
}

export function AmountLines({ several: { form, units } }) {
  return (
    <Stack gap="none">
      {units.map((unit, index) => (
        <AmountLine
          key={unit.id}
          form={form}
          unit={unit}
          first={index === 0}
          last={index === units.length - 1}
        />
      ))}
    </Stack>
  );
}
