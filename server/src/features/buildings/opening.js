import { refuse } from '../../shared/refusals.js';

async function hasOpeningFigures({ store, building }) {
  if (building.openingFund !== 0) return true;
  const where = { buildingId: building.id };
  const units = await store.units.find(where, { fields: ['openingBalance'] });
  const cashAccounts = await store.cashAccounts.find(where, { fields: ['opening'] });
  return units.some((unit) => unit.openingBalance) || cashAccounts.some((one) => one.opening);
}

/** An entry before the opening figures would count twice: they already include it. */
export async function checkAfterOpening(ctx, day, field) {
  const { openedOn } = ctx.building;
  if (day < openedOn && (await hasOpeningFigures(ctx)))
    refuse('before_opening', { field, day: openedOn });
}

/** Cash moves on a day that has come, and that the opening figures do not cover. */
export async function checkCashDay(ctx, day) {
  if (day > ctx.today) refuse('day_in_future', { field: 'date' });
  await checkAfterOpening(ctx, day, 'date');
}

/** The same rule from the other side, after the opening figures or their day have changed. */
export async function checkOpeningFits(ctx, field) {
  const { store, building } = ctx;
  const day = await store.firstEntryDay(building.id);
  if (day && day < building.openedOn && (await hasOpeningFigures(ctx))) {
    refuse('entries_before_opening', { field, day });
  }
}

/** The first day of the books. Where there are no opening figures, entries may come before their day. */
export const firstDayOfBooks = async ({ store, building }) =>
  [building.openedOn, await store.firstEntryDay(building.id)].filter(Boolean).sort()[0];

/** Minor units mean something else in another currency, so any figure at all locks it. */
export async function checkCurrencyFree(ctx) {
  const tables = [
    'duesRuns',
    'collections',
    'recurringCharges',
    'payments',
    'refunds',
    'expenses',
    'incomes',
    'cashTransfers',
    'usualBills',
    'budgets',
  ];
  const where = { buildingId: ctx.building.id };
  const rows = await Promise.all(tables.map((table) => ctx.store[table].findOne(where)));
  if (rows.some(Boolean) || (await hasOpeningFigures(ctx)))
    refuse('currency_locked', { field: 'currency' });
}
