export const factorWords = (f, factor) =>
  f.t([`feePlan.factor.${Math.round(factor * 100)}`, 'feePlan.factor.other'], {
    percent: Math.round(factor * 100),
  });
