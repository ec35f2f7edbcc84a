import { keyBy } from 'es-toolkit';
import { deedWords } from '../../../entities/change/details';
import { changeLines } from '../../../entities/change/lines';
import { pathsIn } from '../../../shared/api/paths';
import { useItems } from '../../../shared/api/reads';
import { useFormat } from '../../../shared/i18n';
import { Notice } from '../../../shared/ui';

/** Who got in ahead of a refused entry, with what, and when. */
export function TheirDeed({ entry }) {
  const f = useFormat();
  const units = useItems(pathsIn(entry.building).units()).data ?? [];
  const { by, conflicts } = entry.refusal.details;
  // Other clashes show both values themselves, but a version says nothing of what changed.
  const changes = conflicts?.version
    ? changeLines(
        f,
        by.details,
        keyBy(units, ({ id }) => id),
      )
    : [];
  return (
    <Notice icon="account-edit-outline">
      {[deedWords(f, by), ...changes, f.moment(by.at)].join('\n')}
    </Notice>
  );
}
