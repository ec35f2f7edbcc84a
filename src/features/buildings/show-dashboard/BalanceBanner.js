import { useNavigation } from '@react-navigation/native';
import { captionOf } from '../../../entities/unit/status';
import { useFormat } from '../../../shared/i18n';
import { Button, Columns, Money, Row, Tap, Text, WaitingChip } from '../../../shared/ui';

const SIDES = { '-1': 'youOwe', 0: 'youOweNothing', 1: 'yourCredit' };

/** One's own balance, for each unit apart: a debt is never set against another unit's credit. */
export function BalanceBanner({ units }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  if (units.length === 0) return <Text tone="onBanner">{f.t('units.noneLinked')}</Text>;
  return (
    <>
      <Columns least={150}>
        {units.map((unit) => (
          <Tap key={unit.id} onPress={() => navigate('Unit', { unitId: unit.id })}>
            <Text variant="caption" tone="onBannerMuted">
              {f.facts(f.unit(unit.label), f.t(`home.side.${SIDES[Math.sign(unit.balance)]}`))}
            </Text>
            <Money value={Math.abs(unit.balance)} variant="display" tone="onBanner" />
            <Text variant="caption" tone="onBanner">
              {captionOf(f, unit)}
            </Text>
            {unit.waitingAmount > 0 && (
              <Row>
                <WaitingChip amount={unit.waitingAmount} />
              </Row>
            )}
          </Tap>
        ))}
      </Columns>
      <Button
        writes
        look="onBanner"
        icon="camera-outline"
        title={f.t('payments.iHavePaid')}
        onPress={() => navigate('RecordPayment')}
      />
    </>
  );
}
