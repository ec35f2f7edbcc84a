import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { enterBuilding, useBuildings } from '../entities/building/hooks';
import { goWhenReady } from '../shared/session/errand';
import { usePreferences } from '../shared/session/preferences';

/** Takes the user where a link or a notification pointed, opening its building first. */
export function Errands({ building, screens }) {
  const navigation = useNavigation();
  const errand = usePreferences((state) => state.errand);
  const buildings = useBuildings().data;

  useEffect(() => {
    if (!errand) return;
    const { route, buildingId = building?.id } = errand;
    const isHere = buildingId === building?.id;
    const other = buildings?.find(({ id }) => id === buildingId);
    if (!isHere && other) enterBuilding(other);
    else if (isHere || buildings) goWhenReady(null);
    if (isHere && screens[route[0]]) navigation.navigate(...route);
  }, [errand, building?.id, buildings, screens, navigation]);
  return null;
}
