import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../shared/i18n';
import { Blank, Button, Loaded } from '../../shared/ui';
import { useViewer } from '../building/hooks';
import { useUnits } from './hooks';

function NoUnits() {
  const { t } = useFormat();
  const { navigate } = useNavigation();
  const { can } = useViewer();
  return (
    <Blank
      icon="office-building-outline"
      title={t('units.none')}
      message={t(can('keepBooks') ? 'units.noneHint' : 'units.noneLinked')}
    >
      {can('keepBooks') && (
        <Button writes icon="plus" title={t('units.add')} onPress={() => navigate('AddUnits')} />
      )}
    </Blank>
  );
}

/** Draws `children(units)` once there are units, and until then says how to get some. */
export function WithUnits({ children }) {
  return (
    <Loaded query={useUnits()}>
      {(units) => (units.length > 0 ? children(units) : <NoUnits />)}
    </Loaded>
  );
}
