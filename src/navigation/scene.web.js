import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ScreenGuard } from '../shared/ui/ScreenGuard';

// Under a card, a screen has no size: its list would draw every row, and lose its place.
export const presentation = 'transparentModal';

/** A covered screen keeps its layout, but is not painted and is out of the keyboard's reach. */
function Scene({ children }) {
  return <View style={[styles.scene, !useIsFocused() && styles.covered]}>{children}</View>;
}

export const sceneLayout = ({ children }) => (
  <Scene>
    <ScreenGuard>{children}</ScreenGuard>
  </Scene>
);

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: { contentVisibility: 'hidden' },
});
