import { voidedWords } from '../../../entities/correction/wording';
import { chequeWords, factsOf } from '../../../entities/payment/wording';
import { readOf } from '../../../shared/api/reads';
import { figures, paragraph, table } from '../../../shared/print/blocks';
import { ticket } from '../../../shared/print/drawings';
import { markup } from '../../../shared/print/html';

export const receiptDocument =
  (paymentId) =>
  async ({ f, paths, load }) => {
    const { t } = f;
    const payment = await load(readOf(paths.payments(paymentId)));
    const amount = markup`<div><span class="muted">${t('common.amount')}</span><strong>${f.money(payment.amount)}</strong>${chequeWords(f, payment.amount)}</div>`;
    return {
      title: t('receipts.title'),
      period: f.code(payment.receiptNo),
      blocks: [
        payment.voidReason &&
          figures([
            {
              name: t('receipts.result.voided'),
              value: voidedWords(f, payment.voidReason),
              tone: 'red',
            },
          ]),
        await ticket(amount, payment.verifyUrl),
        table({
          columns: [{ width: 28, align: 'muted' }, { width: 72 }],
          rows: factsOf(f, payment, {}),
        }),
        paragraph(t('receipts.scanToCheck')),
      ],
    };
  };
