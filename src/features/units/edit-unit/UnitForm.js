import { unitSchema } from '@sullam/ledger';
import { pick } from 'es-toolkit';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { withOpeningReason } from '../../../entities/building/opening-reason';
import { UnitFields, unitValues } from '../../../entities/unit/UnitFields';
import { useFormat } from '../../../shared/i18n';
import { Button, Card, Footer, Page, confirm, useFinish, useLedgerForm } from '../../../shared/ui';
import { changeUnit } from './api';

export function UnitForm({ unit, refused }) {
  const { t } = useFormat();
  const paths = usePaths();
  const finish = useFinish();
  const form = useLedgerForm(unitSchema, () => unitValues(unit), refused?.body);

  const saveWith = (more) =>
    form.submit(async (values) => {
      const changes = await withOpeningReason(t, { ...form.changed(values), ...more });
      if (!changes) return;
      await changeUnit(paths, unit, changes, refused?.id);
      finish();
    });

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
      <Footer dirty={form.dirty}>
        <Button
          writes
          title={t('common.save')}
          onPress={saveWith(pick(refused?.body ?? {}, ['archived']))}
        />
      </Footer>
    </>
  );
}
