import { minor, netFlow, openingMovementsOf, sumOf } from '@sullam/ledger';
import { compact, isEqual, uniq } from 'es-toolkit';
import { found } from '../shared/refusals.js';
import { checkOpen } from './closed.js';

/**
 * Puts the `made` movements in the place of the `undone` ones, which are all those of some entries
 * of one type. Nothing else changes a cash balance or the fund.
 */
export async function post(ctx, undone, made, { mends = false } = {}) {
  const { store, building } = ctx;
  if (isEqual(undone, made)) return;
  // A recount brings the journal back to its entries, in closed books too.
  if (!mends) checkOpen(ctx, undone, made);
  ctx.postings.push({ undone, made });
  const sourceId = undone.map((movement) => movement.sourceId);
  if (undone.length > 0) await store.movements.remove({ source: undone[0].source, sourceId });

  const changeTo = (id) => netFlow(made, id) - netFlow(undone, id);
  const touched = uniq(compact([...undone, ...made].flatMap(({ fromId, toId }) => [fromId, toId])));
  if (touched.some((id) => id !== building.id))
    found(
      (await store.cashAccounts.count({ id: touched, buildingId: building.id })) === touched.length,
    );
  building.fundBalance = minor(building.fundBalance + changeTo());
  await Promise.all([
    store.movements.insertMany(made),
    store.cashAccounts.addToEach(touched.map((id) => ({ id, balance: changeTo(id) }))),
  ]);
}

export const cashAccountsOf = ({ store, building }) =>
  store.cashAccounts.find({ buildingId: building.id }, { order: ['seq'] });

export const openingMovements = async (ctx) =>
  openingMovementsOf(ctx.building, await cashAccountsOf(ctx));

/** Runs `work`, which may change the opening fund, its day or its spread, and posts the change. */
export async function withOpening(ctx, work) {
  const before = await openingMovements(ctx);
  await work();
  await post(ctx, before, await openingMovements(ctx));
}

/** The cash accounts, each with its balance at the end of a day. */
export async function cashAccountsOn(ctx, day) {
  const where = { buildingId: ctx.building.id, day: { gt: day } };
  const [cashAccounts, later] = await Promise.all([
    cashAccountsOf(ctx),
    ctx.store.movements.sums(where, { by: ['fromId', 'toId'] }),
  ]);
  return cashAccounts.map((one) => ({ ...one, balance: one.balance - netFlow(later, one.id) }));
}

export const fundOn = async (ctx, day) =>
  sumOf(await cashAccountsOn(ctx, day), ({ balance }) => balance);
