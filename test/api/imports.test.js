import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { CFB } from '@e965/xlsx';
import { formWith, slipPhoto } from '../../dev/harness/photo.js';
import { gridWorkbook, workbookOf } from '../../dev/harness/workbook.js';
import { readWorkbook } from '../../server/src/features/imports/workbook.js';
import { testServer } from './support.js';

const server = testServer();
const form = (bytes, fields) => formWith(bytes, { currency: 'EGP', country: 'EG', ...fields });
const preview = (person, ...given) => person.post('/imports/preview', form(...given));
const refusal = (person, ...given) => person.refusal('POST', '/imports/preview', form(...given));
const balancesOf = ({ units }) => units.map(({ label, openingBalance }) => [label, openingBalance]);

/** A valid workbook with one of its parts rewritten. */
function rewritten(type, part, change) {
  const zip = CFB.read(
    workbookOf(
      {
        Units: [
          ['Flat', 'Debt'],
          [1, 70],
        ],
      },
      type,
    ),
    { type: 'buffer' },
  );
  const text = Buffer.from(CFB.find(zip, part).content).toString();
  CFB.utils.cfb_add(zip, part, Buffer.from(change(text)));
  return CFB.write(zip, { type: 'buffer', fileType: 'zip', compression: true });
}

const GRID = {
  Notes: [['The lift man comes on Sundays']],
  Dues: [
    ['Nile Tower'],
    [
      'No.',
      'Flat',
      'Name',
      'Mobile',
      'Fee',
      ...[1, 2, 3].map((month) => new Date(Date.UTC(2027, month))),
    ],
    [1, 11, 'منى', 1110000007, 200, '✓', null, 50],
    [2, 'Shop', 'Sami', null, 400, 1600],
    ['Total', null, null, null, 600],
  ],
};

test('a grid reads alike from xlsx, xls and ods, and opens a building month by month', async () => {
  const person = await server.signIn('Hala');
  const [{ units, totals }, ...others] = await Promise.all(
    ['xlsx', 'xls', 'ods'].map((type) => preview(person, workbookOf(GRID, type))),
  );
  const openingMonths = [
    { period: '2027-03', amount: 20000 },
    { period: '2027-04', amount: 15000 },
  ];
  assert.deepEqual(units, [
    {
      label: '11',
      ownerName: 'منى',
      phone: '+201110000007',
      fee: 20000,
      openingBalance: -35000,
      openingMonths,
    },
    { label: 'Shop', ownerName: 'Sami', fee: 40000, openingBalance: 40000 },
  ]);
  for (const other of others) assert.deepEqual(other.units, units);
  assert.deepEqual([totals.fees, totals.debt, totals.credit], [60000, 35000, 40000]);

  const b = await server.building({ admin: person, units });
  const { open } = await b.get(`/units/${b.ids[11]}`);
  assert.deepEqual(
    open.map(({ period, left }) => ({ period, amount: left })),
    openingMonths,
  );
  assert.equal((await b.get('')).fundBalance, 0);
  assert.deepEqual((await b.get('/payments')).items, []);
});

test('questions are answered in the form, for text in UTF-8 or UTF-16', async () => {
  const person = await server.signIn('Hala');
  const text = '\ufeffالشقة\tالرصيد\n1\t70\n2\t-5';
  for (const bytes of [Buffer.from(text), Buffer.from(text, 'utf16le')]) {
    assert.equal((await preview(person, bytes)).questions[0].about, 'positiveIs');
    const told = await preview(person, bytes, { positiveIs: 'credit' });
    assert.deepEqual(
      [balancesOf(told), told.questions],
      [
        [
          ['1', 7000],
          ['2', -500],
        ],
        [],
      ],
    );
  }
  const early = await preview(person, workbookOf(GRID), { through: '2027-03' });
  assert.deepEqual(balancesOf(early), [
    ['11', -15000],
    ['Shop', 80000],
  ]);
});

