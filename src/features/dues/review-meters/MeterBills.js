import { useNavigation } from '@react-navigation/native';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { chargeTitle } from '../../../entities/charge/wording';
import { usePages } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import {
  Blank,
  Button,
  CardSlice,
  Line,
  List,
  Loaded,
  Money,
  WaitingChip,
} from '../../../shared/ui';

export function MeterBills() {
  const f = useFormat();
  const { t } = f;
  const { navigate } = useNavigation();
  const query = usePages(usePaths().meterBills());
  const none = (
    <Blank
      icon="counter"
      tone="orange"
      title={t('meters.noBills')}
      message={t('feePlan.newHint.meter')}
    >
      {useViewer().can('keepBooks') && (
        <Button
          writes
          title={t('meters.title')}
          onPress={() => navigate('MeterReadings', {}, { pop: true })}
        />
      )}
    </Blank>
  );
  const line = (bill, place) => (
    <CardSlice {...place}>
      <Line
        icon="counter"
        tone="orange"
        struck={Boolean(bill.voidReason)}
        title={chargeTitle(f, { ...bill, kind: 'meter' })}
        caption={t('meters.readOn', { day: f.day(bill.readOn) })}
        below={bill.waiting && <WaitingChip />}
        end={<Money bare value={bill.amount} struck={Boolean(bill.voidReason)} />}
        onPress={() =>
          bill.isNew ? navigate('Outbox') : navigate('MeterBill', { billId: bill.id })
        }
      />
    </CardSlice>
  );
  return (
    <Loaded query={query}>
      {(bills) => <List items={bills} pages={query} empty={none} renderItem={line} />}
    </Loaded>
  );
}
