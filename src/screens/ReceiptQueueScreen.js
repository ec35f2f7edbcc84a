import { useSending } from '../entities/sending/hooks';
import { PrintSheet } from '../features/payments/pass-on-receipts/PrintSheet';
import { ReceiptQueue } from '../features/payments/pass-on-receipts/ReceiptQueue';
import { useFormat } from '../shared/i18n';
import { Screen, useSheet } from '../shared/ui';

export function ReceiptQueueScreen() {
  const { t } = useFormat();
  const [sheet, show] = useSheet();
  const print = useSending().data?.rounds.length > 0 && {
    icon: 'printer-outline',
    label: t('sending.printReceipts'),
    onPress: () => show(PrintSheet),
  };
  return (
    <Screen title={t('sending.receipts')} actions={[print]}>
      <ReceiptQueue />
      {sheet}
    </Screen>
  );
}
