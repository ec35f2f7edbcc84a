import { WithUnits } from '../entities/unit/WithUnits';
import { EditRuleForm } from '../features/dues/schedule-charges/EditRuleForm';
import { useRule } from '../features/dues/schedule-charges/hooks';
import { RuleForm } from '../features/dues/schedule-charges/RuleForm';
import { useFormat } from '../shared/i18n';
import { useEntryToEdit } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

export function EditRuleScreen({ route }) {
  const { ruleId, entryId } = route.params ?? {};
  const saved = useRule(ruleId);
  const entry = useEntryToEdit(entryId);
  const form = (units) =>
    ruleId ? (
      <Loaded query={saved}>
        {(rule) => <EditRuleForm rule={rule} units={units} entry={entry} />}
      </Loaded>
    ) : (
      <RuleForm units={units} start={entry?.body} />
    );
  return (
    <Screen title={useFormat().t('outbox.kind.rule')}>
      <WithUnits>{form}</WithUnits>
    </Screen>
  );
}
