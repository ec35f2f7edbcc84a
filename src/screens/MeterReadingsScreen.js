import { useMeters } from '../entities/meter/hooks';
import { WithUnits } from '../entities/unit/WithUnits';
import { MeterRound } from '../features/dues/read-meters/MeterRound';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

export function MeterReadingsScreen({ navigation, route }) {
  const { t, text } = useFormat();
  const { name, entryId } = route.params ?? {};
  const unsent = useEntryToEdit(entryId)?.body;
  const history = {
    icon: 'history',
    label: t('meters.bills'),
    onPress: () => navigation.navigate('MeterBills'),
  };
  return (
    <Screen title={text(name) || t('meters.title')} actions={[history]}>
      <Loaded query={useMeters()}>
        {(meters) => (
          <WithUnits>
            {(units) => <MeterRound units={units} meters={meters} name={name} unsent={unsent} />}
          </WithUnits>
        )}
      </Loaded>
    </Screen>
  );
}
