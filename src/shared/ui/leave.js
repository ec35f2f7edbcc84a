import { CommonActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormat } from '../i18n';
import { confirmDiscard } from './prompt';

// A form moves on by these only after it has saved.
const ONWARD = ['REPLACE', 'POP_TO'];

/** Asks before going back from a screen with unsaved text, or goes back a step instead. */
export function useLeaveGuard(dirty, stepBack) {
  const { t } = useFormat();
  const navigation = useNavigation();
  usePreventRemove(dirty, async ({ data: { action } }) => {
    const saved = action.saved || ONWARD.includes(action.type);
    if (stepBack && !saved) stepBack();
    else if (saved || (await confirmDiscard(t))) navigation.dispatch(action);
  });
}

/** Gives the way back from a form that has just been saved. */
export function useFinish() {
  const navigation = useNavigation();
  return () =>
    navigation.isFocused() && navigation.dispatch({ ...CommonActions.goBack(), saved: true });
}
