import { hasBegun, leftOf, periodOf, sumOf, withNumbersInOrder } from '@sullam/ledger';
import { escape, partition } from 'es-toolkit';
import { WORDING } from '../../wording/index.js';
import { formatsFor } from './formats.js';
import { addressIn, framed } from './frame.js';

const PRIVATE = {
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; base-uri 'none'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex, nofollow, noarchive',
};
const PREVIEWER =
  /^WhatsApp\/|facebookexternalhit|UriPreview|(Telegram|Twitter|Slack|Discord|LinkedIn|Google|bing)bot/i;
const TICK =
  '<svg class="tick" viewBox="0 0 24 24" aria-hidden="true"><path d="m4 13 5 5L20 7"/></svg>';
const LONG_NUMBER = /\u2066[^\u2069]{9,}\u2069/g;
const LONGEST_SUM = 7;
const MOST_CATEGORIES = 6;

// Decimals are drawn smaller, since «٫» and «٬» look alike.
const figure = (f, value) => f.amount(value).replace(/٫.+/, '<small>$&</small>');

function money(f, value) {
  const parts = [`<b>${figure(f, value)}</b>`, `<small>${f.symbol}</small>`];
  return (f.language === 'ar' ? parts : parts.reverse()).join(' ');
}

function bannerOf(f, { unit, early, today }) {
  const { words } = f;
  const { ownBalance: balance, spare, pending } = unit;
  const [due, coming] = partition(
    unit.open.filter((debt) => !debt.dueDate || hasBegun(debt, today)),
    ({ dueDate }) => !(dueDate > today),
  );
  const next = coming.filter(({ dueDate }) => dueDate === coming[0].dueDate);
  const side = balance < 0 ? 'owes' : balance > 0 ? 'ahead' : next[0] ? 'notLate' : 'settled';
  const lines = [
    balance < 0 && escape(f.charges(due)),
    balance > spare &&
      early.length > 0 &&
      words.goesTo(money(f, balance - spare), escape(f.charges(early))),
    next[0] && words.dueOn(money(f, sumOf(next, leftOf)), f.day(next[0].dueDate)),
    pending > 0 && words.pending(money(f, pending)),
  ];
  return `<p>${words[side](escape(f.unit(unit.label)))}</p>
<p class="sum${f.amount(balance).length > LONGEST_SUM ? ' long' : ''}">${money(f, balance)}</p>
${lines
  .filter(Boolean)
  .map((line) => `<p>${line}</p>`)
  .join('')}`;
}

const howToPayCard = ({ words }, { howToPay }) =>
  howToPay &&
  `<h2>${words.howToPay}</h2><p class="typed" dir="auto">${escape(withNumbersInOrder(howToPay)).replace(LONG_NUMBER, '<strong>$&</strong>')}</p>`;

const receiptLink = ({ words }, { verifyUrl }) =>
  verifyUrl ? `<a href="${escape(verifyUrl)}">${words.receipt}</a>` : '';

function paymentsCard(f, payments) {
  const { words } = f;
  function titleOf({ covers, amount }) {
    if (covers.length === 0) return words.advance;
    const charges = escape(f.charges(covers));
    return sumOf(covers) < amount ? words.andAdvance(charges) : charges;
  }
  const line = (payment) =>
    `<li class="row">${TICK}<p><strong>${titleOf(payment)}</strong><span class="soft">${money(f, payment.amount)}${words.comma}${f.day(payment.date)}</span></p>${receiptLink(f, payment)}</li>`;
  return payments.length > 0 && `<h2>${words.payments}</h2><ul>${payments.map(line).join('')}</ul>`;
}

function fundCard(f, { balance, spending, totalArrears, totalCredit }, today) {
  const { words } = f;
  const named = (name, amount) =>
    `<div class="row"><p>${name}</p><span>${figure(f, amount)}</span></div>`;
  const bar = ({ category, amount }) =>
    `<li>${named(escape(f.category(category)), amount)}<div class="bar"><i style="width:${Math.max(2, Math.round((100 * amount) / spending[0].amount))}%"></i></div></li>`;
  const rest = spending.slice(MOST_CATEGORIES);
  return [
    `<div class="row"><h2>${words.fund}</h2><span>${balance < 0 ? words.deficit : ''}${money(f, balance)}</span></div>`,
    spending.length > 0 &&
      `<p class="soft">${words.spentIn(f.month(periodOf(today)))}</p><ul>${spending.slice(0, MOST_CATEGORIES).map(bar).join('')}</ul>`,
    rest.length > 0 && named(words.otherSpending, sumOf(rest)),
    totalArrears !== null &&
      `<div class="totals">${named(words.arrears, totalArrears)}${named(words.credit, totalCredit)}</div>`,
  ]
    .filter(Boolean)
    .join('');
}

function sideOf(words, { effect, balance, early }) {
  if (early) return effect < 0 ? words.paidEarly : words.noLongerEarly;
  if (effect > 0) return words.credited;
  return balance === null ? words.notDue : words.charged;
}

function readingFacts({ words, number }, { previous, current, replaced, usage }) {
  return [
    words.read(number(previous), number(replaced?.oldEnd ?? current)),
    replaced && words.newMeter(number(replaced.newStart), number(current)),
    words.used(number(usage)),
  ].filter(Boolean);
}

function entriesCard(f, { entries, hasOlder }, page) {
  const { words } = f;
  function line(entry) {
    const { type, date, effect } = entry;
    const title = type === 'charge' ? escape(f.charges([entry])) : words.entry[type];
    const facts = type === 'payment' ? [f.day(date)] : [f.day(date), sideOf(words, entry)];
    if (entry.reading) facts.push(...readingFacts(f, entry.reading));
    return `<li class="row"><p>${title}<span class="soft">${facts.join(words.comma)}</span></p>${receiptLink(f, entry)}<b${effect > 0 ? ' class="good"' : ''}>${figure(f, effect)}</b></li>`;
  }
  const turn = (to, title) => `<a href="${addressIn(f.language, to)}">${title}</a>`;
  return `<h2>${words.entries}</h2>${entries.length > 0 ? `<ul>${entries.map(line).join('')}</ul>` : `<p class="soft">${words.noEntries}</p>`}
<div class="row">${page > 1 ? turn(page - 1, words.newer) : ''}${hasOlder ? turn(page + 1, words.older) : ''}</div>`;
}

function unitPage(language, shown, page) {
  const { building, today, latest, fund } = shown;
  const f = formatsFor(language, building, today);
  const overview = [
    howToPayCard(f, building),
    paymentsCard(f, latest),
    fund && fundCard(f, fund, today),
  ];
  return framed(language, {
    title: `<bdi>${escape(building.name)}</bdi>`,
    banner: bannerOf(f, shown),
    cards: [...(page === 1 ? overview : []), entriesCard(f, shown, page)],
    page,
  });
}

export function sendUnitPage(res, shown, { query }) {
  const language = query.lang ?? (res.req.acceptsLanguages('ar', 'en') || 'ar');
  const { ended, askAgain } = WORDING[language].link;
  res.set(PRIVATE);
  if (!shown)
    res.status(404).send(framed(language, { cards: [`<h2>${ended}</h2><p>${askAgain}</p>`] }));
  else if (PREVIEWER.test(res.req.get('user-agent'))) res.send(framed(language, { cards: [] }));
  else res.send(unitPage(language, shown, query.page));
}
