import { firstDayOf } from '@sullam/ledger';
import { View } from 'react-native';
import { useFormat } from '../../../shared/i18n';
import { radius, themed, useColors } from '../../../shared/theme';
import { Row, Text } from '../../../shared/ui';
import { SERIES, monthsInBooks } from './terms';

const TALLEST = 92;

/** Money in against money out for each month of a year's `report`. The `chosen` month stands out. */
export function YearChart({ report, chosen }) {
  const styles = useStyles();
  const f = useFormat();
  const { tones } = useColors();
  const { byMonth } = report;
  const largest = Math.max(1, ...byMonth.flatMap((month) => SERIES.map(({ of }) => of(month))));
  const inBooks = monthsInBooks(report);
  const inWords = (month) =>
    f.facts(
      f.monthName(month.period),
      ...SERIES.map(({ name, of }) => `${f.t(`reports.${name}`)} ${f.amount(of(month))}`),
    );
  const barsOf = (month) =>
    SERIES.map(({ name, tone, of }) => {
      const height = of(month) && Math.max(2, (TALLEST * of(month)) / largest);
      return (
        <View key={name} style={[styles.bar, { height, backgroundColor: tones[tone].solid }]} />
      );
    });
  return (
    <Row accessible role="img" aria-label={inBooks.map(inWords).join('. ')} gap="none">
      {byMonth.map((month) => (
        <View key={month.period} style={[styles.month, month.period === chosen && styles.chosen]}>
          <View style={[styles.bars, inBooks.includes(month) && styles.inBooks]}>
            {barsOf(month)}
          </View>
          <Text variant="small" tone="grey" align="center" maxFontSizeMultiplier={1.2}>
            {f.date(firstDayOf(month.period), f.language === 'ar' ? 'L' : 'LLLLL')}
          </Text>
        </View>
      ))}
    </Row>
  );
}

/** The chart's colours, with the period's two totals. */
export function ChartKey({ report }) {
  const styles = useStyles();
  const f = useFormat();
  const { tones } = useColors();
  return (
    <Row wrap gap="none" style={styles.key}>
      {SERIES.map(({ name, tone, of }) => (
        <Row key={name} gap="xs">
          <View style={[styles.swatch, { backgroundColor: tones[tone].solid }]} />
          <Text variant="caption" tone="muted">
            {f.t(`reports.${name}`)}
          </Text>
          <Text variant="label">{f.amount(of(report))}</Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  month: { flex: 1, paddingTop: 6, borderRadius: radius.xs },
  chosen: { backgroundColor: colors.tint },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: 2,
    height: TALLEST + 1,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  inBooks: { borderColor: colors.outline },
  bar: { width: '34%', borderTopStartRadius: 3, borderTopEndRadius: 3 },
  key: { justifyContent: 'center', columnGap: 20 },
  swatch: { width: 12, height: 6, borderRadius: 2 },
}));
