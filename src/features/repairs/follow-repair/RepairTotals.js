import { View } from 'react-native';
import { useFormat } from '../../../shared/i18n';
import { radius, themed, useColors } from '../../../shared/theme';
import { Caption, Card, Money, Row, Stack } from '../../../shared/ui';
import { partsOf, reductionsOf } from './wording';

export function RepairTotals({ repair }) {
  const f = useFormat();
  const styles = useStyles();
  const { tones } = useColors();
  const { total, expected, collected, spent, inHand } = repair;
  const parts = partsOf(f, repair);
  if (total === null && parts.length === 0) return null;

  const paint = (tone) => ({ backgroundColor: tones[tone].solid });
  const band = (amount, tone) => (
    <View
      style={[
        paint(tone),
        { width: `${(100 * Math.max(0, amount)) / Math.max(expected, spent, 1)}%` },
      ]}
    />
  );
  return (
    <Card gap="sm">
      {total !== null && (
        <Row spread wrap align="flex-end">
          {collected !== null && (
            <Stack gap="none">
              <Caption>{f.t('dues.collected')}</Caption>
              <Money bare variant="display" value={collected} />
            </Stack>
          )}
          <Stack gap="none" align={collected === null ? 'flex-start' : 'flex-end'}>
            <Caption>{f.t('repairs.agreed')}</Caption>
            <Money variant="title" value={total} />
          </Stack>
        </Row>
      )}
      {collected !== null && (
        <Row aria-hidden gap="none" align="stretch" style={styles.bar}>
          {band(Math.min(spent, collected), 'orange')}
          {band(-inHand, 'red')}
          {band(collected - spent, 'green')}
        </Row>
      )}
      <Row spread wrap>
        {parts.map(({ name, amount, tone }) => (
          <Stack key={name} gap="none">
            <Row gap="xs">
              <View style={[styles.dot, tone !== 'grey' && paint(tone)]} />
              <Caption>{name}</Caption>
            </Row>
            <Money bare value={amount} />
          </Stack>
        ))}
      </Row>
      {reductionsOf(f, repair).map(({ name, amount }) => (
        <Caption key={name}>{`${name}: ${f.money(amount)}`}</Caption>
      ))}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  bar: { height: 8, borderRadius: radius.round, backgroundColor: colors.track, overflow: 'hidden' },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.outline },
}));
