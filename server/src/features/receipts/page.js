import { MARK_PATH } from '@sullam/ledger';
import { escape, pickBy } from 'es-toolkit';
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
  const facts = {
    buildingName: check.buildingName,
    receiptNo: check.receiptNo,
    number: check.number,
    amount: check.amount && moneyText(check.amount, check),
    label: check.unitLabel,
    date: check.date,
    issuedBy: check.issuedBy,
  };
  const line = ([name, value]) =>
    `<div><dt>${ar.columns[name]}<small lang="en">${en.columns[name]}</small></dt><dd dir="auto">${escape(value)}</dd></div>`;
  return `<dl>${Object.entries(pickBy(facts, Boolean)).map(line).join('')}</dl>`;
}

/** What any phone's camera opens from the QR on a receipt or a clearance letter, in both languages. */
function checkPage(paper, check) {
  const { result } = check;
  return `<!doctype html>
<html lang="ar" dir="rtl">
<meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><meta name="robots" content="noindex">
<title>${ar[paper][result]} | ${en[paper][result]}</title><style>${STYLE}</style>
<main>
  <header><svg viewBox="0 0 24 24" aria-hidden="true"><path d="${MARK_PATH}"/></svg>${ar.name} ${en.name}</header>
  <h1 class="${result}"><b aria-hidden="true">${SIGNS[result]}</b>${ar[paper][result]}<span lang="en">${en[paper][result]}</span></h1>
  ${factsOf(check)}
  <p>${ar[paper].advice}</p><p lang="en" dir="ltr">${en[paper].advice}</p>
</main>
</html>`;
}

export const sendCheck = (paper) => (res, check) =>
  res.req.accepts('json', 'html') === 'html' ? res.send(checkPage(paper, check)) : res.json(check);
