/**
 * The form's amounts in a currency with `shift` more decimals, where the same minor units would
 * be another sum. Null if one of them has more decimals than that currency.
 */
export function rescaled({ openingFund, fee, units }, shift) {
  let fits = true;
  function move(amount) {
    if (!amount) return amount;
    const moved = shift > 0 ? amount * 10 ** shift : amount / 10 ** -shift;
    fits &&= Number.isSafeInteger(moved);
    return moved;
  }
  const figures = {
    openingFund: move(openingFund),
    fee: move(fee),
    units: units.map((unit) => ({
      ...unit,
      fee: move(unit.fee),
      openingBalance: move(unit.openingBalance),
      openingMonths: unit.openingMonths?.map((month) => ({ ...month, amount: move(month.amount) })),
    })),
  };
  return fits ? figures : null;
}
