import { Text as NativeText } from 'react-native';
import { useFormat } from '../i18n';
import { fonts, useTextScale } from '../theme';
import { LARGEST, Text, useType } from './Text';

// In large digits, across a card of the narrowest phone.
const LONGEST_DISPLAY = 13;
const DIGIT_WIDTH = 8.5;

/** The width at which no amount or word in this text has to break, at the normal text size. */
export const widthToKeepWhole = (text) =>
  Math.max(...text.split(' ').map(({ length }) => length)) * DIGIT_WIDTH;

/** What amounts that stand under each other must know of each other to line up. */
export function useColumn(amounts) {
  const { parts, currency } = useFormat();
  const padded = amounts.some((amount) => amount % 10 ** currency.decimals !== 0);
  const { whole, fraction } = parts(Math.max(0, ...amounts.map(Math.abs)), padded);
  return { padded, minWidth: widthToKeepWhole(whole + fraction) * useTextScale() };
}

/** An amount, with its decimals and currency drawn smaller than its whole part. */
export function Money({ value, bare, column, variant = 'strong', ...props }) {
  const { parts, symbol, language, direction, t } = useFormat();
  const { whole, fraction } = parts(value, column?.padded);
  // Numbers end on the right in Arabic too.
  const lined = column && {
    align: direction === 'rtl' ? 'start' : 'end',
    style: { minWidth: column.minWidth },
  };
  const length =
    (whole.length + (fraction + symbol).length / 2) * Math.min(useTextScale(), LARGEST.display);
  const fitted = variant === 'display' && length > LONGEST_DISPLAY ? 'title' : variant;
  const small = useType(fitted).smaller;
  const mark = (text) =>
    !bare &&
    !props.struck && <NativeText style={[small, { fontFamily: fonts.regular }]}>{text}</NativeText>;
  return (
    <Text variant={fitted} weight="bold" {...lined} {...props}>
      {value < 0 && t('common.deficit', { amount: '' })}
      {language === 'en' && mark(`${symbol} `)}
      {whole}
      {fraction !== '' && <NativeText style={small}>{fraction}</NativeText>}
      {language === 'ar' && mark(` \u00a0${symbol}`)}
    </Text>
  );
}
