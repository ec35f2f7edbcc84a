import { keyBy } from 'es-toolkit';
import { given } from '../../shared/changes.js';
import { NEWEST_FIRST, pageOf, wholeList } from '../../shared/paging.js';
import { allUnits } from '../units/lookup.js';
import { daysOf } from './service.js';

const LIVE = { voidReason: null };

const payments = (where, partOf) => ({
  table: 'payments',
  needs: 'readBooks',
  where: () => ({ status: 'confirmed', ...where }),
  line: (row) => ({ name: row.paidBy, receiptNo: row.receiptNo, amount: partOf(row) }),
});

/** The rows that each figure is the sum of. */
const BEHIND = {
  income: payments({}, ({ amount }) => amount),
  dues: payments({}, ({ amount, forRepairs }) => amount - (forRepairs ?? 0)),
  repairs: payments({ forRepairs: { isSet: true } }, ({ forRepairs }) => forRepairs),
  otherIncome: {
    table: 'incomes',
    needs: 'seeExpenses',
    where: ({ source }) => given({ ...LIVE, source }),
    line: ({ source, note }) => ({ name: source, note }),
  },
  expenses: {
    table: 'expenses',
    needs: 'seeExpenses',
    where: ({ category }) => given({ ...LIVE, category }),
    line: ({ vendor, category }) => ({ name: vendor, category }),
  },
  refunds: {
    table: 'refunds',
    needs: 'readBooks',
    where: () => LIVE,
    line: ({ reason }) => ({ note: reason }),
  },
};

export async function listReportEntries(ctx) {
  const { store, building, viewer, query } = ctx;
  const { table, needs, where, line } = BEHIND[query.term];
  if (!viewer.can(needs)) return wholeList([]);
  const { from, asOf } = daysOf(ctx, ctx.params.period);
  const own = { ...where(query), buildingId: building.id, date: { gte: from, lte: asOf } };
  const [page, units] = await Promise.all([
    pageOf((options) => store[table].find(own, options), NEWEST_FIRST, query),
    allUnits(ctx, ['id', 'label']),
  ]);
  const unitOf = keyBy(units, ({ id }) => id);
  const items = page.items.map((row) => {
    const { id, date, amount, unitId } = row;
    return { id, date, amount, unitId, label: unitOf[unitId]?.label, ...line(row) };
  });
  return { ...page, items: items.filter(({ amount }) => amount > 0) };
}
