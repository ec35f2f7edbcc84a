import { daysBetween, finalBalanceOf, firstDayOf, netOf } from '@sullam/ledger';
import { allUnits } from '../units/lookup.js';
import { cashSums, netCash } from './movements.js';

const BY_UNIT = { income: ['unitId'], refunds: ['unitId'] };

/**
 * The fund and every unit's balance at the end of a day. They are counted on from the opening
 * figures or back from the kept totals, whichever passes fewer years.
 */
export async function closingOn(ctx, day) {
  const { store, building, today } = ctx;
  const firstBilled = building.billedRuns[0]?.[0];
  const forward =
    firstBilled && daysBetween(firstDayOf(firstBilled), day) < daysBetween(day, today);
  const days = forward ? { lte: day } : { gt: day };
  const direction = forward ? 1 : -1;

  // The building is read again, so that its fund is from the same moment as the sums.
  const [{ openingFund, fundBalance }, units, cash, charges] = await Promise.all([
    store.buildings.findOne({ id: building.id }, { fields: ['openingFund', 'fundBalance'] }),
    allUnits(ctx, ['id', 'label', 'ownerName', 'archived', forward ? 'openingBalance' : 'account']),
    cashSums(ctx, days, (term) => BY_UNIT[term]),
    store.charges.sums(
      { buildingId: building.id, dueDate: days, voidReason: null },
      { by: ['unitId'], of: ['amount', 'waived'] },
    ),
  ]);

  const balances = new Map(
    units.map((unit) => [unit.id, forward ? unit.openingBalance : finalBalanceOf(unit.account)]),
  );
  const apply = (sums, sign) => {
    for (const sum of sums)
      balances.set(sum.unitId, balances.get(sum.unitId) + direction * sign * netOf(sum));
  };
  apply(cash.income, 1);
  apply(cash.refunds, -1);
  apply(charges, -1);
  return {
    fund: (forward ? openingFund : fundBalance) + direction * netCash(cash),
    units: units.map(({ id, label, ownerName, archived }) => ({
      id,
      label,
      ownerName,
      archived,
      balance: balances.get(id),
    })),
  };
}
