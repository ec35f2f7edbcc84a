import { buildAccount, extendAccount, minor } from '@sullam/ledger';
import { chunk, groupBy } from 'es-toolkit';

// Histories are read a few units at a time, to bound memory in the largest buildings.
const UNITS_AT_ONCE = 100;

export function moveFund({ building }, amount) {
  building.fundBalance = minor(building.fundBalance + amount);
}

export async function* historiesOf(store, unitIds) {
  for (const ids of chunk([...new Set(unitIds)], UNITS_AT_ONCE))
    yield* await store.unitHistories(ids);
}

/** Each unit's `{ id, account }`, built from its rows. */
export async function rebuiltAccounts({ store, today }, unitIds) {
  const accounts = [];
  for await (const history of historiesOf(store, unitIds)) {
    accounts.push({ id: history.id, account: buildAccount(history, today) });
  }
  return accounts;
}

/** Call after any change to a unit's money rows. */
export async function refreshAccounts(ctx, unitIds) {
  await ctx.store.saveAccounts(await rebuiltAccounts(ctx, unitIds));
}

/** The same for new charges, which can usually be added without reading any history. */
export async function addToAccounts(ctx, units, charges) {
  const byUnit = groupBy(charges, (charge) => charge.unitId);
  const extended = units
    .filter(({ id }) => byUnit[id])
    .map(({ id, account }) => ({ id, account: extendAccount(account, byUnit[id], ctx.today) }));
  const backdated = extended.filter(({ account }) => !account).map(({ id }) => id);
  const rebuilt = await rebuiltAccounts(ctx, backdated);
  await ctx.store.saveAccounts([...extended.filter(({ account }) => account), ...rebuilt]);
}
