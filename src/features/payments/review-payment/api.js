import { confirmationSchema, reasonSchema } from '@sullam/ledger';
import { moneyOnItsWay } from '../../../entities/payment/changes';
import { announceReceipt } from '../../../entities/payment/hooks';
import { cachedItems } from '../../../shared/api/reads';
import { entryKind } from '../../../shared/outbox';
import { inRows, lock } from '../../../shared/outbox/changes';

function showDecision({ path, about }, at) {
  const id = path.split('/').at(-2);
  return {
    [at.payments(id)]: lock,
    [at.payments()]: inRows({ [id]: lock }),
    [at.units(about.unitId, 'ledger')]: inRows({ [id]: lock }),
  };
}

const SAVE = {
  confirm: entryKind('confirm', {
    title: 'outbox.kind.confirm',
    shows: (entry, at) => ({ ...showDecision(entry, at), ...moneyOnItsWay([entry.about], at) }),
    amendBy: confirmationSchema.required(),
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
export const movePayment = (paths, { id, unitId, amount }, move, body = {}) =>
  SAVE[move](
    {
      path: paths.payments(id, move),
      body,
      about: {
        unitId,
        label: cachedItems(paths.units()).find((unit) => unit.id === unitId)?.label,
        amount,
        ...body,
      },
    },
    { onSent: move === 'confirm' ? announceReceipt : undefined },
  );
