import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../i18n';
import { radius, space, themed } from '../theme';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { hideToast, useShownToast } from './toast';

const ICONS = { green: 'check', blue: 'information-outline', red: 'alert-circle-outline' };
const SHOWN_MS = { green: 4000, blue: 4000, red: 7000 };

export function ToastHost() {
  const styles = useStyles();
  const f = useFormat();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const shown = useShownToast((state) => state.shown);
  const message = typeof shown?.say === 'function' ? shown.say(f) : shown?.say;

  useEffect(() => {
    if (!shown) return undefined;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(hideToast, SHOWN_MS[shown.tone]);
    return () => clearTimeout(timer);
  }, [shown, message]);

  if (!shown) return null;
  const open = () => {
    hideToast();
    navigation.navigate(...shown.opens);
  };
  return (
    <View role="status" style={[styles.toast, { top: top + space.xs }]}>
      <Row grow gap="md" style={styles.message}>
        <IconDisc name={ICONS[shown.tone]} tone={shown.tone} size={32} />
        <Text grow variant="label">
          {message}
        </Text>
      </Row>
      {shown.opens && <Button look="plain" title={f.t('common.open')} onPress={open} />}
    </View>
  );
}

const useStyles = themed((colors) => ({
  // Taps pass through, so that a toast never holds up the next step.
  toast: {
    position: 'absolute',
    start: space.md,
    end: space.md,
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
