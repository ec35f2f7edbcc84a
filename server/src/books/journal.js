import { minor, netFlow } from '@sullam/ledger';
import { compact, isEqual, uniq } from 'es-toolkit';

/**
 * Puts the `made` movements in the place of the `undone` ones, which are all those of some entries
 * of one type. Nothing else changes a cash balance or the fund.
 */
export async function post({ store, building }, undone, made) {
  if (isEqual(undone, made)) return;
  const sourceId = undone.map((movement) => movement.sourceId);
  if (undone.length > 0) await store.movements.remove({ source: undone[0].source, sourceId });

  const changeTo = (id) => netFlow(made, id) - netFlow(undone, id);
  const touched = uniq(compact([...undone, ...made].flatMap(({ fromId, toId }) => [fromId, toId])));
  building.fundBalance = minor(building.fundBalance + changeTo());
  await Promise.all([
    store.movements.insertMany(made),
    store.cashAccounts.addToEach(touched.map((id) => ({ id, balance: changeTo(id) }))),
  ]);
}
