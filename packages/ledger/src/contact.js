// The smaller builds check little but length, and accept a mobile number that is a digit short.
import { getCountries, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { compactDigits, withoutMarks } from './digits.js';

export const COUNTRIES = getCountries();

const EMAIL = z.email().max(254);

/** E.164, or null. `country` reads a number typed the local way. */
export function normalisePhone(typed, country) {
  const text = compactDigits(typed).replace(/^00/, '+');
  const phone = parsePhoneNumberFromString(text, {
    defaultCountry: country ?? undefined,
    extract: false,
  });
  return phone?.isValid() ? phone.number : null;
}

/** Gives `{ kind: 'email' | 'phone', value }`, or null when the text is neither. */
export function parseIdentifier(typed, country) {
  if (typed.includes('@')) {
    const value = withoutMarks(typed).trim().toLowerCase();
    return EMAIL.safeParse(value).success ? { kind: 'email', value } : null;
  }
  const value = normalisePhone(typed, country);
  return value && { kind: 'phone', value };
}

/** One spelling for all the addresses that reach the same mailbox. A phone stays as it is. */
export function mailboxOf(contact) {
  const [name, domain] = contact.split('@');
  if (!domain) return contact;
  const untagged = name.split('+')[0];
  const isGmail = ['gmail.com', 'googlemail.com'].includes(domain);
  return isGmail ? `${untagged.replaceAll('.', '')}@gmail.com` : `${untagged}@${domain}`;
}
