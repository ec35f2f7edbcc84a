import { FIRST_DAY, openDayFrom } from '@sullam/ledger';
import { useFormat } from '../../shared/i18n';
import { useToday } from '../../shared/session/today';
import { DayField } from '../../shared/ui';
import { useBuilding } from '../building/hooks';
import { useUnits } from './hooks';

/** The day of the opening figures, if the building has any. */
export function useOpeningDay() {
  const { openedOn, openingFund } = useBuilding();
  const hasOpening = useUnits().data?.some((unit) => unit.openingBalance) || openingFund;
  return hasOpening ? openedOn : undefined;
}

/** The day of a charge: not one that the opening figures already cover, or that is closed. */
export function DueDayField(props) {
  const min = openDayFrom(useBuilding(), useOpeningDay() ?? FIRST_DAY);
  return <DayField label={useFormat().t('dues.dueDate')} min={min} {...props} />;
}

/** The day that money moved, which also cannot be after today. */
export function CashDayField(props) {
  return <DueDayField label={useFormat().t('common.date')} max={useToday()} {...props} />;
}
