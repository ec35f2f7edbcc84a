import { roleCan } from '@sullam/ledger';
import { get } from '../../shared/api/client';
import { pathsIn } from '../../shared/api/paths';
import { useItems } from '../../shared/api/reads';
import { useFormat } from '../../shared/i18n';
import { confirm } from '../../shared/ui';
import { useBuilding, usePaths } from '../building/hooks';
import { useUnits } from '../unit/hooks';
import { roleWords, steppingDownWords } from './wording';

export const useMembers = (options) => useItems(usePaths().members(), {}, options);

export const useInvites = () => useItems(usePaths().invites());

/** Gives the words for a member's or an invite's role and units. */
export function useRoleWords() {
  const f = useFormat();
  const units = useUnits().data ?? [];
  return (holder) => roleWords(f, units, holder);
}

/** Gives a `confirm` for ending a member's role. For an admin it says which codes and links end too. */
export function useConfirmEnding() {
  const f = useFormat();
  const building = useBuilding();
  return async ({ role }, question) => {
    const ending = roleCan(role, 'manageMembers')
      ? [
          steppingDownWords(f, (await get(pathsIn(building).invites())).items),
          f.t('invites.linksEnd'),
        ]
      : [];
    const message = [question.message, ...ending].filter(Boolean).join('\n\n');
    return confirm({ ...question, message, danger: true });
  };
}
