import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { changesAt } from './overlay';
import { useOutbox } from './state';

const COVERED_MS = 150;

/** The entries that show in the read at `path`. The screen in front draws a new one first. */
export function useEntriesAt(path) {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (draw) =>
      useOutbox.subscribe(() =>
        navigation?.isFocused() === false ? setTimeout(draw, COVERED_MS) : draw(),
      ),
    [navigation],
  );
  const own = useShallow(({ entries }) =>
    entries.filter((entry) => changesAt(path, entry).length > 0),
  );
  return useSyncExternalStore(subscribe, () => own(useOutbox.getState()));
}
