import { PAYMENT_METHODS, coverage } from '@sullam/ledger';
import { useViewer } from '../../../entities/building/hooks';
import { coverageWords } from '../../../entities/charge/wording';
import { CashDayField } from '../../../entities/unit/day-fields';
import { useFormat } from '../../../shared/i18n';
import { AmountField, Bound, Choices, Notice, Row, TextField } from '../../../shared/ui';

const MONTHS_AHEAD = [1, 3, 6, 12];

function Covers({ unit, amount, waiting }) {
  const f = useFormat();
  if (waiting > 0)
    return (
      <Notice tone="purple" icon="cloud-upload-outline">
        {f.t('payments.alreadyWaiting', { amount: f.money(waiting) })}
      </Notice>
    );
  if (!unit?.open || !(amount > 0)) return null;
  return (
    <Notice tone="green">
      {f.t('payments.covers', { what: coverageWords(f, coverage(unit.open, amount)) })}
    </Notice>
  );
}

export function HowAndWhen({ form }) {
  const { t } = useFormat();
  const { isAdmin } = useViewer();
  const methods = PAYMENT_METHODS.map((value) => ({ value, title: t(`payments.method.${value}`) }));
  const date = <Bound form={form} name="date" as={CashDayField} asPill={isAdmin} />;
  if (!isAdmin) return date;
  return (
    <Row spread wrap gap="none">
      <Bound form={form} name="method" as={Choices} options={methods} />
      {date}
    </Row>
  );
}

export function PaymentFields({ payment }) {
  const { t, money } = useFormat();
  const { form, unit } = payment;
  const ahead =
    unit?.usual > 0 &&
    MONTHS_AHEAD.map((count) => ({
      value: payment.aheadBy(count),
      title: t('payments.months', { count }),
    }));
  return (
    <>
      <Bound
        form={form}
        name="amount"
        as={AmountField}
        size="large"
        label={t('common.amount')}
        onChange={payment.onType}
      />
      <Covers {...payment} />
      {unit?.pending > 0 && (
        <Notice tone="orange">{t('units.caption.pending', { amount: money(unit.pending) })}</Notice>
      )}
      {ahead && (
        <Choices
          label={t('payments.payAhead')}
          options={ahead}
          value={payment.amount}
          onChange={payment.choose}
        />
      )}
      <HowAndWhen form={form} />
    </>
  );
}

export function PayerAndNote({ payment: { form, unit } }) {
  const { t } = useFormat();
  return (
    <>
      <Bound
        form={form}
        name="payerName"
        as={TextField}
        label={t('payments.payer')}
        placeholder={(useViewer().isAdmin && unit?.ownerName) || ''}
      />
      <Bound form={form} name="note" as={TextField} label={t('common.note')} />
    </>
  );
}
