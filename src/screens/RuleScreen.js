import { useRule } from '../features/dues/schedule-charges/hooks';
import { RuleFacts } from '../features/dues/schedule-charges/RuleFacts';
import { useFormat } from '../shared/i18n';
import { Loaded, Screen } from '../shared/ui';

export function RuleScreen({ route }) {
  const { t, text } = useFormat();
  const query = useRule(route.params.ruleId);
  return (
    <Screen title={text(query.data?.name) || t('outbox.kind.rule')}>
      <Loaded query={query}>{(rule) => <RuleFacts rule={rule} />}</Loaded>
    </Screen>
  );
}
