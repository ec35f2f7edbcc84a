import { useFormat } from '../i18n';
import { Button } from './Button';
import { askingToClose } from './prompt';
import { Sheet } from './Sheet';

/** A sheet around a form. It closes once `onSave` is done, and asks before dropping typed text. */
export function FormSheet({ form, action, writes, onSave, onClose, ...props }) {
  const { t } = useFormat();
  const save = form.submit(async (values) => {
    if ((await onSave(values)) !== false) onClose();
  });
  return (
    <Sheet
      onClose={askingToClose(t, form.dirty, onClose)}
      footer={<Button writes={writes} title={action ?? t('common.save')} onPress={save} />}
      {...props}
    />
  );
}
