import { withoutTwinsOf } from '../../../entities/payment/changes';
import { entryKind } from '../../../shared/outbox';

const saveKeep = entryKind('keep', {
  title: 'outbox.twins.both',
  shows: ({ about }, at) => ({ [at.dashboard]: withoutTwinsOf(about.id) }),
});

export const keepBoth = (paths, { label, amount }, { id }) =>
  saveKeep({ path: paths.payments(id, 'keep'), body: {}, about: { id, label, amount } });
