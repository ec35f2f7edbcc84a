import { union } from 'es-toolkit';

export const presentUser = ({ id, displayName, email, phone, locale, mutedTopics }) => ({
  id,
  // Sullam is its own identity provider, so the two ids are one.
  authId: id,
  displayName,
  email,
  phone,
  locale,
  mutedTopics,
});

export const showProfile = async ({ store, user }) =>
  presentUser(await store.users.findOne({ id: user.id }));

export async function changeProfile(ctx) {
  const { topics = {}, ...patch } = ctx.body;
  const muted = patch.mutedTopics ?? (await showProfile(ctx)).mutedTopics;
  const mutedTopics = union(muted, Object.keys(topics)).filter((topic) => !topics[topic]);
  await ctx.store.users.update({ id: ctx.user.id }, { ...patch, mutedTopics });
  return showProfile(ctx);
}
