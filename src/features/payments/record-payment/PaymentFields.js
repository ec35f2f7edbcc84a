import { PAYMENT_METHODS, coverage, isInstalment } from '@sullam/ledger';
import { uniqBy } from 'es-toolkit';
import { useViewer } from '../../../entities/building/hooks';
import { coverageWords } from '../../../entities/charge/wording';
import { CashDayField } from '../../../entities/unit/day-fields';
import { useFormat } from '../../../shared/i18n';
import { AmountField, Bound, Choices, Notice, Row, TextField } from '../../../shared/ui';

const MONTHS_AHEAD = [1, 3, 6, 12];

function Covers({ open, amount, waiting }) {
  const f = useFormat();
  if (waiting > 0)
    return (
      <Notice tone="purple" icon="cloud-upload-outline">
        {f.t('payments.alreadyWaiting', { amount: f.money(waiting) })}
      </Notice>
    );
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
  if (!can('takeMoney')) return date;
  return (
    <Row spread wrap gap="none">
      <Bound form={form} name="method" as={Choices} options={methods} />
      {date}
    </Row>
  );
}

/** Shown only while the unit owes for a repair. */
function Purpose({ unit, collectionId, onCollection }) {
  const { t, text } = useFormat();
  const repairs = uniqBy(unit?.open?.filter(isInstalment) ?? [], ({ sourceId }) => sourceId);
  const options = [
    { value: null, title: t('payments.oldestFirst') },
    ...repairs.map(({ sourceId, name }) => ({ value: sourceId, title: text(name) })),
  ];
  return (
    repairs.length > 0 && (
      <Choices
        label={t('payments.purpose')}
        options={options}
        value={collectionId}
        onChange={onCollection}
      />
    )
  );
}

function PayAhead({ unit, amount, aheadBy, onAhead }) {
  const { t } = useFormat();
  // Of two spans that cost the same, the longer is the true one.
  const spans = MONTHS_AHEAD.filter(
    (count, i) =>
      unit?.coming &&
      aheadBy(count) > aheadBy(0) &&
      aheadBy(count) !== aheadBy(MONTHS_AHEAD[i + 1] ?? 0),
  );
  const options = spans.map((count) => ({
    value: aheadBy(count),
    title: t('payments.months', { count }),
  }));
  return (
    spans.length > 0 && (
      <Choices label={t('payments.payAhead')} options={options} value={amount} onChange={onAhead} />
    )
  );
}

export function PaymentFields({ payment }) {
  const { t, money } = useFormat();
  const { form, unit } = payment;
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
      <Purpose {...payment} />
      <PayAhead {...payment} />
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
        placeholder={(useViewer().can('takeMoney') && unit?.ownerName) || ''}
      />
      <Bound form={form} name="note" as={TextField} label={t('common.note')} />
    </>
  );
}
