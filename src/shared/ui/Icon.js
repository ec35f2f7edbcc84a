import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import OUTLINES from '../../assets/icons.json';
import { useFormat } from '../i18n';
import { inkOf, radius, useColors } from '../theme';

// These are named for English, and point the other way in Arabic.
const POINTING = /-(left|right)$|^(logout|send|undo)/;
const MIRROR = 'matrix(-1 0 0 1 24 0)';

export function Icon({ name, size = 22, tone = 'text' }) {
  const color = inkOf(useColors(), tone);
  const mirrored = useFormat().direction === 'rtl' && POINTING.test(name);
  if (!OUTLINES[name])
    console.error(`No icon "${name}". Write its name whole, and run: npm run icons`);
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={styles.icon}>
      <Path d={OUTLINES[name]} fill={color} transform={mirrored ? MIRROR : undefined} />
    </Svg>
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
  icon: { flexShrink: 0 },
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
