import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { read, utils } from '@e965/xlsx';
import Excel from 'exceljs';
import { writeXlsx } from '../../server/src/features/export/xlsx.js';

const columns = ['text', 'money', 'day', 'number'].map((type) => ({ title: type, type }));
const write = (file, batches) =>
  writeXlsx(file, {
    sheets: [{ name: 'A & B', columns, batches }],
    moneyFormat: '#,##0.00',
    rightToLeft: true,
  });

test('every text of a workbook is a shared string, and two libraries read it as it was typed', async () => {
  const typed = ['=1+1', '<b> & "it\'s"', ' two\nlines ', '_x0041_', 'شقة ٣ 😀', '007', ''];
  // More than the writer remembers at once, with the first ones again after them.
  const texts = [...typed, ...Array.from({ length: 5500 }, (_, i) => `B-${i}`), ...typed];
  const batches = [texts.map((text) => [text]), [], [['a\u0001b', -1234.5, '2027-05-10', 87.25]]];
  const file = new PassThrough();
  const [bytes] = await Promise.all([buffer(file), write(file, batches)]);
  const book = read(bytes, { bookFiles: true });

  assert.deepEqual(utils.sheet_to_json(book.Sheets['A & B'], { header: 1, raw: false }), [
    ['text', 'money', 'day', 'number'],
    ...batches[0],
    ['ab', '-1,234.50', '2027-05-10', '87.25'],
  ]);
  const [other] = (await new Excel.Workbook().xlsx.load(bytes)).worksheets;
  assert.deepEqual(other.getColumn(1).values.slice(2, -1), texts);
  assert.deepEqual(other.lastRow.values.slice(1), ['ab', -1234.5, new Date('2027-05-10'), 87.25]);
  assert.deepEqual([other.views[0].rightToLeft, other.views[0].state], [true, 'frozen']);
  const sheet = String(book.files['xl/worksheets/sheet1.xml'].content);
  assert.deepEqual([...new Set(sheet.match(/ t="\w+"|<f>/g))], [' t="s"']);
});

test('a failure to read the rows gives no half-written workbook', async () => {
  async function* batches() {
    yield [['first']];
    throw new Error('The database has gone');
  }
  const file = new PassThrough().resume();
  await assert.rejects(write(file, batches()), /has gone/);
  assert.deepEqual([file.destroyed, file.writableEnded], [true, false]);
});

test('a failure to write the file stops the reading of rows', async () => {
  const file = new PassThrough().resume();
  function* batches() {
    try {
      file.destroy(new Error('The disk is full'));
      for (;;) yield [['again']];
    } finally {
      file.emit('stopped');
    }
  }
  const stopped = new Promise((resolve) => file.on('stopped', resolve));
  await assert.rejects(write(file, batches()), /is full/);
  await stopped;
});
