import { StyleSheet, View } from 'react-native';
import { useFormat } from '../i18n';
import { space, useTextScale } from '../theme';
import { CardSlice } from './Card';
import { Row } from './layout';
import { asFieldText } from './NumberField';

const TEXT_WIDTH = 120;
const FIELD_WIDTH = 104;
const DIGIT_WIDTH = 9.8;
const SPACE_WIDTH = 4;
const FIELD_EDGES = 20;

/** The width at which a compact field shows all of this number. */
export function compactWidthFor(text, scale) {
  const groups = asFieldText(text).split(/\s/);
  const width = groups.join('').length * DIGIT_WIDTH + (groups.length - 1) * SPACE_WIDTH;
  return width * scale + FIELD_EDGES;
}

/** A row with a compact `field` as wide as its `amount`, which drops under the text if it must. */
export function AmountSlice({ amount, field, aside, children, ...place }) {
  const f = useFormat();
  const scale = useTextScale();
  const width = Math.max(FIELD_WIDTH, compactWidthFor(f.amount(amount || 0), scale));
  return (
    <CardSlice {...place}>
      <Row wrap gap="none" style={styles.row}>
        <View style={[styles.text, { flexBasis: TEXT_WIDTH * scale }]}>{children}</View>
        {field && (
          <Row gap="xxs" style={styles.end}>
            {aside}
            <View style={[styles.field, { width }]}>{field}</View>
          </Row>
        )}
      </Row>
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'flex-end' },
  text: { flexGrow: 1, flexShrink: 1 },
  end: { maxWidth: '100%', paddingStart: space.sm },
  field: { flexShrink: 1, paddingVertical: space.xs },
});
