import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { sendNow } from '../../../entities/building/send-now';
import { useFormat } from '../../../shared/i18n';
import { RowsCard, SwitchLine } from '../../../shared/ui';
import { useState } from 'react';

export function VisibilityCard({ role }) {
  const { t } = useFormat();
  const building = useBuilding();
  const path = usePaths().visibility(role);
  // All three are sent together, so a second switch waits or it would undo the first.
  const [sending, setSending] = useState(null);
  const toggles = sending ?? building.visibility[role];

  function change(next) {
    setSending(next);
    return sendNow(building, 'put', path, next).finally(() => setSending(null));
  }

  return (
    <RowsCard title={t(`members.whatTheySee.${role}`)}>
      {Object.entries(toggles).map(([name, shown]) => (
        <SwitchLine
          key={name}
          writes={!shown}
          disabled={Boolean(sending)}
          title={t(`members.toggle.${name}`)}
          caption={t(`members.toggleHint.${name}`)}
          value={shown}
          onChange={(value) => change({ ...toggles, [name]: value })}
        />
      ))}
    </RowsCard>
  );
}
