import { unitSchema } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { withOpeningReason } from '../../../entities/building/opening-reason';
import { EditFooter } from '../../../entities/change/EditFooter';
import { useEditForm } from '../../../entities/change/hooks';
import { UnitFields, unitValues } from '../../../entities/unit/UnitFields';
import { useFormat } from '../../../shared/i18n';
import { Button, Card, Page, confirm } from '../../../shared/ui';
import { changeUnit } from './api';

export function UnitForm({ unit, entry }) {
  const { t } = useFormat();
  const paths = usePaths();
  const form = useEditForm(unitSchema, { ...unitValues(unit), archived: unit.archived }, entry);

  const saveWith = (more) =>
    form.saveEdit(async (changes, entryId) => {
      const edit = await withOpeningReason(t, changes);
      return Boolean(edit) && changeUnit(paths, unit, edit, entryId);
    }, more);

  async function archive() {
    const question = {
      title: t('units.archive'),
      message: t('units.archiveMessage'),
      action: t('units.archive'),
      danger: true,
    };
    if (await confirm(question)) await saveWith({ archived: true })();
  }

  return (
    <>
      <Page still>
        <Card>
          <UnitFields form={form} openedOn={useBuilding().openedOn} />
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
      <EditFooter form={form} onPress={saveWith(pick(entry?.body ?? {}, ['archived']))} />
    </>
  );
}
