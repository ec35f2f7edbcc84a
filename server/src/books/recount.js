import { FLOWS, cyclesOf, netFlow, searchText, sumOf } from '@sullam/ledger';
import { chunk, groupBy, isEqual } from 'es-toolkit';
import { billedRunsOf } from '../features/dues/runs.js';
import { plansOf } from '../features/fee-plan/plans.js';
import { changesTo } from '../shared/changes.js';
import { inPages } from '../shared/in-pages.js';
import { KEPT_SUMS } from './coverage.js';
import { ENTRY_TYPES, movementsIn } from './entries.js';
import { openingMovements, post } from './journal.js';
import { settleTouched } from './settling.js';

const UNITS_AT_ONCE = 100;

/** Sets `field` to `rightFor(row)` in the rows where it differs, and names them. */
async function mend(store, table, rows, field, rightFor) {
  const wrong = rows.filter((row) => row[field] !== rightFor(row));
  await store[table].updateEach(wrong.map((row) => ({ id: row.id, [field]: rightFor(row) })));
  return wrong.map(({ id }) => `${table}.${field} ${id}`);
}

async function recountSums({ store }, unitId) {
  const mendSums = async ({ table, field, idIn }, parts) => {
    const partsOf = groupBy(parts, idIn);
    const rows = await store[table].find(table === 'units' ? { id: unitId } : { unitId }, {
      fields: ['id', field],
    });
    return mend(store, table, rows, field, ({ id }) => sumOf(partsOf[id] ?? []));
  };
  const waivers = await store.waivers.find({ unitId, voidReason: null });
  const waiversOf = groupBy(waivers, ({ chargeId }) => chargeId);
  const live = await store.charges.find({ unitId, voidReason: null }, { fields: ['id', 'waived'] });
  const wrong = await mend(store, 'charges', live, 'waived', ({ id }) =>
    sumOf(waiversOf[id] ?? []),
  );
  const links = await store.coverage.find({ unitId });
  for (const kept of KEPT_SUMS) wrong.push(...(await mendSums(kept, links)));
  return wrong;
}

async function recountMovements(ctx, source, right) {
  const stored = await ctx.store.movements.find(
    { buildingId: ctx.building.id, source },
    { order: ['seq'] },
  );
  const bySource = (movements) =>
    groupBy(
      movements.map(({ seq, ...movement }) => movement),
      ({ sourceId }) => sourceId,
    );
  const [has, needs] = [bySource(stored), bySource(right)];
  const differs = ({ sourceId }) => !isEqual(has[sourceId], needs[sourceId]);
  const [undone, made] = [stored.filter(differs), right.filter(differs)];
  await post(ctx, undone, made, { mends: true });
  return undone.length + made.length > 0 ? [`${source} movements`] : [];
}

async function recountJournal(ctx) {
  const { store, building } = ctx;
  const where = { buildingId: building.id };
  const wrong = await recountMovements(ctx, 'opening', await openingMovements(ctx));
  for (const [table, type] of Object.entries(ENTRY_TYPES).filter(([, one]) => one in FLOWS)) {
    const right = [];
    for await (const rows of inPages(store[table], where)) right.push(...movementsIn(table, rows));
    wrong.push(...(await recountMovements(ctx, type, right)));
  }
  const flows = await store.movements.sums(where, { by: ['fromId', 'toId'] });
  const cashAccounts = await store.cashAccounts.find(where);
  return [
    ...wrong,
    ...(await mend(store, 'cashAccounts', cashAccounts, 'balance', ({ id }) => netFlow(flows, id))),
  ];
}

async function recountBuilding(ctx, before) {
  const { store, building } = ctx;
  const where = { buildingId: building.id };
  const right = {
    fundBalance: sumOf(await store.cashAccounts.find(where), ({ balance }) => balance),
    pendingCount: await store.payments.count({ ...where, status: 'pending' }),
    // A restore moves the counter ahead of the receipts.
    receiptCount: Math.max(
      building.receiptCount,
      await store.payments.count({ ...where, receiptNo: { isSet: true } }),
    ),
    billedRuns: await billedRunsOf(ctx),
    cycles: cyclesOf(await plansOf(ctx)),
  };
  ctx.change(right);
  const expenses = await store.expenses.find(where, {
    fields: ['id', 'vendor', 'note', 'searchText'],
  });
  return [
    ...Object.keys(changesTo(before, right)?.after ?? {}),
    ...(await mend(store, 'expenses', expenses, 'searchText', ({ vendor, note }) =>
      searchText(vendor, note),
    )),
  ];
}

/** Rebuilds all that is kept for the locked building from its rows, and names what differed. */
export async function recount(ctx) {
  const { store, building, today } = ctx;
  const before = { ...building };
  const units = await store.units.find({ buildingId: building.id }, { fields: ['id'] });
  const wrong = [];
  for (const some of chunk(units, UNITS_AT_ONCE))
    wrong.push(
      ...(await recountSums(
        ctx,
        some.map(({ id }) => id),
      )),
    );

  ctx.touchAll();
  const renewed = await settleTouched(ctx);
  // A standing from an earlier day is only old.
  if (building.settledOn === today) wrong.push(...renewed.map(({ label }) => `unit ${label}`));
  wrong.push(...(await recountJournal(ctx)), ...(await recountBuilding(ctx, before)));
  if (wrong.length > 0) ctx.log('building.recounted');
  return wrong;
}
