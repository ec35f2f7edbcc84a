import { useEffect, useEffectEvent, useRef } from 'react';

/** Moves the focus into a dialog and back out, and closes it on Escape. Gives its view's ref. */
export function useDismissKey(onClose) {
  const ref = useRef(null);
  const dismiss = useEffectEvent(onClose);
  useEffect(() => {
    const dialog = ref.current;
    const opener = document.activeElement;
    dialog.tabIndex = -1;
    dialog.onkeydown = ({ key }) => void (key === 'Escape' && dismiss());
    if (!dialog.contains(opener)) dialog.focus({ preventScroll: true });
    return () => opener.focus({ preventScroll: true });
  }, []);
  return ref;
}
