import { request } from '../../../shared/api/client';
import { newId } from '../../../shared/api/new-id';
import { paths } from '../../../shared/api/paths';
import { endSession, useSession } from '../../../shared/session';
import { keychain } from '../../../shared/storage/keychain';

// Tokens that this device has signed out of, and whose sessions the server has yet to end.
const LEFT = 'sullam.left';

const leftTokens = async () => (await keychain.get(LEFT))?.split(' ') ?? [];
const keepLeft = (tokens) =>
  tokens.length > 0 ? keychain.set(LEFT, tokens.join(' ')) : keychain.remove(LEFT);

async function endOnServer(token) {
  await request({ method: 'post', url: paths.signOut, key: newId(), token }).catch((failure) => {
    if (failure.status !== 401) throw failure;
  });
  await keepLeft((await leftTokens()).filter((other) => other !== token));
}

/** Ends the sessions left with no connection. Whatever fails is tried again on reconnecting. */
export const endLeftSessions = () =>
  leftTokens()
    .then(async (tokens) => {
      for (const token of tokens) await endOnServer(token);
    })
    .catch(() => {});

/** This device signs out with or without a connection. */
export async function signOutHere() {
  const { token } = useSession.getState();
  await Promise.allSettled([token && leftTokens().then((left) => keepLeft([...left, token]))]);
  await endSession();
  endLeftSessions();
}
