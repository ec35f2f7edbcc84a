import { sumOf } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { moneyOnItsWay } from '../../../entities/payment/changes';
import { announceReceipt } from '../../../entities/payment/hooks';
import { entryKind } from '../../../shared/outbox';
import { addRows, standIn } from '../../../shared/outbox/changes';
import { toast } from '../../../shared/ui';

function showPayments(payments, at) {
  const ledgers = Object.entries(groupBy(payments, ({ unitId }) => unitId)).map(([unitId, own]) => [
    at.units(unitId, 'ledger'),
    addRows(own.map((payment) => ({ ...payment, type: 'payment', balance: null }))),
  ]);
  return {
    ...moneyOnItsWay(payments, at),
    ...Object.fromEntries(ledgers),
    ...Object.fromEntries(payments.map((payment) => [at.payments(payment.id), standIn(payment)])),
    [at.payments()]: addRows(payments, { where: ({ receiptNo, status }) => !receiptNo && !status }),
    [at.payments('nearby')]: addRows(payments),
  };
}

const savePayment = entryKind('payment', {
  title: 'outbox.kind.payment',
  shows: ({ body }, at) => showPayments([body], at),
  editIn: () => ['RecordPayment'],
  allowed: ({ can, opens }, { body }) =>
    can('takeMoney') || (!body.confirmed && Boolean(body.proofFileId) && opens(body.unitId)),
  optionalPhoto: ({ body }) => body.confirmed && 'proofFileId',
});

const savePayments = entryKind('payments', {
  title: 'outbox.kind.payments',
  shows: ({ body }, at) => showPayments(body.payments, at),
  lines: (f, { parts }) =>
    parts.map(({ about }) => f.facts(f.unit(about.label), f.money(about.amount))),
  allowed: ({ can }) => can('takeMoney'),
  parts: ({ parts }) => parts,
});

const writeOf = (paths, payment, label) => ({
  kind: 'payment',
  path: paths.payments(),
  body: payment,
  photoId: payment.proofFileId,
  about: { label, amount: payment.amount },
});

// Neither waits for the server: the next neighbour is already at the door.
export const recordPayment = (paths, payment, unit) =>
  savePayment(writeOf(paths, payment, unit.label), {
    patience: 0,
    onSent: (saved) =>
      saved.receiptNo ? announceReceipt(saved) : toast((f) => f.t('payments.submitted')),
  });

export const recordPayments = (paths, id, payments, labelOf) =>
  savePayments(
    {
      id,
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
