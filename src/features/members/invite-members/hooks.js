import { dayIn, hourIn, isOwnersRole } from '@sullam/ledger';
import { useBuilding } from '../../../entities/building/hooks';
import { useRoleWords } from '../../../entities/member/hooks';
import { codeWords } from '../../../entities/member/wording';
import { useMarking } from '../../../entities/sending/hooks';
import { openMessage } from '../../../entities/sending/opening';
import { useUnits } from '../../../entities/unit/hooks';
import { useFormat } from '../../../shared/i18n';

/** By the building's clock, and rounded down to the hour, so that it never promises too much. */
export function expiryWords(f, { timeZone }, { expiresAt }) {
  const ends = Date.parse(expiresAt);
  const day = dayIn(timeZone, ends);
  return f.t('invites.validUntil', { day: f.day(day), hour: f.hour(hourIn(timeZone, ends)) });
}

/** A code is addressed only to the phone of the household that it lets in. */
function phoneFor({ role, householdId }, unit) {
  if (householdId)
    return unit?.tenants?.find((tenant) => tenant.householdId === householdId)?.phone;
  return isOwnersRole(role) ? unit?.phone : null;
}

/** Gives a function that makes an invite's message, as `{ text(), phone, onOpened() }`. */
export function useInviteText() {
  const f = useFormat();
  const building = useBuilding();
  const roleWords = useRoleWords();
  const units = useUnits().data;
  const mark = useMarking('invite');
  return (invite) => {
    const values = () => ({
      building: f.text(building.name),
      role: roleWords(invite),
      code: codeWords(f, invite),
      expiry: expiryWords(f, building, invite),
    });
    return {
      text: () => `${f.t('invites.message', values())}\n${invite.link}`,
      phone: phoneFor(
        invite,
        units?.find(({ id }) => id === invite.unitIds[0]),
      ),
      onOpened: () => mark([invite.id]),
    };
  };
}

/** Gives a function that opens WhatsApp with an invite's message ready. */
export function useInviteMessage() {
  const messageOf = useInviteText();
  return (invite) => openMessage(messageOf(invite));
}
