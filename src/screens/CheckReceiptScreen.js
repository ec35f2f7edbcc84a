import { ReceiptChecker } from '../features/payments/check-receipt/ReceiptChecker';
import { useFormat } from '../shared/i18n';
import { Page, Screen } from '../shared/ui';

export function CheckReceiptScreen() {
  return (
    <Screen personal title={useFormat().t('receipts.check')}>
      <Page still>
        <ReceiptChecker />
      </Page>
    </Screen>
  );
}
