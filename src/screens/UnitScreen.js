import { useUnit } from '../entities/unit/hooks';
import { StandingCard } from '../features/units/show-ledger/StandingCard';
import { UnitLedger } from '../features/units/show-ledger/UnitLedger';
import { useFormat } from '../shared/i18n';
import { Button, Footer, Loaded, Screen } from '../shared/ui';

export function UnitScreen({ navigation, route }) {
  const f = useFormat();
  const { unitId } = route.params;
  const query = useUnit(unitId);
  const edit = {
    icon: 'pencil-outline',
    label: f.t('units.edit'),
    writes: true,
    onPress: () => navigation.navigate('EditUnit', { unitId }),
  };
  return (
    <Screen title={query.data ? f.unit(query.data.label) : f.t('units.unit')} actions={[edit]}>
      <Loaded query={query}>
        {(unit) => (
          <>
            <UnitLedger unitId={unitId}>
              <StandingCard unit={unit} />
            </UnitLedger>
            <Footer>
              <Button
                writes
                icon="cash-plus"
                title={f.t('payments.record')}
                onPress={() => navigation.navigate('RecordPayment', { unitId })}
              />
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
