import { daysBetween, periodOf } from '@sullam/ledger';
import { useBuilding } from '../../../entities/building/hooks';
import { useMeters } from '../../../entities/meter/hooks';
import { useFormat } from '../../../shared/i18n';
import { setPreference, usePreferences } from '../../../shared/session/preferences';
import { useToday } from '../../../shared/session/today';

const DUE_AFTER_DAYS = 28;
const DISUSED_AFTER_DAYS = 120;

/** Leads to each meter that was last read a month ago, unless it is put off for this month. */
export function useMeterChores() {
  const f = useFormat();
  const today = useToday();
  const { id } = useBuilding();
  const putOffIn = usePreferences((state) => state.metersPutOffIn);
  // The meters are fetched ahead, so Home asks for nothing.
  const meters = useMeters({ enabled: false }).data ?? [];
  const isDue = (days) => days >= DUE_AFTER_DAYS && days < DISUSED_AFTER_DAYS;
  return meters
    .filter(
      ({ name, readOn }) =>
        isDue(daysBetween(readOn, today)) && putOffIn[id + name] !== periodOf(today),
    )
    .map(({ name, readOn }) => ({
      writes: true,
      icon: 'counter',
      tone: 'orange',
      title: f.t('meters.toRead', { name: f.text(name) }),
      caption: f.t('meters.lastReadOn', { day: f.day(readOn) }),
      opens: ['MeterReadings', { name }],
      putOff: {
        label: f.t('meters.notThisMonth'),
        onPress: () =>
          setPreference('metersPutOffIn', { ...putOffIn, [id + name]: periodOf(today) }),
      },
    }));
}
