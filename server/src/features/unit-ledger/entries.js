import { openDebts, openingDebtsOf, periodRuns, monthsOf } from '@sullam/ledger';

export const lineFor = (balance) => ({ amount: Math.abs(balance), effect: balance, balance });

export const openingMonthsOf = (unit, { openedOn }) =>
  openingDebtsOf(unit, openedOn)
    .filter(({ period }) => period)
    .map(({ period, amount }) => ({ period, amount }));

/** The oldest line: the opening balance, or everything before a member moved in, folded. */
function firstLine({ viewer, building }, { unit, book }, balance) {
  const line = { id: unit.id, seq: 0, ...lineFor(balance) };
  const movedIn = viewer.movedInOn(unit.id);
  if (!movedIn) {
    const opening = {
      ...line,
      type: 'opening',
      date: building.openedOn,
      openingMonths: openingMonthsOf(unit, building),
    };
    return balance === 0 ? [] : [opening];
  }
  const unpaid = openDebts(book).filter(
    ({ refundId, period, dueDate }) => period && !refundId && dueDate < movedIn,
  );
  return [
    { ...line, type: 'earlier', date: movedIn, unpaidRuns: periodRuns(unpaid.flatMap(monthsOf)) },
  ];
}

/**
 * The unit's `rows` that the caller sees, newest first, each with the `balance` after it. The rows
 * may stop short of the oldest, unless they are `whole`.
 */
export function ledgerOf(ctx, { unit, book }, rows, { whole }) {
  const { viewer, user, today } = ctx;
  let { balance } = unit.standing;
  const entries = rows
    .filter(({ date, recordedBy }) => date >= viewer.seesFrom(unit.id) || recordedBy === user.id)
    .map(({ buildingId, unitId, recordedBy, ...entry }) => {
      // A charge that is not due yet is in no balance.
      if (entry.date > today) return { ...entry, balance: null };
      balance -= entry.effect;
      return { ...entry, balance: balance + entry.effect };
    });
  return whole ? [...entries, ...firstLine(ctx, { unit, book }, balance)] : entries;
}
