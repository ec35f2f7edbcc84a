import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { sendNow } from '../../../entities/building/send-now';
import { useFormat } from '../../../shared/i18n';
import { RowsCard, SwitchLine, useSwitches } from '../../../shared/ui';

export function VisibilityCard({ role }) {
  const { t } = useFormat();
  const building = useBuilding();
  const path = usePaths().visibility(role);
  const [toggles, flip] = useSwitches(building.visibility[role], (name, value) =>
    sendNow(building, 'patch', path, { [name]: value, seen: { [name]: !value } }),
  );

  return (
    <RowsCard title={t(`members.whatTheySee.${role}`)}>
      {Object.entries(toggles).map(([name, shown]) => (
        <SwitchLine
          key={name}
          writes={!shown}
          title={t(`members.toggle.${name}`)}
          caption={t(`members.toggleHint.${name}`)}
          value={shown}
          onChange={(value) => flip(name, value)}
        />
      ))}
    </RowsCard>
  );
}
