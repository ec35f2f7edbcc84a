import { entryKind } from '../../shared/outbox';
import { inRows } from '../../shared/outbox/changes';

// WhatsApp is in front by now. These are queued so that the list remembers with no signal too.
const IN_PASSING = { patience: 0, quiet: true };

const withFields = (fields) => (thing) => ({ ...thing, ...fields });

const saveMarks = entryKind('messageMarks', {
  title: 'sending.markEntry',
  shows: ({ body: { refs, skipped }, day }, at) => ({
    [at.sending()]: (answer) => ({
      ...answer,
      receipts: answer.receipts.filter(({ id }) => !skipped || !refs.includes(id)),
      marks: { ...answer.marks, ...Object.fromEntries(refs.map((ref) => [ref, { day, skipped }])) },
    }),
  }),
});

const saveReminderMark = entryKind('reminderMark', {
  title: 'sending.markEntry',
  shows({ body: { unitIds }, day }, at) {
    const marked = withFields({ reminderOpenedOn: day });
    return { [at.units(unitIds[0])]: marked, [at.units()]: inRows({ [unitIds[0]]: marked }) };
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

export const markReminder = (paths, { id, label }, day) =>
  saveReminderMark(
    { path: `${paths.reminders}/opened`, body: { unitIds: [id] }, day, about: { label } },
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
