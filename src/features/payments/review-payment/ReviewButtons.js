import { confirmationSchema, isUnlikelyInstead } from '@sullam/ledger';
import { usePaths } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import {
  AmountField,
  Bound,
  Button,
  Columns,
  FormSheet,
  Text,
  askReason,
  confirm,
  useLedgerForm,
  useSheet,
} from '../../../shared/ui';
import { movePayment } from './api';
import { useArrival } from './arrival';
import { PaidSince } from './PaidSince';

function OtherAmountSheet({ payment, onConfirm, onClose }) {
  const { t, money } = useFormat();
  const form = useLedgerForm(confirmationSchema, { amount: payment.amount });

  async function save({ amount }) {
    const doubt = {
      title: t('payments.largeTitle', { amount: money(amount) }),
      message: t('payments.unlikely', { amount: money(payment.amount) }),
      action: t('payments.recordAnyway'),
    };
    if (isUnlikelyInstead(amount, payment.amount) && !(await confirm(doubt))) return false;
    return onConfirm({ amount });
  }

  return (
    <FormSheet
      writes
      title={t('payments.otherAmount')}
      action={t('payments.confirm')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <Text tone="muted">{t('payments.otherAmountHint')}</Text>
      <Bound form={form} name="amount" as={AmountField} size="large" label={t('common.amount')} />
    </FormSheet>
  );
}

export function ReviewButtons({ payment }) {
  const { t } = useFormat();
  const paths = usePaths();
  const [sheet, show] = useSheet();
  const arrival = useArrival(payment);
  const onConfirm = (more) =>
    movePayment(paths, payment, 'confirm', { ...arrival.chosen(), ...more });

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
      <PaidSince payment={payment} />
      {arrival.field}
      <Columns least={110} gap="sm">
        <Button
          writes
          look="confirm"
          icon="check"
          title={t('payments.confirm')}
          onPress={() => onConfirm()}
        />
        <Button writes look="danger" icon="close" title={t('payments.reject')} onPress={reject} />
      </Columns>
      <Button
        writes
        look="plain"
        title={t('payments.otherAmount')}
        onPress={() => show(OtherAmountSheet, { payment, onConfirm })}
      />
      {sheet}
    </>
  );
}
