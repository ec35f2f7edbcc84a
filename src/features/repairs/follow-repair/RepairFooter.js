import { useNavigation } from '@react-navigation/native';
import { useViewer } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { Button, CardSlice, Columns, Footer, List, Sheet, useSheet } from '../../../shared/ui';
import { InstalmentLine } from './InstalmentLine';
import { amountToAsk } from './wording';

function UnitsSheet({ shares, onChoose, onClose }) {
  const choose = (share) => {
    onClose();
    onChoose(share);
  };
  const line = (share, place) => (
    <CardSlice {...place}>
      <InstalmentLine share={share} onPress={() => choose(share)} />
    </CardSlice>
  );
  return (
    <Sheet list title={useFormat().t('repairs.whichUnit')} onClose={onClose}>
      <List still items={shares} keyOf={({ unitId }) => unitId} renderItem={line} />
    </Sheet>
  );
}

/** Collects, or lets a member pay, beside the children. With nothing left to collect, it offers to finish. */
export function RepairFooter({ repair, onFinish, children }) {
  const { t } = useFormat();
  const { can } = useViewer();
  const { navigate } = useNavigation();
  const [sheet, show] = useSheet();
  const shares = repair.units.filter(({ left }) => left > 0);
  const pay = (share) =>
    navigate('RecordPayment', {
      unitId: share.unitId,
      collectionId: repair.id,
      amount: amountToAsk(share),
    });
  const collect = () =>
    shares.length > 1 ? show(UnitsSheet, { shares, onChoose: pay }) : pay(shares[0]);
  const action =
    shares.length > 0
      ? (can('takeMoney') || can('sendMoney')) && {
          title: t(can('takeMoney') ? 'repairs.collect' : 'payments.iHavePaid'),
          onPress: collect,
        }
      : onFinish && { title: t('repairs.finish'), onPress: onFinish };
  return (
    action && (
      <Footer>
        <Columns least={120} gap="sm">
          {children}
          <Button writes {...action} />
        </Columns>
        {sheet}
      </Footer>
    )
  );
}
