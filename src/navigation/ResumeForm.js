import { NavigationContainerRefContext } from '@react-navigation/native';
import { noop } from 'es-toolkit';
import { use, useEffect, useEffectEvent } from 'react';
import { takeInterruptedForm } from '../shared/photos/interruption';
import { forgetRestoredState, restoreState } from '../shared/session/kept-state';

/** Reopens the form that was waiting for the camera when Android ended the app. */
export function ResumeForm({ screens }) {
  const navigation = use(NavigationContainerRefContext);
  const resume = useEffectEvent((form) => {
    if (!screens[form?.name]) return;
    restoreState(form.state);
    navigation.navigate(form.name, form.params);
    // If its screen is left before it has loaded, the values must not turn up in another form.
    let hasArrived = false;
    const stop = navigation.addListener('state', () => {
      if (navigation.getCurrentRoute().name === form.name) hasArrived = true;
      else if (hasArrived) {
        forgetRestoredState();
        stop();
      }
    });
  });
  useEffect(() => void takeInterruptedForm().then((form) => resume(form), noop), []);
  return null;
}
