import { confirmationSchema, likelyDuplicate } from '@sullam/ledger';
import { usePaths } from '../../../entities/building/hooks';
import { useNearbyPayments } from '../../../entities/payment/hooks';
import { useFormat } from '../../../shared/i18n';
import {
  AmountField,
  Bound,
  Button,
  Columns,
  FormSheet,
  Notice,
  Text,
  askReason,
  useLedgerForm,
  useSheet,
} from '../../../shared/ui';
import { movePayment } from './api';

function OtherAmountSheet({ payment, onClose }) {
  const { t } = useFormat();
  const paths = usePaths();
  const form = useLedgerForm(confirmationSchema, { amount: payment.amount });
  return (
    <FormSheet
      writes
      title={t('payments.otherAmount')}
      action={t('payments.confirm')}
      form={form}
      onSave={(body) => movePayment(paths, payment, 'confirm', body)}
      onClose={onClose}
    >
      <Text tone="muted">{t('payments.otherAmountHint')}</Text>
      <Bound form={form} name="amount" as={AmountField} size="large" label={t('common.amount')} />
    </FormSheet>
  );
}

export function ReviewButtons({ payment }) {
  const { t, day } = useFormat();
  const paths = usePaths();
  const [sheet, show] = useSheet();
  const twin = likelyDuplicate(payment, useNearbyPayments(payment.date));

  async function reject() {
    const reason = await askReason({
      title: t('payments.rejectTitle'),
      message: t('payments.rejectMessage'),
      action: t('payments.reject'),
    });
    if (reason) await movePayment(paths, payment, 'reject', { reason });
  }

  return (
    <>
      {twin && (
        <Notice tone="orange">{t('payments.likelyDuplicate', { day: day(twin.date) })}</Notice>
      )}
      <Columns least={110} gap="sm">
        <Button
          writes
          look="confirm"
          icon="check"
          title={t('payments.confirm')}
          onPress={() => movePayment(paths, payment, 'confirm')}
        />
        <Button writes look="danger" icon="close" title={t('payments.reject')} onPress={reject} />
      </Columns>
      <Button
        writes
        look="plain"
        title={t('payments.otherAmount')}
        onPress={() => show(OtherAmountSheet, { payment })}
      />
      {sheet}
    </>
  );
}
