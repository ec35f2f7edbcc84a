import { entryKind } from '../../../shared/outbox';
import { dropRow } from '../../../shared/outbox/changes';

const saveCancelling = entryKind('feePlanCancelling', {
  title: 'feePlan.cancel',
  shows: ({ about }, at) => ({ [at.feePlan]: dropRow(about.id, { list: 'history' }) }),
});

export const cancelFeeChange = (paths, { id, from }) =>
  saveCancelling({ method: 'delete', path: `${paths.feePlan}/${id}`, about: { id, period: from } });
