import { useState } from 'react';
import { PaymentBook } from '../features/payments/find-payment/PaymentBook';
import { useFormat } from '../shared/i18n';
import { Screen, SearchBox } from '../shared/ui';

export function PaymentBookScreen({ navigation }) {
  const { t } = useFormat();
  const [number, setNumber] = useState('');
  const scan = {
    icon: 'qrcode-scan',
    label: t('receipts.check'),
    onPress: () => navigation.navigate('CheckReceipt'),
  };
  return (
    <Screen
      title={t('payments.book')}
      actions={[scan]}
      below={
        <SearchBox
          label={t('receipts.number')}
          maxLength={40}
          value={number}
          onChange={setNumber}
        />
      }
    >
      <PaymentBook number={number} onClear={() => setNumber('')} />
    </Screen>
  );
}
