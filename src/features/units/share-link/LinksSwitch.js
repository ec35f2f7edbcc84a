import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { sendNow } from '../../../entities/building/send-now';
import { useContacts } from '../../../entities/sending/hooks';
import { useFormat } from '../../../shared/i18n';
import { RowsCard, SwitchLine, confirm } from '../../../shared/ui';

export function LinksSwitch() {
  const { t } = useFormat();
  const building = useBuilding();
  const paths = usePaths();
  const { data } = useContacts().query;
  if (!data) return null;
  const stop = t('sending.link.stop');
  const flip = async (linksOn) =>
    (linksOn ||
      (await confirm({
        title: stop,
        message: t('sending.link.stopHint'),
        action: stop,
        danger: true,
      }))) &&
    sendNow(building, 'put', paths.links, { linksOn });
  return (
    <RowsCard>
      <SwitchLine
        writes={!data.linksOn}
        title={t('sending.link.switch')}
        caption={t('sending.link.switchHint')}
        value={data.linksOn}
        onChange={flip}
      />
    </RowsCard>
  );
}
