import {
  LAST_DAY,
  buildAccount,
  calendarOf,
  extendAccount,
  minor,
  nextChangeOf,
  standingOf,
} from '@sullam/ledger';
import { chunk, groupBy, partition } from 'es-toolkit';
import { allUnits } from '../units/lookup.js';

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

/** Adds today's standing to each account, and narrows the days that the building's hold for. */
export function withStandings({ building, today }, units) {
  const calendar = calendarOf(today, building.openedOn);
  if (today > building.standingsFrom) building.standingsFrom = today;
  return units.map((unit) => {
    const change = nextChangeOf(unit.account, calendar);
    if (change < building.standingsUntil) building.standingsUntil = change;
    const standing = standingOf(unit.account, calendar);
    const { balance, status, expected, collected } = standing;
    return Object.assign({}, unit, { standing, figures: { balance, status, expected, collected } });
  });
}

export const standingsHold = ({ building, today }) =>
  building.standingsFrom <= today && today < building.standingsUntil;

const saveAccounts = (ctx, accounts) => ctx.store.saveAccounts(withStandings(ctx, accounts));

/** Call after any change to a unit's money rows. */
export const refreshAccounts = async (ctx, unitIds) =>
  saveAccounts(ctx, await rebuiltAccounts(ctx, unitIds));

/** Brings the units' accounts to today with these new charges, reading history only if it must. */
export async function extendedAccounts(ctx, units, chargesOf = () => []) {
  const extended = units.map(({ id, account }) => ({
    id,
    account: extendAccount(account, chargesOf(id), ctx.today),
  }));
  const [fitted, backdated] = partition(extended, ({ account }) => account);
  return [
    ...fitted,
    ...(await rebuiltAccounts(
      ctx,
      backdated.map(({ id }) => id),
    )),
  ];
}

export async function addToAccounts(ctx, units, charges) {
  const byUnit = groupBy(charges, (charge) => charge.unitId);
  await saveAccounts(
    ctx,
    await extendedAccounts(
      ctx,
      units.filter(({ id }) => byUnit[id]),
      (id) => byUnit[id],
    ),
  );
}

/** Works out every standing anew, for when a day has come that changes some with no write. */
export async function renewStandings(ctx) {
  Object.assign(ctx.building, { standingsFrom: ctx.today, standingsUntil: LAST_DAY });
  await saveAccounts(ctx, await extendedAccounts(ctx, await allUnits(ctx, ['id', 'account'])));
}
