import { RuleError, billableUnits, previewOf, splitAmong, sumOf } from '@sullam/ledger';
import { omit, pick, xor } from 'es-toolkit';
import { useMemo, useState } from 'react';

function planOf({ mode, leftOut, overrides, customAmounts }, units, amount) {
  const out = new Set(leftOut);
  const ids = units.map(({ id }) => id).filter((id) => !out.has(id));
  // With nobody left out no list is sent, so that the server notices a unit added meanwhile.
  const unitIds = ids.length < units.length ? ids : undefined;
  if (mode === 'fixed') return { unitIds, amountPerUnit: amount, overrides: pick(overrides, ids) };
  return {
    unitIds,
    total: amount,
    splitMode: mode,
    customAmounts: mode === 'custom' ? pick(customAmounts, ids) : undefined,
  };
}

function outcomeOf(units, plan, amount) {
  const typed = Object.values({ ...plan.overrides, ...plan.customAmounts });
  if (!(amount > 0)) return {};
  if (typed.some(Number.isNaN)) return { problem: new RuleError('unit_amount_unreadable') };
  try {
    const shares = splitAmong(units, plan);
    return { shares, previewed: previewOf(shares), total: sumOf(shares) };
  } catch (problem) {
    if (problem instanceof RuleError) return { problem };
    throw problem;
  }
}

/** A saved plan, or the choices of an earlier one, as the state of a preview. */
function stateOf(units, { splitMode, unitIds, leftOut, overrides, customAmounts }) {
  const chosen = new Set(unitIds);
  return {
    mode: splitMode ?? 'fixed',
    leftOut: leftOut ?? (unitIds ? units.map(({ id }) => id).filter((id) => !chosen.has(id)) : []),
    overrides: overrides ?? {},
    customAmounts: customAmounts ?? {},
  };
}

/** The live preview of splitting `amount`. Its `request` is what the server is sent. */
export function useSplit(allUnits, amount, start) {
  const units = useMemo(() => billableUnits(allUnits), [allUnits]);
  const [state, setState] = useState(() => stateOf(units, start));
  const plan = useMemo(() => planOf(state, units, amount), [state, units, amount]);
  const outcome = useMemo(() => outcomeOf(units, plan, amount), [units, plan, amount]);
  const change = (changes) => setState({ ...state, ...changes, touched: true });

  function setAmount(unitId, own) {
    if (state.mode === 'custom')
      change({ customAmounts: { ...state.customAmounts, [unitId]: own } });
    else
      change({
        overrides:
          own === amount ? omit(state.overrides, [unitId]) : { ...state.overrides, [unitId]: own },
      });
  }

  return {
    ...state,
    ...outcome,
    units,
    plan,
    request: { ...plan, previewed: outcome.previewed },
    amount,
    setAmount,
    // A custom split starts from the amounts on screen.
    setMode: (mode) =>
      change({
        mode,
        customAmounts: (state.mode !== 'fixed' && outcome.previewed) || state.customAmounts,
      }),
    toggle: (unitId) => change({ leftOut: xor(state.leftOut, [unitId]) }),
    toggleAll: () => change({ leftOut: plan.unitIds ? [] : units.map(({ id }) => id) }),
  };
}
