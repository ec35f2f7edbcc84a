import { leftOf, sumOf } from '@sullam/ledger';
import { chargeTitle } from '../../../entities/charge/wording';
import { inOtherLanguage } from '../../../shared/i18n/other-language';
import { figures, table, whole } from '../../../shared/print/blocks';
import { ticket } from '../../../shared/print/drawings';
import { markup } from '../../../shared/print/html';
import { LETTER_TEXT, linesOf } from '../../../shared/print/measure';
import { signatures } from '../../../shared/print/signatures';

const HEADING_HEIGHT = 14;
const GUTTER = 5;

export const statementWords = (f, { unitLabel, buildingName, issuedOn }) =>
  f.t('units.clearance.statement', {
    unit: f.unit(unitLabel),
    building: f.text(buildingName),
    day: f.formalDay(issuedOn),
  });

function paragraphsOf(f, letter) {
  const { ownerName, tenantName, spare, notDue } = letter;
  const fact = (key, value) => value && `${f.t(key)}: ${value}`;
  return [
    statementWords(f, letter),
    f.t(notDue.length > 0 ? 'units.clearance.exceptBelow' : 'units.clearance.exceptLater'),
    fact('units.households.place.owner.present', f.text(ownerName)),
    fact('units.households.place.tenant.present', f.text(tenantName)),
    fact('home.credit', spare > 0 && f.money(spare)),
  ].filter(Boolean);
}

/** The letter's words in each language, side by side. */
const wording = (formats, letter) => (width) => {
  const heightOf = (text) =>
    2 + LETTER_TEXT.line * linesOf(text, width / 2 - GUTTER, LETTER_TEXT.size);
  const column = (f) =>
    markup`<div lang="${f.language}" dir="${f.direction}"><h2>${f.t('units.clearance.toWhom')}</h2>${paragraphsOf(f, letter).map((text) => markup`<p>${text}</p>`)}</div>`;
  return whole(
    HEADING_HEIGHT + Math.max(...formats.map((f) => sumOf(paragraphsOf(f, letter), heightOf))),
    markup`<div class="letter">${formats.map(column)}</div>`,
  )();
};

function notDueTable([f, other], both, notDue) {
  const words = (one, debt) =>
    one.facts(
      chargeTitle(one, debt),
      one.t('units.clearance.dueOn', { day: one.day(debt.dueDate) }),
    );
  const row = (nameIn, amount) => [
    nameIn(f),
    f.money(amount),
    f.text(other.money(amount)),
    f.text(nameIn(other)),
  ];
  return table({
    title: both('ledger.billedNotDue'),
    columns: [
      { width: 33 },
      { width: 17, align: 'far' },
      { width: 17 },
      { width: 33, align: 'far' },
    ],
    rows: notDue.map((debt) => row((one) => words(one, debt), debt.left)),
    totals: [row((one) => one.t('common.total'), sumOf(notDue, leftOf))],
  });
}

/** One letter in both languages, the reader's first, since it goes to buyers, agents and notaries. */
export const clearanceDocument =
  (letter) =>
  async ({ f }) => {
    const formats = [f, inOtherLanguage(f)];
    const both = (key) => formats.map((one) => f.text(one.t(key))).join(' | ');
    const advice = formats.map(
      (one) => markup`<p class="muted">${f.text(one.t('units.clearance.scanToCheck'))}</p>`,
    );
    const number = markup`<div><span class="muted">${both('units.clearance.number')}</span><strong>${f.code(letter.number)}</strong>${advice}</div>`;
    return {
      title: f.facts(f.t('units.clearance.title'), f.unit(letter.unitLabel)),
      period: f.code(letter.number),
      blocks: [
        !letter.holds &&
          figures([
            {
              name: f.t('units.clearance.resultHint.voided'),
              value: both('units.clearance.void'),
              tone: 'red',
            },
          ]),
        wording(formats, letter),
        letter.notDue.length > 0 && notDueTable(formats, both, letter.notDue),
        signatures([
          [both('units.clearance.signature'), f.text(letter.issuedBy)],
          [both('units.clearance.stamp')],
        ]),
        await ticket(number, letter.verifyUrl),
      ],
    };
  };
