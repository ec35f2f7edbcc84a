import { profileSchema } from '@sullam/ledger';
import { changeProfile } from '../../../entities/user/hooks';
import { useFormat } from '../../../shared/i18n';
import { useUser } from '../../../shared/session';
import { Bound, Button, FormSheet, TextField, useLedgerForm } from '../../../shared/ui';

function useNameField() {
  const { t } = useFormat();
  const form = useLedgerForm(profileSchema, { displayName: useUser()?.displayName });
  return {
    form,
    field: (
      <Bound
        form={form}
        name="displayName"
        as={TextField}
        label={t('signIn.yourName')}
        autoComplete="name"
        autoFocus
      />
    ),
  };
}

export function NameForm() {
  const { form, field } = useNameField();
  return (
    <>
      {field}
      <Button title={useFormat().t('common.continue')} onPress={form.submit(changeProfile)} />
    </>
  );
}

export function NameSheet({ onClose }) {
  const { form, field } = useNameField();
  return (
    <FormSheet
      title={useFormat().t('preferences.changeName')}
      form={form}
      onSave={changeProfile}
      onClose={onClose}
    >
      {field}
    </FormSheet>
  );
}
