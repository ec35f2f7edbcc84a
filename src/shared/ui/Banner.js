import { useIsFocused } from '@react-navigation/native';
import { MARK_PATH } from '@sullam/ledger';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';
import { useFormat } from '../i18n';
import { radius, space, useColors } from '../theme';

export function Mark({ size, color }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="2 2 20 20">
      <Path d={MARK_PATH} fill={color} />
    </Svg>
  );
}

/** Keeps the status bar on the banner's colour while the banner scrolls away under it. */
export function BannerCap() {
  const { top } = useSafeAreaInsets();
  const { banner } = useColors();
  return (
    <View style={{ height: top, backgroundColor: banner[0] }}>
      {useIsFocused() && <StatusBar style="light" />}
    </View>
  );
}

/** The gradient head of a screen, with the staircase behind it. */
export function Banner({ style, children }) {
  const colors = useColors();
  const mirrored = useFormat().direction === 'rtl';
  return (
    <LinearGradient colors={colors.banner} style={[styles.banner, style]}>
      <View style={[styles.steps, mirrored && styles.mirrored]}>
        <Mark size={170} color={colors.bannerSteps} />
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: space.md,
    padding: space.lg,
    paddingTop: space.sm,
    borderBottomStartRadius: radius.sheet,
    borderBottomEndRadius: radius.sheet,
    overflow: 'hidden',
  },
  steps: { position: 'absolute', end: 0, bottom: 0, pointerEvents: 'none' },
  mirrored: { transform: [{ scaleX: -1 }] },
});
