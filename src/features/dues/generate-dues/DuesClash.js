import { sum, union } from 'es-toolkit';
import { pathsIn } from '../../../shared/api/paths';
import { useItems } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { discardEntry, entryKind, splitEntry } from '../../../shared/outbox';
import { lock } from '../../../shared/outbox/changes';
import { Button, Columns, Notice } from '../../../shared/ui';

const UNITS_SHOWN = 6;

const saveReplacement = entryKind('duesReplacement', {
  title: 'outbox.kind.dues',
  shows: ({ path }) => ({ [path]: lock }),
  clashes: { dues_conflict: DuesClash },
});

/** Someone billed the month differently meanwhile. Both are shown, and the user chooses. */
export function DuesClash({ entry }) {
  const f = useFormat();
  const { t } = f;
  const paths = pathsIn(entry.building);
  const units = useItems(paths.units()).data ?? [];
  const { period, version, theirs, yours } = entry.refusal.details;
  const differing = union(Object.keys(yours), Object.keys(theirs)).filter(
    (id) => yours[id] !== theirs[id],
  );
  const named = units.filter(({ id }) => yours[id] !== theirs[id]).slice(0, UNITS_SHOWN);
  const both = (field, mine = 0, other = 0) =>
    t('outbox.bothVersions', { field, mine: f.amount(mine), theirs: f.amount(other) });
  const lines = [
    t('outbox.duesClash', { month: f.month(period) }),
    both(t('common.total'), sum(Object.values(yours)), sum(Object.values(theirs))),
    ...named.map(({ id, label }) => both(f.unit(label), yours[id], theirs[id])),
    differing.length > named.length &&
      t('outbox.moreDiffer', { number: differing.length - named.length }),
  ];

  const billMine = () =>
    saveReplacement({
      id: entry.id,
      method: 'put',
      path: paths.dues(period),
      body: {
        amounts: Object.fromEntries(differing.map((id) => [id, yours[id] ?? 0])),
        reason: t('outbox.duesReplaced'),
        seen: { version },
      },
      about: { period, amount: sum(Object.values(yours)) },
    });

  return (
    <>
      <Notice tone="red">{lines.filter(Boolean).join('\n')}</Notice>
      {entry.body.through ? (
        <Button look="tinted" title={t('outbox.monthByMonth')} onPress={() => splitEntry(entry)} />
      ) : (
        <Columns least={120} gap="xs">
          <Button look="tinted" title={t('outbox.saveMine')} onPress={billMine} />
          <Button
            look="outline"
            title={t('outbox.keepTheirs')}
            onPress={() => discardEntry(entry)}
          />
        </Columns>
      )}
    </>
  );
}
