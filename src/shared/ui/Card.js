import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { radius, space, themed, useColors } from '../theme';
import { Row, Stack } from './layout';
import { Tap } from './Tap';
import { Heading } from './Text';

/** `stripe` is the tone of the band on its leading edge. With `onPress`, the card is a button. */
export function Card({ title, aside, stripe, gap = 'md', style, children, ...props }) {
  const styles = useStyles();
  const { tones } = useColors();
  const Frame = props.onPress ? Tap : View;
  return (
    <Frame {...props} style={[styles.card, { gap: space[gap] }, style]}>
      {stripe && <View style={[styles.stripe, { backgroundColor: tones[stripe].solid }]} />}
      {title && (
        <Row spread wrap gap="none" style={styles.head}>
          <Heading>{title}</Heading>
          {aside}
        </Row>
      )}
      {children}
    </Frame>
  );
}

/** A card of rows with a hairline between them. */
export function RowsCard({ children, ...props }) {
  const styles = useStyles();
  return (
    <Card gap="none" style={[styles.rows, props.title && !props.aside && styles.titled]} {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's slice of a card, for lists too long to draw whole. `action` is a control beside it. */
export function CardSlice({ first, last, action, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.firstSlice, last && styles.lastSlice]}>
      {!first && <Divider />}
      <Row>
        <Stack grow>{children}</Stack>
        {action}
      </Row>
    </View>
  );
}

const useStyles = themed((colors) => {
  const surface = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingHorizontal: space.md,
  };
  return {
    card: {
      ...surface,
      borderWidth: 1,
      borderRadius: radius.md,
      paddingVertical: space.md,
      overflow: 'hidden',
    },
    head: { columnGap: space.sm },
    rows: { paddingVertical: space.xxs },
    titled: { paddingTop: space.md },
    stripe: { position: 'absolute', top: 0, bottom: 0, start: 0, width: 4 },
    slice: { ...surface, borderStartWidth: 1, borderEndWidth: 1 },
    firstSlice: {
      borderTopWidth: 1,
      borderTopStartRadius: radius.md,
      borderTopEndRadius: radius.md,
    },
    lastSlice: {
      borderBottomWidth: 1,
      borderBottomStartRadius: radius.md,
      borderBottomEndRadius: radius.md,
    },
  };
});
