import { LIMITS } from '@sullam/ledger';
import { useFormat } from '../../shared/i18n';
import { TextField } from '../../shared/ui';

export const PhoneField = (props) => (
  <TextField
    label={useFormat().t('units.column.phone')}
    inputMode="tel"
    latin
    maxLength={LIMITS.name}
    {...props}
  />
);
