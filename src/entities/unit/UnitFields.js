import { newId } from '../../shared/api/new-id';
import { useFormat } from '../../shared/i18n';
import { Bound, Columns, NumberField, TextField } from '../../shared/ui';
import { SidedAmountField } from '../building/SidedAmountField';
import { PhoneField } from './PhoneField';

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
      <Bound form={form} name="phone" as={PhoneField} />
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
        as={SidedAmountField}
        sides={[
          { value: -1, title: t('units.openingDebt') },
          { value: 1, title: t('units.openingCredit') },
        ]}
        label={t('units.openingOn', { day: day(openedOn) })}
      />
    </>
  );
}
