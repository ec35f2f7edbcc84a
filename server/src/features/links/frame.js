import { MARK, htmlPage, otherThan } from '../../shared/html-page.js';
import { WORDING } from '../../wording/index.js';

const STYLE = `
body{font-size:1.1875rem;line-height:1.55}
header p{font-size:1.25rem}
header .sum{font-size:3.25rem;line-height:1.3}
header .long{font-size:2rem}
header .sum small{font-size:1.25rem}
h1,h2,.row>p{flex:1 1 6rem;min-width:0}
ul{padding:0;list-style:none}
li{padding:10px 0}
li.row+li{border-top:1px solid var(--line)}
li.row>b{margin-inline-start:auto}
.typed{white-space:pre-line}
.typed strong{display:inline-block}
.totals{margin-top:8px;padding-top:10px;border-top:1px solid var(--line)}
b{white-space:nowrap}
small{font-size:.8em;font-weight:400}
.good{color:var(--good)}
.tick{flex:none;width:44px;padding:11px;border-radius:50%;background:var(--good-fill);fill:none;stroke:var(--good);stroke-width:2.4}
@media(max-width:350px){.tick{display:none}}
.bar,.bar i{display:block;height:8px;border-radius:4px;background:var(--line)}
.bar{margin-top:4px}
.bar i{background:#0284c7}
li:nth-child(4n+2) i{background:#7c3aed}
li:nth-child(4n+3) i{background:#d97706}
li:nth-child(4n) i{background:#0d9488}
.mark{color:var(--link)}`;

export const addressIn = (language, page = 1) =>
  `?lang=${language}${page > 1 ? `&amp;page=${page}` : ''}`;

/** The page around a banner and its cards. Its head, which a chat may show as a preview, names nothing. */
export function framed(language, { title, banner = '', cards, page }) {
  const { name, link: words } = WORDING[language];
  const other = otherThan(language);
  return htmlPage(language, {
    title: name,
    head: `<meta name="robots" content="noindex, nofollow"><meta name="referrer" content="no-referrer">
<meta property="og:title" content="${name}"><meta name="description" property="og:description" content="${words.private}">`,
    style: STYLE,
    banner: `<div class="row"><h1>${title ?? name}</h1><a lang="${other}" href="${addressIn(other, page)}">${WORDING[other].link.language}</a></div>${banner}`,
    cards,
    footer: `${MARK}<b>${name}</b><p>${words.private}</p>`,
  });
}
