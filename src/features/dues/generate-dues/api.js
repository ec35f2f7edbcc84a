import { monthsAfter, periodsBetween } from '@sullam/ledger';
import { newId } from '../../../shared/api/new-id';
import { entryKind } from '../../../shared/outbox';
import { toast } from '../../../shared/ui';
import { DuesClash } from './DuesClash';

function announce({ created, skipped }) {
  const say = ({ t, facts }) =>
    facts(
      t('dues.created', { count: created }),
      skipped > 0 && t('dues.skipped', { number: skipped }),
    );
  toast(say, { tone: created > 0 ? 'green' : 'blue' });
}

const periodsOf = ({ period, through }) => periodsBetween(period, through ?? period);

function monthByMonth({ kind, path, body: { through, ...run }, about }) {
  const periods = periodsOf({ ...run, through });
  return periods.map((period, index) => ({
    kind,
    path,
    body: { ...run, id: newId(), period, dueDate: run.dueDate && monthsAfter(run.dueDate, index) },
    about: { period, amount: about.amount / periods.length },
  }));
}

const saveDues = entryKind('dues', {
  title: 'outbox.kind.dues',
  shows: ({ body }, at) => ({
    [at.building]: (building) => ({
      ...building,
      waitingDues: [...(building.waitingDues ?? []), ...periodsOf(body)],
    }),
  }),
  // Units added to a billed month are typed over what is billed now, so they cannot be reopened.
  editIn: ({ body }) => !body.seen?.version && ['Dues'],
  parts: (entry) => entry.body.through && monthByMonth(entry),
  clashes: { dues_conflict: DuesClash },
});

/** `version` is that of the month as the user saw it: null when it was not billed. */
export const generateDues = (paths, run, total, version = null) =>
  saveDues(
    {
      path: paths.dues(),
      body: { ...run, seen: { version } },
      about: { period: run.period, amount: total },
    },
    { onSent: announce },
  );
