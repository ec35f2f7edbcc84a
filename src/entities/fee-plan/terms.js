import { billableUnits, feeToRaise, feesUnder, sumOf } from '@sullam/ledger';
import { groupBy, maxBy, pickBy } from 'es-toolkit';
import { outcomeOf } from '../split/hooks';

// A form holds a plan as `{ mode, amount, customAmounts }`: the mode `fixed` is a fee for each unit.

/** What the plan bills these units for a whole cycle, or the `problem` with it. */
export const feesOf = (units, plan) => (plan ? outcomeOf(() => feesUnder(units, plan)) : {});

export function choicesOf(units, plan) {
  if (plan?.splitMode !== 'custom')
    return {
      mode: plan?.splitMode ?? 'fixed',
      amount: plan?.amountPerUnit ?? plan?.total ?? null,
      customAmounts: {},
    };
  // An archived unit's amount has left the total with it.
  const { total, previewed } = feesOf(units, plan);
  return { mode: 'custom', amount: total, customAmounts: previewed };
}

export function termsOf({ mode, amount, customAmounts }) {
  if (mode === 'fixed') return { amountPerUnit: amount };
  return { total: amount, splitMode: mode, ...(mode === 'custom' && { customAmounts }) };
}

/** The amount that raises the same money in another mode. Fixed fees stay outside it. */
export function amountIn(mode, units, { previewed, fixedFees }) {
  const sharing = units.filter(({ id }) => mode === 'custom' || !(id in fixedFees));
  const total = sumOf(sharing, ({ id }) => previewed[id] ?? 0);
  return (mode === 'fixed' ? feeToRaise(total, sharing) : total) || null;
}

/** The start of a form that gives exactly these `amounts`, in the plan's terms as far as they go. */
export function startFrom(allUnits, plan, amounts) {
  const fixedFees = plan?.fixedFees ?? {};
  const planned = feesOf(allUnits, plan).previewed;
  const units = billableUnits(allUnits).filter(
    ({ id }) => amounts[id] || (planned && !planned[id]),
  );
  const { mode, amount: usual } = choicesOf(allUnits, plan);
  const plain = units.filter(({ id, factor }) => factor === 1 && !(id in fixedFees));
  const alike = Object.values(groupBy(plain, ({ id }) => amounts[id]));
  const commonest = amounts[maxBy(alike, ({ length }) => length)?.[0].id];
  const amount =
    (mode === 'fixed' && commonest) ||
    (amountIn(mode, units, { previewed: amounts, fixedFees }) ?? usual);
  const choices = { mode, amount, customAmounts: mode === 'custom' ? amounts : {} };
  const given = (amount && feesOf(units, { ...termsOf(choices), fixedFees }).previewed) || {};
  const wanted = Object.fromEntries(units.map(({ id }) => [id, amounts[id] ?? 0]));
  return {
    ...choices,
    unitIds: units.map(({ id }) => id),
    typed: pickBy(wanted, (own, id) => own !== (given[id] ?? 0)),
    ...(amount !== usual && { follow: 'keep' }),
    hasOwnTerms: true,
  };
}
