import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from '../storage/durable';

// Anything less is only the rounding of the Date header and the time on the wire.
const NOTICEABLE_SKEW_MS = 30_000;

/** Whether the server answered last time, and how far its clock is from this device's. */
export const useConnection = create(
  persist(() => ({ online: true, skew: 0 }), {
    ...savedAs('clock'),
    partialize: ({ skew }) => ({ skew }),
  }),
);

export const useOnline = () => useConnection((state) => state.online);

export function setOnline(online) {
  if (online !== useConnection.getState().online) useConnection.setState({ online });
}

export const serverNow = () => Date.now() + useConnection.getState().skew;

export function noteServerTime(header) {
  const time = Date.parse(header);
  if (Math.abs(time - serverNow()) > NOTICEABLE_SKEW_MS)
    useConnection.setState({ skew: time - Date.now() });
}
