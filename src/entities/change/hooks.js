import { pick } from 'es-toolkit';
import { useState } from 'react';
import { discardEntry } from '../../shared/outbox';
import { conflictsOf, editOf, theirValues } from '../../shared/outbox/edits';
import { useKeptState } from '../../shared/session/kept-state';
import { useFinish, useLedgerForm } from '../../shared/ui';

/**
 * The one way to edit. `shown` is the thing's editable fields as the user sees them, and `entry`
 * an unsent edit of it that was reopened. `form.saveEdit(send, more)` is the Save action: it calls
 * `send(edit, entryId)` and goes back, unless that gives false. `more` are values held outside the form.
 * `suggested` are values that the form starts with, and the thing does not have yet.
 */
export function useEditForm(schema, shown, entry, suggested) {
  const goBack = useFinish();
  const [opened] = useState(shown);
  const [conflicts, setConflicts] = useState(entry ? conflictsOf(entry) : undefined);
  const [changedBy, setChangedBy] = useState(entry?.refusal?.details?.by);
  const [saw, setSaw] = useKeptState('seen', {
    ...opened,
    ...entry?.body.seen,
    ...theirValues(conflicts),
  });
  const form = useLedgerForm(schema, {
    ...opened,
    ...suggested,
    ...pick(entry?.body ?? {}, Object.keys(opened)),
    // An edit's schema may require it. It is filled in on saving.
    seen: {},
  });

  async function sendEdit(send, edit, finish) {
    try {
      if ((await send(edit, entry?.id)) !== false) finish();
    } catch (failure) {
      if (failure.code !== 'edit_conflict') throw failure;
      setConflicts(failure.details.conflicts);
      setChangedBy(failure.details.by);
      // Once both versions have been shown, saving again replaces theirs knowingly.
      setSaw({ ...saw, ...theirValues(failure.details.conflicts) });
    }
  }

  return {
    ...form,
    conflicts,
    changedBy,
    saveEdit: (send, more, finish = goBack) =>
      form.submit(async ({ seen, ...values }) => {
        const edit = editOf(saw, { ...values, ...more });
        if (edit) return sendEdit(send, edit, finish);
        if (entry) await discardEntry(entry);
        return finish();
      }),
    takeTheirs() {
      for (const [name, value] of Object.entries(theirValues(conflicts)))
        form.setValue(name, value);
      setConflicts(undefined);
    },
  };
}
