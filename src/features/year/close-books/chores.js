import { useBuilding } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { setPreference, usePreferences } from '../../../shared/session/preferences';
import { useYearToClose } from './hooks';

/** Suggests closing a year that has ended, until it is closed or put off on this device. */
export function useClosingChore() {
  const { t, yearName } = useFormat();
  const { id, waitingClosing } = useBuilding();
  const year = useYearToClose()?.year;
  const leftOpen = usePreferences((state) => state.yearsLeftOpen);
  if (!year || waitingClosing || leftOpen[id] === year) return null;
  return {
    writes: true,
    icon: 'calendar-lock-outline',
    title: t('closing.close'),
    caption: t('closing.yearEnded', { year: yearName(year) }),
    opens: ['CloseBooks'],
    putOff: {
      label: t('closing.notNow'),
      onPress: () => setPreference('yearsLeftOpen', { ...leftOpen, [id]: year }),
    },
  };
}
