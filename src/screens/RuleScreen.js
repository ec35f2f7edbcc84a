import { usePaths } from '../entities/building/hooks';
import { RuleFacts } from '../features/dues/schedule-charges/RuleFacts';
import { useRead } from '../shared/api/reads';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen } from '../shared/ui';

export function RuleScreen({ route }) {
  const { t, text } = useFormat();
  const query = useRead(usePaths().rules(route.params.ruleId));
  return (
    <Screen title={text(query.data?.name) || t('outbox.kind.rule')}>
      <Loaded query={query}>{(rule) => <RuleFacts rule={rule} />}</Loaded>
    </Screen>
  );
}
