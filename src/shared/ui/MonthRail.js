import { FIRST_DAY, LAST_DAY, addMonths, periodOf } from '@sullam/ledger';
import { useFormat } from '../i18n';
import { radius, space, themed } from '../theme';
import { Row } from './layout';
import { Tap } from './Tap';
import { Text } from './Text';

const SHOWN = [-3, -2, -1, 0];

/**
 * Four months around the chosen one. Choosing an outer one brings its neighbours in.
 * `shift(period, steps)` gives a neighbour, where they are more than a month apart.
 */
export function MonthRail({
  value,
  onChange,
  max = periodOf(LAST_DAY),
  noteOf,
  shift = addMonths,
}) {
  const styles = useStyles();
  const f = useFormat();
  const last = value < max ? shift(value, 1) : value;
  const periods = SHOWN.map((offset) => shift(last, offset)).filter(
    (period) => period >= periodOf(FIRST_DAY),
  );
  return (
    <Row role="radiogroup" aria-label={f.t('common.month')} gap="xs" align="stretch">
      {periods.map((period) => {
        const chosen = period === value;
        return (
          <Tap
            key={period}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(period)}
            style={[styles.month, chosen && styles.chosen]}
          >
            <Text variant="label" align="center" lines={1} tone={chosen ? 'blue' : 'text'}>
              {f.shortMonth(period)}
            </Text>
            <Text variant="small" align="center" tone={chosen ? 'blue' : 'muted'}>
              {noteOf?.(period) || f.digits(period.slice(0, 4))}
            </Text>
          </Tap>
        );
      })}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  month: {
    flex: 1,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
}));
