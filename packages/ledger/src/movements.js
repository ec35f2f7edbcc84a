import { sumOf } from './money.js';

/** Whether each source of a movement brings money into the fund, or takes it out. */
export const FLOWS = { opening: 1, payment: 1, income: 1, expense: -1, refund: -1 };

/**
 * What an entry does to the cash, if it counts. Its `type` is a key of FLOWS. A movement with no
 * `fromId` or `toId` comes from or goes to the outside. A building's first cash account has its id.
 */
export function movementsOf(entry) {
  const {
    type,
    id,
    buildingId,
    date,
    status = 'confirmed',
    voidReason,
    unitId = null,
    category = null,
  } = entry;
  const inward = FLOWS[type] * entry.amount;
  if (!inward || voidReason || status !== 'confirmed') return [];
  const [fromId, toId] = inward > 0 ? [null, buildingId] : [buildingId, null];
  const amount = Math.abs(inward);
  return [
    { buildingId, day: date, fromId, toId, amount, source: type, sourceId: id, unitId, category },
  ];
}

export const openingEntryOf = ({ id, openedOn, openingFund }) => ({
  type: 'opening',
  id,
  buildingId: id,
  date: openedOn,
  amount: openingFund,
});

/** What these movements, or sums of them, add to one cash account or, with none named, to the fund. */
export function netFlow(movements, cashAccountId) {
  const isInside = (id) => Number(cashAccountId ? id === cashAccountId : id !== null);
  return sumOf(
    movements,
    ({ fromId, toId, amount }) => isInside(toId) * amount - isInside(fromId) * amount,
  );
}
