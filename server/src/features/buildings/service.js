import { randomUUID } from 'node:crypto';
import {
  DEFAULT_VISIBILITY,
  LIMITS,
  dayIn,
  decimalsOf,
  firstDayOf,
  periodOf,
  trialEndFrom,
  yearOf,
} from '@sullam/ledger';
import { checkOpen, checkYearOpen, openingFigures } from '../../books/closed.js';
import { openingMovements, post, withOpening } from '../../books/journal.js';
import { changesTo, editOf } from '../../shared/changes.js';
import { wholeList } from '../../shared/paging.js';
import { refuse } from '../../shared/refusals.js';
import { withBuilding } from '../../shared/write.js';
import { addMembership } from '../members/newcomer.js';
import { bringUnits } from '../units/adding.js';
import { allUnits } from '../units/lookup.js';
import { checkCurrencyFree, checkOpeningFits, firstDayOfBooks } from './opening.js';
import { presentBuilding } from './present.js';

function checkOpenedOn(openedOn, today) {
  if (openedOn > today) refuse('day_in_future', { field: 'openedOn' });
}

export async function listBuildings({ store, user, now }) {
  const memberships = await store.memberships.find({ userId: user.id });
  const mine = new Map(memberships.map((membership) => [membership.buildingId, membership]));
  const buildings = await store.buildings.find(
    { id: [...mine.keys()], closedAt: null },
    { order: ['name', 'id'] },
  );
  return wholeList(
    buildings.map((building) =>
      presentBuilding({ building, membership: mine.get(building.id), now }),
    ),
  );
}

export async function createBuilding(ctx) {
  const { store, user, now } = ctx;
  const {
    id = randomUUID(),
    units,
    unitTypes,
    feePlan,
    dueDay = 1,
    openingFund = 0,
    ...details
  } = ctx.body;
  const today = dayIn(details.timeZone, now);
  checkOpenedOn(details.openedOn, today);
  if ((await store.buildings.count({ createdBy: user.id })) >= LIMITS.buildings)
    refuse('too_many_buildings');

  await store.buildings.insert({
    ...details,
    id,
    dueDay,
    openingFund,
    openedOn: details.openedOn ?? firstDayOf(periodOf(today)),
    decimals: decimalsOf(details.currency),
    visibility: DEFAULT_VISIBILITY,
    createdBy: user.id,
    trialEndsAt: trialEndFrom(today),
    fundBalance: 0,
    billedRuns: [],
    cycles: [],
    settledOn: today,
    pendingCount: 0,
    receiptCount: 0,
    revision: 0,
  });
  await store.cashAccounts.insert({ id, buildingId: id, kind: 'cash', balance: 0 });
  const membership = await addMembership(ctx, { buildingId: id, userId: user.id, role: 'admin' });
  return withBuilding({ ...ctx, membership }, id, async (inner) => {
    inner.log('building.created', { name: details.name, count: units.length });
    await post(inner, [], await openingMovements(inner));
    await bringUnits(inner, { units, unitTypes, feePlan });
    return presentBuilding(inner);
  });
}

/** Saves settings of the locked building, and logs what they were. */
export function saveBuilding(ctx, patch, action, logged) {
  const changes = changesTo(ctx.building, patch);
  if (!changes) return;
  ctx.change(changes.after);
  ctx.log(action, { ...changes, ...logged });
}

export async function changeBuilding(ctx) {
  const { reason, seen, ...patch } = ctx.body;
  const { currency, openingFund, openedOn, yearStart } =
    editOf(ctx.building, { ...patch, seen })?.after ?? {};
  checkOpenedOn(openedOn, ctx.today);
  if (yearStart) checkYearOpen(ctx, yearOf(ctx.building, await firstDayOfBooks(ctx)));
  if (currency) {
    await checkCurrencyFree(ctx);
    patch.decimals = decimalsOf(currency);
  }
  if (openedOn) {
    const units = await allUnits(ctx, ['id', 'openingBalance']);
    checkOpen(ctx, openingFigures(units, ctx.building), openingFigures(units, { openedOn }));
    ctx.touchAll();
  }
  await withOpening(ctx, () => saveBuilding(ctx, patch, 'building.changed', { reason }));
  if (openingFund || openedOn) await checkOpeningFits(ctx, 'openedOn');
  return presentBuilding(ctx);
}
