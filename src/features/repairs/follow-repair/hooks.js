import { useNavigation } from '@react-navigation/native';
import { usePaths, useViewer } from '../../../entities/building/hooks';
import { useVoid } from '../../../entities/correction/hooks';
import { useFormat } from '../../../shared/i18n';
import { MenuSheet, askReason, useSheet } from '../../../shared/ui';
import { reopenRepair } from './api';
import { AccountSheet, FinishSheet } from './sheets';

/** The header's `actions` for a repair, their `sheet`, and `finish` while the user may. */
export function useRepairActions(repair) {
  const { t, text } = useFormat();
  const { can } = useViewer();
  const paths = usePaths();
  const { navigate } = useNavigation();
  const voidIt = useVoid();
  const [sheet, show] = useSheet();
  if (!repair || repair.voidReason || repair.locked) return { sheet };

  const onPost = () => navigate('GroupPost', { collectionId: repair.id });
  const print = () => show(AccountSheet, { repair, onPost });
  const finish = () => show(FinishSheet, { repair, onFinished: print });
  async function reopen() {
    const reason = await askReason({
      title: t('repairs.reopen'),
      message: t('repairs.reopenHint'),
      action: t('repairs.reopen'),
    });
    if (reason) await reopenRepair(paths, repair, reason);
  }
  const steps = [
    repair.finishedOn
      ? { icon: 'lock-open-outline', title: t('repairs.reopen'), onPress: reopen }
      : {
          icon: 'flag-checkered',
          tone: 'green',
          title: t('repairs.finish'),
          caption: t('repairs.finishHint'),
          onPress: finish,
        },
    {
      icon: 'cancel',
      tone: 'red',
      title: t('corrections.void.collection'),
      onPress: () => voidIt('collection', paths.collections(repair.id), { name: repair.name }),
    },
  ].map((step) => ({ ...step, writes: true }));
  return {
    sheet,
    finish: can('keepBooks') && !repair.finishedOn && finish,
    actions: [
      can('seeReports') && {
        icon: 'share-variant-outline',
        label: t('repairs.account'),
        onPress: print,
      },
      can('keepBooks') && {
        icon: 'dots-vertical',
        label: t('repairs.more'),
        onPress: () => show(MenuSheet, { title: text(repair.name), actions: steps }),
      },
    ],
  };
}
