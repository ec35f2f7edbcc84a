import { DAY_MS } from '@sullam/ledger';
import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import { useSession } from '../session';
import { stateToKeep } from '../session/kept-state';
import { durable } from '../storage/durable';

const KEY = 'interrupted-form';

function currentOwner() {
  const { user, building } = useSession.getState();
  return `${user?.id} ${building?.id}`;
}

export const forgetInterruptedForm = () => durable.removeItem(KEY);

/** Android may end the app while the camera is in front of it, so the form waits on disk meanwhile. */
export async function keepingForm({ name, params }, pick) {
  if (Platform.OS !== 'android') return pick();
  const form = { owner: currentOwner(), at: Date.now(), name, params, state: stateToKeep() };
  // A full device must not keep the camera from opening.
  await durable.setItem(KEY, JSON.stringify(form)).catch(noop);
  return pick().finally(() => forgetInterruptedForm().catch(noop));
}

/** Gives, once, the `{ name, params, state }` of a screen that never heard back from the camera. */
export async function takeInterruptedForm() {
  const form = JSON.parse(await durable.getItem(KEY));
  if (!form) return null;
  await forgetInterruptedForm();
  return form.owner === currentOwner() && Date.now() - form.at < DAY_MS ? form : null;
}
