import { unitSchema } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { withOpeningReason } from '../../../entities/building/opening-reason';
import { EditFooter } from '../../../entities/change/EditFooter';
import { useEditForm } from '../../../entities/change/hooks';
import { UnitFields, unitValues } from '../../../entities/unit/UnitFields';
import { useFormat } from '../../../shared/i18n';
import { Bound, Button, Card, Page, useSheet } from '../../../shared/ui';
import { changeUnit } from './api';
import { ArchiveSheet } from './ArchiveSheet';
import { TypeField } from './TypeField';

export function UnitForm({ unit, entry }) {
  const { t } = useFormat();
  const paths = usePaths();
  const [sheet, show] = useSheet();
  const { archived, typeId = null } = unit;
  const form = useEditForm(unitSchema, { ...unitValues(unit), archived, typeId }, entry);

  const saveWith = (more) =>
    form.saveEdit(async (changes, entryId) => {
      const edit = await withOpeningReason(t, changes);
      return Boolean(edit) && changeUnit(paths, unit, edit, entryId);
    }, more);

  const archive = () => show(ArchiveSheet, { unit, onArchive: (how) => saveWith(how)() });

  return (
    <>
      <Page still>
        <Card>
          <UnitFields form={form} openedOn={useBuilding().openedOn} />
          <Bound form={form} name="typeId" as={TypeField} unitId={unit.id} />
        </Card>
        {unit.archived ? (
          <Button
            writes
            look="tinted"
            icon="archive-arrow-up-outline"
            title={t('units.restore')}
            onPress={saveWith({ archived: false })}
          />
        ) : (
          <Button
            writes
            look="danger"
            icon="archive-outline"
            title={t('units.archive')}
            onPress={archive}
          />
        )}
      </Page>
      <EditFooter
        form={form}
        onPress={saveWith(pick(entry?.body ?? {}, ['archived', 'voidAhead']))}
      />
      {sheet}
    </>
  );
}
