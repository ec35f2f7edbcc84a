import { useNavigation } from '@react-navigation/native';
import { useFormat } from '../../../shared/i18n';
import { Tile, Tiles } from '../../../shared/ui';

export function AdminTiles() {
  const { t } = useFormat();
  const { navigate } = useNavigation();
  return (
    <Tiles>
      <Tile
        writes
        tone="green"
        icon="cash-plus"
        title={t('payments.record')}
        onPress={() => navigate('RecordPayment')}
      />
      <Tile
        writes
        tone="purple"
        icon="receipt-text-plus-outline"
        title={t('expenses.new')}
        onPress={() => navigate('RecordExpense')}
      />
    </Tiles>
  );
}
