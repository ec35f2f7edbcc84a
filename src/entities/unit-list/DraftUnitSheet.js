import { labelKey, normalisePhone, unitSchema } from '@sullam/ledger';
import { useFormat } from '../../shared/i18n';
import { FormSheet, useLedgerForm } from '../../shared/ui';
import { UnitFields, unitValues } from '../unit/UnitFields';
import { withBalance } from './drafts';

export function DraftUnitSheet({ unit, building, takenLabels, onDone, onClose }) {
  const { t } = useFormat();
  const others = takenLabels.filter((label) => label !== unit?.label).map(labelKey);
  const schema = unitSchema
    .refine(({ label }) => !others.includes(labelKey(label)), {
      path: ['label'],
      error: 'label_taken',
    })
    .refine(({ phone }) => !phone || normalisePhone(phone, building.country), {
      path: ['phone'],
      error: 'phone_invalid',
    });
  const form = useLedgerForm(schema, () => unitValues(unit));
  return (
    <FormSheet
      title={t(unit ? 'units.edit' : 'units.addOne')}
      form={form}
      onSave={(values) =>
        onDone([{ ...withBalance(unit ?? values, values.openingBalance), ...values }])
      }
      onClose={onClose}
    >
      <UnitFields form={form} openedOn={building.openedOn} />
    </FormSheet>
  );
}
