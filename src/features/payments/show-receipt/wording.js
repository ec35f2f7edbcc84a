import { amountParts } from '@sullam/ledger';
import { upperFirst } from 'es-toolkit';
import { toCardinal as arabicWords } from 'n2words/ar-SA';
import { toCardinal as englishWords } from 'n2words/en-GB';
import { coverageWords } from '../../../entities/charge/wording';

const CARDINALS = { ar: arabicWords, en: englishWords };

/** The amount as on a cheque: the whole part in words, and the rest as a fraction. */
export function amountInWords(f, amount) {
  const { currency, decimals } = f.currency;
  const { whole, fraction } = amountParts(amount, decimals);
  // Before its noun, an Arabic number loses a dual's nūn and its tanwīn: «ألفا جنيه».
  const words = upperFirst(CARDINALS[f.language](whole))
    .replace(/(ألف|مئت|مليون|مليار)ان$/, '$1ا')
    .replace(/اً$/, '');
  const values = {
    words,
    currency: f.t(`names.currency.${currency}`),
    fraction: Number(fraction),
    of: 10 ** decimals,
  };
  return f.t(values.fraction ? 'receipts.inWordsWithFraction' : 'receipts.inWords', values);
}

/** What a receipt says, as `[name, value]`, the same on screen, on paper and in a message. */
export function factsOf(f, payment, { label, buildingName }) {
  const { t, text } = f;
  const { receipt } = payment;
  return [
    [t('receipts.number'), f.code(payment.receiptNo)],
    [t('receipts.building'), text(receipt?.buildingName ?? buildingName)],
    [t('units.unit'), f.unit(receipt?.unitLabel ?? label ?? '')],
    [t('payments.payer'), text(receipt?.payerName ?? payment.payerName)],
    [t('common.date'), f.date(payment.date, 'd MMMM y')],
    [t('receipts.method'), t(`payments.method.${payment.method}`)],
    [t('receipts.covers'), receipt && coverageWords(f.with({ year: null }), receipt)],
    [t('receipts.balanceAfter'), receipt && f.balance(receipt.balanceAfter, f.money)],
    [t('receipts.confirmedBy'), text(receipt?.confirmedBy)],
    [t('common.note'), text(payment.note)],
  ].filter(([, value]) => value);
}

export function receiptMessage(f, payment) {
  const facts = factsOf(f, payment, {}).map((fact) => fact.join(': '));
  return [
    f.t('receipts.message', { amount: f.money(payment.amount) }),
    ...facts,
    f.t('receipts.checkAt'),
    payment.verifyUrl,
  ].join('\n');
}
