import { TOPICS, TOPIC_NEEDS, roleCan } from '@sullam/ledger';
import { useBuildings } from '../../../entities/building/hooks';
import { changeProfile } from '../../../entities/user/hooks';
import { useFormat } from '../../../shared/i18n';
import { useUser } from '../../../shared/session';
import { RowsCard, SwitchLine, useSwitches } from '../../../shared/ui';

export function TopicSwitches() {
  const { t } = useFormat();
  const muted = useUser()?.mutedTopics ?? [];
  const [topics, flip] = useSwitches(
    Object.fromEntries(TOPICS.map((topic) => [topic, !muted.includes(topic)])),
    (topic, on) => changeProfile({ topics: { [topic]: on } }),
  );
  const buildings = useBuildings().data ?? [];
  const isHeard = (topic) =>
    !TOPIC_NEEDS[topic] || buildings.some(({ role }) => roleCan(role, TOPIC_NEEDS[topic]));
  return (
    <RowsCard>
      {TOPICS.filter(isHeard).map((topic) => (
        <SwitchLine
          key={topic}
          title={t(`notices.topic.${topic}`)}
          caption={t(`notices.topicHint.${topic}`)}
          value={topics[topic]}
          onChange={(on) => flip(topic, on)}
        />
      ))}
    </RowsCard>
  );
}
