import { Text as NativeText, Platform, StyleSheet } from 'react-native';
import { useFormat } from '../i18n';
import { ARABIC_DECIMALS } from '../i18n/format';
import { LARGEST_TEXT, fonts, inkOf, styleBy, useColors } from '../theme';

const inked = styleBy('color');

/** The size of decimals and currency marks in each variant. */
export const SMALLER = {
  display: 18,
  title: 14,
  heading: 12,
  body: 12,
  strong: 12,
  label: 11,
  caption: 10,
  small: 9.5,
};

// Text that is already large grows less, as the systems' own titles do.
const LARGEST = { display: 1.2, title: 1.4 };

function withSmallDecimals(content, variant) {
  if (typeof content !== 'string' || !content.includes('٫')) return content;
  const small = { fontSize: SMALLER[variant] };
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

export function Text({
  children,
  variant = 'body',
  tone = 'text',
  weight,
  align = 'start',
  lines,
  struck,
  grow,
  style,
  ...props
}) {
  const { direction } = useFormat();
  const color = inkOf(useColors(), tone);
  return (
    <NativeText
      dir={direction}
      numberOfLines={lines}
      maxFontSizeMultiplier={LARGEST[variant] ?? LARGEST_TEXT}
      {...props}
      style={[
        styles.base,
        styles[variant],
        styles[weight],
        styles[align],
        styles[direction],
        struck && styles.struck,
        grow && styles.grow,
        inked(color),
        style,
      ]}
    >
      {withSmallDecimals(children, variant)}
    </NativeText>
  );
}

export const Caption = (props) => <Text variant="caption" tone="muted" {...props} />;

export const Heading = (props) => (
  <Text variant="heading" role="heading" aria-level={2} {...props} />
);

const type = (fontSize, lineHeight, weight) => ({
  fontSize,
  lineHeight,
  fontFamily: fonts[weight],
});

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  display: type(34, 50, 'bold'),
  title: type(20, 30, 'bold'),
  heading: type(16, 24, 'semibold'),
  body: type(15, 23, 'regular'),
  strong: type(15, 23, 'semibold'),
  label: type(14, 21, 'semibold'),
  caption: type(13, 20, 'regular'),
  small: type(12, 18, 'regular'),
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
