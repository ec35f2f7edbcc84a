const LIVE = { voidReason: null };

const accessJoins = ({ sessions, users, memberships, buildings, rateLimits, notifications }) => ({
  async callerOf(tokenHash, buildingId) {
    const session = await sessions.findOne({ tokenHash });
    if (!session) return null;
    const membership = await memberships.findOne({ userId: session.userId, buildingId });
    const building = membership && (await buildings.findOne({ id: buildingId, closedAt: null }));
    return {
      expiresAt: session.expiresAt,
      user: await users.findOne({ id: session.userId }),
      ...(building && { building, membership }),
    };
  },
  async watchedBy(tokenHash, buildingId) {
    const caller = await this.callerOf(tokenHash, buildingId);
    return caller && { revision: caller.building?.revision };
  },
  async countHit(key, now, resetsAt) {
    await rateLimits.remove({ key, resetsAt: { lte: now } });
    const row =
      (await rateLimits.insertIfNew({ key, hits: 0, resetsAt })) ??
      (await rateLimits.findOne({ key }));
    await rateLimits.update({ key }, { hits: row.hits + 1 });
    return { ...row, hits: row.hits + 1 };
  },
  uncountHit: async (key) =>
    rateLimits.update({ key }, { hits: (await rateLimits.findOne({ key })).hits - 1 }),
  async recipients(buildingId, unitIds, roles) {
    const wanted = (member) =>
      member.unitIds.some((id) => unitIds.includes(id)) || roles.includes(member.role);
    const members = (await memberships.find({ buildingId })).filter(wanted);
    return Promise.all(
      members.map(async (member) => ({
        ...(await users.findOne({ id: member.userId })),
        ...member,
      })),
    );
  },
  addNotifications: (buildingId, createdAt, rows) =>
    notifications.insertMany(rows.map((row) => ({ ...row, buildingId, createdAt, read: false }))),
});

/** What each area's `store.js` does in SQL, done over the memory tables. */
export function joinsOver(tables) {
  const { charges, payments, refunds, expenses, incomes, cashTransfers } = tables;
  return {
    ...accessJoins(tables),
    // More rows than are needed do no harm.
    currentRows: async (buildingId, unitId) => ({
      charges: await charges.find({ unitId, ...LIVE }),
      payments: await payments.find({ unitId }),
      refunds: await refunds.find({ unitId, ...LIVE }),
    }),
    async firstEntryDay(buildingId) {
      const live = [charges, refunds, expenses, incomes, cashTransfers].map((table) =>
        table.find({ buildingId, ...LIVE }),
      );
      const rows = await Promise.all([
        ...live,
        payments.find({ buildingId, status: ['confirmed', 'pending'] }),
      ]);
      return rows
        .flat()
        .map((row) => row.date ?? row.dueDate)
        .sort()[0];
    },
  };
}
