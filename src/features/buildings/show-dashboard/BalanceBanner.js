import { useNavigation } from '@react-navigation/native';
import { sumOf } from '@sullam/ledger';
import { captionOf, ownBalanceOf } from '../../../entities/unit/status';
import { useFormat } from '../../../shared/i18n';
import { Button, Columns, Money, Row, Stack, Tap, Text, WaitingChip } from '../../../shared/ui';
import { useLaunchFigures } from './launch-figures';

const SIDES = { '-1': 'youOwe', 0: 'youOweNothing', 1: 'yourCredit' };

const sideOf = (unit) =>
  ownBalanceOf(unit) === 0 && unit.caption?.kind === 'dueOn'
    ? 'notLate'
    : SIDES[Math.sign(ownBalanceOf(unit))];

/** One's own balance, for each unit apart: a debt is never set against another unit's credit. */
export function BalanceBanner({ units }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const titleOf = (unit) => f.facts(f.unit(unit.label), f.t(`home.side.${sideOf(unit)}`));
  useLaunchFigures(units.map((unit) => [titleOf(unit), Math.abs(ownBalanceOf(unit))]));
  if (units.length === 0) return <Text tone="onBanner">{f.t('units.noneLinked')}</Text>;
  const owing = units.filter((unit) => ownBalanceOf(unit) < 0);
  const owesSeveral = owing.length > 1;
  const paysSeveral =
    units.filter(({ toPay, pending, waitingAmount = 0 }) => toPay > pending + waitingAmount)
      .length > 1;
  return (
    <>
      {owesSeveral && (
        <Stack gap="none">
          <Text variant="caption" tone="onBannerMuted">
            {f.t('payments.allUnitsOwe')}
          </Text>
          <Money value={-sumOf(owing, ownBalanceOf)} variant="display" tone="onBanner" />
        </Stack>
      )}
      <Columns least={owesSeveral ? 130 : 150}>
        {units.map((unit) => (
          <Tap key={unit.id} onPress={() => navigate('Unit', { unitId: unit.id })}>
            <Text variant="caption" tone="onBannerMuted">
              {titleOf(unit)}
            </Text>
            <Money
              value={Math.abs(ownBalanceOf(unit))}
              variant={owesSeveral ? 'title' : 'display'}
              tone="onBanner"
            />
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
        onPress={() => navigate('RecordPayment', paysSeveral ? { several: true } : undefined)}
      />
    </>
  );
}
