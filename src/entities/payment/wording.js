import { amountInWords } from '@sullam/ledger';
import { upperFirst } from 'es-toolkit';
import { coverageWords } from '../charge/wording';
import { linkWords, paragraphs } from '../sending/wording';

export function chequeWords(f, amount) {
  const name = f.t(`names.currency.${f.currency.currency}`);
  const words = amountInWords(amount, { ...f.currency, name }, f.language);
  return f.t('receipts.inWords', { words: upperFirst(words) });
}

/** The balance is that of the day of issue. Release 1.0.0 kept neither that day nor `notDue`. */
function balanceFact(f, { issuedOn, balanceAfter, notDue }) {
  const words = (balance) => (balance === 0 ? f.t('ledger.settled') : f.balance(balance, f.money));
  // What went to a charge a few days before it is due is not the payer's to spend again.
  if (balanceAfter > 0 && notDue > 0)
    return [
      f.t('receipts.balanceOnceDue', { month: f.date(issuedOn, 'LLLL y') }),
      words(balanceAfter - notDue),
    ];
  const name = issuedOn
    ? f.t('receipts.balanceOn', { day: f.date(issuedOn, 'd MMMM y') })
    : f.t('receipts.balanceWhenIssued');
  return [name, words(balanceAfter)];
}

/** What a receipt says, as `[name, value]`, the same on screen, on paper and in a message. */
export function factsOf(f, payment, { label, buildingName }) {
  const { t, text } = f;
  const { receipt, covers } = payment;
  const covered = receipt ?? (covers && { covers });
  return [
    [t('receipts.number'), f.code(payment.receiptNo)],
    [t('receipts.building'), text(receipt?.buildingName ?? buildingName)],
    [t('units.unit'), f.unit(receipt?.unitLabel ?? label ?? '')],
    [
      t('payments.payer'),
      payment.isOutline
        ? t('units.households.place.tenant.present')
        : text(receipt?.payerName ?? payment.payerName),
    ],
    [t('common.date'), f.formalDay(payment.date)],
    [t('receipts.method'), t(`payments.method.${payment.method}`)],
    [t('receipts.covers'), covered && coverageWords(f.with({ year: null }), covered)],
    receipt ? balanceFact(f, receipt) : [],
    [t('receipts.confirmedBy'), text(receipt?.confirmedBy)],
    [t('common.note'), text(payment.note)],
  ].filter(([, value]) => value);
}

export function receiptMessage(f, payment, contact) {
  const facts = factsOf(f, payment, {}).map((fact) => fact.join(': '));
  const lines = [
    f.t('receipts.message', { amount: f.money(payment.amount) }),
    ...facts,
    f.t('receipts.checkAt'),
    payment.verifyUrl,
  ];
  return paragraphs(lines.join('\n'), linkWords(f, contact));
}
