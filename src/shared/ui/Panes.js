import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Layer } from './Layer';

const PAUSE_MS = 300;

/** Not `useDeferredValue`: FlashList loses track of its rows if React abandons a render. */
function useAfterPause(panes) {
  const [later, setLater] = useState({});
  useEffect(() => {
    const timer = setTimeout(setLater, PAUSE_MS, panes);
    return () => clearTimeout(timer);
  }, [panes]);
  return later;
}

/** Views that take turns in one place. The others are drawn at leisure under the one `shown`. */
export function Panes({ shown, panes }) {
  const later = useAfterPause(panes);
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
