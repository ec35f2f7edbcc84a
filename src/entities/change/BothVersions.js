import { useFormat } from '../../shared/i18n';
import { Notice } from '../../shared/ui';
import { fieldWords, valueWords } from './wording';

/** Where a write and the one that got there first differ. */
export function BothVersions({ conflicts, code = 'edit_conflict' }) {
  const f = useFormat();
  const lines = Object.entries(conflicts).map(([name, { yours, theirs }]) =>
    f.t(code === 'edit_conflict' ? 'outbox.bothVersions' : 'outbox.thenAndNow', {
      field: fieldWords(f, name),
      mine: valueWords(f, name, yours),
      theirs: valueWords(f, name, theirs),
    }),
  );
  return <Notice tone="red">{[f.error({ code }), ...lines].join('\n')}</Notice>;
}
