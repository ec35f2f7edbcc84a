import { useNavigation } from '@react-navigation/native';
import { useBilling, useBuilding } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { Tile, Tiles } from '../../../shared/ui';

export function AdminTiles() {
  const { t, cycleName } = useFormat();
  const { navigate } = useNavigation();
  const { next } = useBilling();
  return (
    <Tiles>
      <Tile
        writes
        tone="green"
        icon="cash-plus"
        title={t('payments.record')}
        caption={t('home.cashOrTransfer')}
        onPress={() => navigate('RecordPayment')}
      />
      <Tile
        tone="orange"
        icon="clock-check-outline"
        title={t('payments.review')}
        caption={t('payments.toReview', { count: useBuilding().pendingCount })}
        onPress={() => navigate('PaymentReview')}
      />
      <Tile
        writes
        tone="blue"
        icon="calendar-plus"
        title={t('dues.ofMonth', { month: cycleName(next) })}
        caption={t('home.readyToGenerate')}
        onPress={() => navigate('Dues')}
      />
      <Tile
        writes
        tone="purple"
        icon="receipt-text-plus-outline"
        title={t('expenses.new')}
        caption={t('home.withPhoto')}
        onPress={() => navigate('RecordExpense')}
      />
    </Tiles>
  );
}
