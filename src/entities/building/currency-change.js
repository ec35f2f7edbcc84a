import { decimalsOf } from '@sullam/ledger';
import { toast } from '../../shared/ui';

/**
 * Keeps a form's amounts as they were typed when its currency changes, where the same minor units
 * would be another sum. `amountsIn(values, move)` gives the fields that hold any, each moved. If one
 * has more decimals than the new currency, the old currency stays.
 */
export function keepTypedAmounts(form, { from, to }, amountsIn) {
  const shift = decimalsOf(to) - decimalsOf(from);
  let fits = true;
  function move(amount) {
    if (!amount) return amount;
    const moved = shift > 0 ? amount * 10 ** shift : amount / 10 ** -shift;
    fits &&= Number.isSafeInteger(moved);
    return moved;
  }
  const moved = amountsIn(form.getValues(), move);
  if (!fits) toast(({ t }) => t('building.figuresDoNotFit'), { tone: 'red' });
  for (const [name, value] of Object.entries(fits ? moved : { currency: from }))
    form.setValue(name, value);
}
