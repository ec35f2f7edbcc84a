import { LIMITS } from '@sullam/ledger';
import { useState } from 'react';
import { newId } from '../../shared/api/new-id';
import { useFormat } from '../../shared/i18n';
import {
  AmountField,
  Bound,
  Choices,
  Columns,
  NumberField,
  Stack,
  TextField,
} from '../../shared/ui';

/** A unit as its form holds it, with every field present. */
export const unitValues = ({
  id = newId(),
  label = '',
  ownerName = null,
  phone = null,
  areaM2 = null,
  shares = null,
  openingBalance = 0,
} = {}) => ({ id, label, ownerName, phone, areaM2, shares, openingBalance });

/** Debt or credit is chosen in words, so that nobody has to know which sign means which. */
function OpeningField({ value, onChange, ...props }) {
  const { t } = useFormat();
  const [sign, setSign] = useState(value > 0 ? 1 : -1);
  const options = [
    { value: -1, title: t('units.openingDebt') },
    { value: 1, title: t('units.openingCredit') },
  ];
  const report = (amount, direction) => onChange(amount === 0 ? 0 : amount * direction);
  const turn = (direction) => {
    setSign(direction);
    report(Math.abs(value), direction);
  };
  return (
    <Stack gap="xxs">
      <AmountField
        {...props}
        blank={0}
        value={Math.abs(value)}
        onChange={(amount) => report(amount, sign)}
      />
      <Choices options={options} value={sign} onChange={turn} />
    </Stack>
  );
}

export function UnitFields({ form, openedOn }) {
  const { t, day } = useFormat();
  return (
    <>
      <Bound
        form={form}
        name="label"
        as={TextField}
        label={t('units.column.label')}
        hint={t('units.onlyLabel')}
      />
      <Bound form={form} name="ownerName" as={TextField} label={t('units.column.ownerName')} />
      <Bound
        form={form}
        name="phone"
        as={TextField}
        label={t('units.column.phone')}
        inputMode="tel"
        latin
        maxLength={LIMITS.name}
      />
      <Columns least={110}>
        <Bound
          form={form}
          name="areaM2"
          as={NumberField}
          label={t('units.column.areaM2')}
          suffix={t('units.squareMetres')}
        />
        <Bound form={form} name="shares" as={NumberField} label={t('units.column.shares')} />
      </Columns>
      <Bound
        form={form}
        name="openingBalance"
        as={OpeningField}
        label={t('units.openingOn', { day: day(openedOn) })}
      />
    </>
  );
}
