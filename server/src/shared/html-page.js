import { MARK_PATH } from '@sullam/ledger';

const STYLE = `
:root{color-scheme:light dark;--page:#f8fafc;--card:#fff;--line:#e2e8f0;--ink:#1e293b;--soft:#475569;--link:#0369a1;
--good:#166534;--good-fill:#dcfce7;--warn:#9a3412;--warn-fill:#ffedd5;--bad:#b91c1c;--bad-fill:#fee2e2}
@media(prefers-color-scheme:dark){:root{--page:#0b1220;--card:#111c30;--line:#22304a;--ink:#e2e8f0;--soft:#94a3b8;--link:#38bdf8;
--good:#86efac;--good-fill:#10351f;--warn:#fdba74;--warn-fill:#43240c;--bad:#fca5a5;--bad-fill:#47161a}}
*{box-sizing:border-box;margin:0}
body{max-width:34rem;margin:auto;background:var(--page);color:var(--ink);font:1rem/1.6 "IBM Plex Sans Arabic",system-ui,sans-serif;overflow-wrap:break-word}
header{padding:10px 20px 22px;border-radius:0 0 24px 24px;background:#0369a1 linear-gradient(#0c4a6e,#0369a1);color:#fff}
header a{color:#fff;font-size:1rem}
h1{font-size:1.375rem}
h2{font-size:1.25rem}
main{display:grid;grid-template-columns:minmax(0,1fr);gap:12px;padding:14px 16px}
section{padding:14px 16px;border:1px solid var(--line);border-radius:14px;background:var(--card)}
footer{padding:6px 24px 28px;text-align:center}
a{display:inline-flex;align-items:center;min-width:44px;min-height:44px;color:var(--link);font-weight:600;text-decoration:none}
a:active{opacity:.65}
.row{display:flex;flex-wrap:wrap;align-items:center;justify-content:space-between;gap:0 12px}
.soft{display:block;color:var(--soft);font-size:1rem}
.mark{width:1.2em;margin-inline-end:8px;vertical-align:middle;fill:currentColor}`;

export const MARK = `<svg class="mark" viewBox="0 0 24 24" aria-hidden="true"><path d="${MARK_PATH}"/></svg>`;

export const otherThan = (language) => (language === 'ar' ? 'en' : 'ar');

/** A page that the server draws: a banner over cards, with no script. Each part is HTML. */
export const htmlPage = (language, { title, head = '', style, banner, cards, footer }) =>
  `<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}"><head>
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><meta name="theme-color" content="#0c4a6e">
${head}<link rel="icon" href="data:,"><title>${title}</title><style>${STYLE}${style}</style></head>
<body><header>${banner}</header>
<main>${cards.map((card) => (card ? `<section>${card}</section>` : '')).join('')}</main>
${footer ? `<footer class="soft">${footer}</footer>` : ''}</body></html>`;
