import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '../theme';

/** A share of a whole. The figures always stand beside it, so a screen reader skips it. */
export function Bar({ value, of, tone = 'green' }) {
  const { track, tones } = useColors();
  const percent = value > 0 ? Math.max(1.5, Math.min(100, (100 * value) / of)) : 0;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: track }]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.round } });
