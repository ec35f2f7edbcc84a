import { randomUUID } from 'node:crypto';
import { TOPIC_OF, rolesThatCan, viewerOf } from '@sullam/ledger';
import { compact, groupBy, uniq } from 'es-toolkit';

/**
 * Saves a write's notices. One goes `to` the members with a capability, or to those of its `unitId`,
 * who are not told of their own action. It has `details`, or `detailsFor(viewer, userId)`, which
 * gives nothing for someone who is not to hear of it.
 */
export async function deliverNotices(ctx, notices) {
  if (notices.length === 0) return;
  const { store, building, user, now } = ctx;
  const byAudience = groupBy(notices, ({ to, unitId }) => to ?? unitId);
  const [unitIds, capabilities] = ['unitId', 'to'].map((key) =>
    uniq(compact(notices.map((notice) => notice[key]))),
  );
  const members = await store.recipients(building.id, unitIds, capabilities.flatMap(rolesThatCan));

  const rows = members.flatMap((member) => {
    const { userId, mutedTopics } = member;
    const viewer = viewerOf(member, building);
    return [...(userId === user?.id ? [] : member.unitIds), ...capabilities.filter(viewer.can)]
      .flatMap((audience) => byAudience[audience] ?? [])
      .filter(({ kind }) => !mutedTopics.includes(TOPIC_OF[kind]))
      .map(({ kind, details, detailsFor }) => ({
        id: randomUUID(),
        userId,
        kind,
        details: details ?? detailsFor(viewer, userId),
      }))
      .filter(({ details }) => details);
  });
  if (rows.length === 0) return;
  await store.addNotifications(building.id, now, rows);
  ctx.wake(rows.map(({ userId }) => userId));
}
