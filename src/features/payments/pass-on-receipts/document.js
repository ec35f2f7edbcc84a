import { periodOf } from '@sullam/ledger';
import { chequeWords, factsOf } from '../../../entities/payment/wording';
import { pagesOf } from '../../../shared/api/reads';
import { slips } from '../../../shared/print/slips';

/** All of a day's receipts, to cut apart. */
export const roundDocument =
  (day) =>
  async ({ f, paths, load }) => {
    const { pages } = await load(
      pagesOf(paths.payments(), { period: periodOf(day), status: 'confirmed', limit: 200 }),
    );
    const payments = pages.flatMap(({ items }) => items).filter(({ date }) => date === day);
    const slipOf = (payment) => ({
      title: f.t('receipts.title'),
      figure: f.money(payment.amount),
      caption: chequeWords(f, payment.amount),
      facts: factsOf(f, payment, {}),
      qr: payment.verifyUrl,
    });
    return {
      title: f.t('sending.receipts'),
      period: f.day(day),
      blocks: await slips(payments.reverse().map(slipOf)),
    };
  };
