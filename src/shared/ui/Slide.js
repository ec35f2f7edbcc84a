import { useEffect } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { rise } from '../theme/tokens';

/** Rises into place, and follows its `grip` down. `onDrop` gets how far it was dragged. */
export function Slide({ grip, onDrop, style, children }) {
  const offset = useSharedValue(rise.from);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: rise.ms })), [offset]);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0));
      onDrop(translationY);
    });
  return (
    <Animated.View style={[style, slide]}>
      <GestureDetector gesture={drag}>{grip}</GestureDetector>
      {children}
    </Animated.View>
  );
}
