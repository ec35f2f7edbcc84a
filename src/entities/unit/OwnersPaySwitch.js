import { useFormat } from '../../shared/i18n';
import { SwitchLine } from '../../shared/ui';
import { useUnits } from './hooks';

/** Whether a charge falls on owners, and not on their tenants. A building with no tenant is not asked. */
export function OwnersPaySwitch({ value, onChange }) {
  const { t } = useFormat();
  const hasTenant = useUnits().data?.some(({ tenants }) => tenants?.length > 0);
  if (!hasTenant && !value) return null;
  return (
    <SwitchLine
      title={t('activity.field.ownersPay')}
      caption={t('split.ownersPayHint')}
      value={Boolean(value)}
      onChange={onChange}
    />
  );
}
