import { sumOf } from '@sullam/ledger';
import { View } from 'react-native';
import { useFormat } from '../../../shared/i18n';
import { radius, space, themed, useColors } from '../../../shared/theme';
import { Card, Choices, Columns, Money, Tap, Text } from '../../../shared/ui';

const TONES = ['blue', 'orange', 'pink', 'red'];
const TALLEST = 56;
const ORDERS = ['amount', 'age'];

/** Arrears in four bands of age. Choosing a band lists only the units with debt of that age. */
export function ArrearsByAge({ units, age, onAge, order, onOrder }) {
  const styles = useStyles();
  const { t } = useFormat();
  const { tones } = useColors();
  const totals = TONES.map((_, band) => sumOf(units, (unit) => unit.ages[band]));
  const largest = Math.max(1, ...totals);
  return (
    <Card title={t('units.byAge')} gap="xs">
      <Columns least={largest > 1e8 ? '40%' : '20%'} gap="xxs">
        {totals.map((total, band) => (
          <Tap
            key={band}
            role="checkbox"
            aria-checked={band === age}
            onPress={() => onAge(band === age ? null : band)}
            style={[styles.band, band === age && styles.chosen]}
          >
            <Text variant="small" align="center" tone="grey">
              {t(`units.age.${band}`)}
            </Text>
            <View
              style={[
                styles.bar,
                {
                  height: 3 + (TALLEST * total) / largest,
                  backgroundColor: tones[TONES[band]].solid,
                },
              ]}
            />
            <Money bare value={total} variant="label" align="center" />
          </Tap>
        ))}
      </Columns>
      <Choices
        options={ORDERS.map((value) => ({ value, title: t(`units.order.${value}`) }))}
        value={order}
        onChange={onOrder}
      />
    </Card>
  );
}

const useStyles = themed((colors) => ({
  band: {
    flexGrow: 1,
    flexDirection: 'column-reverse',
    justifyContent: 'flex-start',
    gap: 4,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  chosen: { backgroundColor: colors.tint },
  bar: { marginHorizontal: space.md, borderRadius: radius.xs },
}));
