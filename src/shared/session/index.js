import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { savedAs } from '../storage/durable';
import { keychain } from '../storage/keychain';

const TOKEN = 'sullam.token';
const SIGNED_OUT = { token: null, user: null, building: null };

export const useSession = create(
  persist(() => SIGNED_OUT, { ...savedAs('session'), partialize: ({ token, ...rest }) => rest }),
);

/** Throws while the keychain cannot be read. The user stays signed in, and it is asked again. */
export async function currentToken() {
  // The iOS keychain outlives a reinstall, so a token with no saved user is a leftover.
  if (!useSession.getState().user) return null;
  const token = await keychain.get(TOKEN);
  useSession.setState(token && useSession.getState().user ? { token } : SIGNED_OUT);
  return useSession.getState().token;
}

export async function restoreSession() {
  await useSession.persist.rehydrate();
  await currentToken();
}

export async function beginSession({ token, user }) {
  await keychain.set(TOKEN, token);
  useSession.setState({ token, user, building: null, endedFor: null });
}

/** `byServer` keeps whose session it was in `endedFor`, for the sign-in screen to explain. */
export async function endSession({ byServer } = {}) {
  useSession.setState(({ user }) => ({ ...SIGNED_OUT, endedFor: byServer ? user.id : null }));
  await keychain.remove(TOKEN);
}

export const setUser = (user) => useSession.setState({ user });

export const openBuilding = (building) => useSession.setState({ building });

export const useUser = () => useSession((state) => state.user);

export const useReadOnly = () =>
  useSession((state) => state.building?.subscriptionStatus === 'expired');
