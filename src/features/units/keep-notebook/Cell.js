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
  waiting: { tone: 'purple', icon: 'cloud-upload-outline' },
  none: {},
};

export function Cell({ state, left, outlined }) {
  const styles = useStyles();
  const { amount } = useFormat();
  const { tones } = useColors();
  const { tone, icon } = lookIn(CELL_LOOK, state);
  return (
    <View
      style={[
        styles.cell,
        tone ? { backgroundColor: tones[tone].fill } : styles.blank,
        outlined && styles.outlined,
      ]}
    >
      {icon && <Icon name={icon} tone={tone} size={left > 0 ? 12 : 20} />}
      {left > 0 && (
        <Text variant="small" weight="semibold" tone={tone} align="center">
          {amount(left)}
        </Text>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 40,
    minHeight: 42,
    margin: 2,
    borderRadius: radius.sm,
  },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  outlined: { borderWidth: 2, borderStyle: 'solid', borderColor: colors.primary },
}));
