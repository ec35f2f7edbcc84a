import { isPresentOwner } from '@sullam/ledger';
import { groupBy } from 'es-toolkit';
import { useRead } from '../../shared/api/reads';
import { useToday } from '../../shared/session/today';
import { usePaths, useViewer } from '../building/hooks';
import { markMessages } from './api';

export const useSending = () =>
  useRead(usePaths().sending(), {}, { enabled: useViewer().can('keepBooks') });

/** Gives a function that notes messages of this `kind` as opened today, or as skipped. */
export function useMarking(kind) {
  const paths = usePaths();
  const today = useToday();
  return (refs, { skipped = false } = {}) => markMessages(paths, { kind, refs, skipped }, today);
}

/** Whether a read is on its first fetch since its screen opened. */
export const isComing = ({ isFetching, isFetchedAfterMount }) => isFetching && !isFetchedAfterMount;

function byUnit({ items, linksOn }) {
  const contacts = items.map((one) => ({ ...one, isOwner: isPresentOwner(one) }));
  return { linksOn, of: groupBy(contacts, ({ unitId }) => unitId) };
}

/**
 * Whom messages go to, and the links that they carry. Safari opens WhatsApp only in the tap itself,
 * so these are read first, and a button waits while they are `coming`.
 */
export function useContacts() {
  const query = useRead(
    usePaths().contacts,
    {},
    { enabled: useViewer().can('manageMembers'), select: byUnit },
  );
  return {
    query,
    coming: isComing(query),
    /** With no household named, the unit's owner. */
    contactOf: (unitId, householdId) =>
      query.data?.of[unitId]?.find(({ id, isOwner }) =>
        householdId ? id === householdId : isOwner,
      ),
  };
}
