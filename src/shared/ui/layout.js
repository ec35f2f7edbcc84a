import { StyleSheet, View } from 'react-native';
import { space, styleBy, useTextScale } from '../theme';

const [gapped, aligned] = [styleBy('gap'), styleBy('alignItems')];

export function Stack({ gap = 'md', align, grow, style, ...props }) {
  return (
    <View {...props} style={[gapped(space[gap]), aligned(align), grow && styles.grow, style]} />
  );
}

export function Row({ gap = 'sm', align = 'center', wrap, spread, style, ...props }) {
  return (
    <Stack
      gap={gap}
      align={align}
      {...props}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

/** Equal columns that fall under each other when the screen is too narrow for them. */
export function Columns({ least = 140, gap = 'md', children }) {
  const scale = useTextScale();
  const flexBasis = typeof least === 'number' ? least * scale : `${parseFloat(least) * scale}%`;
  return (
    <Row wrap gap={gap} align="stretch">
      {[children].flat(2).map(
        (child, index) =>
          child && (
            <View key={index} style={[styles.column, { flexBasis }]}>
              {child}
            </View>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  grow: { flex: 1, minWidth: 0 },
  column: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
