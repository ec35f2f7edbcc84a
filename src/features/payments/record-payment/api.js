import { sumOf } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { cashOnItsWay } from '../../../entities/cash/changes';
import { moneyOnItsWay, noReceiptFor } from '../../../entities/payment/changes';
import { announceReceipt } from '../../../entities/payment/hooks';
import { entryKind } from '../../../shared/outbox';
import { addRows, inRows, lock, standIn } from '../../../shared/outbox/changes';
import { toast } from '../../../shared/ui';

/** A list shows a waiting payment unless it asks for what only the server can tell. */
const isListedBy = (payment, { unitId, method, period, ...others }) =>
  [undefined, payment.unitId].includes(unitId) &&
  [undefined, payment.method].includes(method) &&
  payment.date.startsWith(period ?? '') &&
  !Object.values(others).some(Boolean);

function showPayments(payments, at, newMoney = payments) {
  const ledgers = Object.entries(groupBy(payments, ({ unitId }) => unitId)).map(([unitId, own]) => [
    at.units(unitId, 'ledger'),
    addRows(own.map((payment) => ({ ...payment, type: 'payment', balance: null }))),
  ]);
  const resent = payments
    .filter(({ resends }) => resends)
    .map(({ id, resends }) => [at.payments(resends), (old) => ({ ...old, replacedBy: id })]);
  return {
    ...Object.fromEntries(resent),
    ...moneyOnItsWay(newMoney, at),
    ...cashOnItsWay(
      newMoney.map((payment) => ({ ...payment, type: 'payment' })),
      at,
    ),
    ...Object.fromEntries(ledgers),
    ...Object.fromEntries(payments.map((payment) => [at.payments(payment.id), standIn(payment)])),
    [at.payments()]: payments.map((payment) =>
      addRows([payment], { where: (params) => isListedBy(payment, params) }),
    ),
    [at.payments('nearby')]: addRows(payments),
  };
}

const mayRecord = ({ can, opens }, { confirmed, proofFileId, unitId }) =>
  can('takeMoney') || (!confirmed && Boolean(proofFileId) && opens(unitId));

const savePayment = entryKind('payment', {
  title: 'outbox.kind.payment',
  shows: ({ body }, at) => showPayments([body], at),
  editIn: () => ['RecordPayment'],
  allowed: (viewer, { body }) => mayRecord(viewer, body),
  optionalPhoto: ({ body }) => body.confirmed && 'proofFileId',
});

const savePayments = entryKind('payments', {
  title: 'outbox.kind.payments',
  shows: ({ body }, at) => showPayments(body.payments, at),
  lines: (f, { parts }) =>
    parts.map(({ about }) => f.facts(f.unit(about.label), f.money(about.amount))),
  allowed: (viewer, { body }) => body.payments.every((payment) => mayRecord(viewer, payment)),
  parts: ({ parts }) => parts,
});

const saveReissue = entryKind('reissue', {
  title: 'payments.reissue.title',
  shows({ body, about: { replaced } }, at) {
    const locked = inRows({ [replaced.id]: lock });
    const ledger = at.units(replaced.unitId, 'ledger');
    // Money that stays with its unit is in its figures already.
    const shown = showPayments([body], at, body.unitId === replaced.unitId ? [] : [body]);
    return {
      ...shown,
      ...noReceiptFor(replaced.id, at),
      [at.payments(replaced.id)]: lock,
      [at.payments()]: [locked, ...shown[at.payments()]],
      [ledger]: [locked, shown[ledger]].filter(Boolean),
    };
  },
  editIn: ({ about }) => ['RecordPayment', { reissueId: about.replaced.id }],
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
      photoId: payments[0].proofFileId,
      parts: payments.map((payment) => writeOf(paths, payment, labelOf(payment.unitId))),
      about: { count: payments.length, amount: sumOf(payments) },
    },
    {
      patience: 0,
      onSent: ({ items }) =>
        toast((f) => f.t(items[0].receiptNo ? 'payments.recordedMany' : 'payments.submitted'), {
          opens: [items[0].receiptNo ? 'ReceiptQueue' : 'PaymentBook'],
        }),
    },
  );

export const reissuePayment = (paths, { id, unitId }, payment, { label }) =>
  saveReissue(
    {
      path: paths.payments(id, 'reissue'),
      body: payment,
      photoId: payment.proofFileId,
      about: { label, amount: payment.amount, replaced: { id, unitId } },
    },
    { onSent: announceReceipt },
  );
