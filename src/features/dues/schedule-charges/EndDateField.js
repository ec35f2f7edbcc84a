import { useFormat } from '../../../shared/i18n';
import { DayField } from '../../../shared/ui';

export function EndDateField(props) {
  const { t } = useFormat();
  return (
    <DayField label={t('activity.field.endDate')} noneTitle={t('recurring.noEnd')} {...props} />
  );
}
