import { escape } from 'es-toolkit';
import { MARK, htmlPage, otherThan } from '../../shared/html-page.js';
import { WORDING } from '../../wording/index.js';
import { PRIVACY } from '../../wording/privacy.js';

const STYLE = `
p{margin-top:8px}
a{overflow-wrap:anywhere}`;

const cardOf = ([heading, ...paragraphs]) =>
  `<h2>${heading}</h2>${paragraphs.map((text) => `<p>${text}</p>`).join('')}`;

export function privacyPage({ query: { locale }, settings }) {
  const { title, lead, sections, open, contact } = PRIVACY[locale];
  const { name } = WORDING[locale];
  const other = otherThan(locale);
  const [email] = /[^\s<]+@[^\s>]+/.exec(settings.privacyContact ?? settings.mailFrom) ?? [];
  const cards = [...sections.slice(0, -1), [...sections.at(-1), `<a href="/">${open}</a>`]];
  if (email)
    cards.push([contact, `<a dir="ltr" href="mailto:${escape(email)}">${escape(email)}</a>`]);
  return htmlPage(locale, {
    title: `${title} | ${name}`,
    style: STYLE,
    banner: `<nav class="row"><b>${MARK}${name}</b><a lang="${other}" href="?locale=${other}">${PRIVACY[other].language}</a></nav>
<h1>${title}</h1><p>${lead}</p>`,
    cards: cards.map(cardOf),
  });
}
