import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '../session';
import { durable } from '../storage/durable';
import { keysUnder } from '../storage/read-under';
import { toast } from './toast';

const PREFIX = 'draft ';
// Nobody types more. A longer list came from a file, which is still there.
const LONGEST = 300_000;

function keyOf(name) {
  const { user, building } = useSession.getState();
  return `${PREFIX}${user?.id} ${building?.id} ${name}`;
}

/**
 * Keeps a long form's `draft` on the device until the form is saved or left. If the app is ended
 * first, `onRestore` gets it when the form of that name next opens.
 */
export function useDraft(name, draft, onRestore) {
  const [key] = useState(() => keyOf(name));
  const restore = useEffectEvent((kept) => {
    onRestore(JSON.parse(kept));
    toast((f) => f.t('common.draftRestored'), { tone: 'blue' });
  });
  useEffect(() => {
    durable
      .getItem(key)
      .then((kept) => kept && restore(kept))
      .catch(noop);
    return () => void durable.removeItem(key).catch(noop);
  }, [key]);

  const text = draft && JSON.stringify(draft);
  useEffect(() => {
    if (text && text.length <= LONGEST) durable.setItem(key, text).catch(noop);
  }, [key, text]);
}

export const forgetDrafts = async () =>
  Promise.all((await keysUnder(PREFIX)).map(durable.removeItem));
