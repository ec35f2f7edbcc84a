import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n';
import { inkOf, radius, useColors } from '../theme';
import { IconSet } from '../theme/icon-set';

// These are named for English, and point the other way in Arabic.
const POINTING = /-(left|right)$|^(logout|send|undo)/;

export function Icon({ name, size = 22, tone = 'text' }) {
  const color = inkOf(useColors(), tone);
  const mirrored = useFormat().direction === 'rtl' && POINTING.test(name);
  if (!(name in IconSet.glyphMap))
    console.error(`The font has no icon "${name}". Write its name whole, and start Metro again.`);
  return (
    <IconSet
      aria-hidden
      name={name}
      size={size}
      color={color}
      style={mirrored && styles.mirrored}
    />
  );
}

/** An icon on a pastel disc. */
export function IconDisc({ name, tone = 'blue', size = 40 }) {
  const backgroundColor = useColors().tones[tone].fill;
  return (
    <View style={[styles.disc, { backgroundColor, width: size, height: size }]}>
      <Icon name={name} tone={tone} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
