import { escape } from 'es-toolkit';
import { ARABIC_DECIMALS } from '../i18n/format';

class Markup extends String {}

function inserted(value) {
  if (Array.isArray(value)) return value.map(inserted).join('');
  if (value instanceof Markup) return String(value);
  return value || value === 0
    ? escape(String(value)).replace(ARABIC_DECIMALS, '<small>$1</small>')
    : '';
}

/** Markup that this app or a library made. Never a user's text. */
export const trusted = (markup) => new Markup(markup);

/** A template that escapes every value put into it, so that users' text stays text. */
export const markup = (strings, ...values) =>
  trusted(String.raw({ raw: strings }, ...values.map(inserted)));
