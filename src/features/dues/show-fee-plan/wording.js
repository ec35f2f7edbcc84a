import { choicesOf } from '../../../entities/fee-plan/terms';

/** A plan's amount. Beside another plan, it adds only what is different about it. */
export function feeWords(f, units, plan, beside) {
  const { mode, amount } = choicesOf(units, plan);
  const terms = f.facts(
    plan.cycleMonths !== beside.cycleMonths && f.t(`dues.every.${plan.cycleMonths}`),
    mode !== choicesOf(units, beside).mode && f.t(`split.mode.${mode}`),
  );
  return terms ? `${f.amount(amount)} (${terms})` : f.amount(amount);
}
