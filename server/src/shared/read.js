/** Runs a read of the building so that all its queries, and the building itself, see one moment. */
export const atOneMoment = (ctx, read) =>
  ctx.store.snapshot(async (store) =>
    read({ ...ctx, store, building: await store.buildings.findOne({ id: ctx.building.id }) }),
  );
