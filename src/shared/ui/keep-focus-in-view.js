import { Platform, TextInput } from 'react-native';
import { space } from '../theme';

/**
 * The `onLayout` of a ScrollView that holds fields. When the keyboard shortens one, iOS scrolls to a
 * one-line field but leaves a multiline one covered. Android and browsers scroll to both.
 */
export const keepFocusInView = Platform.select({
  ios({ currentTarget: view }) {
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || !view.contains(field)) return;
    const hidden =
      field.getBoundingClientRect().bottom + space.md - view.getBoundingClientRect().bottom;
    if (hidden > 0) view.scrollTo({ y: view.scrollTop + hidden });
  },
});
