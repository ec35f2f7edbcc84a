import { DAY_MS } from '@sullam/ledger';
import { noop } from 'es-toolkit';
import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';
import { Failure } from '../api/failure';
import { useSession } from '../session';
import { stateToKeep } from '../session/kept-state';
import { durable } from '../storage/durable';

const KEY = 'interrupted-form';

let launchLink = null;
// A picker that loses its Activity never answers, and refuses to open until the app is reloaded.
let picker = 'closed';

function currentOwner() {
  const { user, building } = useSession.getState();
  return `${user?.id} ${building?.id}`;
}

async function waitingForm() {
  const form = JSON.parse(await durable.getItem(KEY));
  return form?.owner === currentOwner() && Date.now() - form.at < DAY_MS ? form : null;
}

export const forgetInterruptedForm = () => durable.removeItem(KEY);

/** The link that started the app, unless it is the old one that Android repeats after the camera. */
export async function freshLaunchLink(url) {
  launchLink = url;
  return url && (await waitingForm().catch(noop))?.launchLink !== url ? url : null;
}

/** Android may end the app while the camera is in front of it, so the form waits on disk meanwhile. */
export async function keepingForm({ name, params }, pick) {
  if (Platform.OS !== 'android') return pick();
  const state = stateToKeep();
  const form = { owner: currentOwner(), at: Date.now(), launchLink, name, params, state };
  // A full device must not keep the camera from opening.
  const isKept = await durable.setItem(KEY, JSON.stringify(form)).then(() => true, noop);
  if (picker === 'stuck') {
    if (!isKept) throw new Failure({ code: 'device_full' });
    await reloadAppAsync();
    return {};
  }
  picker = 'open';
  return pick().finally(() => {
    picker = 'closed';
    return forgetInterruptedForm().catch(noop);
  });
}

/** Gives, once, the `{ name, params, state }` of a screen that never heard back from the camera. */
export async function takeInterruptedForm() {
  if (picker === 'open') picker = 'stuck';
  const form = await waitingForm();
  await forgetInterruptedForm();
  return form;
}
