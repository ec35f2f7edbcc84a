import { accountOf, usualPayerOf } from '@sullam/ledger';
import { useWatch } from 'react-hook-form';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { AmountField, AmountSlice, Bound, Caption, Line, Money, Stack } from '../../../shared/ui';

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
