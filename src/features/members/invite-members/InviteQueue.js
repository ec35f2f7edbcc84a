import { roleCan } from '@sullam/ledger';
import { useInvites, useRoleWords } from '../../../entities/member/hooks';
import { useContacts, useSending } from '../../../entities/sending/hooks';
import { QueueSheet } from '../../../entities/sending/Queue';
import { useUnitsById } from '../../../entities/unit/hooks';
import { useFormat } from '../../../shared/i18n';
import { hasSlip } from './document';
import { useInviteText } from './hooks';

export const isQueued = (invite) => hasSlip(invite) && invite.unitIds.length > 0;

export function InviteQueue({ onClose }) {
  const { t } = useFormat();
  const units = useUnitsById();
  const roleWords = useRoleWords();
  const textOf = useInviteText();
  const marks = useSending().data?.marks;
  const { contactOf, coming } = useContacts();

  function messageOf(invite) {
    const { id, role, householdId, unitIds } = invite;
    // A code is addressed only to the household that it lets in.
    const contact =
      (householdId || roleCan(role, 'seeHistory')) && contactOf(unitIds[0], householdId);
    return {
      ...textOf(invite),
      id,
      contact,
      label: units[unitIds[0]]?.label ?? '',
      name: contact?.name,
      caption: roleWords(invite),
      openedOn: marks?.[id]?.day,
    };
  }
  return (
    <QueueSheet
      title={t('sending.invites')}
      messages={useInvites().data.filter(isQueued).map(messageOf)}
      disabled={coming}
      onClose={onClose}
    />
  );
}
