import { useFormat } from '../../shared/i18n';
import { Button, Columns, Footer } from '../../shared/ui';
import { BothVersions } from './BothVersions';

/** The foot of a `useEditForm`: Save, and after a clash both versions to choose from. */
export function EditFooter({ form, above, children, ...save }) {
  const { t } = useFormat();
  const { conflicts } = form;
  const title = conflicts ? t('outbox.saveMine') : (save.title ?? t('common.save'));
  return (
    <Footer dirty={form.dirty}>
      {conflicts && <BothVersions conflicts={conflicts} />}
      {above}
      <Columns least={120} gap="sm">
        <Button writes {...save} title={title} />
        {conflicts ? (
          <Button look="outline" title={t('outbox.keepTheirs')} onPress={form.takeTheirs} />
        ) : (
          children
        )}
      </Columns>
    </Footer>
  );
}
