import { randomUUID } from 'node:crypto';
import { refuse } from '../../shared/refusals.js';
import { presentUser, showProfile } from '../account/service.js';
import { spendCode } from './codes.js';
import { openSession } from './sessions.js';

/** Signing in for the first time is signing up. */
export async function signIn(ctx) {
  const { store, body, now } = ctx;
  const { kind, value } = await spendCode(ctx);
  await store.users.insertIfNew({
    id: randomUUID(),
    [kind]: value,
    displayName: '',
    locale: body.locale ?? 'ar',
    mutedTopics: [],
    createdAt: now,
  });
  const user = await store.users.findOne({ [kind]: value });
  return { token: await openSession(ctx, user.id), user: presentUser(user) };
}

export async function linkContact(ctx) {
  const { store, user } = ctx;
  const { kind, value } = await spendCode(ctx);
  const holder = await store.users.findOne({ [kind]: value });
  if (holder && holder.id !== user.id) refuse('contact_taken');
  await store.users.update({ id: user.id }, { [kind]: value });
  return showProfile(ctx);
}
