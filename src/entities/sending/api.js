import { entryKind } from '../../shared/outbox';
import { inRows } from '../../shared/outbox/changes';

// WhatsApp is in front by now. These are queued so that the list remembers with no signal too.
const IN_PASSING = { patience: 0, quiet: true };

const withFields = (fields) => (thing) => ({ ...thing, ...fields });

const withMarks =
  (refs, day, skipped = false) =>
  (sending) => ({
    ...sending,
    receipts: sending.receipts.filter(({ id }) => !skipped || !refs.includes(id)),
    marks: { ...sending.marks, ...Object.fromEntries(refs.map((ref) => [ref, { day, skipped }])) },
  });

const saveMarks = entryKind('messageMarks', {
  title: 'sending.markEntry',
  shows: ({ body: { refs, skipped }, day }, at) => ({
    [at.sending()]: withMarks(refs, day, skipped),
  }),
});

const saveReminderMark = entryKind('reminderMark', {
  title: 'sending.markEntry',
  shows(
    {
      body: {
        unitIds: [unitId],
        tenantId,
      },
      day,
    },
    at,
  ) {
    const marked = withFields({ reminderOpenedOn: day });
    return {
      [at.units(unitId)]: marked,
      [at.units()]: inRows({ [unitId]: marked }),
      [at.sending()]: withMarks([tenantId ?? unitId], day),
    };
  },
});

const savePhone = entryKind('phone', {
  title: 'outbox.kind.unit',
  shows: ({ contactId, body: { phone } }, at) => ({
    [at.contacts]: inRows({ [contactId]: withFields({ phone }) }),
  }),
});

/** `marks` is `{ kind, refs, skipped }`. */
export const markMessages = (paths, marks, day) =>
  saveMarks({ path: paths.sending('marks'), body: marks, day, about: {} }, IN_PASSING);

export const markReminder = (paths, { id, label }, tenantId, day) =>
  saveReminderMark(
    { path: `${paths.reminders}/opened`, body: { unitIds: [id], tenantId }, day, about: { label } },
    IN_PASSING,
  );

export const addPhone = (paths, { id, unitId, isOwner }, phone, label) =>
  savePhone(
    {
      method: 'patch',
      path: isOwner ? paths.units(unitId) : paths.households(id),
      body: { phone, seen: { phone: null } },
      contactId: id,
      about: { label },
    },
    IN_PASSING,
  );
