import { billableUnits } from '@sullam/ledger';
import { useItems } from '../../shared/api/reads';
import { usePaths } from '../building/hooks';
import { useUnits } from '../unit/hooks';
import { useFormat } from '../../shared/i18n';

export const useMembers = () => useItems(usePaths().members());

/** Gives the words for a member's or an invite's role and units. */
export function useRoleWords() {
  const f = useFormat();
  const units = billableUnits(useUnits().data ?? []);
  return ({ role, unitIds }) =>
    f.facts(
      f.t(`members.role.${role}`),
      f.list(units.filter(({ id }) => unitIds.includes(id)).map(({ label }) => f.unit(label))),
    );
}
