import { i18n } from './i18next';

/** The same formats in the language that the reader has not chosen, for a document in both. */
export function inOtherLanguage(f) {
  const language = f.language === 'ar' ? 'en' : 'ar';
  const arabicDigits = f.arabicDigits && language === 'ar';
  return f.with({ language, arabicDigits, translate: i18n.getFixedT(language) });
}
