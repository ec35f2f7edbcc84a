import { useNavigation } from '@react-navigation/native';
import { useBilling } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';
import { Tile, Tiles } from '../../../shared/ui';

export function AdminTiles() {
  const { t, monthName } = useFormat();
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
        writes
        tone="blue"
        icon="calendar-plus"
        title={t('dues.ofMonth', { month: monthName(next) })}
        caption={t('home.readyToGenerate')}
        onPress={() => navigate('Dues')}
      />
    </Tiles>
  );
}
