import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;

const useShield = create(() => ({ raised: false }));
let timer;

/** For a moment, takes the taps that were meant for something that has just gone. */
export function raiseShield() {
  useShield.setState({ raised: true });
  clearTimeout(timer);
  timer = setTimeout(() => useShield.setState({ raised: false }), DOUBLE_TAP_MS);
}

export function TapShield() {
  const raised = useShield((state) => state.raised);
  return raised && <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />;
}
