import { useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../shared/i18n';
import { radius, themed, useColors } from '../../../shared/theme';
import { Card, Chip, Row, Stepper, Text } from '../../../shared/ui';
import { SERIES } from './terms';

const TALLEST = 96;

/** Money in against money out for each month, with one month's figures written out. */
export function YearChart({ report: { byMonth, asOf } }) {
  const styles = useStyles();
  const f = useFormat();
  const { tones } = useColors();
  const [shown, setShown] = useState(Number(asOf.slice(5, 7)) - 1);
  const largest = Math.max(1, ...byMonth.flatMap((month) => SERIES.map(({ of }) => of(month))));
  return (
    <Card title={f.t('reports.byMonth')} gap="xs">
      <Row aria-hidden gap="none">
        {byMonth.map((month, index) => (
          <View key={month.period} style={[styles.month, index === shown && styles.shown]}>
            <View style={styles.bars}>
              {SERIES.map(({ name, tone, of }) => (
                <View
                  key={name}
                  style={[
                    styles.bar,
                    { height: (TALLEST * of(month)) / largest, backgroundColor: tones[tone].solid },
                  ]}
                />
              ))}
            </View>
            <Text variant="small" tone="grey" align="center" maxFontSizeMultiplier={1.2}>
              {f.digits(index + 1)}
            </Text>
          </View>
        ))}
      </Row>
      <Stepper
        title={f.monthName(byMonth[shown].period)}
        atStart={shown === 0}
        atEnd={shown === 11}
        onStep={(step) => setShown(shown + step)}
      />
      <Row wrap style={styles.key}>
        {SERIES.map(({ name, tone, of }) => (
          <Chip
            key={name}
            tone={tone}
            title={`${f.t(`reports.${name}`)} ${f.money(of(byMonth[shown]))}`}
          />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themed((colors) => ({
  month: { flex: 1, paddingTop: 6, borderRadius: radius.xs },
  shown: { backgroundColor: colors.tint },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    height: TALLEST,
    borderBottomWidth: 1,
    borderColor: colors.outline,
  },
  bar: { width: '30%', borderTopStartRadius: 3, borderTopEndRadius: 3 },
  key: { justifyContent: 'center' },
}));
