import { billableUnits } from '@sullam/ledger';
import { DraftLine, DraftTotals } from '../entities/unit-list/DraftLine';
import { WithUnits } from '../entities/unit/WithUnits';
import { useFormat } from '../shared/i18n';
import { List, Screen } from '../shared/ui';

export function UnitDirectoryScreen({ navigation }) {
  const { t } = useFormat();
  const reorder = {
    icon: 'swap-vertical',
    label: t('unitOrder.title'),
    writes: true,
    onPress: () => navigation.navigate('UnitOrder'),
  };
  const line = (unit, place) => (
    <DraftLine
      unit={unit}
      place={place}
      onPress={() => navigation.navigate('EditUnit', { unitId: unit.id })}
    />
  );
  return (
    <Screen title={t('units.directory')} actions={[reorder]}>
      <WithUnits>
        {(units) => (
          <List
            header={<DraftTotals units={billableUnits(units)} />}
            items={units}
            renderItem={line}
          />
        )}
      </WithUnits>
    </Screen>
  );
}
