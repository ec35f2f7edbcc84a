import { useNavigation } from '@react-navigation/native';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { VoidButton } from '../../../entities/correction/VoidButton';
import { useFormat } from '../../../shared/i18n';
import { useUser } from '../../../shared/session';
import { Button, confirm } from '../../../shared/ui';
import { movePayment } from './api';
import { ReviewButtons } from './ReviewButtons';

/** The next steps that this person has for a payment in its present state. */
export function PaymentActions({ payment }) {
  const { t } = useFormat();
  const navigation = useNavigation();
  const paths = usePaths();
  const { can } = useViewer();
  const { id, status, amount, receipt } = payment;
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

  if (can('keepBooks') && status === 'pending') return <ReviewButtons payment={payment} />;
  if (can('keepBooks') && status === 'confirmed') {
    return (
      <VoidButton
        what="payment"
        path={paths.payments(id)}
        about={{ amount, label: receipt.unitLabel }}
      />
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
