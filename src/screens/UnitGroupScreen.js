import { useUnitGroups } from '../entities/unit-group/hooks';
import { WithUnits } from '../entities/unit/WithUnits';
import { GroupForm } from '../features/units/classify-units/GroupForm';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

export function UnitGroupScreen({ route }) {
  const { groupId, entryId } = route.params ?? {};
  const entry = useEntryToEdit(entryId);
  return (
    <Screen title={useFormat().t('feePlan.group')}>
      <Loaded query={useUnitGroups()}>
        {(groups) => (
          <WithUnits>
            {(units) => <GroupForm groups={groups} groupId={groupId} units={units} entry={entry} />}
          </WithUnits>
        )}
      </Loaded>
    </Screen>
  );
}
