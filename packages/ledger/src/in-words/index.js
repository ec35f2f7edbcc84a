import { amountParts } from '../money.js';
import { arabic } from './arabic.js';
import { CURRENCY_NOUNS } from './currencies.js';
import { english } from './english.js';

const LANGUAGES = { ar: arabic, en: english };

/** An amount as on a cheque. A currency whose grammar is not known here follows it by its `name`. */
export function amountInWords(amount, { currency, decimals, name = currency }, language) {
  const { and, cardinal, counted, outOf } = LANGUAGES[language];
  const parts = amountParts(amount, decimals);
  const [whole, fraction] = [Number(parts.whole), Number(parts.fraction)];
  const [unit, coin] = CURRENCY_NOUNS[currency] ?? [];
  const coins = coin && fraction / (coin.worth ?? 1);
  const isNamed = Number.isInteger(coins);
  const rest =
    fraction > 0 && (isNamed ? counted(coins, coin[language]) : outOf(fraction, 10 ** decimals));
  if (!unit) return `${and([cardinal(whole), rest])} (${name})`;
  return whole === 0 && isNamed && rest ? rest : and([counted(whole, unit[language]), rest]);
}
