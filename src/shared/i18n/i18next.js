// Hermes has no Intl.PluralRules, and without it Arabic loses four of its six plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { ar } from './ar';
import { en } from './en';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'ar',
  resources: { ar: { translation: ar }, en: { translation: en } },
  initAsync: false,
  // Screens draw text as text, and documents escape it where they are built.
  interpolation: { escapeValue: false },
});
