import { useNavigation } from '@react-navigation/native';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { useVoid } from '../../../entities/correction/hooks';
import { confirmDespiteRefund } from '../../../entities/payment/hooks';
import { useFormat } from '../../../shared/i18n';
import { useUser } from '../../../shared/session';
import { Button, Columns, confirm } from '../../../shared/ui';
import { movePayment } from './api';
import { ReviewButtons } from './ReviewButtons';

/** The next steps that this person has for a payment in its present state. */
export function PaymentActions({ payment }) {
  const f = useFormat();
  const { t } = f;
  const voidIt = useVoid();
  const navigation = useNavigation();
  const paths = usePaths();
  const { can } = useViewer();
  const { id, status, amount, receipt, replacedBy } = payment;
  const isMine = payment.recordedBy === useUser()?.id;

  async function withdraw() {
    if (
      await confirm({
        title: t('payments.withdraw'),
        message: t('payments.withdrawMessage'),
        action: t('payments.withdraw'),
        danger: true,
      })
    )
      await movePayment(paths, payment, 'withdraw');
  }

  async function voidPayment() {
    if (await confirmDespiteRefund(f, payment))
      await voidIt('payment', paths.payments(id), { amount, label: receipt.unitLabel });
  }

  if (replacedBy)
    return (
      <Button
        look="tinted"
        icon="receipt-text-outline"
        title={t('payments.replacement')}
        onPress={() => navigation.replace('Receipt', { paymentId: replacedBy })}
      />
    );
  if (can('keepBooks') && status === 'pending') return <ReviewButtons payment={payment} />;
  if (can('keepBooks') && status === 'confirmed') {
    return (
      <Columns least={150} gap="sm">
        <Button
          writes
          look="tinted"
          icon="swap-horizontal"
          title={t('payments.reissue.title')}
          onPress={() => navigation.navigate('RecordPayment', { reissueId: id })}
        />
        <Button
          writes
          look="danger"
          icon="cancel"
          title={t('corrections.void.payment')}
          onPress={voidPayment}
        />
      </Columns>
    );
  }
  if (isMine && status === 'pending')
    return (
      <Button writes look="danger" icon="undo" title={t('payments.withdraw')} onPress={withdraw} />
    );
  return (
    isMine &&
    status === 'rejected' && (
      <Button
        writes
        icon="send-outline"
        title={t('payments.resend')}
        onPress={() => navigation.replace('RecordPayment', { resendId: id })}
      />
    )
  );
}
