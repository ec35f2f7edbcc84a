const RECENT_KEYS = 8;

/**
 * Runs a read of the building so that all its queries see one moment. With its `answer` come that
 * moment's `revision` and the caller's last `keys`, by which an app tells which of its writes are in.
 */
export const atOneMoment = (ctx, read) =>
  ctx.store.snapshot(async (store) => {
    const own = { buildingId: ctx.building.id, userId: ctx.user.id, revision: { isSet: true } };
    const [building, writes] = await Promise.all([
      store.buildings.findOne({ id: ctx.building.id }),
      store.idempotencyKeys.find(own, {
        order: ['revision'],
        descending: true,
        limit: RECENT_KEYS,
        fields: ['key'],
      }),
    ]);
    const answer = await read({ ...ctx, store, building });
    return { answer, revision: building.revision, keys: writes.map(({ key }) => key) };
  });
