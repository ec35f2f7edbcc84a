import { randomUUID } from 'node:crypto';
import { presentUser } from '../account/service.js';
import { contactIn, spendCodes } from './codes.js';
import { openSession } from './sessions.js';

/** Signing in for the first time is signing up. */
export async function signIn(ctx) {
  const { body, now } = ctx;
  const { kind, value } = contactIn(body);
  await spendCodes(ctx, [{ to: value, code: body.code, field: 'code' }]);
  const newcomer = {
    id: randomUUID(),
    [kind]: value,
    displayName: '',
    locale: body.locale ?? 'ar',
    mutedTopics: [],
    createdAt: now,
  };
  return ctx.store.transaction(async (store) => {
    // Under its lock, an account that is being deleted or given another contact is not found.
    const user =
      (await store.users.lock({ [kind]: value })) ?? (await store.users.insert(newcomer));
    return { token: await openSession({ store, now }, user.id), user: presentUser(user) };
  });
}
