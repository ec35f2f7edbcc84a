import { ActivityIndicator, Badge } from 'react-native-paper';
import { useFormat } from '../i18n';
import { fonts, inkOf, radius, space, themed, useColors } from '../theme';
import { Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';

const MOST_COUNTED = 99;
const INK = {
  solid: 'onPrimary',
  tinted: 'blue',
  outline: 'text',
  plain: 'primary',
  danger: 'red',
  confirm: 'green',
  onBanner: 'brand',
};

export function Button({ title, icon, look = 'solid', style, ...props }) {
  const styles = useStyles();
  const tone = INK[look];
  const color = inkOf(useColors(), tone);
  return (
    <Tap {...props} style={[styles.button, styles[look], style]}>
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator aria-hidden size={18} color={color} />
          ) : (
            icon && <Icon name={icon} size={20} tone={tone} />
          )}
          <Text variant={look === 'plain' ? 'label' : 'strong'} tone={tone} align="center">
            {title}
          </Text>
        </>
      )}
    </Tap>
  );
}

export function IconButton({ icon, tone = 'text', count, ...props }) {
  const styles = useStyles();
  const { digits } = useFormat();
  const color = inkOf(useColors(), tone);
  return (
    <Tap {...props} style={styles.iconButton}>
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator aria-hidden size={20} color={color} />
          ) : (
            <Icon name={icon} size={24} tone={tone} />
          )}
          {count > 0 && (
            <Badge allowFontScaling={false} size={18} style={styles.badge}>
              {digits(count > MOST_COUNTED ? `${MOST_COUNTED}+` : count)}
            </Badge>
          )}
        </>
      )}
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  solid: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.tint },
  outline: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.card },
  plain: { minHeight: 44, paddingHorizontal: space.xs },
  danger: { backgroundColor: colors.tones.red.fill },
  confirm: { backgroundColor: colors.tones.green.fill },
  onBanner: { backgroundColor: colors.paper },
  iconButton: { alignItems: 'center' },
  // It grows away from the icon.
  badge: { position: 'absolute', top: -1, start: 25, fontFamily: fonts.semibold, fontSize: 12 },
}));
