import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../session';
import { useOutbox } from './index';

/** The open building's writes of these kinds that the read in `query` does not hold yet. */
export function useWaiting(kinds, query) {
  const buildingId = useSession((state) => state.building?.id);
  // The read's time is looked at last, so that a screen with nothing waiting does not follow it.
  const isWaiting = ({ kind, building, refusal, sentAt }) =>
    kinds.includes(kind) &&
    building.id === buildingId &&
    !refusal &&
    !(sentAt <= query.dataUpdatedAt);
  return useOutbox(useShallow(({ entries }) => entries.filter(isWaiting)));
}

/** The refused entry that a form was opened to correct, as it was then. */
export const useRefusedEntry = (entryId) =>
  useState(() =>
    useOutbox.getState().entries.find(({ id, refusal }) => id === entryId && refusal),
  )[0];
