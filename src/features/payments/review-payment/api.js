import { announceReceipt } from '../../../entities/payment/hooks';
import { cachedItems } from '../../../shared/api/reads';
import { save } from '../../../shared/outbox';

/** `move` is `confirm`, `reject` or `withdraw`. */
export const movePayment = (paths, { id, unitId, amount }, move, body = {}) =>
  save(
    {
      kind: move,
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
