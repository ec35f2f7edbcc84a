import { mapValues, memoize } from 'es-toolkit';
import { Text as NativeText, Platform, StyleSheet } from 'react-native';
import { useFormat } from '../i18n';
import { ARABIC_DECIMALS } from '../i18n/format';
import { ownDirectionOf } from '../i18n/reading-order';
import { LARGEST_TEXT, fonts, inkOf, styleBy, useChosenScale, useColors } from '../theme';

const inked = styleBy('color');

const type = (size, line, smaller, weight) => ({ size, line, smaller, weight });

// `smaller` is for decimals and currency marks. Nothing is under 12 points.
const TYPES = {
  display: type(34, 50, 18, 'bold'),
  title: type(20, 30, 14, 'bold'),
  heading: type(16, 24, 12, 'semibold'),
  body: type(15, 23, 12, 'regular'),
  strong: type(15, 23, 12, 'semibold'),
  label: type(14, 21, 12, 'semibold'),
  caption: type(13, 20, 12, 'regular'),
  small: type(12, 18, 12, 'regular'),
};

const typesAt = memoize((scale) =>
  mapValues(TYPES, ({ size, line, smaller, weight }) =>
    StyleSheet.create({
      text: {
        fontSize: size * scale,
        lineHeight: Math.round(line * scale),
        fontFamily: fonts[weight],
      },
      smaller: { fontSize: smaller * scale },
    }),
  ),
);

// Text that is already large grows less, as the systems' own titles do.
export const LARGEST = { display: 1.2, title: 1.4 };

/** A variant's `text` and `smaller` styles at the chosen size, and the `room` left for the system's. */
export function useType(variant, largest = LARGEST[variant] ?? LARGEST_TEXT) {
  const scale = Math.min(useChosenScale(), largest);
  return { ...typesAt(scale)[variant], room: largest / scale };
}

function withSmallDecimals(content, small) {
  if (typeof content !== 'string' || !content.includes('٫')) return content;
  return content.split(ARABIC_DECIMALS).map((part, index) =>
    index % 2 ? (
      <NativeText key={index} style={small}>
        {part}
      </NativeText>
    ) : (
      part
    ),
  );
}

// A browser aligns text by its own direction, and a phone by the screen's.
const AGAINST_THE_PAGE = Platform.select({
  web: { start: 'end', end: 'start', center: 'center' },
  default: { start: 'start', end: 'end', center: 'center' },
});

export function Text({
  children,
  variant = 'body',
  tone = 'text',
  weight,
  align = 'start',
  lines,
  struck,
  grow,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const { direction } = useFormat();
  const color = inkOf(useColors(), tone);
  const { text, smaller, room } = useType(variant, maxFontSizeMultiplier);
  // A line is cut where it ends, which for a name in the other script would be its beginning.
  const reads = (lines === 1 && ownDirectionOf(children)) || direction;
  return (
    <NativeText
      dir={reads}
      numberOfLines={lines}
      maxFontSizeMultiplier={room}
      {...props}
      style={[
        styles.base,
        text,
        styles[weight],
        styles[reads === direction ? align : AGAINST_THE_PAGE[align]],
        styles[reads],
        struck && styles.struck,
        grow && styles.grow,
        inked(color),
        style,
      ]}
    >
      {withSmallDecimals(children, smaller)}
    </NativeText>
  );
}

export const Caption = (props) => <Text variant="caption" tone="muted" {...props} />;

export const Heading = (props) => (
  <Text variant="heading" role="heading" aria-level={2} {...props} />
);

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  regular: { fontFamily: fonts.regular },
  semibold: { fontFamily: fonts.semibold },
  bold: { fontFamily: fonts.bold },
  // A phone mirrors these two itself in Arabic.
  start: { textAlign: Platform.select({ web: 'start', default: 'left' }) },
  end: { textAlign: Platform.select({ web: 'end', default: 'right' }) },
  center: { textAlign: 'center' },
  rtl: { writingDirection: 'rtl' },
  ltr: { writingDirection: 'ltr' },
  struck: { textDecorationLine: 'line-through' },
  grow: { flex: 1 },
});
