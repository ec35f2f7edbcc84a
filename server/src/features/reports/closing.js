import { daysBetween, firstDayOf, netFlow } from '@sullam/ledger';
import { keyBy } from 'es-toolkit';
import { cashAccountsOf } from '../../books/journal.js';
import { sellersOn } from '../households/lookup.js';
import { allUnits } from '../units/lookup.js';

const UNIT = ['id', 'label', 'ownerName', 'archived', 'openingBalance', 'standing'];

/**
 * The fund, its cash accounts and every unit's owner and balance at the end of a day. They are
 * counted on from the start or back from today's, whichever passes fewer years.
 */
export async function closingOn(ctx, day) {
  const { store, building, today } = ctx;
  const firstBilled = building.billedRuns[0]?.[0];
  const forward =
    firstBilled && daysBetween(firstDayOf(firstBilled), day) < daysBetween(day, today);
  const days = forward ? { lte: day } : { gt: day, lte: today };
  const [cashAccounts, units, flows, effects, sellerOf] = await Promise.all([
    cashAccountsOf(ctx),
    allUnits(ctx, UNIT),
    store.movements.sums({ buildingId: building.id, day: days }, { by: ['fromId', 'toId'] }),
    store.unitEffects.sums(
      { buildingId: building.id, date: days, voidReason: null },
      { by: ['unitId'], of: ['effect'] },
    ),
    sellersOn(ctx, day),
  ]);
  const effectOn = keyBy(effects, ({ unitId }) => unitId);

  function balanceOf({ id, openingBalance, standing }) {
    const effect = effectOn[id]?.effect ?? 0;
    const entries = forward ? effect : standing.balance - openingBalance - effect;
    return entries + (day < building.openedOn ? 0 : openingBalance);
  }
  const cashThen = (now, id) => (forward ? netFlow(flows, id) : now - netFlow(flows, id));
  return {
    fund: cashThen(building.fundBalance),
    cashAccounts: cashAccounts
      .map(({ id, name, kind, balance }) => ({ id, name, kind, balance: cashThen(balance, id) }))
      .filter(({ id, balance }) => balance !== 0 || id === building.id),
    units: units.map((unit) => ({
      ...unit,
      ...(sellerOf[unit.id] && { ownerName: sellerOf[unit.id].name }),
      balance: balanceOf(unit),
    })),
  };
}
