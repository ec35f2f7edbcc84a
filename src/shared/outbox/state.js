import { create } from 'zustand';

/** The signed-in user's entries, and whether some could not be sent at the last try. */
export const useOutbox = create(() => ({ entries: [], stalled: false }));
