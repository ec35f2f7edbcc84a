import { useNavigation } from '@react-navigation/native';
import { Circle, Polyline, Svg } from 'react-native-svg';
import { useFormat } from '../../../shared/i18n';
import { useColors } from '../../../shared/theme';
import { Tap, Text } from '../../../shared/ui';

const [WIDTH, HEIGHT, DOT] = [108, 42, 4];

/** The fund at each month's end, as a line that runs the way the reader reads. */
export function FundTrend({ months }) {
  const f = useFormat();
  const { navigate } = useNavigation();
  const { onBanner, onBannerMuted } = useColors();
  const balances = months.map(({ balance }) => balance);
  const [least, most] = [Math.min(...balances), Math.max(...balances)];
  if (least === most) return null;

  const points = balances.map((balance, index) => {
    const along = DOT + ((WIDTH - 2 * DOT) * index) / (months.length - 1);
    const down = DOT + ((HEIGHT - 2 * DOT) * (most - balance)) / (most - least);
    return [f.direction === 'rtl' ? WIDTH - along : along, down];
  });
  const [cx, cy] = points.at(-1);
  const month = f.monthName(months[0].period);
  return (
    <Tap
      label={f.t('home.trendLabel', { month, amount: f.money(balances[0]) })}
      onPress={() => navigate('Reports')}
    >
      <Svg aria-hidden width={WIDTH} height={HEIGHT}>
        <Polyline
          points={points.join(' ')}
          fill="none"
          stroke={onBannerMuted}
          strokeOpacity={0.75}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={cx} cy={cy} r={DOT} fill={onBanner} />
      </Svg>
      <Text variant="small" tone="onBannerMuted" align="center">
        {f.t('home.trend', { month })}
      </Text>
    </Tap>
  );
}
