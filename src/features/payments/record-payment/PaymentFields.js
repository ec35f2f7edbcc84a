import { PAYMENT_METHODS, coverage } from '@sullam/ledger';
import { coverageWords } from '../../../entities/charge/wording';
import { useFirstDay } from '../../../entities/unit/hooks';
import { useFormat } from '../../../shared/i18n';
import { useToday } from '../../../shared/session/today';
import { AmountField, Bound, Choices, DayField, Notice, Row } from '../../../shared/ui';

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

export function PaymentFields({ payment }) {
  const { t, money } = useFormat();
  const { form, unit } = payment;
  const methods = PAYMENT_METHODS.map((value) => ({ value, title: t(`payments.method.${value}`) }));
  return (
    <>
      <Bound form={form} name="amount" as={AmountField} size="large" label={t('common.amount')} />
      <Covers {...payment} />
      {unit?.pending > 0 && (
        <Notice tone="orange">{t('units.caption.pending', { amount: money(unit.pending) })}</Notice>
      )}
      <Row spread wrap gap="none">
        <Bound form={form} name="method" as={Choices} options={methods} />
        <Bound
          form={form}
          name="date"
          as={DayField}
          asPill
          label={t('common.date')}
          min={useFirstDay()}
          max={useToday()}
        />
      </Row>
    </>
  );
}
