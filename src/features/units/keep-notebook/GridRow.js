import { StyleSheet, View } from 'react-native';

/** A row of the notebook: its `head`, beside or above what `cell` draws for each column. */
export function GridRow({ head, columns, cell, style }) {
  const [{ isStacked }] = columns;
  return (
    <View style={[!isStacked && styles.row, style]}>
      <View style={!isStacked && styles.head}>{head}</View>
      <View style={styles.row}>{columns.map(cell)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  head: { flex: 1 },
});
