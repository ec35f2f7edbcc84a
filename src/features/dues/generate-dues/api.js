import { monthsAfter, monthsBetween, monthsOf, periodsBetween } from '@sullam/ledger';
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

// An entry from release 1.0.0 says nothing of cycles.
const periodsOf = ({ body: { period, through }, about }) =>
  about.months ? monthsOf(about) : periodsBetween(period, through ?? period);

function monthByMonth({ kind, path, body: { through, ...run }, about }) {
  const { cycleMonths: months = 1 } = about;
  const periods = periodsBetween(run.period, through).filter((_, index) => index % months === 0);
  const dueIn = (period) =>
    run.dueDate && monthsAfter(run.dueDate, monthsBetween(run.period, period));
  return periods.map((period) => ({
    kind,
    path,
    body: { ...run, id: newId(), period, dueDate: dueIn(period) },
    about: { period, months, amount: about.amount / periods.length },
  }));
}

const saveDues = entryKind('dues', {
  title: 'outbox.kind.dues',
  shows: (entry, at) => ({
    [at.building]: (building) => ({
      ...building,
      waitingDues: [...(building.waitingDues ?? []), ...periodsOf(entry)],
    }),
  }),
  // Units added to a billed month are typed over what is billed now, so they cannot be reopened.
  editIn: ({ body }) => !body.seen?.version && ['Dues'],
  parts: (entry) => entry.body.through && monthByMonth(entry),
  clashes: { dues_conflict: DuesClash },
});

/**
 * `about` is its whole `amount` and `months`, and the `cycleMonths` of each charge. `version` is that
 * of the month as the user saw it: null when it was not billed.
 */
export const generateDues = (paths, run, about, version = null) =>
  saveDues(
    {
      path: paths.dues(),
      body: { ...run, seen: { version } },
      about: { period: run.period, ...about },
    },
    { onSent: announce },
  );
