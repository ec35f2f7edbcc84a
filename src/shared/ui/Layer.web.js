import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps the Tab key out while it is `covered`. That restyles it whole, so it waits for the key. */
export function Layer({ covered, style, children }) {
  const view = useRef(null);
  useLayoutEffect(() => {
    const layer = view.current;
    const shut = ({ key }) => key === 'Tab' && layer.toggleAttribute('inert', covered);
    layer.removeAttribute('inert');
    addEventListener('keydown', shut, true);
    return () => removeEventListener('keydown', shut, true);
  }, [covered]);
  return (
    <View ref={view} aria-hidden={covered} style={[styles.layer, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Inheriting nothing that a switch changes, on its own layer, it is not painted again.
  layer: { pointerEvents: 'auto', willChange: 'opacity' },
});
