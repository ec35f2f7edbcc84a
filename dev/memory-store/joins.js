import { groupBy, mapValues, pick, sum, sumBy, uniq } from 'es-toolkit';
import { LISTED } from '../../server/src/features/units/standings.js';
import { select } from './table.js';

const LIVE = { voidReason: null };
const NEWEST_FIRST = { order: ['date', 'seq'], descending: true };

const total = async (table, where) => (await table.sums(where))[0].amount;

async function entriesOf(tables, { unitId, from, recordedBy }, options) {
  const rowsOf = async (table, type, sign) =>
    (await tables[table].find({ unitId })).map((row) => {
      const {
        id,
        seq,
        amount,
        voidReason,
        period = null,
        name = null,
        waived = null,
        status = null,
        receiptNo = null,
      } = row;
      const counts = status ? status === 'confirmed' : !voidReason;
      const own = {
        date: row.date ?? row.dueDate,
        kind: row.kind ?? row.method ?? null,
        reason: row.reason ?? row.rejectReason ?? null,
      };
      const entry = {
        id,
        seq,
        type,
        amount,
        effect: counts ? sign * amount : 0,
        voidReason,
        period,
        name,
        waived,
        status,
        receiptNo,
        ...own,
      };
      return own.date >= from || row.recordedBy === recordedBy ? [entry] : [];
    });
  const rows = await Promise.all([
    rowsOf('charges', 'charge', -1),
    rowsOf('payments', 'payment', 1),
    rowsOf('waivers', 'waiver', 1),
    rowsOf('refunds', 'refund', -1),
  ]);
  return select(rows.flat(2), {}, { ...NEWEST_FIRST, ...options });
}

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
  async recipients(buildingId, unitIds, withAdmins) {
    const wanted = (member) =>
      member.unitIds.some((id) => unitIds.includes(id)) || (withAdmins && member.role === 'admin');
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
  const { units, charges, payments, refunds, expenses, incomes } = tables;
  const historyOf = async (unit) => ({
    ...unit,
    paid: await total(payments, { unitId: unit.id, status: 'confirmed' }),
    pending: await total(payments, { unitId: unit.id, status: 'pending' }),
    refunded: await total(refunds, { unitId: unit.id, ...LIVE }),
    charges: await charges.find({ unitId: unit.id, ...LIVE }, { order: ['dueDate', 'seq'] }),
  });
  const effectOf = async (scope, after) =>
    sumBy(await entriesOf(tables, scope, { after }), (entry) => entry.effect);

  return {
    ...accessJoins(tables),
    unitHistories: async (ids) =>
      Promise.all((await units.find({ id: ids }, { order: ['position'] })).map(historyOf)),
    async unitsAsJson(buildingId) {
      const rows = await units.find({ buildingId }, { order: ['position'] });
      return JSON.stringify(rows.map((unit) => ({ ...pick(unit, LISTED), ...unit.standing })));
    },
    saveAccounts: (accounts) =>
      Promise.all(accounts.map(({ id, ...kept }) => units.update({ id }, kept))),
    unitEntries: (scope, options) => entriesOf(tables, scope, options),
    effectSince: async (scope, cursor) => (await effectOf(scope)) - (await effectOf(scope, cursor)),
    async firstEntryDay(buildingId) {
      const live = [charges, refunds, expenses, incomes].map((table) =>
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
    async billedInYear(buildingId, gte, lte) {
      const sumsBy = (by) =>
        charges.sums(
          { buildingId, period: { gte, lte }, ...LIVE },
          { by, of: ['amount', 'waived'] },
        );
      const bits = (sums) =>
        sum(uniq(sums.map(({ period }) => 1 << (Number(period.slice(5)) - 1))));
      return {
        byUnit: new Map(
          Object.entries(
            mapValues(
              groupBy(await sumsBy(['unitId', 'period']), (row) => row.unitId),
              bits,
            ),
          ),
        ),
        byPeriod: (await sumsBy(['period', 'kind', 'name'])).map(
          ({ count, waived, amount, ...row }) => ({ ...row, amount: amount - waived }),
        ),
      };
    },
  };
}
