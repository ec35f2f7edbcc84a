import { openDebts, periodRuns, sumOf } from '@sullam/ledger';
import { readUnitBooks } from '../../books/unit-books.js';
import { NEWEST_FIRST, pageOf } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';
import { findUnit } from '../units/lookup.js';

const scopeOf = ({ params: { unitId }, viewer, user }) => ({
  unitId,
  from: viewer.seesFrom(unitId),
  recordedBy: user.id,
});

const lineFor = (balance) => ({ amount: Math.abs(balance), effect: balance, balance });

/** The oldest line: the opening balance, or everything before a resident moved in, folded. */
async function firstLine(ctx, unit, balance) {
  const line = { id: unit.id, seq: 0, ...lineFor(balance) };
  const movedIn = ctx.viewer.movedInOn(unit.id);
  if (!movedIn)
    return balance === 0 ? [] : [{ ...line, type: 'opening', date: ctx.building.openedOn }];

  const [{ book }] = await readUnitBooks(ctx, [unit.id]);
  const unpaid = openDebts(book).filter(({ chargeId, dueDate }) => chargeId && dueDate < movedIn);
  return [
    {
      ...line,
      type: 'earlier',
      date: movedIn,
      unpaidRuns: periodRuns(unpaid.map((charge) => charge.period)),
    },
  ];
}

async function entriesWithBalances(ctx, { after, limit }) {
  const { store, today } = ctx;
  const scope = scopeOf(ctx);
  const [unit, rows, effect] = await Promise.all([
    findUnit(ctx, scope.unitId),
    store.ledgerPage(scope, { after, limit }),
    store.effectUpTo(scope, after),
  ]);
  let balance = unit.openingBalance + effect;
  for (const row of rows) {
    // A charge that is not due yet is in no balance.
    row.balance = row.date > today ? null : balance;
    balance -= row.effect;
  }
  return rows.length === limit ? rows : [...rows, ...(await firstLine(ctx, unit, balance))];
}

export function listEntries(ctx) {
  return pageOf((options) => entriesWithBalances(ctx, options), NEWEST_FIRST, ctx.query);
}

export async function showStatement(ctx) {
  const { from } = ctx.query;
  const to = ctx.query.to < ctx.today ? ctx.query.to : ctx.today;
  const movedIn = ctx.viewer.seesFrom(ctx.params.unitId);
  if (to < movedIn) refuse('before_move_in', { field: 'to', day: movedIn });
  if (from > to) refuse('day_in_future', { field: 'from' });
  const entries = (await entriesWithBalances(ctx, {})).filter(
    (entry) => entry.effect !== 0 || entry.type === 'earlier',
  );
  // An opening balance counts in every period, so it is never a line of its own.
  const isBefore = (entry) => entry.type === 'opening' || entry.date < from;
  const items = entries.filter((entry) => !isBefore(entry) && entry.date <= to).reverse();
  if (items[0]?.type === 'earlier') {
    // Their own payments from before the range have no line here, so they fold in as well.
    const own = sumOf(entries.filter(isBefore), ({ effect }) => effect);
    items[0] = { ...items[0], ...lineFor(items[0].balance + own) };
  }
  const openingBalance = items[0]
    ? items[0].balance - items[0].effect
    : (entries.find(isBefore)?.balance ?? 0);
  return {
    from,
    to,
    openingBalance,
    closingBalance: items.at(-1)?.balance ?? openingBalance,
    items,
  };
}
