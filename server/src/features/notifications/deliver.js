import { randomUUID } from 'node:crypto';
import { TOPIC_OF, viewerOf } from '@sullam/ledger';
import { groupBy, without } from 'es-toolkit';

const ADMINS = 'admins';

/**
 * Saves a write's notices. One with a `unitId` goes to that unit's members, as far as its `allows`
 * lets it, and one without to the admins. Nobody is told of their own action.
 */
export async function deliverNotices(ctx, notices) {
  if (notices.length === 0) return;
  const { store, building, user, now } = ctx;
  const byAudience = groupBy(notices, (notice) => notice.unitId ?? ADMINS);
  const members = await store.recipients(
    building.id,
    without(Object.keys(byAudience), ADMINS),
    ADMINS in byAudience,
  );

  const rows = members.flatMap((member) => {
    const { userId, mutedTopics } = member;
    const viewer = viewerOf(member, building);
    const audiences = [...(userId === user?.id ? [] : member.unitIds), viewer.isAdmin && ADMINS];
    return audiences
      .flatMap((audience) => byAudience[audience] ?? [])
      .filter(
        ({ kind, allows }) =>
          !mutedTopics.includes(TOPIC_OF[kind]) && (!allows || allows(viewer, userId)),
      )
      .map(({ kind, details }) => ({ id: randomUUID(), userId, kind, details }));
  });
  if (rows.length === 0) return;
  await store.addNotifications(building.id, now, rows);
  ctx.wake(rows.map(({ userId }) => userId));
}
