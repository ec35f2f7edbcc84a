import { useFormat } from '../../shared/i18n';
import { Notice } from '../../shared/ui';
import { fieldWords, valueWords } from './wording';

/** Where an edit and the one that got there first differ. */
export function BothVersions({ mine, theirs }) {
  const f = useFormat();
  const lines = Object.keys(mine)
    .filter(
      (name) => name !== 'version' && mine[name] !== theirs[name] && !Number.isNaN(mine[name]),
    )
    .map((name) =>
      f.t('expenses.bothVersions', {
        field: fieldWords(f, name),
        mine: valueWords(f, name, mine[name]),
        theirs: valueWords(f, name, theirs[name]),
      }),
    );
  return <Notice tone="red">{[f.error({ code: 'edit_conflict' }), ...lines].join('\n')}</Notice>;
}
