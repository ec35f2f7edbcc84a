import { COUNTRIES, CURRENCIES, isTimeZone } from '@sullam/ledger';
import { getCountryForTimezone } from 'countries-and-timezones';
import { getCalendars, getLocales } from 'expo-localization';

// Where Arabic is written with 1 2 3.
const LATIN_DIGIT_REGIONS = ['AE', 'DZ', 'EH', 'LY', 'MA', 'TN'];

export const deviceTimeZone = () => [getCalendars()[0].timeZone, 'UTC'].find(isTimeZone);

/** The zone says where a phone is. Its language setting often says "United States". */
export const deviceCountry = () =>
  [getCountryForTimezone(deviceTimeZone())?.id, getLocales()[0].regionCode, 'EG'].find((code) =>
    COUNTRIES.includes(code),
  );

/** An ISO currency code starts with its country's. */
export const currencyOf = (country) =>
  CURRENCIES.find((code) => code.startsWith(country)) ?? getLocales()[0].currencyCode ?? 'USD';

export function usesArabicDigits({ language, digits }) {
  if (digits !== 'device') return digits === 'arabic';
  return language === 'ar' && !LATIN_DIGIT_REGIONS.includes(deviceCountry());
}
