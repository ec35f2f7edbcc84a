import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import {
  RuleError,
  parseAmount,
  readTable,
  readUnitList,
  toArabicDigits,
  toLatinDigits,
  unitSchema,
} from '../index.js';

const EGP = { currency: 'EGP', decimals: 2, country: 'EG', latest: '2027-05' };
const madeOf = (...parts) => fc.string({ unit: fc.constantFrom(...parts), maxLength: 30 });

const read = (text) => readUnitList(readTable(text), EGP);

test('whatever is typed as an amount, a value holds exactly the digits that were typed', () => {
  const significant = (text) =>
    toLatinDigits(text)
      .replace(/\D/g, '')
      .replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(madeOf(...'00123٤٥۶.,،٫٬ -e\u200f'), (typed) => {
      const { value, error } = parseAmount(typed, EGP);
      assert.ok(
        error || (Number.isSafeInteger(value) && significant(String(value)) === significant(typed)),
      );
    }),
    { seed: 21, numRuns: 5000 },
  );
});

test('any text gives valid units, named problems or a named refusal', () => {
  fc.assert(
    fc.property(
      madeOf(
        'Unit',
        'Debt',
        'Area',
        'Phone',
        'Total',
        'Jan',
        'Feb',
        'Fee',
        'Balance',
        '✓',
        'شقة',
        '1',
        '٢',
        '0',
        ...',;\t\n\n"-.( ',
      ),
      (text) => {
        try {
          for (const unit of read(text).units) unitSchema.parse(unit);
        } catch (error) {
          assert.ok(error instanceof RuleError, error);
        }
      },
    ),
    { seed: 22, numRuns: 3000 },
  );
});

test('a list reads back the same in any column order, delimiter and way of writing numbers', () => {
  const styles = [
    (n) => n.toFixed(2),
    ...['en', 'de', 'fr', 'ar-EG'].map(
      (locale) => (n) => n.toLocaleString(locale, { minimumFractionDigits: 2 }),
    ),
    (n) => toArabicDigits(`${n} ج.م`),
  ];
  const order = fc.shuffledSubarray(['Flat', 'Owner', 'Arrears'], { minLength: 3 });
  fc.assert(
    fc.property(
      fc.array(fc.nat(10 ** 9), { minLength: 1 }),
      order,
      fc.constantFrom(',', ';', '\t'),
      fc.constantFrom(...styles),
      (debts, columns, delimiter, style) => {
        const rows = debts.map((debt, i) => ({
          Flat: `F${i}`,
          Owner: 'Aziz, "N"; Jr',
          Arrears: style(debt / 100),
        }));
        const { units } = read(Papa.unparse(rows, { columns, delimiter }));
        assert.deepEqual(
          units,
          rows.map((row, i) => ({
            label: row.Flat,
            ownerName: row.Owner,
            openingBalance: 0 - debts[i],
          })),
        );
      },
    ),
    { seed: 23, numRuns: 500 },
  );
});
