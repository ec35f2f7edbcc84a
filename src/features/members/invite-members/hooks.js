import { dayIn } from '@sullam/ledger';
import { useBuilding } from '../../../entities/building/hooks';
import { useRoleWords } from '../../../entities/member/hooks';
import { useUnits } from '../../../entities/unit/hooks';
import { useFormat } from '../../../shared/i18n';
import { openWhatsApp } from '../../../shared/share/text';

export const codeWords = (f, { code }) => f.code(`${code.slice(0, 4)}-${code.slice(4)}`);

export const expiryWords = (f, { timeZone }, { expiresAt }) =>
  f.t('invites.validUntil', { day: f.day(dayIn(timeZone, Date.parse(expiresAt))) });

/** Gives a function that opens WhatsApp with an invite's message ready. */
export function useInviteMessage() {
  const f = useFormat();
  const building = useBuilding();
  const roleWords = useRoleWords();
  const units = useUnits().data;
  return (invite) => {
    const values = {
      building: f.text(building.name),
      role: roleWords(invite),
      code: codeWords(f, invite),
      expiry: expiryWords(f, building, invite),
    };
    // The phone on file is the owner's, so only an owner's code is addressed to it.
    const phone =
      invite.role === 'owner' ? units?.find(({ id }) => id === invite.unitIds[0])?.phone : null;
    return openWhatsApp(`${f.t('invites.message', values)}\n${invite.link}`, phone);
  };
}
