import { RuleError, billableUnits, previewOf, splitAmong, sumOf } from '@sullam/ledger';
import { mapValues, pick, xor } from 'es-toolkit';
import { useMemo } from 'react';
import { useKeptState } from '../../shared/session/kept-state';

/** Amounts as they are being typed, with any that cannot be read yet as nothing. */
export const readable = (amounts) => mapValues(amounts, (amount) => amount || 0);

/** The shares that `work` gives, and the `problem` that stops them from being saved. */
export function outcomeOf(work, typed = {}) {
  const isUnreadable = Object.values(typed).some(Number.isNaN);
  const unreadable = isUnreadable && { problem: new RuleError('unit_amount_unreadable') };
  try {
    const shares = work();
    return { shares, previewed: previewOf(shares), total: sumOf(shares), ...unreadable };
  } catch (problem) {
    if (problem instanceof RuleError) return { problem, ...unreadable };
    throw problem;
  }
}

/** Which units a preview bills. `start` may name their `unitIds`, and the group that they are. */
export function useChosenUnits(allUnits, start) {
  const units = useMemo(() => billableUnits(allUnits), [allUnits]);
  const allBut = (ids) => {
    const named = new Set(ids);
    return units.map(({ id }) => id).filter((id) => !named.has(id));
  };
  const [state, setState] = useKeptState('chosenUnits', () => ({
    leftOut: start.unitIds ? allBut(start.unitIds) : [],
    groupId: start.groupId,
  }));
  const leaveOut = (leftOut, groupId) => setState({ leftOut, groupId, touched: true });
  const chosenIds = allBut(state.leftOut);
  // With nobody left out no list is sent, so that the server notices a unit added meanwhile.
  const unitIds = chosenIds.length < units.length ? chosenIds : undefined;
  return {
    ...state,
    units,
    chosenIds,
    unitIds,
    toggle: (unitId) => leaveOut(xor(state.leftOut, [unitId])),
    toggleAll: () => leaveOut(unitIds ? [] : chosenIds),
    take: ({ unitIds: ids = chosenIds, groupId }) => leaveOut(ids ? allBut(ids) : [], groupId),
    chooseGroup: (group) => leaveOut(allBut(group.unitIds), group.id),
  };
}

/** The live preview of splitting `amount`. Its `request` is what the server is sent. */
export function useSplit(allUnits, amount, start) {
  const chosen = useChosenUnits(allUnits, start);
  const [state, setState] = useKeptState('split', {
    mode: start.splitMode ?? 'equal',
    customAmounts: start.customAmounts ?? {},
    ownersPay: start.ownersPay,
  });
  const change = (changes) => setState({ ...state, ...changes, touched: true });
  const isCustom = state.mode === 'custom';
  const typed = isCustom ? pick(state.customAmounts, chosen.chosenIds) : undefined;
  const plan = {
    unitIds: chosen.unitIds,
    total: amount,
    splitMode: state.mode,
    customAmounts: typed && readable(typed),
    ownersPay: state.ownersPay,
  };
  const outcome = amount > 0 ? outcomeOf(() => splitAmong(chosen.units, plan), typed) : {};
  const setAmount = (unitId, own) =>
    change({ customAmounts: { ...state.customAmounts, [unitId]: own } });

  return {
    ...chosen,
    ...state,
    ...outcome,
    // Custom amounts are for these very units, and cannot follow a group as it changes.
    groupId: isCustom ? undefined : chosen.groupId,
    plan,
    request: { ...plan, previewed: outcome.previewed },
    amount,
    amountOf: (unitId) => (typed ?? outcome.previewed)?.[unitId] ?? 0,
    setAmount: isCustom && setAmount,
    // A custom split starts from the amounts on screen.
    setMode: (mode) => change({ mode, customAmounts: outcome.previewed ?? state.customAmounts }),
    setOwnersPay: (ownersPay) => change({ ownersPay }),
    /** Takes over whichever of a saved split's fields are given. */
    take(given) {
      const { splitMode, customAmounts, ownersPay } = { ...state, splitMode: state.mode, ...given };
      setState({ ...state, mode: splitMode, customAmounts: customAmounts ?? {}, ownersPay });
      if ('unitIds' in given || 'groupId' in given) chosen.take(given);
    },
  };
}
