import { useFormat } from '../../../shared/i18n';

/** Leads the two who are part of a waiting handover to its record. */
export function useHandoverChore({ handover }) {
  const { t, text } = useFormat();
  return (
    handover && {
      icon: 'account-switch-outline',
      tone: 'orange',
      title: t('handover.record'),
      caption: handover.isYours
        ? t('notices.kind.handover_offered', { name: text(handover.treasurerName) })
        : t('handover.awaits', { name: text(handover.successorName) }),
      opens: ['Handover'],
    }
  );
}
