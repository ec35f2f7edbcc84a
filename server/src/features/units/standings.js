import { calendarOf, openCharges, standingOf } from '@sullam/ledger';
import { wholeList } from '../../shared/paging.js';
import { rebuiltAccounts } from '../totals/service.js';
import { allUnits, findUnit } from './lookup.js';

const LISTED = [
  'id',
  'label',
  'areaM2',
  'shares',
  'ownerName',
  'phone',
  'openingBalance',
  'archived',
  'account',
];

/** Today's standing of each unit, in the same order. */
export async function standingsOf(ctx, units) {
  // A move to a more western time zone can put today before the day an account was kept on.
  const ahead = units.filter(({ account }) => account.asOf > ctx.today).map(({ id }) => id);
  const rebuilt = new Map(
    (await rebuiltAccounts(ctx, ahead)).map(({ id, account }) => [id, account]),
  );
  const calendar = calendarOf(ctx.today, ctx.building.openedOn);
  return units.map((unit) => standingOf(rebuilt.get(unit.id) ?? unit.account, calendar));
}

function presentUnit(viewer, unit, standing) {
  const { id, label } = unit;
  if (!viewer.opens(id)) return { id, label, balance: standing.balance, status: standing.status };
  return {
    id,
    label,
    areaM2: unit.areaM2,
    shares: unit.shares,
    ownerName: unit.ownerName,
    archived: unit.archived,
    phone: viewer.isAdmin ? unit.phone : null,
    openingBalance: viewer.isAdmin ? unit.openingBalance : null,
    ...standing,
  };
}

export async function presentUnits(ctx, units) {
  const standings = await standingsOf(ctx, units);
  return units.map((unit, i) => presentUnit(ctx.viewer, unit, standings[i]));
}

export async function ownUnits(ctx) {
  const { unitIds } = ctx.membership;
  if (unitIds.length === 0) return [];
  return presentUnits(
    ctx,
    await ctx.store.units.find({ id: unitIds }, { order: ['position'], fields: LISTED }),
  );
}

export async function listUnits(ctx) {
  if (!ctx.viewer.seesOtherUnits) return wholeList(await ownUnits(ctx));
  return wholeList(await presentUnits(ctx, await allUnits(ctx, LISTED)));
}

export async function showUnit(ctx) {
  const [unit] = await presentUnits(ctx, [await findUnit(ctx, ctx.params.unitId)]);
  if (!ctx.viewer.isAdmin) return { ...unit, open: [] };
  const [history] = await ctx.store.unitHistories([unit.id]);
  return { ...unit, open: openCharges(history) };
}
