import { useFormat } from '../../../shared/i18n';
import { LinksCard } from '../../../shared/ui';

/** Leads the two who are part of a waiting handover to its record. */
export function HandoverNews({ handover: { isYours, treasurerName, successorName } }) {
  const { t, text } = useFormat();
  const link = {
    opens: 'Handover',
    icon: 'account-switch-outline',
    tone: 'orange',
    title: t('handover.record'),
    caption: isYours
      ? t('notices.kind.handover_offered', { name: text(treasurerName) })
      : t('handover.awaits', { name: text(successorName) }),
  };
  return <LinksCard links={[link]} />;
}
