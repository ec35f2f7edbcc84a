import { save } from '../../../shared/outbox';
import { toast } from '../../../shared/ui';

const announce = ({ receiptNo }) =>
  toast((f) => f.t('payments.recorded', { number: f.code(receiptNo) }));

/** It never waits for the server: the next neighbour is already at the door. */
export const recordPayment = (paths, payment, unit) =>
  save(
    {
      kind: 'payment',
      path: paths.payments(),
      body: payment,
      about: { label: unit.label, amount: payment.amount },
      edit: 'RecordPayment',
    },
    { patience: 0, onSent: announce },
  );
