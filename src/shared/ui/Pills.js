import { ScrollView, View } from 'react-native';
import { radius, space, themed } from '../theme';
import { Labelled } from './Field';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const INK = { choice: 'text', chosen: 'blue', filter: 'text', filtering: 'onPrimary' };

export function Pill({ title, icon, look = 'choice', ...props }) {
  const styles = useStyles();
  return (
    <Tap {...props} style={styles.target}>
      <View style={[styles.pill, styles[look]]}>
        {icon && <Icon name={icon} size={17} tone={INK[look]} />}
        <Text variant="label" weight={look === 'choice' ? 'regular' : 'semibold'} tone={INK[look]}>
          {title}
        </Text>
      </View>
    </Tap>
  );
}

const pillsOf = ({ options, value, onChange }, [off, on]) =>
  options.map(({ value: own, ...option }) => (
    <Pill
      key={own}
      {...option}
      role="radio"
      aria-checked={own === value}
      look={own === value ? on : off}
      onPress={() => onChange(own)}
    />
  ));

export const PillRow = (props) => <View {...props} style={useStyles().row} />;

/** Tinted pills, to choose one of `options`: `{ value, title, icon? }`. */
export function Choices({ label, error, hint, ...props }) {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <PillRow role="radiogroup" aria-label={label}>
        {pillsOf(props, ['choice', 'chosen'])}
      </PillRow>
    </Labelled>
  );
}

/** Solid pills in a sliding row, to filter a list. */
export function Filters(props) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.slider}
      contentContainerStyle={styles.slide}
    >
      {pillsOf(props, ['filter', 'filtering'])}
    </ScrollView>
  );
}

/** Two or three views of one screen. */
export function Segments({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.segments}>
      {options.map(({ value: own, title }) => (
        <Tap
          key={own}
          role="tab"
          aria-selected={own === value}
          onPress={() => onChange(own)}
          style={[styles.segment, own === value && styles.shown]}
        >
          <Text variant="label" align="center" tone={own === value ? 'primary' : 'grey'}>
            {title}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  target: { maxWidth: '100%', paddingVertical: 4 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: 10,
    borderRadius: 18,
    borderWidth: 1,
  },
  choice: { borderColor: colors.outline, backgroundColor: colors.card },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
  filter: { borderColor: colors.track, backgroundColor: colors.track },
  filtering: { borderColor: colors.primary, backgroundColor: colors.primary },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  slider: { flexGrow: 0, marginHorizontal: -space.lg },
  slide: { gap: space.xs, paddingHorizontal: space.lg },
  segments: {
    flexDirection: 'row',
    borderRadius: radius.md,
    backgroundColor: colors.tones.grey.fill,
  },
  segment: {
    flex: 1,
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: colors.tones.grey.fill,
  },
  shown: { backgroundColor: colors.card },
}));
