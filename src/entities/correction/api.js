import { reasonSchema } from '@sullam/ledger';
import { entryKind } from '../../shared/outbox';
import { inRows, lock } from '../../shared/outbox/changes';
import { noReceiptFor, withoutTwinsOf } from '../payment/changes';

const saveVoid = entryKind('void', {
  title: ({ about }) => `corrections.void.${about.what}`,
  shows({ path }, at) {
    const [, list, id] = /^(.+)\/([^/]+)\/void$/.exec(path);
    const locked = { [id]: lock };
    return {
      ...noReceiptFor(id, at),
      [`${list}/${id}`]: lock,
      [list]: inRows(locked),
      [at.units('*', 'ledger')]: inRows(locked),
      [at.cashBook]: inRows(locked, { key: 'sourceId' }),
      [at.dashboard]: [inRows(locked, { list: 'latestExpenses' }), withoutTwinsOf(id)],
    };
  },
  amendBy: reasonSchema,
});

export const voidEntry = (path, body, about) => saveVoid({ path: `${path}/void`, body, about });
