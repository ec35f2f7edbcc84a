import { create } from 'zustand';
import { withoutKeyboard } from './without-keyboard';

export const useShownPrompt = create(() => ({ shown: null }));

const ask = withoutKeyboard((question) => {
  closePrompt();
  return new Promise((resolve) => {
    const answer = (value) => {
      useShownPrompt.setState({ shown: null });
      resolve(value);
    };
    useShownPrompt.setState({ shown: { ...question, answer } });
  });
});

export const closePrompt = () => useShownPrompt.getState().shown?.answer(null);

/** Asks `{ title, message, action, danger }`, or what `words(f)` gives, and gives whether the user went ahead. */
export const confirm = async (question) => Boolean(await ask(question));

/** The same with a required reason. Gives the reason, or null. */
export const askReason = (question) => ask({ danger: true, ...question, withReason: true });

export const confirmDiscard = (t) =>
  confirm({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    action: t('common.discard'),
    cancel: t('common.keepEditing'),
    danger: true,
  });

/** A sheet's `onClose` that asks first while it is `dirty`. */
export const askingToClose = (t, dirty, onClose) => async () => {
  if (!dirty || (await confirmDiscard(t))) onClose();
};
