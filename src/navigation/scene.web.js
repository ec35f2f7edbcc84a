import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Layer } from '../shared/ui/Layer';
import { ScreenGuard } from '../shared/ui/ScreenGuard';

// Under a card, a screen has no size: its list would draw every row, and lose its place.
export const presentation = 'transparentModal';

function Scene({ children }) {
  return (
    <Layer covered={!useIsFocused()} style={styles.scene}>
      {children}
    </Layer>
  );
}

export const sceneLayout = ({ children }) => (
  <Scene>
    <ScreenGuard>{children}</ScreenGuard>
  </Scene>
);

const styles = StyleSheet.create({ scene: { flex: 1 } });
