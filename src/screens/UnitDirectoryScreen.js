import { DraftLine, DraftTotals } from '../entities/unit-list/DraftLine';
import { WithUnits } from '../entities/unit/WithUnits';
import { useFormat } from '../shared/i18n';
import { List, Screen } from '../shared/ui';

export function UnitDirectoryScreen({ navigation }) {
  const line = (unit, place) => (
    <DraftLine
      unit={unit}
      place={place}
      onPress={() => navigation.navigate('EditUnit', { unitId: unit.id })}
    />
  );
  return (
    <Screen title={useFormat().t('units.directory')}>
      <WithUnits>
        {(units) => <List header={<DraftTotals units={units} />} items={units} renderItem={line} />}
      </WithUnits>
    </Screen>
  );
}
