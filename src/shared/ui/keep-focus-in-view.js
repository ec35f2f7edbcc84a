import { useRef } from 'react';
import { Platform, TextInput } from 'react-native';
import { space } from '../theme';

/**
 * Props for a ScrollView that holds fields. When the keyboard shortens one, iOS scrolls to a
 * one-line field but leaves a multiline one covered. Android and browsers scroll to both.
 */
export function useFocusInView() {
  const ref = useRef(null);
  function onLayout() {
    const field = TextInput.State.currentlyFocusedInput();
    const view = ref.current;
    if (!field || !view?.contains(field)) return;
    const hidden =
      field.getBoundingClientRect().bottom + space.md - view.getBoundingClientRect().bottom;
    if (hidden > 0) view.scrollTo({ y: view.scrollTop + hidden });
  }
  return Platform.OS === 'ios' ? { ref, onLayout } : undefined;
}
