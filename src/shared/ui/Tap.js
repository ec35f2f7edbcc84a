import { useRef, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReadOnly } from '../session';
import { TOUCH } from '../theme';
import { toastFailure } from './toast';

// Work that ends sooner needs no spinner, and would only make one flash.
const QUICK_MS = 150;

/** While `onPress` is at work, further taps are ignored. If it fails, the reason is shown. */
function useOneAtATime(onPress) {
  const working = useRef(false);
  const [busy, setBusy] = useState(false);
  async function press() {
    if (working.current) return;
    const work = onPress();
    if (!work?.then) return;
    working.current = true;
    const spinner = setTimeout(setBusy, QUICK_MS, true);
    await work.then(null, toastFailure);
    clearTimeout(spinner);
    working.current = false;
    setBusy(false);
  }
  return { press, busy };
}

/** Everything that can be tapped. `writes` disables it in a read-only building. */
export function Tap({
  onPress,
  label,
  role = 'button',
  disabled,
  writes,
  style,
  children,
  ...props
}) {
  const off = Boolean((useReadOnly() && writes) || disabled);
  const { press, busy } = useOneAtATime(onPress);
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-busy={busy}
      disabled={off}
      onPress={press}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, off && styles.off]}
    >
      {typeof children === 'function' ? children(busy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  off: { opacity: 0.45 },
});
