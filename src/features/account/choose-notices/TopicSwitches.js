import { TOPICS } from '@sullam/ledger';
import { xor } from 'es-toolkit';
import { changeProfile } from '../../../entities/user/hooks';
import { useFormat } from '../../../shared/i18n';
import { useUser } from '../../../shared/session';
import { RowsCard, SwitchLine } from '../../../shared/ui';

export function TopicSwitches() {
  const { t } = useFormat();
  const muted = useUser()?.mutedTopics ?? [];
  return (
    <RowsCard>
      {TOPICS.map((topic) => (
        <SwitchLine
          key={topic}
          title={t(`notices.topic.${topic}`)}
          caption={t(`notices.topicHint.${topic}`)}
          value={!muted.includes(topic)}
          onChange={() => changeProfile({ mutedTopics: xor(muted, [topic]) })}
        />
      ))}
    </RowsCard>
  );
}
