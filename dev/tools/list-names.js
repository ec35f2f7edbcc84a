// Phones have no Intl.DisplayNames, so the Unicode CLDR names in Node are written out as
// translations: node dev/tools/list-names.js
import { writeFile } from 'node:fs/promises';
import { COUNTRIES, CURRENCIES, LANGUAGES, withoutMarks } from '@sullam/ledger';

// Where the CLDR's name is not the one that people use, or is too long for a field.
const EVERYDAY = {
  ar: { LBP: 'ليرة لبنانية', SA: 'السعودية', AE: 'الإمارات' },
};

function namesOf(language, type, codes) {
  const names = new Intl.DisplayNames(language, {
    type,
    style: type === 'region' ? 'short' : 'long',
  });
  return Object.fromEntries(
    codes.map((code) => [code, EVERYDAY[language]?.[code] ?? names.of(code)]),
  );
}

function arabicSymbol(currency) {
  const parts = new Intl.NumberFormat('ar', { style: 'currency', currency }).formatToParts(1);
  return withoutMarks(parts.find(({ type }) => type === 'currency').value).replace(/\.$/, '');
}

const symbols = CURRENCIES.map((code) => [code, arabicSymbol(code)]).filter(([, symbol]) =>
  /[\u0621-\u064a]/.test(symbol),
);

for (const language of LANGUAGES) {
  const names = {
    country: namesOf(language, 'region', COUNTRIES),
    currency: namesOf(language, 'currency', CURRENCIES),
    symbol: Object.fromEntries(
      symbols.map(([code, symbol]) => [code, language === 'ar' ? symbol : code]),
    ),
  };
  await writeFile(`src/shared/i18n/${language}/names.json`, `${JSON.stringify(names, null, 2)}\n`);
}
