import { saysArrears } from './headings.js';
import { commonest, wordsOf } from './words.js';

/** The first cell that passes `test`, to ask about it by its unit and month. */
function example(entries, test) {
  for (const { fields, months } of entries) {
    const month = months.find(({ marks }) => marks.some(test));
    if (month) return { label: fields.label, period: month.period, mark: month.marks.find(test) };
  }
  return undefined;
}

const isAmount = (mark) => mark > 0;

/**
 * What a grid does not say for itself. Each question is `about` the option that answers it, and
 * has `suggested` where there is a sensible default.
 */
export function gridQuestions(tables, entries, { latest, amountsAre }) {
  const periods = tables.flatMap(({ grid }) => grid.map(({ period }) => period));
  const questions = [];

  if (!tables[0].isDated)
    questions.push({ about: 'year', suggested: Number(periods[0].slice(0, 4)) });

  const hasTicks = Boolean(example(entries, (mark) => mark === 'paid'));
  const cross = example(entries, (mark) => mark === 'cross');
  if (cross && !hasTicks)
    questions.push({ about: 'crossIs', label: cross.label, period: cross.period });

  const { mark: amount, ...cell } = example(entries, isAmount) ?? {};
  if (amount && !hasTicks && tables.some(({ title }) => saysArrears(wordsOf(title))))
    questions.push({ about: 'amountsAre', ...cell, amount });

  const lacksFee = entries.some(({ months }) => months.some(({ fee }) => fee === undefined));
  if (amountsAre !== 'owed' && lacksFee) {
    const suggested =
      commonest(entries.map(({ fields }) => fields.fee).filter(isAmount)) ??
      commonest(
        entries.flatMap(({ months }) => months.flatMap(({ marks }) => marks)).filter(isAmount),
      );
    questions.push({ about: 'fee', suggested });
  }

  const begun = periods.filter((period) => period <= latest);
  const choices = begun.length > 0 ? begun : [latest];
  return [...questions, { about: 'through', choices, suggested: choices.at(-1) }];
}
