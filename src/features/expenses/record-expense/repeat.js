import { previewOf } from '@sullam/ledger';
import { pick } from 'es-toolkit';

/** An expense as the start of another like it, split the same way among the same units. */
export function repeatOf({ splitMode, shares, ...expense }) {
  const typed = pick(expense, ['amount', 'category', 'vendor', 'note']);
  if (!shares?.length) return typed;
  const unitIds = shares.filter(({ voided }) => !voided).map(({ unitId }) => unitId);
  return { ...typed, splitMode, unitIds, customAmounts: previewOf(shares) };
}
