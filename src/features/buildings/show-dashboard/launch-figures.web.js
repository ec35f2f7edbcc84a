import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';
import { useBuilding } from '../../../entities/building/hooks';
import { useFormat } from '../../../shared/i18n';

const KEY = 'launch-figures';

/** Leaves these `[title, amount]` pairs for `public/launch.js`, for as long as Home shows them. */
export function useLaunchFigures(pairs) {
  const { direction, money, text } = useFormat();
  const figures = pairs.map(([title, amount]) => [title, money(amount)]);
  const saved = JSON.stringify({ name: text(useBuilding().name), direction, figures });
  useEffect(() => {
    AsyncStorage.setItem(KEY, saved).catch(() => {});
    return () => void AsyncStorage.removeItem(KEY);
  }, [saved]);
}
