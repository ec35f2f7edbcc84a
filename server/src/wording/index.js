import { amountParts } from '@sullam/ledger';
import { ar } from './ar.js';
import { en } from './en.js';

/** Everything that the server itself says to people, by language. */
export const WORDING = { ar, en };

/** For words that the server writes into the books on the caller's behalf. */
export const wordingFor = async ({ store, user }) =>
  WORDING[(await store.users.findOne({ id: user.id }, { fields: ['locale'] })).locale];

export function decimalText(amount, decimals) {
  const { whole, fraction } = amountParts(amount, decimals);
  return `${amount < 0 ? '-' : ''}${whole}${fraction && `.${fraction}`}`;
}

export const moneyText = (amount, { currency, decimals }) =>
  `${currency} ${new Intl.NumberFormat('en', { minimumFractionDigits: decimals }).format(decimalText(amount, decimals))}`;
