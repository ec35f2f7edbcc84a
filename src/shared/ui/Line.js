import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useFormat } from '../i18n';
import { space, useTextScale } from '../theme';
import { Icon, IconDisc } from './Icon';
import { Row, Stack } from './layout';
import { widthToKeepWhole } from './Money';
import { Tap } from './Tap';
import { Caption, Text } from './Text';

// The narrowest phone has room for ten characters beside a title, and a wider one for more.
const longestBeside = (width, scale) => 10 + Math.max(0, width - 320) / (17 * scale);

/** A row of a list: an icon or `lead`, a title over a caption, and a chevron or `end`, which may show a `figure`. */
export function Line({
  icon,
  tone,
  lead,
  title,
  caption,
  below,
  end,
  struck,
  lines = 2,
  dense,
  sentence,
  figure,
  style,
  ...props
}) {
  const Frame = props.onPress ? Tap : View;
  const f = useFormat();
  const scale = useTextScale();
  const { width } = useWindowDimensions();
  // Large text or a long figure needs the whole width. A switch or a tick stays at the side.
  const isStacked =
    (scale > 1.4 && !props.role) ||
    (Boolean(figure) && f.amount(figure).length > longestBeside(width, scale));
  return (
    <Frame {...props} style={[styles.line, dense && styles.dense, style]}>
      {icon ? <IconDisc name={icon} tone={struck ? 'grey' : tone} /> : lead}
      <Stack grow gap="none" align="flex-start">
        <Text
          variant={sentence ? 'body' : 'strong'}
          lines={sentence ? undefined : lines}
          struck={struck}
          tone={struck ? 'muted' : 'text'}
          style={styles.fit}
        >
          {title}
        </Text>
        {caption ? <Caption style={styles.fit}>{caption}</Caption> : null}
        {below}
        {isStacked && end ? end : null}
      </Stack>
      {end && !isStacked ? (
        <Stack gap="xxs" align="flex-end" style={styles.end}>
          {end}
        </Stack>
      ) : (
        props.onPress && !props.role && <Icon name="chevron-right" tone="muted" />
      )}
    </Frame>
  );
}

/** A named value, as on a receipt. Nothing is drawn without a value. */
export function Fact({ name, children }) {
  const scale = useTextScale();
  if (!children) return null;
  return (
    <Row spread wrap gap="none" style={styles.fact}>
      <Text tone="muted" style={styles.name}>
        {name}
      </Text>
      {typeof children === 'string' ? (
        <Text
          variant="strong"
          align="end"
          style={{ flexGrow: 1, flexBasis: widthToKeepWhole(children) * scale }}
        >
          {children}
        </Text>
      ) : (
        children
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.sm,
  },
  dense: { minHeight: 44, paddingVertical: 4 },
  fit: { maxWidth: '100%' },
  end: { maxWidth: '48%' },
  fact: { columnGap: space.lg, paddingVertical: 10 },
  name: { flexShrink: 0, maxWidth: '50%' },
});
