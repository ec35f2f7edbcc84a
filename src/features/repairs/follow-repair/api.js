import { reasonSchema } from '@sullam/ledger';
import { entryKind } from '../../../shared/outbox';
import { lock } from '../../../shared/outbox/changes';

const shows = ({ about }, at) => ({ [at.collections(about.id)]: lock });

const saveFinish = entryKind('repairFinish', { title: 'repairs.finish', shows });
const saveReopen = entryKind('repairReopen', {
  title: 'repairs.reopen',
  shows,
  amendBy: reasonSchema,
});

export const finishRepair = (paths, { id, name, expected, spent }, surplus) =>
  saveFinish({
    path: paths.collections(id, 'finish'),
    body: { surplus, seen: { expected, spent } },
    about: { id, name },
  });

export const reopenRepair = (paths, { id, name, finishedOn, credited }, reason) =>
  saveReopen({
    path: paths.collections(id, 'reopen'),
    body: { reason, seen: { finishedOn, credited } },
    about: { id, name },
  });
