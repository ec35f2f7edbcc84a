import { useEffect, useEffectEvent, useRef } from 'react';
import { BackHandler } from 'react-native';

/** Android's back button closes the newest dialog. Gives a ref for the dialog's view. */
export function useDismissKey(onClose) {
  const dismiss = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => dismiss());
    return () => subscription.remove();
  }, []);
  return useRef(null);
}
