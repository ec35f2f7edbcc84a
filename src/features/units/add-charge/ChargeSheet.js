import { singleChargeSchema } from '@sullam/ledger';
import { usePaths } from '../../../entities/building/hooks';
import { DueDayField } from '../../../entities/unit/day-fields';
import { OwnersPaySwitch } from '../../../entities/unit/OwnersPaySwitch';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import {
  AmountField,
  Bound,
  Columns,
  FormSheet,
  TextField,
  useLedgerForm,
} from '../../../shared/ui';
import { addCharge } from './api';

export function ChargeSheet({ unit, onClose }) {
  const { t, unit: nameOf } = useFormat();
  const paths = usePaths();
  const dueDate = useToday();
  const form = useLedgerForm(singleChargeSchema, () => ({
    id: newId(),
    unitId: unit.id,
    name: '',
    amount: null,
    dueDate,
    ownersPay: false,
  }));
  return (
    <FormSheet
      writes
      title={t('dues.chargeFor', { unit: nameOf(unit.label) })}
      form={form}
      onSave={(charge) => addCharge(paths, charge, unit)}
      onClose={onClose}
    >
      <Bound
        form={form}
        name="name"
        as={TextField}
        label={t('dues.chargeName')}
        placeholder={t('dues.chargeExample')}
        autoFocus
      />
      <Columns least={130}>
        <Bound form={form} name="amount" as={AmountField} label={t('common.amount')} />
        <Bound form={form} name="dueDate" as={DueDayField} />
      </Columns>
      <Bound form={form} name="ownersPay" as={OwnersPaySwitch} />
    </FormSheet>
  );
}
