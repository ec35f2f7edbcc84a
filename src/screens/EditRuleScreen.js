import { usePaths } from '../entities/building/hooks';
import { WithUnits } from '../entities/unit/WithUnits';
import { RuleForm } from '../features/dues/schedule-charges/RuleForm';
import { useRead } from '../shared/api/reads';
import { useFormat } from '../shared/i18n';
import { useRefusedEntry } from '../shared/outbox/hooks';
import { Loaded, Screen } from '../shared/ui';

export function EditRuleScreen({ route }) {
  const { ruleId, entryId } = route.params ?? {};
  const saved = useRead(usePaths().rules(ruleId), {}, { enabled: Boolean(ruleId) });
  const refused = useRefusedEntry(entryId);
  const form = (start) => (
    <WithUnits>
      {(units) => (
        <RuleForm units={units} start={start} isSaved={Boolean(ruleId)} entryId={refused?.id} />
      )}
    </WithUnits>
  );
  return (
    <Screen title={useFormat().t('outbox.kind.rule')}>
      {ruleId && !refused ? (
        <Loaded query={saved}>{form}</Loaded>
      ) : (
        form({ id: ruleId, ...refused?.body })
      )}
    </Screen>
  );
}
