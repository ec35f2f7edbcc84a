import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../i18n';
import { radius, space, themed } from '../theme';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { hideToasts, useToasts } from './toast';

const ICONS = { green: 'check', blue: 'information-outline', red: 'alert-circle-outline' };
const SHOWN_MS = { green: 4000, blue: 4000, red: 7000 };
// With others waiting, a toast still stays long enough to be read.
const HURRIED_MS = { green: 1500, blue: 1500, red: 4000 };
const AT_ONCE = 2;
const TITLE_BAR = 56;

function Toast({ message, tone, opens, isHurried, onHide }) {
  const styles = useStyles();
  const { t } = useFormat();
  const navigation = useNavigation();
  const [shownAt] = useState(Date.now);
  const hide = useEffectEvent(onHide);

  useEffect(() => void AccessibilityInfo.announceForAccessibility(message), [message]);
  useEffect(() => {
    const stay = (isHurried ? HURRIED_MS : SHOWN_MS)[tone];
    const timer = setTimeout(() => hide(), Math.min(stay, shownAt + stay - Date.now()));
    return () => clearTimeout(timer);
  }, [isHurried, tone, shownAt]);

  const open = () => {
    onHide();
    navigation.navigate(...opens);
  };
  return (
    <View role="status" style={styles.toast}>
      <Row grow gap="md" style={styles.message}>
        <IconDisc name={ICONS[tone]} tone={tone} size={32} />
        <Text grow variant="label">
          {message}
        </Text>
      </Row>
      {opens && <Button look="plain" title={t('common.open')} onPress={open} />}
    </View>
  );
}

/** Toasts stand under the title bar, clear of Back. The same words show once. */
export function ToastHost() {
  const styles = useStyles();
  const f = useFormat();
  const { top } = useSafeAreaInsets();
  const wordsOf = ({ say }) => (typeof say === 'function' ? say(f) : say);
  const all = useToasts((state) => state.toasts);
  const toasts = uniqBy([...all].reverse(), wordsOf).reverse();
  return (
    <View style={[styles.stack, { top: top + TITLE_BAR + space.xs }]}>
      {toasts.slice(0, AT_ONCE).map((shown, index) => (
        <Toast
          key={shown.id}
          {...shown}
          message={wordsOf(shown)}
          isHurried={index < toasts.length - AT_ONCE}
          onHide={() => hideToasts((one) => wordsOf(one) === wordsOf(shown))}
        />
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  // Taps pass through, so that a toast never holds up the next step.
  stack: {
    position: 'absolute',
    start: space.md,
    end: space.md,
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderRadius: radius.lg,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
    pointerEvents: 'box-none',
  },
  message: { paddingVertical: space.sm, pointerEvents: 'none' },
}));
