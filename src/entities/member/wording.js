import { OFFICE_ROLES, billableUnits } from '@sullam/ledger';

/** A member's or an invite's role and units. */
export const roleWords = (f, units, { role, unitIds }) =>
  f.facts(
    f.t(`members.role.${role}`),
    f.list(
      billableUnits(units)
        .filter(({ id }) => unitIds.includes(id))
        .map(({ label }) => f.unit(label)),
    ),
  );

export const codeWords = (f, { code }) => f.code(`${code.slice(0, 4)}-${code.slice(4)}`);

/** Names those of these invites that still work, as about to end. */
export function endingCodesWords(f, invites = []) {
  const codes = invites
    .filter(({ expired }) => !expired)
    .map((invite) => `${codeWords(f, invite)} (${f.t(`members.role.${invite.role}`)})`);
  return codes.length > 0 ? f.t('invites.willEnd', { codes: f.list(codes) }) : null;
}

/** Whoever steps down has seen the open codes for admins, auditors and collectors, so those end. */
export const steppingDownWords = (f, invites) =>
  endingCodesWords(
    f,
    invites.filter(({ role }) => OFFICE_ROLES.includes(role)),
  );
