import { useState } from 'react';
import { withoutKeyboard } from './without-keyboard';

/**
 * Gives `[sheet, show]`. `show(Component, props)` opens a sheet, which gets an `onClose`; the
 * caller draws `sheet` anywhere in its tree.
 */
export function useSheet() {
  const [shown, setShown] = useState(null);
  const [show] = useState(() =>
    withoutKeyboard((Component, props) => setShown({ Component, props })),
  );
  const close = () => setShown((current) => (current === shown ? null : current));
  return [shown && <shown.Component {...shown.props} onClose={close} />, show];
}
