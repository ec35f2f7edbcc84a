import { omit } from 'es-toolkit';
import { useState } from 'react';

/** Switches that are each saved alone by `send(name, value)`, and move at once. Gives `[values, flip]`. */
export function useSwitches(saved, send) {
  const [sending, setSending] = useState({});
  function flip(name, value) {
    setSending((others) => ({ ...others, [name]: value }));
    return send(name, value).finally(() => setSending((all) => omit(all, [name])));
  }
  return [{ ...saved, ...sending }, flip];
}
