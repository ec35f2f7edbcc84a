import { clamp } from 'es-toolkit';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MOST = 5;
const ON_DOUBLE_TAP = 2.5;

/** Pinch or double-tap to zoom, and drag to look around. */
export default function Zoom({ children }) {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });
  const style = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function move({ scaleChange = 1, changeX = 0, changeY = 0 }) {
    const before = view.get();
    const scale = clamp(before.scale * scaleChange, 1, MOST);
    const within = (offset, side) =>
      clamp(offset, (-side * (scale - 1)) / 2, (side * (scale - 1)) / 2);
    view.set({
      scale,
      x: within(before.x + changeX, width),
      y: within(before.y + changeY, height),
    });
  }
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().runOnJS(true).onChange(move),
    Gesture.Pan().runOnJS(true).onChange(move),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .onEnd(() => move({ scaleChange: view.get().scale > 1 ? 0 : ON_DOUBLE_TAP })),
  );

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={styles.area}>
        <Animated.View style={[styles.content, style]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { flex: 1, pointerEvents: 'none' },
});
