import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layer } from './Layer';

const NONE = {};

/** Views that take turns in one place. The others are drawn at leisure under the one `shown`. */
export function Panes({ shown, panes }) {
  const later = useDeferredValue(panes, NONE);
  return (
    <View style={styles.place}>
      {Object.entries(panes).map(([name, pane]) => (
        <Layer
          key={name}
          covered={name !== shown}
          style={[StyleSheet.absoluteFill, name === shown ? styles.over : styles.under]}
        >
          {name === shown ? pane : later[name]}
        </Layer>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flex: 1 },
  over: { zIndex: 1 },
  under: { opacity: 0 },
});
