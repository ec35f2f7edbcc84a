import { MARK_PATH } from '@sullam/ledger';
import { WORDING } from '../../wording/index.js';

const STYLE = `
:root{color-scheme:light dark;--page:#f8fafc;--card:#fff;--line:#e2e8f0;--ink:#1e293b;--soft:#475569;--link:#0369a1;--fill:#dcfce7;--good:#166534}
@media(prefers-color-scheme:dark){:root{--page:#0b1220;--card:#111c30;--line:#22304a;--ink:#e2e8f0;--soft:#94a3b8;--link:#38bdf8;--fill:#10351f;--good:#86efac}}
*{box-sizing:border-box;margin:0}
body{max-width:34rem;margin:auto;background:var(--page);color:var(--ink);font:1.1875rem/1.55 "IBM Plex Sans Arabic",system-ui,sans-serif;overflow-wrap:break-word}
header{padding:10px 20px 22px;border-radius:0 0 24px 24px;background:#0369a1 linear-gradient(#0c4a6e,#0369a1);color:#fff}
header a{color:#fff;font-size:1rem}
header p{font-size:1.25rem}
header .sum{font-size:3.25rem;line-height:1.3}
header .long{font-size:2rem}
header .sum small{font-size:1.25rem}
h1{font-size:1.375rem}
h2{font-size:1.25rem}
h1,h2,.row>p{flex:1 1 6rem;min-width:0}
main{display:grid;grid-template-columns:minmax(0,1fr);gap:12px;padding:14px 16px}
section{padding:14px 16px;border:1px solid var(--line);border-radius:14px;background:var(--card)}
ul{padding:0;list-style:none}
li{padding:10px 0}
li.row+li{border-top:1px solid var(--line)}
.row{display:flex;flex-wrap:wrap;align-items:center;justify-content:space-between;gap:0 12px}
li.row>b{margin-inline-start:auto}
.typed{white-space:pre-line}
.typed strong{display:inline-block}
.totals{margin-top:8px;padding-top:10px;border-top:1px solid var(--line)}
a{display:inline-flex;align-items:center;min-width:44px;min-height:44px;color:var(--link);font-weight:600;text-decoration:none}
a:active{opacity:.65}
b{white-space:nowrap}
small{font-size:.8em;font-weight:400}
.soft{display:block;color:var(--soft);font-size:1rem}
.good{color:var(--good)}
.tick{flex:none;width:44px;padding:11px;border-radius:50%;background:var(--fill);fill:none;stroke:var(--good);stroke-width:2.4}
@media(max-width:350px){.tick{display:none}}
.bar,.bar i{display:block;height:8px;border-radius:4px;background:var(--line)}
.bar{margin-top:4px}
.bar i{background:#0284c7}
li:nth-child(4n+2) i{background:#7c3aed}
li:nth-child(4n+3) i{background:#d97706}
li:nth-child(4n) i{background:#0d9488}
footer{padding:6px 24px 28px;text-align:center}
footer svg{width:18px;margin-inline-end:8px;vertical-align:middle;fill:var(--link)}`;

export const addressIn = (language, page = 1) =>
  `?lang=${language}${page > 1 ? `&amp;page=${page}` : ''}`;

/** The page around a banner and its cards. Its head, which a chat may show as a preview, names nothing. */
export function framed(language, { title, banner = '', cards, page }) {
  const { name, link: words } = WORDING[language];
  const other = language === 'ar' ? 'en' : 'ar';
  return `<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}"><head>
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex, nofollow"><meta name="referrer" content="no-referrer"><meta name="theme-color" content="#0c4a6e">
<meta property="og:title" content="${name}"><meta name="description" property="og:description" content="${words.private}">
<link rel="icon" href="data:,"><title>${name}</title><style>${STYLE}</style></head>
<body><header><div class="row"><h1>${title ?? name}</h1><a lang="${other}" href="${addressIn(other, page)}">${WORDING[other].link.language}</a></div>${banner}</header>
<main>${cards
    .filter(Boolean)
    .map((card) => `<section>${card}</section>`)
    .join('')}</main>
<footer class="soft"><svg viewBox="0 0 24 24" aria-hidden="true"><path d="${MARK_PATH}"/></svg><b>${name}</b><p>${words.private}</p></footer></body></html>`;
}
