import { Keyboard } from 'react-native';

/** Wraps what opens a sheet. One opened under a keyboard that is already up would stay hidden. */
export const withoutKeyboard =
  (open) =>
  (...args) => {
    Keyboard.dismiss();
    return open(...args);
  };
