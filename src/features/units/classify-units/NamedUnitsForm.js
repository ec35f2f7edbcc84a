import { pick } from 'es-toolkit';
import { useState } from 'react';
import { usePaths } from '../../../entities/building/hooks';
import { EditFooter } from '../../../entities/change/EditFooter';
import { useEditForm } from '../../../entities/change/hooks';
import { UnitChecklist } from '../../../entities/unit/UnitChecklist';
import { newId } from '../../../shared/api/new-id';
import { useFormat } from '../../../shared/i18n';
import { Bound, Button, Card, TextField, confirm, useFinish } from '../../../shared/ui';

/**
 * A name for some units: a new one, or the `saved` one. `kind` says what it is, and `moreFields(form)`
 * draws what else it has.
 */
export function NamedUnitsForm({ kind, saved, entry, units, captionOf, moreFields }) {
  const { t } = useFormat();
  const paths = usePaths();
  const finish = useFinish();
  const { blank, words } = kind;
  const [id] = useState(entry?.id ?? newId);
  const form = useEditForm(kind.schema, pick(saved ?? blank, Object.keys(blank)), entry);
  const save = saved
    ? form.saveEdit((edit, entryId) => kind.change(paths, saved, edit, entryId))
    : form.submit((values) => kind.add(paths, { ...values, id }).then(finish));

  async function remove() {
    const question = { title: t(words.remove), message: t(words.effect), action: t(words.remove) };
    if (await confirm({ ...question, danger: true })) await kind.remove(paths, saved).then(finish);
  }

  const above = (
    <Card>
      <Bound
        form={form}
        name="name"
        as={TextField}
        label={t(words.name)}
        placeholder={t(words.example)}
      />
      {moreFields(form)}
    </Card>
  );
  return (
    <>
      <Bound
        form={form}
        name="unitIds"
        as={UnitChecklist}
        units={units}
        above={above}
        captionOf={captionOf}
      />
      <EditFooter form={form} onPress={save}>
        {saved && <Button writes look="danger" title={t(words.remove)} onPress={remove} />}
      </EditFooter>
    </>
  );
}
