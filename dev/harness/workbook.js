import { utils, write } from '@e965/xlsx';

/** A workbook's bytes, from `{ sheet name: rows }`. */
export function workbookOf(sheets, bookType = 'xlsx') {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets))
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows, { UTC: true }), name);
  return write(book, { type: 'buffer', bookType, compression: true, bookSST: true });
}

/** A treasurer's grid from January 2025: ticks, amounts, words and gaps. */
export function gridWorkbook(units, months) {
  const marks = ['✓', 300, '✓', 'تم', null, 600, 150];
  const each = (make) => Array.from({ length: months }, (_, month) => make(month));
  const header = [
    'م',
    'رقم الشقة',
    'الاسم',
    'الاشتراك',
    ...each((month) => new Date(Date.UTC(2025, month))),
  ];
  const rows = Array.from({ length: units }, (_, i) => [
    i + 1,
    101 + i,
    `نبيل حمدي ${i + 1}`,
    300,
    ...each((month) => marks[(i + month * (i % 5)) % marks.length]),
  ]);
  return workbookOf({ الاشتراكات: [header, ...rows] });
}
