import { useNavigation } from '@react-navigation/native';
import { useBuilding } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { useReadOnly } from '../../../shared/session';
import { setPreference, usePreferences } from '../../../shared/session/preferences';
import { Button, Card, Columns, Line } from '../../../shared/ui';
import { useYearToClose } from './hooks';

/** Suggests closing a year that has ended, until it is closed or put off on this device. */
export function YearEnded() {
  const { t } = useFormat();
  const { navigate } = useNavigation();
  const { id, waitingClosing } = useBuilding();
  const year = useYearToClose()?.year;
  const leftOpen = usePreferences((state) => state.yearsLeftOpen);
  if (useReadOnly() || !year || waitingClosing || leftOpen?.[id] === year) return null;
  const putOff = () => setPreference('yearsLeftOpen', { ...leftOpen, [id]: year });
  return (
    <Card gap="xs">
      <Line
        icon="calendar-lock-outline"
        title={t('closing.yearEnded', { year })}
        caption={t('closing.yearEndedHint')}
      />
      <Columns least={110} gap="sm">
        <Button look="outline" title={t('closing.notNow')} onPress={putOff} />
        <Button look="tinted" title={t('closing.close')} onPress={() => navigate('CloseBooks')} />
      </Columns>
    </Card>
  );
}
