import { PAYMENT_METHODS, coverage } from '@sullam/ledger';
import { useWatch } from 'react-hook-form';
import { useViewer } from '../../../entities/building/hooks';
import { CashAccountField } from '../../../entities/cash/CashAccountField';
import { CountedSince } from '../../../entities/cash/CountedSince';
import { coverageWords } from '../../../entities/charge/wording';
import { CashDayField } from '../../../entities/unit/day-fields';
import { PayerField } from '../../../entities/unit/PayerField';
import { useFormat } from '../../../shared/i18n';
import { AmountField, Bound, Choices, Notice, Row, TextField } from '../../../shared/ui';
import { PayAhead, Purpose } from './Purpose';

function Covers({ open, amount }) {
  const f = useFormat();
  if (!open || !(amount > 0)) return null;
  return (
    <Notice tone="green">
      {f.t('payments.covers', { what: coverageWords(f, coverage(open, amount)) })}
    </Notice>
  );
}

export function HowAndWhen({ form }) {
  const { t } = useFormat();
  const { can } = useViewer();
  const methods = PAYMENT_METHODS.map((value) => ({ value, title: t(`payments.method.${value}`) }));
  const date = <Bound form={form} name="date" as={CashDayField} asPill={can('takeMoney')} />;
  const method = useWatch({ control: form.control, name: 'method' });
  if (!can('takeMoney')) return date;
  if (can('collectCash')) return <Row>{date}</Row>;
  const toUsualAccount = () => form.setValue('cashAccountId', null);
  return (
    <>
      <Row spread wrap gap="none">
        <Bound form={form} name="method" as={Choices} options={methods} onChange={toUsualAccount} />
        {date}
      </Row>
      <Bound form={form} name="cashAccountId" as={CashAccountField} use={method} />
      <CountedSince form={form} use={method} />
    </>
  );
}

export function PaymentFields({ payment }) {
  const { t, money } = useFormat();
  const { form, unit } = payment;
  return (
    <>
      <Bound
        form={form}
        name="householdId"
        as={PayerField}
        label={t('payments.whosePayment')}
        accounts={payment.payers}
        onChange={payment.onPayer}
      />
      <Bound
        form={form}
        name="amount"
        as={AmountField}
        size="large"
        label={t('common.amount')}
        onChange={payment.onType}
      />
      {!payment.isReplacing && <Covers {...payment} />}
      {payment.othersOwe > 0 && (
        <Notice tone="orange">
          {t('cash.round.othersOwe', { amount: money(payment.othersOwe) })}
        </Notice>
      )}
      {unit?.waitingAmount > 0 && (
        <Notice tone="purple" icon="cloud-upload-outline">
          {t('payments.alreadyWaiting', { amount: money(unit.waitingAmount) })}
        </Notice>
      )}
      {unit?.pending > 0 && (
        <Notice tone="orange">{t('units.caption.pending', { amount: money(unit.pending) })}</Notice>
      )}
      <Purpose {...payment} />
      {!payment.isReplacing && <PayAhead {...payment} />}
      <HowAndWhen form={form} />
    </>
  );
}

export function PayerAndNote({ payment: { form, payer } }) {
  const { t } = useFormat();
  return (
    <>
      <Bound
        form={form}
        name="payerName"
        as={TextField}
        label={t('payments.payer')}
        placeholder={(useViewer().can('takeMoney') && payer?.name) || ''}
      />
      <Bound form={form} name="note" as={TextField} label={t('common.note')} />
    </>
  );
}