test('a number cell is never doubtful, and a failed formula is never zero', async () => {
  const rows = [
    ['Flat', 'Debt'],
    [{ t: 'n', v: 7, z: '000' }, 1.125],
    [8, 0.1 + 0.2],
    [9, { t: 'e', v: 0x17 }],
  ];
  const person = await server.signIn('Hala');
  const read = await preview(person, workbookOf({ Units: rows }));
  assert.deepEqual(balancesOf(read).slice(0, 2), [
    ['007', -113],
    ['8', -30],
  ]);
  assert.deepEqual(
    read.problems.map(({ line, text }) => `${line} ${text}`),
    ['4 #REF!'],
  );
  const neverWorkedOut = rewritten('xlsx', '/xl/worksheets/sheet1.xml', (xml) =>
    xml.replace('<v>70</v>', '<f>A2*70</f>'),
  );
  assert.equal((await preview(person, neverWorkedOut)).problems[0].text, '=A2*70');
});

test("Sullam's own export reads back with today's balances, in both languages", async () => {
  const units = [
    { label: 'A', ownerName: 'Mona', phone: '+201110000007', areaM2: 90.125, openingBalance: -300 },
    { label: 'B', openingBalance: 900 },
  ];
  const b = await server.building({ units });
  await b.bill('2027-05', 500);
  await b.pay('A', 100);
  for (const locale of ['ar', 'en']) {
    const read = await preview(b.person, await b.get(`/export?locale=${locale}`));
    assert.deepEqual(read.units, [
      { ...units[0], openingBalance: -700 },
      { label: 'B', openingBalance: 400 },
    ]);
    assert.deepEqual([read.questions, read.problems], [[], []]);
  }
});

test('what cannot be read is refused by its cause, and no file is kept', async () => {
  const person = await server.signIn('Hala');
  const cut = workbookOf(GRID).subarray(0, 900);
  assert.equal(await refusal(person, Buffer.from([0xd4, 0xde, 0xc9])), '400 import_not_utf8');
  assert.equal(await refusal(person, await slipPhoto()), '400 import_not_utf8');
  assert.equal(await refusal(person, cut), '400 import_unreadable');
  assert.equal(await refusal(person, ''), '400 import_empty');
  assert.equal(await refusal(person, 'Flat\n1', { currency: 'XXX' }), '400 invalid_input');
  assert.equal(await refusal(person, Buffer.alloc(5 * 2 ** 20 + 1, '1')), '413 import_too_large');
  assert.equal(await person.refusal('POST', '/imports/preview', {}), '400 import_unreadable');
  assert.deepEqual((await preview(person, gridWorkbook(2001, 2))).problems, [
    { code: 'too_many_units' },
  ]);
  assert.deepEqual(await readdir(server.parts.settings.filesDir), []);
});

test('a small file that unpacks or repeats without end is refused, while the server goes on', async () => {
  const person = await server.signIn('Hala');
  const padded = rewritten(
    'xlsx',
    '/xl/worksheets/sheet1.xml',
    (xml) => xml + ' '.repeat(41 * 2 ** 20),
  );
  assert.ok(padded.length < 5 * 2 ** 20);
  assert.equal(await refusal(person, padded), '413 import_too_large');

  const repeating = rewritten('ods', '/content.xml', (xml) =>
    xml
      .replaceAll('<table:table-row', '$& table:number-rows-repeated="1000000"')
      .replaceAll('<table:table-cell ', '$&table:number-columns-repeated="16000" '),
  );
  // Read here, with no deadline to end it: the count of cells alone refuses it.
  await assert.rejects(readWorkbook(repeating), { code: 'import_too_large' });
  const answer = refusal(person, repeating);
  assert.equal(await Promise.race([answer, person.get('/me').then(() => 'served')]), 'served');
  assert.equal(await answer, '413 import_too_large');
  assert.equal((await preview(person, 'Flat\n1')).units.length, 1);
});

test('a mobile number that is a digit short is refused at sign-in and on a unit', async () => {
  const short = '0111000007';
  const signIn = await server.visitor.refusal('POST', '/auth/request', {
    identifier: short,
    country: 'EG',
  });
  assert.equal(signIn, '400 invalid_input');
  const b = await server.building({ country: 'EG' });
  assert.equal(
    await b.refusal('POST', '/units', { label: 'Z', phone: short }),
    '400 phone_invalid',
  );
});
