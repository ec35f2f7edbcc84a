import { withoutMarks } from '@sullam/ledger';
import { changeLines } from '../../entities/change/lines';
import { chequeWords, factsOf } from '../../entities/payment/wording';
import { createFormat } from './format';
import { i18n } from './i18next';

const formatOf = (language, building = { currency: 'EGP', decimals: 2 }) =>
  createFormat({
    translate: i18n.getFixedT(language),
    language,
    arabicDigits: language === 'ar',
    building,
    year: '2027',
  });
const [ar, en] = [formatOf('ar'), formatOf('en')];

test('Arabic says «عليه» and «له», never a minus sign', () => {
  expect([ar.balance(-125050), ar.balance(300), ar.money(-100)]).toEqual([
    'عليه ١٬٢٥٠٫٥٠',
    'له ٣',
    'عجز ١\u00a0ج.م',
  ]);
});

test('all six Arabic plural forms are in use', () => {
  const counted = [0, 1, 2, 3, 11, 100].map((count) => ar.t('units.caption.covers', { count }));
  expect(counted).toEqual([
    'مدفوع مقدمًا',
    'يغطي شهرًا',
    'يغطي شهرين',
    'يغطي ٣ أشهر',
    'يغطي ١١ شهرًا',
    'يغطي ١٠٠ شهر',
  ]);
});

test("labels follow the reader's digits, and codes keep their own", () => {
  expect(['12', 'C4', 'محل 2'].map(ar.unit).map(withoutMarks)).toEqual([
    'شقة\u00a0١٢',
    'وحدة\u00a0C4',
    'محل ٢',
  ]);
  expect(withoutMarks(ar.t('payments.recorded', { number: ar.code('B-2027-0042') }))).toContain(
    'B-2027-0042',
  );
});

test('a name that looks like a placeholder stays text', () => {
  const values = { actor: en.text('{{amount}} $t(common.save) $&'), amount: '5', label: 'A' };
  expect(withoutMarks(en.t('activity.did.payment.recorded', values))).toBe(
    '{{amount}} $t(common.save) $& recorded 5 from A.',
  );
});

test('months run together, and only other years are named', () => {
  expect(en.months(['2026-11', '2026-12', '2027-01', '2027-02', '2027-05'])).toBe(
    'November 2026 to February and May',
  );
  expect(en.with({ year: null }).months(['2026-11', '2026-12', '2027-04', '2027-05'])).toBe(
    'November, December 2026, April and May 2027',
  );
});

test('a logged edit says which unit changed and how', () => {
  const units = { a: { label: '1' }, b: { label: '2' } };
  const before = { customAmounts: { a: 100, b: 200 }, unitIds: ['a'], receiptFileId: 'old' };
  const after = { customAmounts: { a: 100, b: 300 }, unitIds: ['b'], receiptFileId: 'new' };
  expect(
    changeLines(en, { before, after }, units).map((line) =>
      withoutMarks(line).replaceAll('\u00a0', ' '),
    ),
  ).toEqual([
    'Custom amounts · Flat 2: from EGP 2 to EGP 3',
    'Units: added Flat 2',
    'Units: removed Flat 1',
    'Receipt photo: replaced',
  ]);
});

test('amounts are written out as on a cheque', () => {
  expect(chequeWords(ar, 200000)).toBe('فقط ألفا جنيه مصري لا غير');
  expect(chequeWords(formatOf('en', { currency: 'KWD', decimals: 3 }), 21050)).toBe(
    'Twenty-one Kuwaiti dinars and fifty fils only',
  );
});

test("dates take the building's month names, and its receipts the Hijri date", () => {
  const calendar = { country: 'LB', showsHijri: true };
  const levant = ar.with({ calendar });
  expect([levant.day('2027-01-05'), levant.shortMonth('2027-10')]).toEqual([
    '٥ كانون الثاني',
    'تشرين\u00a0١',
  ]);
  expect(levant.formalDay('2024-03-11')).toBe('١١ آذار ٢٠٢٤ الموافق ١ رمضان ١٤٤٥ هـ');
  expect(en.with({ calendar }).formalDay('2024-03-11')).toBe('11 March 2024 (1 Ramadan 1445 AH)');
  expect(en.formalDay('2027-03-11')).toBe('11 March 2027');
});

test('a receipt for dues that are not due yet shows what is left of them, not credit', () => {
  const receipt = { covers: [], issuedOn: '2027-05-02', balanceAfter: 48000, notDue: 50000 };
  const facts = factsOf(en, { date: '2027-05-02', method: 'cash', receipt }, {});
  expect(facts.at(-1)).toEqual(['Balance after the charges of May 2027', 'Owes EGP\u00a020']);
});
