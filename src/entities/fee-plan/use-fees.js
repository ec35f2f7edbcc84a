import { RuleError, billableUnits, eachInProportion, field, splitAmong } from '@sullam/ledger';
import { isEqual, omit, pick, pickBy } from 'es-toolkit';
import { useState } from 'react';
import { outcomeOf, readable, useChosenUnits } from '../split/hooks';
import { amountIn, choicesOf, feesOf, termsOf } from './terms';

/** The plan's fixed fees, and how they would follow the form's `amount` if that has moved. */
function fixedFeesUnder(units, plan, { mode, amount, follow }) {
  const kept = (mode !== 'custom' && plan?.splitMode !== 'custom' && plan?.fixedFees) || {};
  const owners = units.filter(({ id }) => kept[id] > 0);
  if (owners.length === 0 || !(amount > 0)) return { fixedFees: kept };
  const before =
    (mode === 'fixed' ? plan.amountPerUnit : plan.total) ??
    amountIn(mode, units, { previewed: feesOf(units, plan).previewed ?? {}, fixedFees: kept });
  if (!before || amount === before) return { fixedFees: kept };
  const scaled = eachInProportion(kept, before, amount);
  if (!Object.values(scaled).every(Number.isSafeInteger)) return { fixedFees: kept };
  return { fixedFees: follow === 'scale' ? scaled : kept, question: { owners, kept, scaled } };
}

/**
 * The live preview of dues, as a split. It follows `plan` in whatever the user has not changed.
 * `sharesOf(draft)` gives each unit's amount, from `{ terms, fixedFees, typed, zeros, unitIds,
 * isByPlan }`: `typed` are amounts typed for single units, and `zeros` those left out, at 0.
 */
export function useFees(allUnits, plan, start, sharesOf) {
  const chosen = useChosenUnits(allUnits, start);
  const { units, chosenIds, unitIds } = chosen;
  const [changes, setChanges] = useState(() => ({ typed: {}, ...omit(start, ['unitIds']) }));
  const change = (more) => setChanges((old) => ({ ...old, ...more, touched: true }));
  const [isChecked, setChecked] = useState(false);

  const planned = choicesOf(units, plan);
  const state = { ...planned, ...changes };
  const { mode, amount, follow, freed = [] } = state;
  const isCustom = mode === 'custom';
  const entered = pick(isCustom ? state.customAmounts : state.typed, chosenIds);
  const standing = plan && { ...plan, fixedFees: omit(plan.fixedFees, freed) };
  const { fixedFees, question } = fixedFeesUnder(units, standing, state);
  const hasPlanTerms = Boolean(plan) && isEqual(termsOf(state), termsOf(planned));
  const draft = {
    terms: termsOf({ mode, amount, customAmounts: readable(entered) }),
    fixedFees,
    typed: isCustom ? {} : readable(entered),
    zeros: Object.fromEntries(chosen.leftOut.map((id) => [id, 0])),
    unitIds,
    isByPlan: hasPlanTerms && !state.hasOwnTerms,
  };

  function checkedShares() {
    if (chosenIds.length === 0) throw new RuleError('no_units_chosen');
    if (isCustom && !draft.isByPlan) splitAmong(units, draft.terms);
    return sharesOf(draft);
  }
  const hasAmount = amount > 0 || draft.isByPlan;
  const outcome = hasAmount ? outcomeOf(checkedShares, entered) : {};

  function setAmount(id, own) {
    if (isCustom) return change({ customAmounts: { ...state.customAmounts, [id]: own } });
    const usual = outcomeOf(() => sharesOf({ ...draft, typed: omit(draft.typed, [id]) }));
    const isUsual = own === (usual.previewed?.[id] ?? 0);
    return change({ typed: isUsual ? omit(state.typed, [id]) : { ...state.typed, [id]: own } });
  }

  // Another mode starts from the money on screen: a total of 1,000 never becomes 1,000 each.
  function setMode(next) {
    const { previewed } = outcome;
    if (next === mode) return;
    const isSameKind = ![mode, next].includes('fixed') && next !== 'custom';
    const kept = isSameKind && Object.keys(draft.typed).length === 0;
    const shown = previewed ?? (mode !== 'fixed' && amount > 0 && { [chosenIds[0]]: amount });
    const outside = fixedFeesUnder(units, standing, { mode: next }).fixedFees;
    change({
      mode: next,
      amount:
        kept || !shown
          ? amount
          : amountIn(next, billableUnits(units, chosenIds), {
              previewed: shown,
              fixedFees: outside,
            }),
      customAmounts: previewed ?? {},
      typed: {},
    });
  }

  return {
    ...chosen,
    ...outcome,
    problem: outcome.problem ?? (question && !follow && new RuleError('fixed_fees_undecided')),
    touched: Boolean(chosen.touched || changes.touched),
    mode,
    amount,
    amountError: isChecked && !hasAmount && field.amount.safeParse(amount).error.issues[0].message,
    draft,
    hasPlanTerms,
    question,
    follow,
    amountOf: (id) => entered[id] ?? (isCustom ? 0 : (outcome.previewed?.[id] ?? 0)),
    isUnusual: (id) => id in draft.typed || id in fixedFees,
    setAmount: (plan || isCustom || mode === 'fixed') && (hasAmount || isCustom) && setAmount,
    setMode,
    setFee: (next) => change({ amount: next }),
    setFollow: (next) => change({ follow: next }),
    /** Ends a unit's fixed fee. */
    free: (id) =>
      change({ freed: [...freed, id], typed: pickBy(state.typed, (_, own) => own !== id) }),
    /** Wraps a save, so that it waits for an amount. */
    ifComplete: (save) => () => (hasAmount ? save() : setChecked(true)),
  };
}
