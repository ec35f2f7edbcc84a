import { TOPICS } from '@sullam/ledger';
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
  return (
    <RowsCard>
      {TOPICS.map((topic) => (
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
