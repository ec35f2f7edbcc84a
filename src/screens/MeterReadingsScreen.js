import { useMeterBill, useMeters } from '../entities/meter/hooks';
import { WithUnits } from '../entities/unit/WithUnits';
import { MeterRound } from '../features/dues/read-meters/MeterRound';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

export function MeterReadingsScreen({ navigation, route }) {
  const { t, text } = useFormat();
  const { name, entryId, voidedId } = route.params ?? {};
  const unsent = useEntryToEdit(entryId)?.body;
  const voided = useMeterBill(voidedId);
  const history = {
    icon: 'history',
    label: t('meters.bills'),
    onPress: () => navigation.navigate('MeterBills'),
  };
  const start = { name, unsent, voided: voidedId && voided.data };
  const round = (
    <Loaded query={useMeters()}>
      {(meters) => (
        <WithUnits>{(units) => <MeterRound units={units} meters={meters} {...start} />}</WithUnits>
      )}
    </Loaded>
  );
  return (
    <Screen title={text(name) || t('meters.title')} actions={[history]}>
      {voidedId ? (
        <Loaded key={voidedId} query={voided}>
          {() => round}
        </Loaded>
      ) : (
        round
      )}
    </Screen>
  );
}
