import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScreenGuard } from '../shared/ui/ScreenGuard';

// Under a card, a screen has no size: its list would draw every row, and lose its place.
export const presentation = 'transparentModal';

/** Keeps the Tab key out of a covered screen. That restyles it whole, so it waits for the key. */
function Scene({ children }) {
  const view = useRef(null);
  const isFocused = useIsFocused();
  useLayoutEffect(() => {
    const scene = view.current;
    const shut = ({ key }) => key === 'Tab' && scene.toggleAttribute('inert', !isFocused);
    scene.removeAttribute('inert');
    addEventListener('keydown', shut, true);
    return () => removeEventListener('keydown', shut, true);
  }, [isFocused]);
  return (
    <View ref={view} style={styles.scene}>
      {children}
    </View>
  );
}

export const sceneLayout = ({ children }) => (
  <Scene>
    <ScreenGuard>{children}</ScreenGuard>
  </Scene>
);

const styles = StyleSheet.create({
  // Inheriting nothing that a tab switch changes, on its own layer, it is not painted again.
  scene: { flex: 1, pointerEvents: 'auto', willChange: 'opacity' },
});
