import { useBuilding } from '../../../entities/building/hooks';
import { sendNow } from '../../../entities/building/send-now';
import { pathsIn } from '../../../shared/api/paths';
import { useFormat } from '../../../shared/i18n';
import { confirm } from '../../../shared/ui';

export function useLeaveBuilding() {
  const { t } = useFormat();
  const building = useBuilding();
  const question = {
    title: t('members.leave'),
    message: t('members.leaveMessage'),
    action: t('members.leave'),
    danger: true,
  };
  // The refresh that follows finds the building gone, and closes it as a removal would.
  return async () =>
    (await confirm(question)) && sendNow(building, 'post', pathsIn(building).leave);
}
