import { StyleSheet, View } from 'react-native';

/** A browser's gestures need no root, so their library can wait until a photo is opened. */
export const GestureRoot = (props) => <View style={styles.root} {...props} />;

const styles = StyleSheet.create({ root: { flex: 1 } });
