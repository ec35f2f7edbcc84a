import { announceReceipt } from '../../../entities/payment/hooks';
import { save } from '../../../shared/outbox';

/** `move` is `confirm`, `reject` or `withdraw`. */
export const movePayment = (paths, { id, unitId, amount }, move, body = {}) =>
  save(
    { kind: move, path: paths.payments(id, move), body, about: { unitId, amount, ...body } },
    { onSent: move === 'confirm' ? announceReceipt : undefined },
  );
