import { useBuilding, usePaths, useViewer } from '../../../entities/building/hooks';
import { sendNow } from '../../../entities/building/send-now';
import { useConfirmEnding, useMembers } from '../../../entities/member/hooks';
import { useFormat } from '../../../shared/i18n';
import { useSheet } from '../../../shared/ui';
import { CloseSheet } from './CloseSheet';

/** Gives `[sheet, link]` for the way out of the building. Its only member closes it. */
export function useWayOut() {
  const { t } = useFormat();
  const building = useBuilding();
  const paths = usePaths();
  const confirmEnding = useConfirmEnding();
  const isAlone = useMembers({ enabled: useViewer().can('manageMembers') }).data?.length === 1;
  const [sheet, show] = useSheet();
  const title = t('members.leave');
  // The refresh that follows finds the building gone, and closes it as a removal would.
  const leave = async () =>
    (await confirmEnding(building, { title, message: t('members.leaveMessage'), action: title })) &&
    sendNow(building, 'post', paths.leave);
  const link = isAlone
    ? {
        icon: 'office-building-remove-outline',
        title: t('building.close'),
        onPress: () => show(CloseSheet),
      }
    : { icon: 'exit-run', title, onPress: leave };
  return [sheet, { ...link, tone: 'red' }];
}
