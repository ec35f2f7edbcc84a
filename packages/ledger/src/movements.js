import { sumOf } from './money.js';

export const CASH_KINDS = ['cash', 'bank', 'wallet', 'person'];

/** Whether each source of a movement brings money into the fund, or takes it out. */
export const FLOWS = { opening: 1, payment: 1, income: 1, expense: -1, refund: -1, transfer: 0 };

/** An entry that names no cash account is the first one's, which has the building's id. */
export const cashAccountOf = ({ cashAccountId, buildingId }) => cashAccountId ?? buildingId;

const crossing = (id, inward) => ({
  fromId: inward > 0 ? null : id,
  toId: inward > 0 ? id : null,
  amount: Math.abs(inward),
});

function legsOf(entry) {
  const { type, fromId, toId, amount, advanceAccountId, advanceAmount } = entry;
  if (type === 'transfer') return [{ fromId, toId, amount }];
  // What someone was advanced has already left the box, and is spent from their account.
  const advanced = advanceAccountId ? Math.min(advanceAmount ?? 0, amount) : 0;
  return [
    crossing(cashAccountOf(entry), FLOWS[type] * (amount - advanced)),
    crossing(advanceAccountId, FLOWS[type] * advanced),
  ].filter((leg) => leg.amount > 0);
}

/**
 * What an entry does to the cash, if it counts. Its `type` is a key of FLOWS. A movement with no
 * `fromId` or `toId` comes from or goes to the outside.
 */
export function movementsOf(entry) {
  const {
    type,
    id,
    buildingId,
    date,
    status = 'confirmed',
    unitId = null,
    category = null,
  } = entry;
  if (!(type in FLOWS) || entry.voidReason || status !== 'confirmed') return [];
  const shared = { buildingId, day: date, source: type, sourceId: id, unitId, category };
  return legsOf(entry).map((leg) => ({ ...shared, ...leg }));
}

/** Each cash account opens with its own part of the opening fund, and the first with the rest. */
export function openingMovementsOf({ id: buildingId, openedOn, openingFund }, cashAccounts) {
  const others = cashAccounts.filter(({ id }) => id !== buildingId);
  const first = { id: buildingId, opening: openingFund - sumOf(others, ({ opening }) => opening) };
  return [first, ...others].flatMap(({ id, opening: amount }) =>
    movementsOf({ type: 'opening', id, cashAccountId: id, buildingId, date: openedOn, amount }),
  );
}

/** What these movements, or sums of them, add to one cash account or, with none named, to the fund. */
export function netFlow(movements, cashAccountId) {
  const isInside = (id) => Number(cashAccountId ? id === cashAccountId : id !== null);
  return sumOf(
    movements,
    ({ fromId, toId, amount }) => isInside(toId) * amount - isInside(fromId) * amount,
  );
}

export const isPerson = ({ kind }) => kind === 'person';

/** What the building owes the people whose accounts are below zero. */
export const owedToPeople = (cashAccounts) =>
  sumOf(cashAccounts.filter(isPerson), ({ balance }) => Math.max(0, -balance));
