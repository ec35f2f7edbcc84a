import { readingSchema } from '@sullam/ledger';
import { useState } from 'react';
import { useFormat } from '../../../shared/i18n';
import {
  AmountField,
  Bound,
  Columns,
  FormSheet,
  NumberField,
  SwitchLine,
  useLedgerForm,
} from '../../../shared/ui';

const detailsSchema = readingSchema.omit({ unitId: true, current: true });

/** What is rarely changed about one unit's meter: its last reading, its fixed fee, and replacing it. */
export function MeterSheet({ row: { unit, values }, onChange, onClose }) {
  const { t, unit: nameOf } = useFormat();
  const { previous, fixedFee, replaced = null } = values;
  const [isReplaced, setReplaced] = useState(Boolean(replaced));
  const schema = isReplaced ? detailsSchema : detailsSchema.omit({ replaced: true });
  const form = useLedgerForm(schema, {
    previous,
    fixedFee,
    replaced: replaced ?? { oldEnd: null, newStart: 0 },
  });
  // A fee that is left alone goes on following the round's.
  const save = ({ fixedFee: own, ...details }) =>
    onChange({ replaced: null, ...details, ...(own !== fixedFee && { fixedFee: own }) });
  return (
    <FormSheet
      title={nameOf(unit.label)}
      form={form}
      action={t('common.done')}
      onSave={save}
      onClose={onClose}
    >
      <Columns least={120}>
        <Bound form={form} name="previous" as={NumberField} label={t('meters.lastReading')} />
        <Bound
          form={form}
          name="fixedFee"
          as={AmountField}
          label={t('meters.fixedFee')}
          blank={0}
        />
      </Columns>
      <SwitchLine
        title={t('meters.replaced')}
        caption={t('meters.replacedHint')}
        value={isReplaced}
        onChange={setReplaced}
      />
      {isReplaced && (
        <Columns least={120}>
          <Bound form={form} name="replaced.oldEnd" as={NumberField} label={t('meters.oldEnd')} />
          <Bound
            form={form}
            name="replaced.newStart"
            as={NumberField}
            label={t('meters.newStart')}
          />
        </Columns>
      )}
    </FormSheet>
  );
}
