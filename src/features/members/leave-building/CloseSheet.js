import { closeBuildingSchema } from '@sullam/ledger';
import { exportLedger } from '../../../entities/building/export-ledger';
import { useBuilding, usePaths } from '../../../entities/building/hooks';
import { sendNow } from '../../../entities/building/send-now';
import { useFormat } from '../../../shared/i18n';
import { Bound, Button, FormSheet, Notice, TextField, useLedgerForm } from '../../../shared/ui';

export function CloseSheet({ onClose }) {
  const f = useFormat();
  const { t } = f;
  const building = useBuilding();
  const paths = usePaths();
  const form = useLedgerForm(closeBuildingSchema, { name: '' });
  return (
    <FormSheet
      title={t('building.close')}
      action={t('building.close')}
      form={form}
      onSave={(body) => sendNow(building, 'post', paths.close, body)}
      onClose={onClose}
    >
      <Notice tone="orange">{t('account.willClose')}</Notice>
      <Button
        look="tinted"
        icon="table-large"
        title={t('account.exportFirst')}
        onPress={() => exportLedger(f, building)}
      />
      <Bound
        form={form}
        name="name"
        as={TextField}
        label={t('account.typeName')}
        hint={f.text(building.name)}
      />
    </FormSheet>
  );
}
