import { unitTypeSchema } from '@sullam/ledger';
import { factorWords } from '../../../entities/fee-plan/wording';
import { useFormat } from '../../../shared/i18n';
import { Bound, Choices, NumberField, Stack } from '../../../shared/ui';
import { addUnitType, changeUnitType, removeUnitType } from './api';
import { useOpenedRow } from './hooks';
import { NamedUnitsForm } from './NamedUnitsForm';

const USUAL_FACTORS = [2, 0.5, 0];

const TYPE = {
  schema: unitTypeSchema,
  blank: { name: '', factor: 2, unitIds: [] },
  add: addUnitType,
  change: changeUnitType,
  remove: removeUnitType,
  words: {
    name: 'feePlan.typeName',
    example: 'feePlan.typeExample',
    remove: 'feePlan.removeType',
    effect: 'feePlan.removeTypeMessage',
  },
};

function FactorField({ error, ...props }) {
  const f = useFormat();
  const options = USUAL_FACTORS.map((value) => ({ value, title: factorWords(f, value) }));
  return (
    <Stack gap="xxs">
      <NumberField label={f.t('activity.field.factor')} error={error} {...props} />
      <Choices options={options} hint={f.t('feePlan.typeHint')} {...props} />
    </Stack>
  );
}

export function TypeForm({ feePlan, units, typeId, entry }) {
  const { t, text, facts } = useFormat();
  const type = useOpenedRow(feePlan.types, typeId);
  const unitIds = units.filter((unit) => unit.typeId === typeId).map(({ id }) => id);
  return (
    <NamedUnitsForm
      kind={TYPE}
      saved={type && { ...type, unitIds }}
      entry={entry}
      units={units}
      captionOf={({ id, typeName }) =>
        facts(text(typeName), id in feePlan.fixedFees && t('feePlan.fixedOverType'))
      }
      moreFields={(form) => <Bound form={form} name="factor" as={FactorField} />}
    />
  );
}
