import { closedThrough, reasonSchema } from '@sullam/ledger';
import { pathsIn } from '../../../shared/api/paths';
import { entryKind } from '../../../shared/outbox';

// Nothing says "Closed" until the server has closed it.
const declared = {
  shows: (_, at) => ({ [at.building]: (building) => ({ ...building, waitingClosing: true }) }),
  lines: (f, { about }) => [f.t('closing.throughDay', { day: f.day(about.through) })],
};

const saveClosing = entryKind('closing', { ...declared, title: 'closing.close' });

const saveReopening = entryKind('reopening', {
  ...declared,
  title: 'closing.reopen',
  amendBy: reasonSchema,
});

export const closeBooks = (building, closing) =>
  saveClosing({ path: pathsIn(building).closings(), body: closing, about: closing });

export function reopenBooks(building, reason) {
  const through = closedThrough(building);
  return saveReopening({
    path: pathsIn(building).closings('reopen'),
    body: { reason, seen: { closedThrough: through } },
    about: { through },
  });
}
