import { useFormat } from '../../shared/i18n';
import { Choices } from '../../shared/ui';
import { placeWords } from '../household/wording';

/** An account's holder, and what they are to the unit. */
export const payerWords = (f, { name, isTenant, state = 'present' }) =>
  f.facts(f.text(name), placeWords(f, { role: isTenant ? 'tenant' : 'owner', state }));

/** Picks one of a unit's `accounts` by its household's id. With only one, there is nothing to ask. */
export function PayerField({ accounts, ...props }) {
  const f = useFormat();
  const options = accounts.map((one) => ({ value: one.householdId, title: payerWords(f, one) }));
  return options.length > 1 && <Choices options={options} {...props} />;
}
