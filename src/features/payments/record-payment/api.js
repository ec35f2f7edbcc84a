import { sumOf } from '@sullam/ledger';
import { save } from '../../../shared/outbox';
import { toast } from '../../../shared/ui';
import { announceReceipt } from '../../../entities/payment/hooks';

const writeOf = (paths, payment, label) => ({
  kind: 'payment',
  path: paths.payments(),
  body: payment,
  photoId: payment.proofFileId,
  about: { label, amount: payment.amount },
  edit: ['RecordPayment'],
});

// Neither waits for the server: the next neighbour is already at the door.
export const recordPayment = (paths, payment, unit) =>
  save(writeOf(paths, payment, unit.label), {
    patience: 0,
    onSent: (saved) =>
      saved.receiptNo ? announceReceipt(saved) : toast((f) => f.t('payments.submitted')),
  });

export const recordPayments = (paths, id, payments, labelOf) =>
  save(
    {
      id,
      kind: 'payments',
      path: paths.payments('batch'),
      body: { payments },
      parts: payments.map((payment) => writeOf(paths, payment, labelOf(payment.unitId))),
      about: { count: payments.length, amount: sumOf(payments) },
    },
    {
      patience: 0,
      onSent: () => toast((f) => f.t('payments.recordedMany'), { opens: ['PaymentBook'] }),
    },
  );
