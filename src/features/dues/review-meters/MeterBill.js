import { useNavigation } from '@react-navigation/native';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { chargeTitle } from '../../../entities/charge/wording';
import { VoidButton } from '../../../entities/correction/VoidButton';
import { VoidedNotice } from '../../../entities/correction/VoidedNotice';
import { entryNote } from '../../../entities/entry/wording';
import { useMeterBill } from '../../../entities/meter/hooks';
import { useUnitsById } from '../../../entities/unit/hooks';
import { UnitLine } from '../../../entities/unit/parts';
import { useFormat } from '../../../shared/i18n';
import {
  Button,
  Caption,
  Card,
  CardSlice,
  Footer,
  List,
  Loaded,
  Money,
  WaitingChip,
} from '../../../shared/ui';

function Bill({ bill, path }) {
  const f = useFormat();
  const { replace } = useNavigation();
  const units = useUnitsById();
  const { can } = useViewer();
  const { name, period, amount, rate, voidReason } = bill;
  const header = (
    <>
      {voidReason && <VoidedNotice reason={voidReason} />}
      <Card gap="none">
        <Caption>{chargeTitle(f, { kind: 'meter', name, period })}</Caption>
        <Money value={amount} variant="display" struck={Boolean(voidReason)} />
        <Caption>
          {f.facts(
            f.t('meters.readOn', { day: f.day(bill.readOn) }),
            f.t('meters.dueOn', { day: f.day(bill.dueDate) }),
          )}
        </Caption>
      </Card>
    </>
  );
  const line = (reading, place) => (
    <CardSlice {...place}>
      <UnitLine
        unit={units[reading.unitId]}
        caption={entryNote(f, { reading: { ...reading, rate } })}
        figure={reading.amount}
        end={<Money bare value={reading.amount} />}
      />
    </CardSlice>
  );
  return (
    <>
      <List
        header={header}
        items={bill.readings}
        keyOf={({ unitId }) => unitId}
        renderItem={line}
      />
      {can('keepBooks') && voidReason && (
        <Footer>
          <Button
            writes
            title={f.t('meters.billAgain')}
            onPress={() => replace('MeterReadings', { name, voidedId: bill.id })}
          />
        </Footer>
      )}
      {can('keepBooks') && !voidReason && (
        <Footer>
          {bill.locked ? (
            <WaitingChip />
          ) : (
            <VoidButton what="meterBill" path={path} about={{ name, period, amount }} />
          )}
        </Footer>
      )}
    </>
  );
}

export function MeterBill({ billId }) {
  const path = usePaths().meterBills(billId);
  return <Loaded query={useMeterBill(billId)}>{(bill) => <Bill bill={bill} path={path} />}</Loaded>;
}
