import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from '../storage/durable';
import { keychain } from '../storage/keychain';

const TOKEN = 'sullam.token';
const SIGNED_OUT = { token: null, user: null, building: null };

export const useSession = create(
  persist(() => SIGNED_OUT, { ...savedAs('session'), partialize: ({ token, ...rest }) => rest }),
);

export async function restoreSession() {
  const [token] = await Promise.all([keychain.get(TOKEN), useSession.persist.rehydrate()]);
  // The iOS keychain outlives a reinstall, so a token with no saved user is a leftover.
  useSession.setState(token && useSession.getState().user ? { token } : SIGNED_OUT);
}

export async function beginSession({ token, user }) {
  await keychain.set(TOKEN, token);
  useSession.setState({ token, user, building: null });
}

export async function endSession() {
  useSession.setState(SIGNED_OUT);
  await keychain.remove(TOKEN);
}

export const setUser = (user) => useSession.setState({ user });

export const openBuilding = (building) => useSession.setState({ building });

export const useUser = () => useSession((state) => state.user);

export const useReadOnly = () =>
  useSession((state) => state.building?.subscriptionStatus === 'expired');
