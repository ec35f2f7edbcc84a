import { confirmationSchema, purposeOf, reasonSchema, sumOf, twinsShown } from '@sullam/ledger';
import { moneyOnItsWay } from '../../../entities/payment/changes';
import { announceReceipt } from '../../../entities/payment/hooks';
import { cachedItems } from '../../../shared/api/reads';
import { entryKind } from '../../../shared/outbox';
import { inRows, lock } from '../../../shared/outbox/changes';
import { toast } from '../../../shared/ui';

function showDecided(ids, at) {
  const locked = inRows(Object.fromEntries(ids.map((id) => [id, lock])));
  return {
    ...Object.fromEntries(ids.map((id) => [at.payments(id), lock])),
    [at.payments()]: locked,
    [at.units('*', 'ledger')]: locked,
  };
}

const showDecision = ({ path, about }, at, arrived = []) => ({
  ...showDecided([path.split('/').at(-2)], at),
  ...moneyOnItsWay(arrived, at, [{ ...about, amount: about.sentAmount ?? about.amount }]),
});

/** As much of a payment as says where its money will land. */
const moneyOf = ({ unitId, householdId, amount, ...payment }) => ({
  unitId,
  householdId,
  amount,
  ...purposeOf(payment),
});

/** Those that the review's card has warned of. */
const warnedOf = (paths, payments) => ({
  notTwinOf: twinsShown(payments, cachedItems(paths.payments('nearby'))),
});

const saveConfirmations = entryKind('confirmations', {
  title: 'outbox.kind.confirm',
  shows: ({ body, about }, at) => ({
    ...showDecided(body.paymentIds, at),
    ...moneyOnItsWay(about.money, at, about.money),
  }),
});

export const confirmTogether = (paths, payments, { cashAccountId }) =>
  saveConfirmations(
    {
      path: paths.payments('confirm'),
      body: {
        paymentIds: payments.map(({ id }) => id),
        cashAccountId,
        ...warnedOf(paths, payments),
      },
      about: { amount: sumOf(payments), money: payments.map(moneyOf) },
    },
    { onSent: () => toast((f) => f.t('payments.recordedMany'), { opens: ['PaymentBook'] }) },
  );

const SAVE = {
  confirm: entryKind('confirm', {
    title: 'outbox.kind.confirm',
    shows: (entry, at) => showDecision(entry, at, [entry.about]),
    amendBy: confirmationSchema.required({ amount: true }),
  }),
  reject: entryKind('reject', {
    title: 'outbox.kind.reject',
    shows: showDecision,
    amendBy: reasonSchema,
  }),
  withdraw: entryKind('withdraw', {
    title: 'outbox.kind.withdraw',
    shows: showDecision,
    allowed: () => true,
  }),
};

/** `move` is `confirm`, `reject` or `withdraw`. */
export const movePayment = (paths, payment, move, body = {}) =>
  SAVE[move](
    {
      path: paths.payments(payment.id, move),
      body: { ...body, ...(move === 'confirm' && warnedOf(paths, [payment])) },
      about: {
        ...moneyOf(payment),
        sentAmount: payment.amount,
        label: cachedItems(paths.units()).find((unit) => unit.id === payment.unitId)?.label,
        ...body,
      },
    },
    { onSent: move === 'confirm' ? announceReceipt : undefined },
  );
