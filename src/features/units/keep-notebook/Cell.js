import { View } from 'react-native';
import { useFormat } from '../../../shared/i18n';
import { lookIn, radius, themed, useColors } from '../../../shared/theme';
import { Icon, Text } from '../../../shared/ui';

export const CELL_LOOK = {
  paid: { tone: 'green', icon: 'check' },
  ahead: { tone: 'blue', icon: 'check-all' },
  owed: { tone: 'red' },
  partial: { tone: 'orange', icon: 'circle-half-full' },
  notDue: { tone: 'grey', icon: 'clock-outline' },
  waived: { tone: 'grey' },
  pending: { tone: 'purple', icon: 'timer-sand' },
  waiting: { tone: 'purple', icon: 'cloud-upload-outline' },
  none: {},
};

export function Cell({ state, left, outlined, largestText }) {
  const styles = useStyles();
  const { amount, t } = useFormat();
  const { tones } = useColors();
  const { tone, icon } = lookIn(CELL_LOOK, state);
  const text = state === 'waived' ? t('notebook.state.waived') : left > 0 && amount(left);
  // A longer cycle's amount is under its first month, and its other months point there.
  const sign = state === 'owed' && !text ? 'arrow-left' : icon;
  return (
    <View
      style={[
        styles.cell,
        tone ? { backgroundColor: tones[tone].fill } : styles.blank,
        outlined && styles.outlined,
      ]}
    >
      {sign && <Icon name={sign} tone={tone} size={text ? 12 : 18} />}
      {text && (
        <Text
          variant="small"
          weight={left > 0 ? 'semibold' : 'regular'}
          tone={tone}
          align="center"
          maxFontSizeMultiplier={largestText}
        >
          {text}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 45,
    minHeight: 44,
    margin: 2,
    borderRadius: radius.sm,
  },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  outlined: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.primary },
}));
