import { calendarOf, oldBalanceOf, openCharges, standingOf, sumOf } from '@sullam/ledger';
import { keyBy, partition } from 'es-toolkit';
import { extendedAccounts, standingsHold } from '../totals/service.js';
import { allUnits, findUnit } from './lookup.js';

export const LISTED = [
  'id',
  'label',
  'areaM2',
  'shares',
  'ownerName',
  'phone',
  'openingBalance',
  'archived',
];

/** These fields, and the one that `standingsOf` will need today. For sums, `figures` will do. */
export const withStandingField = (ctx, fields, kept = 'standing') => [
  ...fields,
  standingsHold(ctx) ? kept : 'account',
];

/** Today's standing of each unit, in the same order. */
export async function standingsOf(ctx, units, kept = 'standing') {
  if (standingsHold(ctx)) return units.map((unit) => unit[kept]);
  const current = keyBy(await extendedAccounts(ctx, units), ({ id }) => id);
  const calendar = calendarOf(ctx.today, ctx.building.openedOn);
  return units.map(({ id }) => standingOf(current[id].account, calendar));
}

function presentUnit(viewer, unit, standing) {
  const { id, label } = unit;
  // Named one by one, which is markedly faster than spreading, for 2,000 units.
  const { balance, status, caption, ahead, pending, usual, since, ages, expected, collected } =
    standing;
  if (!viewer.opens(id)) return { id, label, balance, status };
  return {
    id,
    label,
    areaM2: unit.areaM2,
    shares: unit.shares,
    ownerName: unit.ownerName,
    archived: unit.archived,
    phone: viewer.isAdmin ? unit.phone : null,
    openingBalance: viewer.isAdmin ? unit.openingBalance : null,
    balance,
    status,
    caption,
    ahead,
    pending,
    usual,
    since,
    ages,
    expected,
    collected,
  };
}

export async function presentUnits(ctx, units) {
  const standings = await standingsOf(ctx, units);
  return units.map((unit, i) => presentUnit(ctx.viewer, unit, standings[i]));
}

export const presentOneUnit = async (ctx, unit) => ({
  ...(await presentUnits(ctx, [unit]))[0],
  buildingId: ctx.building.id,
});

export async function ownUnits(ctx) {
  const { unitIds } = ctx.membership;
  if (unitIds.length === 0) return [];
  return presentUnits(
    ctx,
    await ctx.store.units.find(
      { id: unitIds },
      { order: ['position'], fields: withStandingField(ctx, LISTED) },
    ),
  );
}

/** The units that the caller may see, as JSON. Nothing is hidden from an admin, so theirs is as kept. */
export async function listUnits(ctx) {
  const { viewer, store, building } = ctx;
  if (viewer.isAdmin && standingsHold(ctx)) return store.unitsAsJson(building.id);
  if (!viewer.seesOtherUnits) return JSON.stringify(await ownUnits(ctx));
  return JSON.stringify(
    await presentUnits(ctx, await allUnits(ctx, withStandingField(ctx, LISTED))),
  );
}

export async function showUnit(ctx) {
  const unit = await presentOneUnit(ctx, await findUnit(ctx, ctx.params.unitId));

  const [history] = await ctx.store.unitHistories([unit.id]);
  // What is unpaid from before a resident moved in is, to them, one old balance.
  const [own, old] = partition(
    openCharges(history),
    ({ dueDate }) => dueDate >= ctx.viewer.seesFrom(unit.id),
  );
  return {
    ...unit,
    open: old.length > 0 ? [oldBalanceOf(sumOf(old, ({ left }) => left)), ...own] : own,
  };
}
