import { useFormat } from '../i18n';
import { Button } from './Button';
import { confirmDiscard } from './prompt';
import { Sheet } from './Sheet';

/** A sheet around a form. It closes once `onSave` is done, and asks before dropping typed text. */
export function FormSheet({ form, action, writes, onSave, onClose, ...props }) {
  const { t } = useFormat();
  const save = form.submit(async (values) => {
    if ((await onSave(values)) !== false) onClose();
  });
  async function leave() {
    if (!form.dirty || (await confirmDiscard(t))) onClose();
  }
  return (
    <Sheet
      onClose={leave}
      footer={<Button writes={writes} title={action ?? t('common.save')} onPress={save} />}
      {...props}
    />
  );
}
