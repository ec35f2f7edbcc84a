import { useFormat } from '../../shared/i18n';
import { theirValues } from '../../shared/outbox/edits';
import { Button, Columns, Footer, FormSheet } from '../../shared/ui';
import { BothVersions } from './BothVersions';

/** Save, and after a clash both versions to choose from. `onTheirs` is for values held outside the form. */
export function EditActions({ form, above, onTheirs, children, ...save }) {
  const { t } = useFormat();
  const { conflicts } = form;
  const title = conflicts ? t('outbox.saveMine') : (save.title ?? t('common.save'));
  function keepTheirs() {
    onTheirs?.(theirValues(conflicts));
    form.takeTheirs();
  }
  return (
    <>
      {conflicts && <BothVersions conflicts={conflicts} by={form.changedBy} />}
      {above}
      <Columns least={120} gap="sm">
        <Button writes {...save} title={title} />
        {conflicts ? (
          <Button look="outline" title={t('outbox.keepTheirs')} onPress={keepTheirs} />
        ) : (
          children
        )}
      </Columns>
    </>
  );
}

/** The foot of a screen's `useEditForm`. */
export function EditFooter(props) {
  return (
    <Footer dirty={props.form.dirty}>
      <EditActions {...props} />
    </Footer>
  );
}

/** A sheet around a `useEditForm`. `onSave` gets the edit. */
export function EditSheet({ onSave, ...props }) {
  const { form, onClose } = props;
  const save = form.saveEdit((edit) => onSave(edit), null, onClose);
  return <FormSheet {...props} footer={<EditActions form={form} onPress={save} />} />;
}
