import { use, useLayoutEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormatContext, useFormat } from '../i18n';
import { BuildingContext } from '../session/building-context';
import { radius, space, themed } from '../theme';
import { IconButton } from './Button';
import { useDismissKey } from './dismiss-key';
import { keepFocusInView } from './keep-focus-in-view';
import { Row } from './layout';
import { Slide } from './Slide';
import { raiseShield } from './TapShield';
import { Heading } from './Text';
import { toastFailure } from './toast';
import { useSheetIsCovered } from './under-sheets';

const DRAG_TO_CLOSE = 80;

function Panel({ title, aside, footer, list, onClose, children }) {
  const styles = useStyles();
  const { t } = useFormat();
  const { top, bottom } = useSafeAreaInsets();
  const dialog = useDismissKey(onClose);
  const isCovered = useSheetIsCovered();
  // A second tap on its button must not fall through to what was beneath it.
  useLayoutEffect(() => raiseShield, []);
  const grip = (
    <View style={styles.grip}>
      <View style={styles.grabber} />
    </View>
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.overlay, { paddingTop: top + space.xl }]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <Slide
        style={[styles.sheet, list && styles.tall]}
        grip={grip}
        onDrop={(distance) => distance > DRAG_TO_CLOSE && onClose()}
      >
        <View
          ref={dialog}
          role="dialog"
          aria-modal
          aria-hidden={isCovered}
          // A phone would flatten it away, and the screen reader's escape gesture with it.
          collapsable={false}
          onAccessibilityEscape={onClose}
          aria-label={title}
          style={[styles.dialog, { paddingBottom: bottom }]}
        >
          <Row style={styles.head}>
            <Heading grow variant="title" lines={3}>
              {title}
            </Heading>
            {aside}
            <IconButton icon="close" tone="muted" label={t('common.close')} onPress={onClose} />
          </Row>
          {list ? (
            children
          ) : (
            <ScrollView
              onLayout={keepFocusInView}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </Slide>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet, open for as long as it is rendered. With `list`, its content scrolls itself. */
export function Sheet(props) {
  // The portal draws it elsewhere in the tree, and once more after its screen has gone.
  const format = useFormat();
  // There it is outside its screen's guard, and a failure to draw would blank the whole app.
  const giveUp = () => {
    toastFailure({ code: 'unknown' });
    props.onClose();
  };
  return (
    <Portal>
      <FormatContext value={format}>
        <BuildingContext value={use(BuildingContext)}>
          <ErrorBoundary fallback={null} onError={giveUp}>
            <Panel {...props} />
          </ErrorBoundary>
        </BuildingContext>
      </FormatContext>
    </Portal>
  );
}

const useStyles = themed((colors) => ({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: colors.shadow,
  },
  tall: { flex: 1 },
  dialog: { flexGrow: 1, flexShrink: 1, outlineWidth: 0, outlineStyle: 'solid' },
  grip: { alignItems: 'center', paddingVertical: space.sm },
  grabber: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colors.outline },
  head: { paddingStart: space.lg, paddingEnd: space.xs },
  body: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
