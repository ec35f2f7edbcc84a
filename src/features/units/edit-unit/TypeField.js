import { useFeePlan } from '../../../entities/fee-plan/hooks';
import { useFormat } from '../../../shared/i18n';
import { Choices } from '../../../shared/ui';

const PLAIN = 'plain';

/** A building with no unit types is not asked. */
export function TypeField({ unitId, value, onChange }) {
  const { t, text } = useFormat();
  const { types = [], fixedFees = {} } = useFeePlan().data ?? {};
  if (types.length === 0) return null;
  return (
    <Choices
      label={t('activity.field.typeId')}
      hint={unitId in fixedFees && t('feePlan.fixedOverType')}
      options={[
        { value: PLAIN, title: t('feePlan.plainUnit') },
        ...types.map(({ id, name }) => ({ value: id, title: text(name) })),
      ]}
      value={value ?? PLAIN}
      onChange={(chosen) => onChange(chosen === PLAIN ? null : chosen)}
    />
  );
}
