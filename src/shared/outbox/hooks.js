import { useMemo, useState } from 'react';
import { useSession } from '../session';
import { useOutbox } from './index';

const NONE = [];

/** The open building's writes of these kinds that the read in `query` does not hold yet. */
export function useWaiting(kinds, query) {
  const entries = useOutbox((state) => state.entries);
  const buildingId = useSession((state) => state.building?.id);
  const readAt = query.dataUpdatedAt;
  return useMemo(() => {
    const waiting = entries.filter(
      ({ kind, building, refusal, sentAt }) =>
        kinds.includes(kind) && building.id === buildingId && !refusal && !(sentAt < readAt),
    );
    return waiting.length > 0 ? waiting : NONE;
  }, [entries, kinds, buildingId, readAt]);
}

/** The refused entry that a form was opened to correct, as it was then. */
export const useRefusedEntry = (entryId) =>
  useState(() =>
    useOutbox.getState().entries.find(({ id, refusal }) => id === entryId && refusal),
  )[0];
