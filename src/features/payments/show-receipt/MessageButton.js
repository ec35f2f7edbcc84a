import { useViewer } from '../../../entities/building/hooks';
import { receiptMessage } from '../../../entities/payment/wording';
import { useContacts, useMarking } from '../../../entities/sending/hooks';
import { useFormat } from '../../../shared/i18n';
import { openWhatsApp } from '../../../shared/share/text';
import { Button } from '../../../shared/ui';

export function MessageButton({ payment }) {
  const f = useFormat();
  const { can } = useViewer();
  const { contactOf, coming } = useContacts();
  const mark = useMarking('receipt');
  const payer = contactOf(payment.unitId, payment.householdId);
  async function open() {
    await openWhatsApp(receiptMessage(f, payment, payer), payer?.phone);
    if (can('keepBooks')) await mark([payment.id]);
  }
  return (
    <Button
      look="confirm"
      icon="whatsapp"
      title={f.t('receipts.asMessage')}
      disabled={coming}
      onPress={open}
    />
  );
}
