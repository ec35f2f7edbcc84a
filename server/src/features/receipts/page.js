import { escape, pickBy } from 'es-toolkit';
import { MARK, htmlPage } from '../../shared/html-page.js';
import { WORDING, moneyText } from '../../wording/index.js';

const { ar, en } = WORDING;
const SIGNS = { valid: '✓', voided: '!', invalid: '✕' };

const STYLE = `
header{padding:18px;font-size:1.25rem;font-weight:700;text-align:center}
h1{padding:20px;border-radius:10px;text-align:center}
h1 b,h1 span{display:block}
h1 b{font-size:2.75rem;line-height:1.2}
.valid{background:var(--good-fill);color:var(--good)}
.voided{background:var(--warn-fill);color:var(--warn)}
.invalid{background:var(--bad-fill);color:var(--bad)}
.row{padding:10px 0}
.row+.row{border-top:1px solid var(--line)}
dt .soft{font-size:.8125rem}
dd{font-weight:700;overflow-wrap:anywhere}
footer p+p{margin-top:8px}`;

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
    `<div class="row"><dt>${ar.columns[name]}<small class="soft" lang="en">${en.columns[name]}</small></dt><dd dir="auto">${escape(value)}</dd></div>`;
  return `<dl>${Object.entries(pickBy(facts, Boolean)).map(line).join('')}</dl>`;
}

/** What any phone's camera opens from the QR on a receipt or a clearance letter, in both languages. */
function checkPage(paper, check) {
  const { result } = check;
  return htmlPage('ar', {
    title: `${ar[paper][result]} | ${en[paper][result]}`,
    head: '<meta name="robots" content="noindex">',
    style: STYLE,
    banner: `${MARK}${ar.name} ${en.name}`,
    cards: [
      `<h1 class="${result}"><b aria-hidden="true">${SIGNS[result]}</b>${ar[paper][result]}<span lang="en">${en[paper][result]}</span></h1>${factsOf(check)}`,
    ],
    footer: `<p>${ar[paper].advice}</p><p lang="en" dir="ltr">${en[paper].advice}</p>`,
  });
}

export const sendCheck = (paper) => (res, check) =>
  res.req.accepts('json', 'html') === 'html' ? res.send(checkPage(paper, check)) : res.json(check);
