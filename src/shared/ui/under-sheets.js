import { useEffect, useId } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

// A browser keeps its screen reader inside an `aria-modal` dialog. A phone's View ignores that
// prop, so there everything under the top sheet is hidden from it instead.
const useSheets = create(() => ({ open: [] }));

const useIsCovered = (id) =>
  useSheets(({ open }) => Platform.OS !== 'web' && open.length > 0 && open.at(-1) !== id);

/** Counts a sheet as open, and says whether another has been opened over it. */
export function useSheetIsCovered() {
  const id = useId();
  useEffect(() => {
    useSheets.setState(({ open }) => ({ open: [...open, id] }));
    return () => useSheets.setState(({ open }) => ({ open: open.filter((one) => one !== id) }));
  }, [id]);
  return useIsCovered(id);
}

export function UnderSheets({ children }) {
  return (
    // Never flattened, or hiding it would move every screen to a new native parent.
    <View collapsable={false} aria-hidden={useIsCovered()} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
