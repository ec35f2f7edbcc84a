import { pick } from 'es-toolkit';
import { useState } from 'react';
import { useViewer } from '../entities/building/hooks';
import { BookFilters } from '../features/payments/find-payment/BookFilters';
import { PaymentBook } from '../features/payments/find-payment/PaymentBook';
import { useFormat } from '../shared/i18n';
import { Screen, SearchBox } from '../shared/ui';

const NO_FILTERS = { period: undefined, unitId: undefined, method: undefined, covers: undefined };

export function PaymentBookScreen({ navigation, route }) {
  const { t } = useFormat();
  const [search, setSearch] = useState('');
  const filters = pick(route.params ?? {}, Object.keys(NO_FILTERS));
  const onClear = () => {
    setSearch('');
    navigation.setParams(NO_FILTERS);
  };
  const scan = {
    icon: 'qrcode-scan',
    label: t('receipts.check'),
    onPress: () => navigation.navigate('CheckReceipt'),
  };
  const passOn = useViewer().can('keepBooks') && {
    icon: 'whatsapp',
    label: t('sending.receipts'),
    onPress: () => navigation.navigate('ReceiptQueue'),
  };
  return (
    <Screen
      title={t('payments.book')}
      actions={[passOn, scan]}
      below={
        <>
          <SearchBox
            label={t('payments.search')}
            maxLength={80}
            value={search}
            onChange={setSearch}
          />
          <BookFilters filters={filters} onFilter={navigation.setParams} />
        </>
      }
    >
      <PaymentBook search={search} filters={filters} onClear={onClear} />
    </Screen>
  );
}
