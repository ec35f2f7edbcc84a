import { MARK_PATH } from '@sullam/ledger';
import { escape } from 'es-toolkit';
import { WORDING } from '../../wording/index.js';
import { PRIVACY } from '../../wording/privacy.js';

const STYLE = `
  body { max-width: 40rem; margin: auto; background: #f8fafc; color: #1e293b; font: 1rem/1.7 system-ui, sans-serif }
  header { padding: 8px 20px 16px; border-radius: 0 0 24px 24px; background: #0369a1 linear-gradient(#0c4a6e, #0369a1); color: #fff }
  nav { display: flex; align-items: center; justify-content: space-between }
  svg { width: 22px; margin-inline-end: 8px; vertical-align: middle; fill: #fff }
  section { margin: 12px 16px; padding: 12px 16px; border: 1px solid #e5e7eb; border-radius: 12px; background: #fff }
  h1, h2, p { margin: 0 0 8px }
  h2 { font-size: 1.125rem }
  a { display: inline-block; padding: 9px 0; color: #0369a1; font-weight: 600; overflow-wrap: anywhere }
  nav a { color: #fff }`;

const sectionOf = ([heading, ...paragraphs]) =>
  `<section><h2>${heading}</h2>${paragraphs.map((text) => `<p>${text}</p>`).join('')}</section>`;

export function privacyPage({ query: { locale }, settings }) {
  const { title, lead, sections, open, contact } = PRIVACY[locale];
  const { name } = WORDING[locale];
  const other = locale === 'ar' ? 'en' : 'ar';
  const [email] = /[^\s<]+@[^\s>]+/.exec(settings.privacyContact ?? settings.mailFrom) ?? [];
  const cards = [...sections.slice(0, -1), [...sections.at(-1), `<a href="/">${open}</a>`]];
  if (email)
    cards.push([contact, `<a dir="ltr" href="mailto:${escape(email)}">${escape(email)}</a>`]);
  return `<!doctype html>
<html lang="${locale}" dir="${locale === 'ar' ? 'rtl' : 'ltr'}">
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} | ${name}</title><style>${STYLE}</style>
<header>
  <nav><b><svg viewBox="0 0 24 24" aria-hidden="true"><path d="${MARK_PATH}"/></svg>${name}</b><a lang="${other}" href="?locale=${other}">${PRIVACY[other].language}</a></nav>
  <h1>${title}</h1><p>${lead}</p>
</header>
<main>${cards.map(sectionOf).join('')}</main>
</html>`;
}
