import { PassThrough, Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { DAY_MS } from '@sullam/ledger';
import archiver from 'archiver';
import { chunk, escape, memoize } from 'es-toolkit';

// ExcelJS and SheetJS build an object for every cell, and an export takes twice as long with either.

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;

const ROWS_AT_ONCE = 250;
const REMEMBERED_TEXTS = 5000;
const UNIX_EPOCH_DAY = 25569;
// Places in the style sheet's `cellXfs`.
const [BOLD, MONEY, DAY] = [1, 2, 3];

// XML has no way to write these, and one of them makes the whole file unreadable.
const NOT_IN_XML = /[^\t\n\r\x20-\ufffd]/g;
// Excel reads "_x0041_" as the letter A, unless its first character is itself written that way.
const LIKE_AN_ESCAPE = /_(?=x[\da-f]{4}_)/gi;
const xmlText = (text) => escape(text.replace(NOT_IN_XML, '').replace(LIKE_AN_ESCAPE, '_x005F_'));

const stylesXml = (moneyFormat) => `<styleSheet ${MAIN}>
<numFmts count="2"><numFmt numFmtId="164" formatCode="${moneyFormat}"/><numFmt numFmtId="165" formatCode="yyyy-mm-dd"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="4">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

async function* sheetXml({ columns, batches }, placeOf, rightToLeft) {
  const cellOf = {
    // A text cell, so nothing that a user typed is ever a formula.
    text: (text) => ` t="s"><v>${placeOf(text)}</v></c>`,
    number: (number) => `><v>${number}</v></c>`,
    money: (number) => ` s="${MONEY}"><v>${number}</v></c>`,
    day: memoize((day) => ` s="${DAY}"><v>${Date.parse(day) / DAY_MS + UNIX_EPOCH_DAY}</v></c>`),
  };
  const starts = columns.map((_, i) => `<c r="${String.fromCharCode(65 + i)}`);
  let count = 0;
  const rowWith = (cells) => (values) => {
    const number = `${(count += 1)}"`;
    let xml = `<row r="${number}>`;
    values.forEach((value, i) => {
      if (value != null) xml += starts[i] + number + cells[i](value);
    });
    return `${xml}</row>`;
  };
  const header = rowWith(columns.map(() => (text) => ` s="${BOLD}"${cellOf.text(text)}`));
  const row = rowWith(columns.map(({ type }) => cellOf[type]));

  yield `<worksheet ${MAIN}>
<sheetViews><sheetView workbookViewId="0" rightToLeft="${Number(rightToLeft)}"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols><col min="1" max="${columns.length}" width="20" customWidth="1"/></cols>
<sheetData>${header(columns.map(({ title }) => title))}`;
  // As a stream, it has the database at work on the next batch meanwhile.
  for await (const rows of Readable.from(batches))
    for (const some of chunk(rows, ROWS_AT_ONCE)) yield some.map(row).join('');
  yield '</sheetData></worksheet>';
}

/** The table of every cell's text. Apple's viewers are reported to show no text that is outside it. */
function sharedStrings() {
  const places = new Map();
  const written = [];
  let count = 0;
  // A text may stand in the table twice, which costs far less memory than remembering every receipt.
  function writeOut() {
    const items = [...places.keys()].map(
      (text) => `<si><t${/\s/.test(text) ? ' xml:space="preserve"' : ''}>${xmlText(text)}</t></si>`,
    );
    written.push(Buffer.from(items.join('')));
    places.clear();
  }
  return {
    placeOf(text) {
      if (places.size === REMEMBERED_TEXTS) writeOut();
      if (!places.has(text)) places.set(text, count++);
      return places.get(text);
    },
    *xml() {
      writeOut();
      yield* [`<sst ${MAIN}>`, ...written, '</sst>'];
    },
  };
}

const workbookXml = (sheets) => [
  `<workbook ${MAIN} xmlns:r="${RELATION}"><bookViews><workbookView/></bookViews><sheets>`,
  ...sheets.map(
    ({ name }, i) => `<sheet name="${xmlText(name)}" sheetId="${i + 1}" r:id="rId${i + 1}"/>`,
  ),
  '</sheets></workbook>',
];

const relationsXml = (parts, folder = '') => [
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">`,
  ...parts.map(
    ({ kind, path }, i) =>
      `<Relationship Id="rId${i + 1}" Type="${RELATION}/${kind}" Target="${path.slice(folder.length)}"/>`,
  ),
  '</Relationships>',
];

const contentTypesXml = (parts) => [
  `<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
  '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
  '<Default Extension="xml" ContentType="application/xml"/>',
  ...parts.map(
    ({ kind, path, type = `${kind}+xml` }) =>
      `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}"/>`,
  ),
  '</Types>',
];

function partsOf({ sheets, moneyFormat, rightToLeft }) {
  const strings = sharedStrings();
  const parts = [
    ...sheets.map((sheet, i) => ({
      kind: 'worksheet',
      path: `xl/worksheets/sheet${i + 1}.xml`,
      xml: sheetXml(sheet, strings.placeOf, rightToLeft),
    })),
    { kind: 'sharedStrings', path: 'xl/sharedStrings.xml', xml: strings.xml() },
    { kind: 'styles', path: 'xl/styles.xml', xml: [stylesXml(moneyFormat)] },
  ];
  const book = {
    kind: 'officeDocument',
    type: 'sheet.main+xml',
    path: 'xl/workbook.xml',
    xml: workbookXml(sheets),
  };
  return [
    { path: '[Content_Types].xml', xml: contentTypesXml([book, ...parts]) },
    { path: '_rels/.rels', xml: relationsXml([book]) },
    { path: 'xl/_rels/workbook.xml.rels', xml: relationsXml(parts, 'xl/') },
    book,
    ...parts,
  ];
}

async function fill(zip, parts, signal) {
  for (const { path, xml } of parts) {
    // With room to spare, the next batch is made while this one is compressed on another thread.
    const content = new PassThrough({ highWaterMark: 200_000 });
    zip.append(content, { name: path });
    content.write(XML);
    await pipeline(xml, content, { signal });
  }
  await zip.finalize();
}

/**
 * Writes an Excel file to a stream. A sheet is a `name`, up to 26 `columns` of `{ title, type }`, and
 * `batches` of rows. Each batch is zipped as it comes, so only the texts are ever held whole.
 */
export async function writeXlsx(destination, workbook) {
  const zip = archiver('zip', { zlib: { level: 1, chunkSize: 64 * 1024 } });
  // When either end fails, the other stops too.
  const ending = new AbortController();
  await Promise.all([
    pipeline(zip, destination, { signal: ending.signal }),
    fill(zip, partsOf(workbook), ending.signal),
  ]).finally(() => ending.abort());
}
