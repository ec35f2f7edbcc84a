import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { enterBuilding, useBuildings } from '../entities/building/hooks';
import { goWhenReady, useDestination } from '../shared/session/destination';

/** Takes the user where a link or a notification pointed, opening its building first. */
export function OpenDestination({ building, screens }) {
  const navigation = useNavigation();
  const destination = useDestination();
  const buildings = useBuildings().data;

  useEffect(() => {
    if (!destination) return;
    const { route, buildingId = building?.id } = destination;
    const isHere = buildingId === building?.id;
    const other = buildings?.find(({ id }) => id === buildingId);
    if (!isHere && other) enterBuilding(other);
    else if (isHere || buildings) goWhenReady(null);
    if (isHere && screens[route[0]]) navigation.navigate(...route);
  }, [destination, building?.id, buildings, screens, navigation]);
  return null;
}
