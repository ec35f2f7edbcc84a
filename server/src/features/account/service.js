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
  await ctx.store.users.update({ id: ctx.user.id }, ctx.body);
  return showProfile(ctx);
}
