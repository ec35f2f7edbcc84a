import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { decimalsOf } from '../currency.js';
import { CURRENCY_NOUNS } from './currencies.js';
import { amountInWords } from './index.js';

const wordsOf = (currency, minor, language) =>
  amountInWords(minor, { currency, decimals: decimalsOf(currency) }, language);

test('gender, number and case agree, and fractions have their names', () => {
  for (const [currency, minor, words] of [
    ['EGP', 10100, 'مائة جنيه مصري وجنيه واحد'],
    ['EGP', 1100000, 'أحد عشر ألف جنيه مصري'],
    ['EGP', 1200300, 'اثنا عشر ألفًا وثلاثة جنيهات مصرية'],
    ['EGP', 10100000, 'مائة ألف وألف جنيه مصري'],
    ['AED', 220002, 'ألفان ومائتا درهم إماراتي وفلسان'],
    ['SYP', 100, 'ليرة سورية واحدة'],
    ['SYP', 200, 'ليرتان سوريتان'],
    ['LBP', 800, 'ثماني ليرات لبنانية'],
    ['LBP', 1200, 'اثنتا عشرة ليرة لبنانية'],
    ['LBP', 302800, 'ثلاثة آلاف وثمانٍ وعشرون ليرة لبنانية'],
    ['LBP', 200000000, 'مليونا ليرة لبنانية'],
    ['SAR', 1021, 'عشرة ريالات سعودية وإحدى وعشرون هللة'],
    ['OMR', 15010, 'خمسة عشر ريالًا عمانيًا وعشر بيسات'],
    ['MRU', 560, 'خمس أوقيات موريتانية وثلاثة أخماس'],
    ['MRU', 507, 'خمس أوقيات موريتانية و7 من 100'],
    ['TRY', 200050, 'ألفان و50 من 100 (TRY)'],
  ])
    assert.equal(wordsOf(currency, minor, 'ar'), words);
  assert.equal(
    wordsOf('KWD', 1021001, 'en'),
    'one thousand and twenty-one Kuwaiti dinars and one fils',
  );
});

// A reader that shares no table of numbers with the writer.
const STEMS = ['(?:واحد|أحد|إحد)', 'اثن', 'ثلاث', 'أربع', 'خمس', 'ست', 'سبع', 'ثمان', 'تسع', 'عشر'];
const POWERS = [/^(ألف|آلاف)/, /^(مليون|ملايين)/, /^مليار/, /^تريليون/];

function valueOf(word) {
  if (/^مائ/.test(word)) return word === 'مائة' ? 100 : 200;
  if (word === 'عشرون') return 20;
  const digit = STEMS.findIndex((stem) => new RegExp(`^${stem}`).test(word)) + 1;
  return digit * (word.endsWith('مائة') ? 100 : word.endsWith('ون') ? 10 : 1);
}

function readArabic(text, currency) {
  const [unit, coin] = CURRENCY_NOUNS[currency];
  const one = 10 ** decimalsOf(currency);
  const isFormOf = (noun, word) => Object.values(noun?.ar.bare ?? noun?.ar ?? {}).includes(word);
  function worthOf(word) {
    const power = POWERS.findIndex((pattern) => pattern.test(word)) + 1;
    if (power > 0 || isFormOf(unit, word)) return 1000 ** power * one;
    return isFormOf(coin, word) ? 1 : 0;
  }
  let [total, count] = [0, 0];
  for (const words of text.split(/ و(?!احد)/).map((phrase) => phrase.split(' '))) {
    const noun = words.find(worthOf);
    for (const word of noun ? words.slice(0, words.indexOf(noun)) : words) count += valueOf(word);
    if (!noun) continue;
    total += (count || (/ان?$/.test(noun) ? 2 : 1)) * worthOf(noun);
    count = 0;
  }
  return total;
}

test('the Arabic words read back to the amount, in every currency', () => {
  const group = fc.oneof(fc.constantFrom(0, 1, 2, 100, 101, 102, 200, 202), fc.nat(999));
  const amounts = fc
    .array(group, { minLength: 1, maxLength: 5 })
    .map((groups) => groups.reduce((sum, part) => sum * 1000 + part) % 10 ** 13 || 10 ** 13);
  const currencies = Object.keys(CURRENCY_NOUNS).filter((code) => code !== 'MRU');
  fc.assert(
    fc.property(fc.constantFrom(...currencies), amounts, fc.boolean(), (currency, drawn, whole) => {
      const amount = whole && drawn < 1e10 ? drawn * 10 ** decimalsOf(currency) : drawn;
      const words = wordsOf(currency, amount, 'ar');
      assert.equal(readArabic(words, currency), amount, words);
    }),
    { seed: 16, numRuns: 20_000 },
  );
});
