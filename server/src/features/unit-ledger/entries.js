import {
  isTenancy,
  monthsOf,
  openDebts,
  openingDebtsOf,
  periodRuns,
  standingFor,
  tenantOf,
} from '@sullam/ledger';
import { orderBy } from 'es-toolkit';
import { settledByOthers } from '../households/own-money.js';

export const lineFor = (balance) => ({ amount: Math.abs(balance), effect: balance, balance });

const openingMonthsOf = (unit, { openedOn }) =>
  openingDebtsOf(unit, openedOn)
    .filter(({ period }) => period)
    .map(({ period, amount }) => ({ period, amount }));

/**
 * The oldest line holds all that is not shown: the opening balance, what came before a member moved
 * in or bought, or what `others` have paid of a tenant's charges.
 */
function firstLine({ viewer, building }, { unit, book }, balance, entries) {
  const line = { id: unit.id, seq: 0, ...lineFor(balance) };
  const movedIn = viewer.movedInOn(unit.id);
  if (movedIn) {
    const unpaid = openDebts(book).filter(
      ({ refundId, period, dueDate }) => period && !refundId && dueDate < movedIn,
    );
    return [
      {
        ...line,
        type: 'earlier',
        bought: viewer.can('seeHistory'),
        date: movedIn,
        unpaidRuns: periodRuns(unpaid.flatMap(monthsOf)),
      },
    ];
  }
  if (balance === 0) return [];
  if (viewer.viewCutTo(unit.id))
    return [{ ...line, type: 'others', date: entries.at(-1)?.date ?? building.openedOn }];
  return [
    {
      ...line,
      type: 'opening',
      date: building.openedOn,
      openingMonths: openingMonthsOf(unit, building),
    },
  ];
}

/** Of another household's entry, what its own people wrote or were told stays with them. */
const outlineOf = (entry) => ({ ...entry, receiptNo: null, reason: null, isOutline: true });

/** A hidden row of the reader's own time still moved their balance, and did so on its day. */
const unnamed = ({ id, seq, date, amount, effect }) => ({
  id,
  seq,
  date,
  amount,
  effect,
  type: 'others',
});

const CUTS = { all: (row) => row, outline: outlineOf, effect: unnamed };

function sightOf({ viewer, user }, row, tenancies) {
  const { unitId, ownersPay } = row;
  if (row.type === 'others') return row.date >= viewer.seesFrom(unitId) && 'all';
  const charge = row.charge && {
    ...row.charge,
    unitId,
    tenantId: tenantOf({ ...row.charge, ownersPay }, tenancies),
  };
  if (row.type === 'charge') return viewer.seesCharge({ ...charge, dueDate: row.date }) && 'all';
  const byTenant = tenancies.some(({ id }) => id === row.householdId);
  return (
    viewer.sightOf({ ...row, byTenant }, user.id) ||
    (charge && viewer.seesCharge(charge) && 'outline') ||
    (row.effect && !viewer.viewCutTo(unitId) && row.date > viewer.seesFrom(unitId) && 'effect')
  );
}

/**
 * The unit's `rows` that the caller sees, newest first, each with the `balance` after it. The rows
 * stop short of the oldest if they are only those `from` a day.
 */
export async function ledgerOf(ctx, { unit, book }, rows, from) {
  const tenancies = book.households.filter(isTenancy);
  const tenancyId = ctx.viewer.viewCutTo(unit.id);
  const others = tenancyId
    ? (await settledByOthers(ctx, book, tenancyId)).filter(({ date }) => !from || date >= from)
    : [];
  let { balance } = standingFor(unit.standing, tenancyId);
  const entries = orderBy([...rows, ...others], ['date', 'seq'], ['desc']).flatMap((row) => {
    const sight = sightOf(ctx, row, tenancies);
    if (!sight || (sight === 'outline' && row.voidReason)) return [];
    const { buildingId, unitId, recordedBy, ...entry } = CUTS[sight](row);
    if (row.status === 'rejected' && !ctx.viewer.seesProof(row, ctx.user.id)) entry.reason = null;
    // A charge that is not due yet is in no balance.
    if (entry.date > ctx.today) return { ...entry, balance: null };
    balance -= entry.effect;
    return { ...entry, balance: balance + entry.effect };
  });
  return from ? entries : [...entries, ...firstLine(ctx, { unit, book }, balance, entries)];
}
