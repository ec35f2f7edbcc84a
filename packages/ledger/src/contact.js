import { getCountries, parsePhoneNumberFromString } from 'libphonenumber-js';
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
