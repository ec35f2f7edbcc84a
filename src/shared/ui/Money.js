import { Text as NativeText } from 'react-native';
import { useFormat } from '../i18n';
import { fonts } from '../theme';
import { SMALLER, Text } from './Text';

const LONGEST_DISPLAY = 11;

/** An amount, with its decimals and currency drawn smaller than its whole part. */
export function Money({ value, bare, variant = 'strong', ...props }) {
  const { parts, symbol, language, t } = useFormat();
  const { whole, fraction } = parts(value);
  const fitted = variant === 'display' && whole.length > LONGEST_DISPLAY ? 'title' : variant;
  const small = { fontSize: SMALLER[fitted] };
  const mark = (text) =>
    !bare &&
    !props.struck && <NativeText style={[small, { fontFamily: fonts.regular }]}>{text}</NativeText>;
  return (
    <Text variant={fitted} weight="bold" {...props}>
      {value < 0 && t('common.deficit', { amount: '' })}
      {language === 'en' && mark(`${symbol} `)}
      {whole}
      {fraction !== '' && <NativeText style={small}>{fraction}</NativeText>}
      {language === 'ar' && mark(` \u00a0${symbol}`)}
    </Text>
  );
}
