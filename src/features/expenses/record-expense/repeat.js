import { previewOf } from '@sullam/ledger';
import { difference, pick } from 'es-toolkit';

const idsOf = (shares) => shares.map(({ unitId }) => unitId);

/** A saved split as the start of a form's: the same mode, and the units that pay now. */
export const splitOf = ({ splitMode, shares, ownersPay }) => ({
  splitMode,
  ownersPay,
  unitIds: idsOf(shares.filter(({ voided }) => !voided)),
  customAmounts: previewOf(shares),
});

/** An expense as the start of another like it. Those who were left out still are, and new units share it. */
export function repeatOf(expense, units, repairs) {
  const isFinished = repairs.some(
    ({ id, finishedOn }) => id === expense.collectionId && finishedOn,
  );
  const typed = {
    ...pick(expense, ['amount', 'category', 'vendor', 'note']),
    collectionId: isFinished ? null : expense.collectionId,
  };
  if (!expense.shares?.length) return typed;
  const all = units.map(({ id }) => id);
  const shared = idsOf(expense.shares);
  // Release 1.0.0 did not keep who was left out, and added new units last.
  const leftOut = expense.leftOut ?? difference(all.slice(0, all.indexOf(shared.at(-1))), shared);
  const split = splitOf(expense);
  return {
    ...typed,
    ...split,
    unitIds: [...split.unitIds, ...difference(all, [...shared, ...leftOut])],
  };
}
