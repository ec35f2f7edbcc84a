import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { rise } from '../theme/tokens';

/** A browser animates it by itself, which spares each launch a megabyte of script. */
export function Slide({ grip, onDrop, style, children }) {
  const [drag, setDrag] = useState(null);

  function grab({ currentTarget, pointerId, clientY }) {
    currentTarget.setPointerCapture(pointerId);
    setDrag({ from: clientY, by: 0 });
  }
  const follow = ({ clientY }) =>
    drag && setDrag({ ...drag, by: Math.max(0, clientY - drag.from) });
  const place = drag ? { transform: [{ translateY: drag.by }] } : styles.settling;

  return (
    <View style={[style, styles.rising, place]}>
      <View
        style={styles.grip}
        onPointerDown={grab}
        onPointerMove={follow}
        onPointerUp={({ clientY }) => drag && onDrop(clientY - drag.from)}
        onLostPointerCapture={() => setDrag(null)}
      >
        {grip}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  rising: {
    animationKeyframes: { from: { transform: `translateY(${rise.from}px)` } },
    animationDuration: `${rise.ms}ms`,
  },
  settling: { transitionProperty: 'transform', transitionDuration: `${rise.ms}ms` },
  grip: { touchAction: 'none', userSelect: 'none', cursor: 'grab' },
});
