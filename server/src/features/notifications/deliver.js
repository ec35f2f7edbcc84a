import { randomUUID } from 'node:crypto';
import { TOPIC_OF, rolesThatCan, viewerOf } from '@sullam/ledger';
import { compact, groupBy, uniq } from 'es-toolkit';

/**
 * Saves a write's notices. One goes `to` the members with a capability, or to those of its `unitId`
 * as far as its `allows` lets it. A unit's members are not told of their own action.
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
    const audiences = [
      ...(userId === user?.id ? [] : member.unitIds),
      ...capabilities.filter(viewer.can),
    ];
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
