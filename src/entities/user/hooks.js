import { paths } from '../../shared/api/paths';
import { queryClient } from '../../shared/api/query-client';
import { send } from '../../shared/api/client';
import { readOf, useRead } from '../../shared/api/reads';
import { setUser } from '../../shared/session';

/** Whether the server can send a code to a phone. */
export const useTakesPhone = () => Boolean(useRead(paths.signInMethods).data?.phone);

export function keepUser(user) {
  queryClient.setQueryData(readOf(paths.me).queryKey, user);
  setUser(user);
}

async function sendProfile(changes) {
  const user = await send('patch', paths.me, changes);
  // A read that left before the change must not bring the old profile back.
  await queryClient.cancelQueries(readOf(paths.me));
  keepUser(user);
}

let lastChange = Promise.resolve();

/** Changes go one at a time, since each answer is the whole profile and the last one is kept. */
export function changeProfile(changes) {
  const done = lastChange.then(() => sendProfile(changes));
  lastChange = done.catch(() => {});
  return done;
}
