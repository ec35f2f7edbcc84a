import { useFormat } from '../../shared/i18n';
import { useToday } from '../../shared/session/today';
import { DayField } from '../../shared/ui';
import { useFirstDay } from './hooks';

/** The day that money moved: not after today, and not inside the opening figures. */
export function CashDayField(props) {
  return (
    <DayField
      label={useFormat().t('common.date')}
      min={useFirstDay()}
      max={useToday()}
      {...props}
    />
  );
}
