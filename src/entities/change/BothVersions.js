import { useFormat } from '../../shared/i18n';
import { Notice } from '../../shared/ui';
import { deedWords } from './details';
import { fieldWords, valueWords } from './wording';

/** Where a write and the one that got there first differ. `by` is that one's line of the log. */
export function BothVersions({ conflicts, by, code = 'edit_conflict' }) {
  const f = useFormat();
  // A version means nothing to a reader.
  const { version, ...fields } = conflicts;
  const lines = Object.entries(fields).map(([name, { yours, theirs }]) =>
    f.t(code === 'edit_conflict' ? 'outbox.bothVersions' : 'outbox.thenAndNow', {
      field: fieldWords(f, name),
      mine: valueWords(f, name, yours),
      theirs: valueWords(f, name, theirs),
    }),
  );
  const cause = by ? deedWords(f, by) : f.error({ code });
  return <Notice tone="red">{[cause, ...lines].join('\n')}</Notice>;
}
