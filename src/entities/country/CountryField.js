import { COUNTRIES } from '@sullam/ledger';
import { useFormat } from '../../shared/i18n';
import { SelectField } from '../../shared/ui';

const ARAB_LEAGUE = 'EG SA AE KW QA BH OM JO LB SY IQ PS YE SD LY TN DZ MA MR DJ SO KM'.split(' ');
const NEAREST_FIRST = [...new Set([...ARAB_LEAGUE, ...COUNTRIES])];

export function CountryField(props) {
  const { t } = useFormat();
  return (
    <SelectField
      label={t('common.country')}
      values={NEAREST_FIRST}
      describe={(country) => ({ title: t(`names.country.${country}`) })}
      {...props}
    />
  );
}
