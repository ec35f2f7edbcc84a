import { MARK_PATH } from '@sullam/ledger';
import { escape } from 'es-toolkit';
import { WORDING, moneyText } from '../../wording/index.js';

const { ar, en } = WORDING;
const SIGNS = { valid: '✓', voided: '!', invalid: '✕' };

const STYLE = `
  body { margin: 0; padding: 24px 16px; background: #f8fafc; color: #1e293b; font: 16px/1.6 system-ui, sans-serif; text-align: center }
  main { max-width: 380px; margin: auto; overflow: hidden; border: 1px solid #e5e7eb; border-radius: 16px; background: #fff }
  header { padding: 14px; background: linear-gradient(#0c4a6e, #0369a1); color: #fff; font-weight: 700 }
  svg { width: 22px; margin-inline-end: 8px; vertical-align: middle; fill: #fff }
  h1 { margin: 0; padding: 20px; font-size: 22px }
  h1 b, h1 span, small { display: block }
  h1 b { font-size: 44px; line-height: 1.2 }
  .valid { background: #dcfce7; color: #166534 }
  .voided { background: #ffedd5; color: #9a3412 }
  .invalid { background: #fee2e2; color: #b91c1c }
  dl { margin: 0 20px }
  dl div { display: flex; align-items: center; justify-content: space-between; gap: 16px; padding: 10px 0; border-bottom: 1px solid #e5e7eb }
  dt { text-align: start }
  dd { margin: 0; font-weight: 700; overflow-wrap: anywhere }
  small, p { color: #64748b; font-size: 13px }
  p { margin: 12px 20px }`;

function factsOf(check) {
  if (check.result === 'invalid') return '';
  const facts = {
    receiptNo: check.receiptNo,
    amount: moneyText(check.amount, check),
    label: check.unitLabel,
    date: check.date,
  };
  const line = ([name, value]) =>
    `<div><dt>${ar.columns[name]}<small lang="en">${en.columns[name]}</small></dt><dd dir="auto">${escape(value)}</dd></div>`;
  return `<dl>${Object.entries(facts).map(line).join('')}</dl>`;
}

/** What any phone's camera opens from a receipt's QR, in both languages. */
export function receiptPage(check) {
  const { result } = check;
  return `<!doctype html>
<html lang="ar" dir="rtl">
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><meta name="robots" content="noindex">
<title>${ar.receipt[result]} | ${en.receipt[result]}</title><style>${STYLE}</style>
<main>
  <header><svg viewBox="0 0 24 24" aria-hidden="true"><path d="${MARK_PATH}"/></svg>${ar.name} ${en.name}</header>
  <h1 class="${result}"><b aria-hidden="true">${SIGNS[result]}</b>${ar.receipt[result]}<span lang="en">${en.receipt[result]}</span></h1>
  ${factsOf(check)}
  <p>${ar.receipt.advice}</p><p lang="en" dir="ltr">${en.receipt.advice}</p>
</main>
</html>`;
}
