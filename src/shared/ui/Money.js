import { Text as NativeText } from 'react-native';
import { useFormat } from '../i18n';
import { fonts, useTextScale } from '../theme';
import { SMALLER, Text } from './Text';

const LONGEST_DISPLAY = 11;
const DIGIT_WIDTH = 8.5;

/** What amounts that stand under each other must know of each other to line up. */
export function useColumn(amounts) {
  const { parts, currency } = useFormat();
  const padded = amounts.some((amount) => amount % 10 ** currency.decimals !== 0);
  const { whole, fraction } = parts(Math.max(0, ...amounts.map(Math.abs)), padded);
  return { padded, minWidth: (whole + fraction).length * DIGIT_WIDTH * useTextScale() };
}

/** An amount, with its decimals and currency drawn smaller than its whole part. */
export function Money({ value, bare, column, variant = 'strong', ...props }) {
  const { parts, symbol, language, direction, t } = useFormat();
  const { whole, fraction } = parts(value, column?.padded);
  // Numbers end on the right in Arabic too.
  const lined = column && { align: direction === 'rtl' ? 'start' : 'end', style: { minWidth: column.minWidth } };
  const fitted = variant === 'display' && whole.length > LONGEST_DISPLAY ? 'title' : variant;
  const small = { fontSize: SMALLER[fitted] };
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
