import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormat } from '../i18n';
import { space, themed } from '../theme';
import { IconButton } from './Button';
import { Row, Stack } from './layout';
import { useLeaveGuard } from './leave';
import { StatusStrips } from './StatusStrips';
import { Heading } from './Text';

/** Keeps its content clear of the keyboard, which no longer resizes an Android window. */
export function Frame({ tab, children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.frame}>
      <View style={[styles.body, !tab && { marginBottom: bottom }]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/**
 * A titled screen. `actions` are icon buttons, `below` sits under the title, `tab` marks a tab's
 * screen, and `personal` one that is about the user and not the open building.
 */
export function Screen({ title, actions = [], below, tab, personal, children }) {
  const styles = useStyles();
  const { t } = useFormat();
  const navigation = useNavigation();
  const [canGoBack] = useState(() => !tab && navigation.canGoBack());
  return (
    <Frame tab={tab}>
      <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
        <Row gap="none" style={styles.bar}>
          {canGoBack && (
            <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
          )}
          <Heading grow variant="title" aria-level={1} lines={1} style={!canGoBack && styles.lone}>
            {title}
          </Heading>
          {actions.filter(Boolean).map((action) => (
            <IconButton key={action.label} {...action} />
          ))}
        </Row>
        {below ? (
          <Stack gap="sm" style={styles.below}>
            {below}
          </Stack>
        ) : null}
      </View>
      <StatusStrips personal={personal} />
      {children}
    </Frame>
  );
}

/** The bar that holds a screen's main action. While `dirty`, leaving the screen asks first. */
export function Footer({ dirty = false, stepBack, children }) {
  useLeaveGuard(dirty, stepBack);
  return (
    <Stack gap="sm" style={useStyles().footer}>
      {children}
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  frame: { flex: 1, backgroundColor: colors.card },
  body: { flex: 1, backgroundColor: colors.page },
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  bar: { minHeight: 56, paddingHorizontal: space.xs },
  lone: { paddingHorizontal: 10 },
  below: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
