import { unitGroupSchema } from '@sullam/ledger';
import { addUnitGroup, changeUnitGroup, removeUnitGroup } from '../../../entities/unit-group/api';
import { useFormat } from '../../../shared/i18n';
import { Caption } from '../../../shared/ui';
import { useOpenedRow } from './hooks';
import { NamedUnitsForm } from './NamedUnitsForm';

const GROUP = {
  schema: unitGroupSchema,
  blank: { name: '', unitIds: [] },
  add: addUnitGroup,
  change: changeUnitGroup,
  remove: removeUnitGroup,
  words: {
    name: 'feePlan.groupName',
    example: 'feePlan.groupExample',
    remove: 'feePlan.removeGroup',
    effect: 'feePlan.removeGroupMessage',
  },
};

export function GroupForm({ groups, groupId, ...props }) {
  const { t } = useFormat();
  return (
    <NamedUnitsForm
      kind={GROUP}
      saved={useOpenedRow(groups, groupId)}
      moreFields={() => <Caption>{t('feePlan.groupHint')}</Caption>}
      {...props}
    />
  );
}
